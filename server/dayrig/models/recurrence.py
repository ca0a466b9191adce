from datetime import date, time
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Integer, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from dayrig.domain.recurrence import RecurrenceFrequency, RecurrenceRule, RecurrenceStatus
from dayrig.models.base import BusinessRecord, MinorUnits, build_scoped_foreign_key
from dayrig.models.business import Business
from dayrig.models.customer import Address, Customer
from dayrig.models.member import Member


class Recurrence(BusinessRecord):
    """A rule, and the template of the jobs that it generates."""

    __tablename__ = "recurrences"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        build_scoped_foreign_key("customer_id", "customers"),
        build_scoped_foreign_key("address_id", "addresses"),
        build_scoped_foreign_key("assignee_id", "members"),
        Index(None, "business_id"),
    )

    status: Mapped[RecurrenceStatus]
    start_date: Mapped[date]
    # Generation continues from this date. Null when there is nothing to generate: paused, ended or past the last date.
    next_date: Mapped[date | None] = mapped_column(index=True)

    frequency: Mapped[RecurrenceFrequency]
    interval: Mapped[int]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    day_of_month: Mapped[int]
    week_of_month: Mapped[int]
    until_date: Mapped[date | None]
    occurrence_count: Mapped[int | None]
    rule: Mapped[RecurrenceRule] = composite(
        "frequency", "interval", "weekdays", "day_of_month", "week_of_month", "until_date", "occurrence_count"
    )

    customer_id: Mapped[UUID] = mapped_column(index=True)
    address_id: Mapped[UUID | None] = mapped_column(index=True)
    assignee_id: Mapped[UUID | None] = mapped_column(index=True)
    title: Mapped[str]
    notes: Mapped[str]
    # In the business's time zone.
    start_time: Mapped[time]
    duration_min: Mapped[int]
    # Serialized `LineItemInput` values.
    line_items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    discount_minor: Mapped[MinorUnits]
    tax_rate_pct: Mapped[Decimal]

    business: Mapped[Business] = relationship()
    customer: Mapped[Customer] = relationship(primaryjoin="foreign(Recurrence.customer_id) == Customer.id")
    address: Mapped[Address | None] = relationship(primaryjoin="foreign(Recurrence.address_id) == Address.id")
    assignee: Mapped[Member | None] = relationship(primaryjoin="foreign(Recurrence.assignee_id) == Member.id")
