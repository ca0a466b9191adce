from sqlalchemy import delete
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.models.idempotency_record import IdempotencyRecord
from dayrig.models.rate_limit_hit import RateLimitHit
from dayrig.models.user import AuthSession, PasswordReset


def delete_expired_records(session: Session) -> None:
    for model in (AuthSession, PasswordReset, IdempotencyRecord, RateLimitHit):
        session.execute(delete(model).where(model.expires_at <= get_utc_now()))
