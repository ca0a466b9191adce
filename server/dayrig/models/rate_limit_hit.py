from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dayrig.models.base import Record


class RateLimitHit(Record):
    __tablename__ = "rate_limit_hits"

    key_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
