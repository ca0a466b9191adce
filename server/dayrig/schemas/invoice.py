from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from dayrig.domain.invoice_status import InvoiceStatus, SyncStatus
from dayrig.schemas.base import PageQuery, ResponseModel
from dayrig.schemas.fields import CalendarDate
from dayrig.schemas.message import MessageDetail
from dayrig.schemas.payment import PaymentDetail
from dayrig.schemas.pricing import PricedRecordDetail, PricedRecordInput


class InvoiceInput(PricedRecordInput):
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
    created_at: datetime


class InvoiceDetail(PricedRecordDetail):
    number: int
    status: InvoiceStatus
    version: int
    due_date: date
    overdue_days: int
    paid_minor: int
    balance_minor: int
    public_url: str
    issued_at: datetime | None
    voided_at: datetime | None
    job_id: UUID | None
    accounting_id: str | None
    sync_status: SyncStatus
    payments: list[PaymentDetail]
    messages: list[MessageDetail]


class OpenBalances(ResponseModel):
    outstanding_minor: int
    outstanding_count: int
    overdue_minor: int
    overdue_count: int
