from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from dayrig.domain.invoice_status import InvoiceStatus, SyncFailure, SyncStatus
from dayrig.domain.limits import MAX_LINE_ITEMS
from dayrig.schemas.base import PageQuery, ResponseModel
from dayrig.schemas.fields import CalendarDate
from dayrig.schemas.message import MessageDetail
from dayrig.schemas.payment import PaymentAttemptDetail, PaymentDetail
from dayrig.schemas.pricing import LineItemInput, PricedRecordDetail, PricedRecordInput


class InvoiceLineInput(LineItemInput):
    service_date: CalendarDate | None = None


class InvoiceInput(PricedRecordInput):
    line_items: list[InvoiceLineInput] = Field(default_factory=list, max_length=MAX_LINE_ITEMS)
    due_date: CalendarDate | None = None


class InvoiceUpdateInput(InvoiceInput):
    version: int | None = Field(default=None, description="The version that was edited. A stale one is refused.")


class InvoiceFilter(StrEnum):
    DRAFT = auto()
    OPEN = auto()
    OVERDUE = auto()
    NOT_OVERDUE = auto()
    PAID = auto()


class InvoiceQuery(PageQuery):
    filter: InvoiceFilter | None = None


class InvoiceSummary(ResponseModel):
    id: UUID
    number: int
    status: InvoiceStatus
    customer_id: UUID
    customer_name: str
    subtotal_minor: int
    tax_minor: int
    total_minor: int
    paid_minor: int
    balance_minor: int
    due_date: date
    overdue_days: int
    public_url: str
    sync_failure: SyncFailure | None
    created_at: datetime


class InvoiceDetail(PricedRecordDetail):
    number: int
    status: InvoiceStatus
    version: int
    due_date: date
    overdue_days: int
    paid_minor: int
    balance_minor: int
    overpaid_minor: int = Field(description="Confirmed money beyond the total, which an admin should refund.")
    follows_job: bool = Field(description="A draft that takes a deposit. It and its job keep the same pricing.")
    public_url: str
    issued_at: datetime | None
    voided_at: datetime | None
    job_id: UUID | None
    accounting_id: str | None
    sync_status: SyncStatus
    sync_failure: SyncFailure | None
    pending_attempt: PaymentAttemptDetail | None
    payments: list[PaymentDetail]
    messages: list[MessageDetail]


class OpenBalances(ResponseModel):
    outstanding_minor: int
    outstanding_count: int
    overdue_minor: int
    overdue_count: int
