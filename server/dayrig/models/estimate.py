from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.estimate_status import EstimateStatus, derive_estimate_status
from dayrig.domain.tokens import generate_token
from dayrig.models.base import MinorUnits, build_scoped_foreign_key
from dayrig.models.priced_record import PricedRecord
from dayrig.models.signature import Signature


class Estimate(PricedRecord):
    __tablename__ = "estimates"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        UniqueConstraint("business_id", "number"),
        UniqueConstraint("revision_chain_id", "revision"),
        build_scoped_foreign_key("customer_id", "customers"),
        build_scoped_foreign_key("address_id", "addresses"),
        build_scoped_foreign_key("author_id", "members"),
        Index(None, "business_id", "status", "number"),
        Index(None, "business_id", "status", "valid_until"),
        Index(None, "business_id", "sent_at", postgresql_include=["revision", "status"]),
    )

    number: Mapped[int]
    title: Mapped[str] = mapped_column(default="")
    status: Mapped[EstimateStatus] = mapped_column(default=EstimateStatus.DRAFT)
    version: Mapped[int] = mapped_column(default=1)
    # Shared by an estimate and all its revisions.
    revision_chain_id: Mapped[UUID] = mapped_column(default=uuid4)
    revision: Mapped[int] = mapped_column(default=1)
    author_id: Mapped[UUID]
    valid_until: Mapped[date]
    deposit_minor: Mapped[MinorUnits | None]
    deposit_pct: Mapped[Decimal | None]
    public_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    # The first send. Sending again does not change it.
    sent_at: Mapped[datetime | None]
    viewed_at: Mapped[datetime | None]
    answered_at: Mapped[datetime | None]
    decline_reason: Mapped[str] = mapped_column(default="")

    signature: Mapped[Signature | None] = relationship(primaryjoin="Estimate.id == foreign(Signature.estimate_id)")

    @property
    def current_status(self) -> EstimateStatus:
        return derive_estimate_status(self.status, self.valid_until, self.business.today)

    @property
    def signature_id(self) -> UUID | None:
        return self.signature.id if self.signature else None

    @property
    def public_path(self) -> str:
        return f"/e/{self.public_token}"
