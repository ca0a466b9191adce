from datetime import date
from typing import Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from dayrig.domain.reports.aging import InvoiceAge
from dayrig.domain.reports.periods import ReportInterval, ReportPreset
from dayrig.schemas.base import PageQuery, RequestModel, ResponseModel
from dayrig.schemas.fields import CalendarDate


class ReportQuery(RequestModel):
    preset: ReportPreset = Field(default=ReportPreset.LAST_5_WEEKS, description="Applies when no dates are given.")
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None
    interval: ReportInterval | None = Field(
        default=None, description="Chosen from the range's length if omitted or not among `availableIntervals`."
    )

    @model_validator(mode="after")
    def check_date_range(self) -> Self:
        if (self.from_date is None) != (self.to_date is None):
            raise ValueError("fromDate and toDate must be given together")
        if self.from_date and self.to_date and self.to_date < self.from_date:
            raise ValueError("toDate must not be before fromDate")
        return self


class OutstandingInvoiceQuery(PageQuery):
    age: InvoiceAge | None = None


class ReportPageQuery(ReportQuery, OutstandingInvoiceQuery):
    model_config = ConfigDict(extra="ignore")


class RevenueBucket(ResponseModel):
    from_date: date
    to_date: date
    revenue_minor: int
    previous_revenue_minor: int = Field(description="Revenue of the corresponding days of the period before.")


class OutstandingGroup(ResponseModel):
    age: InvoiceAge
    balance_minor: int
    invoice_count: int


class TechnicianJobCount(ResponseModel):
    member_id: UUID
    name: str
    job_count: int


class ReportSummary(ResponseModel):
    from_date: date
    to_date: date
    previous_from_date: date
    previous_to_date: date
    interval: ReportInterval
    available_intervals: list[ReportInterval]

    revenue_minor: int = Field(description="Payments minus refunds, tax included. It can be negative.")
    previous_revenue_minor: int
    revenue_change_pct: int | None = Field(description="Null unless `previousRevenueMinor` is positive.")
    revenue_buckets: list[RevenueBucket]

    outstanding_minor: int = Field(description="Balances of open invoices as of now, whatever the range.")
    overdue_minor: int
    outstanding_by_age: list[OutstandingGroup]

    sent_estimate_count: int
    approved_estimate_count: int
    approval_rate_pct: int | None = Field(description="Null when no estimate was first sent in the range.")

    completed_job_count: int
    jobs_by_technician: list[TechnicianJobCount]

    issued_invoice_count: int
    invoiced_minor: int
    tax_invoiced_minor: int
