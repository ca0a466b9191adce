from collections.abc import Iterable
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Text, func, or_, update
from sqlalchemy.orm import Session

from dayrig.models.idempotency_record import IdempotencyRecord
from dayrig.schemas.base import ErrorResponse

ERASED_RESPONSE = ErrorResponse(
    code="response_erased",
    message="The request with this Idempotency-Key succeeded, but its response held personal data that was erased.",
)


def erase_stored_responses(session: Session, business_id: UUID, record_ids: Iterable[UUID]) -> None:
    """Replace each stored response that mentions one of `record_ids`. Its key stays, so a retry still has no effect."""
    response_text = func.encode(IdempotencyRecord.response_body, "escape", type_=Text)
    mentions = [response_text.contains(str(record_id)) for record_id in record_ids]
    session.execute(
        update(IdempotencyRecord)
        .where(IdempotencyRecord.business_id == business_id, or_(*mentions))
        .values(status_code=HTTPStatus.GONE, response_body=ERASED_RESPONSE.model_dump_json().encode())
    )
