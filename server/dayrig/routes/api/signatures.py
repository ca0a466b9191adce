from uuid import UUID

from fastapi import Response

from dayrig.routes.dependencies import ClientIp, CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.job import AttachmentResult, JobSignatureInput
from dayrig.services.jobs import attachments
from dayrig.services.signatures import render_signature_image

router = create_member_router("signatures")


class SvgResponse(Response):
    media_type = "image/svg+xml"


@router.post("/jobs/{id}/signatures", status_code=201)
def sign_job(
    session: DatabaseSession, member: CurrentMember, ip: ClientIp, id: UUID, body: JobSignatureInput
) -> AttachmentResult:
    return attachments.describe_attachment(session, member, attachments.sign_job(session, member, id, body, ip))


@router.get("/signatures/{id}/image", response_class=SvgResponse)
def get_signature_image(session: DatabaseSession, member: CurrentMember, id: UUID) -> SvgResponse:
    return SvgResponse(render_signature_image(session, member, id))
