from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dayrig.domain.invoice_status import InvoiceStatus
from dayrig.domain.job_status import JobStatus
from dayrig.domain.limits import MAX_JOB_DURATION_MIN
from dayrig.schemas.account import MemberSummary
from dayrig.schemas.base import PageQuery, RequestModel, ResponseModel
from dayrig.schemas.customer import AddressDetail, CustomerContact
from dayrig.schemas.fields import CalendarDate, Instant, Name
from dayrig.schemas.message import MessageDetail
from dayrig.schemas.pricing import PricedRecordDetail, PricedRecordInput
from dayrig.schemas.signature import SignatureDetail


class SlotInput(RequestModel):
    assignee_id: UUID | None = None
    start: Instant | None = None
    duration_min: int = Field(default=60, ge=1, le=MAX_JOB_DURATION_MIN)
    confirm_overlap: bool = False


class JobInput(PricedRecordInput, SlotInput):
    title: Name


class JobStatusInput(RequestModel):
    status: Literal[JobStatus.IN_PROGRESS, JobStatus.COMPLETED]


class JobQuery(PageQuery):
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None
    status: JobStatus | None = None


class JobSummary(ResponseModel):
    id: UUID
    title: str
    status: JobStatus
    start: datetime | None
    duration_min: int
    assignee_id: UUID | None
    customer_id: UUID
    customer: CustomerContact
    address: AddressDetail | None
    estimate_id: UUID | None
    invoice_id: UUID | None
    total_minor: int
    booked_online: bool
    preferred_date: date | None


class JobInvoice(ResponseModel):
    id: UUID
    number: int
    status: InvoiceStatus
    balance_minor: int


class JobDetail(JobSummary, PricedRecordDetail):
    assignee: MemberSummary | None
    invoice: JobInvoice | None = Field(description="Null when there is none, or the member may not see it.")
    started_at: datetime | None
    completed_at: datetime | None
    no_charge: bool
    signatures: list[SignatureDetail]
    messages: list[MessageDetail]
