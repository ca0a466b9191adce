from uuid import UUID

from fastapi import Response

from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.services.signatures import render_signature_image

router = create_member_router("signatures")


class SvgResponse(Response):
    media_type = "image/svg+xml"


@router.get("/signatures/{id}/image", response_class=SvgResponse)
def get_signature_image(session: DatabaseSession, member: CurrentMember, id: UUID) -> SvgResponse:
    return SvgResponse(render_signature_image(session, member, id))
