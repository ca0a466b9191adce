from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.payments import ChargeFailure, ChargeStatus, PaymentMethod
from dayrig.models.base import BusinessRecord, MinorUnits, build_scoped_foreign_key
from dayrig.models.payment import Payment

if TYPE_CHECKING:
    from dayrig.models.invoice import Invoice


class PaymentAttempt(BusinessRecord):
    """One request to charge a card. `id` is the gateway's idempotency key. It changes under its invoice's row lock."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        build_scoped_foreign_key("invoice_id", "invoices"),
        build_scoped_foreign_key("member_id", "members"),
        build_scoped_foreign_key("payment_id", "payments"),
        CheckConstraint("amount_minor > 0", name="amount_minor"),
        Index(None, "business_id"),
        Index("uq_payment_attempts_pending", "invoice_id", unique=True, postgresql_where=text("status = 'pending'")),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    # Null when the customer pays on the web.
    member_id: Mapped[UUID | None]
    payment_account_id: Mapped[str]
    amount_minor: Mapped[MinorUnits]
    currency: Mapped[str]
    method: Mapped[PaymentMethod]
    is_deposit: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ChargeStatus] = mapped_column(default=ChargeStatus.PENDING)
    failure: Mapped[ChargeFailure | None]
    payment_id: Mapped[UUID | None] = mapped_column(unique=True)

    invoice: Mapped["Invoice"] = relationship(
        primaryjoin="foreign(PaymentAttempt.invoice_id) == Invoice.id", back_populates="attempts"
    )
    payment: Mapped[Payment | None] = relationship(primaryjoin="foreign(PaymentAttempt.payment_id) == Payment.id")
