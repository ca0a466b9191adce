from collections.abc import AsyncIterator
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.models.business import Business
from dayrig.runtime import get_providers
from dayrig.services.records import get_record
from dayrig.services.uploads import LOGO_ENCODING, enqueue_file_deletion, store_image


def remove_logo(session: Session, business: Business) -> Business:
    if business.logo_key:
        enqueue_file_deletion(session, business.id, business.logo_key)
        business.logo_key = None
    return business


def replace_logo(session: Session, business: Business, source: BinaryIO) -> Business:
    remove_logo(session, business)
    business.logo_key = store_image(session, business.id, source, LOGO_ENCODING)
    return business


def stream_logo(session: Session, business_id: UUID, file_name: str) -> AsyncIterator[bytes]:
    key = f"{business_id}/{file_name}"
    get_record(session, select(Business).where(Business.logo_key == key, Business.deleted_at.is_(None)), business_id)
    return get_providers(session).file_storage.stream(key)
