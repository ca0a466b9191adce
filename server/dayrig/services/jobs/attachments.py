"""Photos and signatures. Neither can be captured again, so a reassigned or cancelled job still accepts them."""

from collections.abc import AsyncIterator
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import clamp_reported_time
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.photo import Photo
from dayrig.models.signature import Signature
from dayrig.runtime import get_providers
from dayrig.schemas.job import AttachmentResult, JobSignatureInput
from dayrig.services.jobs.queries import describe_job, get_job
from dayrig.services.records import get_record, lock_record
from dayrig.services.signatures import build_signature
from dayrig.services.uploads import PHOTO_ENCODING, ImageEncoding, enqueue_file_deletion, store_image
from dayrig.services.visibility import can_view_all_work, select_visible_jobs

THUMBNAIL_ENCODING = ImageEncoding("jpeg", "RGB", max_side_pixels=400)


def select_attachable_jobs(member: Member) -> Select[Job]:
    if can_view_all_work(member):
        return select_visible_jobs(member)
    was_ever_assigned = (Job.assignee_id == member.id) | Job.former_assignee_ids.contains([member.id])
    return select(Job).where(Job.business_id == member.business_id, was_ever_assigned)


def select_visible_photos(member: Member) -> Select[Photo]:
    return select(Photo).where(select_visible_jobs(member).where(Job.id == Photo.job_id).exists())


def describe_attachment(session: Session, member: Member, attachment: Photo | Signature) -> AttachmentResult:
    job = session.scalar(select_visible_jobs(member).where(Job.id == attachment.job_id))
    return AttachmentResult.from_record(attachment, job=job and describe_job(session, member, job))


def sign_job(
    session: Session, member: Member, job_id: UUID, signature_input: JobSignatureInput, ip: str | None
) -> Signature:
    job = lock_record(session, select_attachable_jobs(member), job_id)
    for signature in job.signatures:
        if signature.client_id and signature.client_id == signature_input.client_id:
            return signature

    signature = build_signature(job, signature_input, ip)
    signature.client_id = signature_input.client_id
    signature.signed_at = clamp_reported_time(signature_input.occurred_at, earliest=job.created_at)
    job.signatures.append(signature)
    job.detached = True
    session.flush()
    return signature


def add_photo(session: Session, member: Member, job_id: UUID, source: BinaryIO, client_id: str | None) -> Photo:
    job = lock_record(session, select_attachable_jobs(member), job_id)
    for photo in job.photos:
        if photo.client_id and photo.client_id == client_id:
            return photo

    image_key = store_image(session, job.business_id, source, PHOTO_ENCODING)
    source.seek(0)
    thumbnail_key = store_image(session, job.business_id, source, THUMBNAIL_ENCODING)
    photo = Photo(business_id=job.business_id, client_id=client_id, image_key=image_key, thumbnail_key=thumbnail_key)
    job.photos.append(photo)
    job.detached = True
    session.flush()
    return photo


def stream_photo(session: Session, member: Member, photo_id: UUID, *, is_thumbnail: bool) -> AsyncIterator[bytes]:
    photo = get_record(session, select_visible_photos(member), photo_id)
    return get_providers(session).file_storage.stream(photo.thumbnail_key if is_thumbnail else photo.image_key)


def delete_photo(session: Session, member: Member, photo_id: UUID) -> Job:
    photo = lock_record(session, select_visible_photos(member), photo_id)
    for key in (photo.image_key, photo.thumbnail_key):
        enqueue_file_deletion(session, photo.business_id, key)
    session.delete(photo)
    return get_job(session, member, photo.job_id)
