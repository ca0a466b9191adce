from datetime import timedelta

from sqlalchemy.orm import Session

from dayrig.runtime import get_settings
from dayrig.services.rate_limits import RateLimit, record_hit


def record_sign_up_attempt(session: Session, ip: str | None) -> None:
    limit = RateLimit("sign_up", get_settings(session).sign_ups_per_hour, timedelta(hours=1))
    record_hit(session, limit, ip or "")
