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
from dayrig.schemas.fields import CalendarDate, Instant, LongText, Name
from dayrig.schemas.message import MessageDetail
from dayrig.schemas.offline import ClientId, OccurredAt
from dayrig.schemas.pricing import PricedRecordDetail, PricedRecordInput
from dayrig.schemas.recurrence import RecurrenceDetail, RecurrenceInput
from dayrig.schemas.signature import SignatureDetail, SignatureInput


class OverlapConfirmation(RequestModel):
    confirm_overlap: bool = False


class JobSlot(RequestModel):
    """A job is scheduled when it has both an assignee and a start."""

    assignee_id: UUID | None = None
    start: Instant | None = None
    duration_min: int | None = Field(
        default=None, ge=1, le=MAX_JOB_DURATION_MIN, description="Defaults to the current one, or 60 on a new job."
    )


class SlotInput(OverlapConfirmation, JobSlot):
    pass


class JobInput(PricedRecordInput, SlotInput):
    title: Name
    recurrence: RecurrenceInput | None = None


class JobUpdateInput(OverlapConfirmation):
    """A field that is null keeps its value."""

    title: Name
    address_id: UUID | None = None
    slot: JobSlot | None = None
    recurrence: RecurrenceInput | None = Field(
        default=None, description="Makes the later occurrences follow this rule and the edited job."
    )


class JobRecurrenceInput(OverlapConfirmation):
    recurrence: RecurrenceInput


class JobStatusInput(RequestModel):
    status: Literal[JobStatus.IN_PROGRESS, JobStatus.COMPLETED]
    occurred_at: OccurredAt = None


class OnMyWayInput(RequestModel):
    arrival_minutes: int | None = Field(default=None, ge=1, le=240)


class JobNotesInput(RequestModel):
    notes: LongText
    base_notes: LongText = Field(description="The notes that the edit started from.")


class JobSignatureInput(SignatureInput):
    client_id: ClientId | None = None
    occurred_at: OccurredAt = None


class JobQuery(PageQuery):
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None
    include_overnight: bool = Field(default=False, description="Also list jobs that run past midnight into `fromDate`.")
    status: list[JobStatus] = Field(default_factory=list, max_length=len(JobStatus))
    assignee_id: UUID | None = None
    unfinished: bool = Field(default=False, description="List only open jobs whose slot ended before today.")
    paused: bool = Field(default=False, description="List only the last job of each paused recurrence.")
    omit_later_occurrences: bool = Field(default=False, description="Omit the jobs after each recurrence's next one.")


class JobSummary(ResponseModel):
    id: UUID
    title: str
    status: JobStatus
    start: datetime | None
    duration_min: int
    completed_at: datetime | None
    assignee_id: UUID | None
    customer_id: UUID
    customer: CustomerContact
    address: AddressDetail | None
    estimate_id: UUID | None
    invoice_id: UUID | None
    total_minor: int
    booked_online: bool
    preferred_date: date | None
    recurrence: RecurrenceDetail | None


class JobInvoice(ResponseModel):
    id: UUID
    number: int
    status: InvoiceStatus
    balance_minor: int
    follows_job: bool


class PhotoDetail(ResponseModel):
    id: UUID
    client_id: str | None
    created_at: datetime
    image_url: str
    thumbnail_url: str


class NoteConflictDetail(ResponseModel):
    id: UUID
    created_at: datetime
    overwritten_notes: str
    author: MemberSummary | None = Field(description="Null when the notes were not written on this job by a member.")
    overwritten_by: MemberSummary


class JobDetail(JobSummary, PricedRecordDetail):
    assignee: MemberSummary | None
    invoice: JobInvoice | None = Field(description="Null when there is none, or the member may not see it.")
    started_at: datetime | None
    no_charge: bool
    note_conflicts: list[NoteConflictDetail]
    photos: list[PhotoDetail]
    photo_urls: list[str]
    signatures: list[SignatureDetail]
    messages: list[MessageDetail]


class AttachmentResult(ResponseModel):
    """A saved photo or signature."""

    id: UUID
    client_id: str | None
    job: JobDetail | None = Field(description="Null for a former assignee, who may no longer see the job.")
