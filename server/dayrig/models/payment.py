from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.payments import PaymentMethod, PaymentStatus
from dayrig.domain.tokens import generate_token
from dayrig.models.base import BusinessRecord, MinorUnits, build_scoped_foreign_key

if TYPE_CHECKING:
    from dayrig.models.invoice import Invoice

RECEIPT_PATH_PREFIX = "/r/"


class Payment(BusinessRecord):
    """Confirmed money, received at `created_at`. A refund is the only change that a payment takes."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        UniqueConstraint("business_id", "processor_ref"),
        build_scoped_foreign_key("invoice_id", "invoices"),
        CheckConstraint("amount_minor > 0", name="amount_minor"),
        Index(None, "business_id", "created_at", postgresql_include=["amount_minor"]),
        Index(None, "business_id", "refunded_at", postgresql_where=text("refunded_at IS NOT NULL")),
        Index(None, "refund_pending", postgresql_where=text("refund_pending")),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    amount_minor: Mapped[MinorUnits]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.SUCCEEDED)
    is_deposit: Mapped[bool] = mapped_column(default=False)
    # Both are null on a payment that staff recorded.
    processor_ref: Mapped[str | None]
    payment_account_id: Mapped[str | None]
    reference: Mapped[str] = mapped_column(default="")
    public_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    # True while the gateway has not answered a refund request.
    refund_pending: Mapped[bool] = mapped_column(default=False)
    refunded_at: Mapped[datetime | None]

    invoice: Mapped["Invoice"] = relationship(
        primaryjoin="foreign(Payment.invoice_id) == Invoice.id", back_populates="payments"
    )

    @property
    def public_path(self) -> str:
        return RECEIPT_PATH_PREFIX + self.public_token
