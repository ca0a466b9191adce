from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dayrig.domain.clock import get_utc_now
from dayrig.models.base import BusinessRecord, MinorUnits, build_scoped_foreign_key


class Signature(BusinessRecord):
    __tablename__ = "signatures"
    __table_args__ = (
        UniqueConstraint("job_id", "client_id"),
        build_scoped_foreign_key("estimate_id", "estimates"),
        build_scoped_foreign_key("job_id", "jobs"),
        CheckConstraint("num_nonnulls(estimate_id, job_id) = 1", name="one_parent"),
        Index(None, "business_id"),
    )

    estimate_id: Mapped[UUID | None] = mapped_column(unique=True)
    job_id: Mapped[UUID | None]
    client_id: Mapped[str | None]
    signer_name: Mapped[str]
    strokes: Mapped[list[list[tuple[int, int]]]] = mapped_column(JSONB)
    signed_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    ip: Mapped[str | None]
    signed_version: Mapped[int | None]
    signed_total_minor: Mapped[MinorUnits]

    @property
    def image_url(self) -> str:
        return f"/api/v1/signatures/{self.id}/image"
