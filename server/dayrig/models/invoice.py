from datetime import date, datetime
from typing import TYPE_CHECKING

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.invoice_status import (
    InvoiceStatus,
    SyncFailure,
    SyncStatus,
    calculate_balance,
    calculate_overpayment,
    count_overdue_days,
)
from dayrig.domain.payments import ChargeStatus
from dayrig.domain.tokens import generate_token
from dayrig.models.base import MinorUnits, build_scoped_foreign_key
from dayrig.models.payment import Payment
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.models.priced_record import PricedRecord

if TYPE_CHECKING:
    from dayrig.models.job import Job

PUBLIC_PATH_PREFIX = "/i/"


class Invoice(PricedRecord):
    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        UniqueConstraint("business_id", "number"),
        build_scoped_foreign_key("customer_id", "customers"),
        build_scoped_foreign_key("address_id", "addresses"),
        CheckConstraint("paid_minor >= 0", name="paid_minor"),
        Index(None, "business_id", "status", "number", postgresql_include=["due_date", "total_minor", "paid_minor"]),
        Index(None, "business_id", "issued_at", postgresql_include=["status", "total_minor", "tax_minor"]),
        Index(None, "business_id", "sync_status"),
    )

    number: Mapped[int]
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.DRAFT)
    version: Mapped[int] = mapped_column(default=1)
    due_date: Mapped[date]
    paid_minor: Mapped[MinorUnits] = mapped_column(default=0)
    public_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    issued_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    # True on a draft that takes a job's deposit. It keeps the job's pricing until it is issued or voided.
    follows_job: Mapped[bool] = mapped_column(default=False)
    accounting_id: Mapped[str | None]
    sync_status: Mapped[SyncStatus] = mapped_column(default=SyncStatus.NONE)
    sync_failure: Mapped[SyncFailure | None]
    # Incremented by each sync request, so that the worker detects a change made during its calls.
    sync_request_count: Mapped[int] = mapped_column(default=0)

    jobs: Mapped[list["Job"]] = relationship(
        primaryjoin="Invoice.id == foreign(Job.invoice_id)", back_populates="invoice"
    )
    payments: Mapped[list[Payment]] = relationship(
        primaryjoin="Invoice.id == foreign(Payment.invoice_id)", order_by=Payment.created_at, back_populates="invoice"
    )
    attempts: Mapped[list[PaymentAttempt]] = relationship(
        primaryjoin="Invoice.id == foreign(PaymentAttempt.invoice_id)", back_populates="invoice"
    )

    @property
    def pending_attempt(self) -> PaymentAttempt | None:
        return next((attempt for attempt in self.attempts if attempt.status is ChargeStatus.PENDING), None)

    @property
    def overpaid_minor(self) -> int:
        return calculate_overpayment(self.status, self.total_minor, self.paid_minor)

    @property
    def balance_minor(self) -> int:
        return calculate_balance(self.status, self.total_minor, self.paid_minor)

    @property
    def overdue_days(self) -> int:
        return count_overdue_days(self.status, self.due_date, self.business.today)

    @property
    def public_path(self) -> str:
        return PUBLIC_PATH_PREFIX + self.public_token
