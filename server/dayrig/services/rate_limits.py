from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.base import RateLimitedError
from dayrig.domain.tokens import hash_token
from dayrig.models.rate_limit_hit import RateLimitHit
from dayrig.services.advisory_locks import acquire_advisory_lock


@dataclass(frozen=True)
class RateLimit:
    """A sliding window, counted in PostgreSQL so that it holds across processes."""

    name: str
    max_hits: int
    window: timedelta

    def hash_key(self, key: str) -> str:
        return hash_token(f"{self.name}:{key}")


def record_hit(session: Session, limit: RateLimit, key: str) -> None:
    """Count one hit for `key`, or raise `RateLimitedError` if `limit` is reached."""
    key_hash, now = limit.hash_key(key), get_utc_now()
    # A separate transaction keeps the hit when the request's own is rolled back.
    with Session(session.get_bind()) as hit_session, hit_session.begin():
        acquire_advisory_lock(hit_session, key_hash)
        hit_count = hit_session.scalars(
            select(func.count()).where(RateLimitHit.key_hash == key_hash, RateLimitHit.expires_at > now)
        ).one()
        if hit_count >= limit.max_hits:
            raise RateLimitedError(max_hits=limit.max_hits, window_seconds=int(limit.window.total_seconds()))
        hit_session.add(RateLimitHit(key_hash=key_hash, expires_at=now + limit.window))


def clear_hits(session: Session, limit: RateLimit, key: str) -> None:
    session.execute(delete(RateLimitHit).where(RateLimitHit.key_hash == limit.hash_key(key)))
