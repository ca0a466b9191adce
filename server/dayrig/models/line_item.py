from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dayrig.domain.totals import calculate_line_total
from dayrig.models.base import BusinessRecord, MinorUnits, build_scoped_foreign_key


class LineItem(BusinessRecord):
    """A line of one estimate, job or invoice. Each parent type has its own column, so each has a foreign key."""

    __tablename__ = "line_items"
    __table_args__ = (
        build_scoped_foreign_key("estimate_id", "estimates", ondelete="CASCADE"),
        build_scoped_foreign_key("job_id", "jobs", ondelete="CASCADE"),
        build_scoped_foreign_key("invoice_id", "invoices", ondelete="CASCADE"),
        CheckConstraint("num_nonnulls(estimate_id, job_id, invoice_id) = 1", name="one_parent"),
        CheckConstraint("qty > 0 AND unit_price_minor >= 0", name="amounts"),
        Index(None, "business_id"),
        Index(None, "estimate_id", postgresql_where=text("estimate_id IS NOT NULL")),
        Index(None, "job_id", postgresql_where=text("job_id IS NOT NULL")),
        Index(None, "invoice_id", postgresql_where=text("invoice_id IS NOT NULL")),
    )

    estimate_id: Mapped[UUID | None]
    job_id: Mapped[UUID | None]
    invoice_id: Mapped[UUID | None]
    position: Mapped[int]
    description: Mapped[str]
    qty: Mapped[Decimal]
    unit_price_minor: Mapped[MinorUnits]
    taxable: Mapped[bool]
    # Estimates only: an optional line counts towards the totals once the customer has selected it.
    optional: Mapped[bool] = mapped_column(default=False)
    selected: Mapped[bool] = mapped_column(default=False)
    # Invoices only: the day of the job that the line came from.
    service_date: Mapped[date | None]

    @property
    def total_minor(self) -> int:
        return calculate_line_total(self.qty, self.unit_price_minor)
