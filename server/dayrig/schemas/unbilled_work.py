from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from dayrig.domain.messages import Channel
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.customer import CustomerContact

MAX_BATCH_JOB_COUNT = 1000


class NoChargeInput(RequestModel):
    no_charge: bool


class InvoiceBatchInput(RequestModel):
    job_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_JOB_COUNT)


class BillingProblem(StrEnum):
    # No invoice is issued, and the job stays unbilled.
    NO_LINE_ITEMS = auto()
    # The invoice is issued, but the server has no channel that reaches the customer.
    NO_RECIPIENT = auto()


class UnbilledSummary(ResponseModel):
    job_count: int
    balance_minor: int = Field(description="The jobs' totals less their deposits.")


class UnbilledJob(ResponseModel):
    id: UUID
    title: str
    service_date: date
    total_minor: int


class PlannedInvoice(ResponseModel):
    customer: CustomerContact
    jobs: list[UnbilledJob]
    invoice_id: UUID | None = Field(description="The job's draft, if it has one. In a batch result, the invoice.")
    number: int | None
    total_minor: int
    paid_minor: int
    channel: Channel | None
    problem: BillingProblem | None


class InvoiceBatchResult(ResponseModel):
    invoices: list[PlannedInvoice] = Field(description="Each one without a `problem` is issued and sent.")
    skipped_job_ids: list[UUID] = Field(
        description="Jobs that are not unbilled, such as those a colleague just billed."
    )
