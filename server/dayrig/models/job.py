from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.job_status import JobStatus
from dayrig.models.base import build_scoped_foreign_key
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.models.priced_record import PricedRecord
from dayrig.models.signature import Signature


class Job(PricedRecord):
    __tablename__ = "jobs"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        build_scoped_foreign_key("customer_id", "customers"),
        build_scoped_foreign_key("address_id", "addresses"),
        build_scoped_foreign_key("estimate_id", "estimates"),
        build_scoped_foreign_key("invoice_id", "invoices"),
        build_scoped_foreign_key("assignee_id", "members"),
        Index(None, "business_id", "start", "id"),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "business_id", "status", "created_at", "id"),
        Index(None, "business_id", "completed_at"),
        Index(None, "assignee_id", "start"),
        Index(None, "status", "start"),
    )

    title: Mapped[str]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.UNSCHEDULED)
    estimate_id: Mapped[UUID | None] = mapped_column(unique=True)
    invoice_id: Mapped[UUID | None] = mapped_column(index=True)
    # Never changes after completion, so reports can attribute the job by it.
    assignee_id: Mapped[UUID | None]
    start: Mapped[datetime | None]
    duration_min: Mapped[int] = mapped_column(default=60)
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    booked_online: Mapped[bool] = mapped_column(default=False)
    preferred_date: Mapped[date | None]
    no_charge: Mapped[bool] = mapped_column(default=False)

    assignee: Mapped[Member | None] = relationship(primaryjoin="foreign(Job.assignee_id) == Member.id")
    invoice: Mapped[Invoice | None] = relationship(
        primaryjoin="foreign(Job.invoice_id) == Invoice.id", back_populates="jobs"
    )
    signatures: Mapped[list[Signature]] = relationship(
        primaryjoin="Job.id == foreign(Signature.job_id)", order_by=Signature.signed_at
    )
