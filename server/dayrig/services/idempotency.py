from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.requests import IdempotencyKeyReusedError
from dayrig.models.idempotency_record import IdempotencyRecord
from dayrig.models.member import Member

KEY_LIFETIME = timedelta(days=30)

NEW_RECORD = insert(IdempotencyRecord).excluded
# Built once, because every write runs it. An expired record is taken over.
CLAIM_STATEMENT = (
    insert(IdempotencyRecord)
    .on_conflict_do_update(
        index_elements=["member_id", "key"],
        set_={name: NEW_RECORD[name] for name in ("request_hash", "expires_at", "status_code")},
        where=IdempotencyRecord.expires_at <= NEW_RECORD.created_at,
    )
    .returning(IdempotencyRecord.id)
)
SAVE_STATEMENT = update(IdempotencyRecord).filter_by(member_id=bindparam("claimant_id"), key=bindparam("claimed_key"))


def claim_idempotency_key(session: Session, member: Member, key: str, request_hash: str) -> IdempotencyRecord | None:
    """Claim `key` for this request, or return the record of the earlier request that has it."""
    values = {"business_id": member.business_id, "member_id": member.id, "key": key, "request_hash": request_hash}
    # The unique index makes a concurrent duplicate wait here until the first request commits or rolls back.
    if session.connection().scalar(CLAIM_STATEMENT, values | {"expires_at": get_utc_now() + KEY_LIFETIME}):
        return None

    record = session.scalars(select(IdempotencyRecord).filter_by(member_id=member.id, key=key)).one()
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError()
    return record


def save_response(session: Session, member_id: UUID, key: str, status_code: int, body: bytes) -> None:
    parameters = {"claimant_id": member_id, "claimed_key": key, "status_code": status_code, "response_body": body}
    session.connection().execute(SAVE_STATEMENT, parameters)
