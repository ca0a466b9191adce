from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.booking_status import BookingStatus
from dayrig.models.base import BusinessRecord, build_scoped_foreign_key
from dayrig.models.business import Business


class BookingRequest(BusinessRecord):
    __tablename__ = "booking_requests"
    __table_args__ = (
        build_scoped_foreign_key("customer_id", "customers"),
        build_scoped_foreign_key("job_id", "jobs", ondelete="SET NULL (job_id)"),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "business_id", "status", "created_at", "id"),
        Index(None, "business_id", "phone"),
        Index(None, "business_id", "email"),
    )

    name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]
    address: Mapped[str]
    service_text: Mapped[str]
    preferred_date: Mapped[date | None]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.NEW)
    answered_at: Mapped[datetime | None]
    decline_message: Mapped[str] = mapped_column(default="")
    customer_id: Mapped[UUID | None] = mapped_column(index=True)
    job_id: Mapped[UUID | None] = mapped_column(index=True)

    business: Mapped[Business] = relationship()
