from typing import Annotated
from uuid import UUID

from fastapi import Form, UploadFile
from fastapi.responses import StreamingResponse

from dayrig.routes.dependencies import CurrentMember, DatabaseSession, open_upload
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.job import AttachmentResult, JobDetail
from dayrig.schemas.offline import ClientId
from dayrig.services.jobs import attachments
from dayrig.services.jobs.queries import describe_job

router = create_member_router("photos")

CACHE_HEADERS = {"Cache-Control": "private, max-age=604800, immutable", "Vary": "Authorization"}


class JpegResponse(StreamingResponse):
    media_type = "image/jpeg"


@router.post("/jobs/{id}/photos", status_code=201)
def add_photo(
    session: DatabaseSession,
    member: CurrentMember,
    id: UUID,
    file: UploadFile,
    client_id: Annotated[ClientId | None, Form(alias="clientId")] = None,
) -> AttachmentResult:
    photo = attachments.add_photo(session, member, id, open_upload(file), client_id)
    return attachments.describe_attachment(session, member, photo)


@router.get("/photos/{id}/image", response_class=JpegResponse)
def get_photo_image(session: DatabaseSession, member: CurrentMember, id: UUID) -> JpegResponse:
    return JpegResponse(attachments.stream_photo(session, member, id, is_thumbnail=False), headers=CACHE_HEADERS)


@router.get("/photos/{id}/thumbnail", response_class=JpegResponse)
def get_photo_thumbnail(session: DatabaseSession, member: CurrentMember, id: UUID) -> JpegResponse:
    return JpegResponse(attachments.stream_photo(session, member, id, is_thumbnail=True), headers=CACHE_HEADERS)


@router.delete("/photos/{id}")
def delete_photo(session: DatabaseSession, member: CurrentMember, id: UUID) -> JobDetail:
    return describe_job(session, member, attachments.delete_photo(session, member, id))
