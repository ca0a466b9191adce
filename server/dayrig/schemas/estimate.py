from datetime import date, datetime
from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import Field, Json, model_validator

from dayrig.domain.estimate_status import EstimateStatus
from dayrig.domain.limits import MAX_LINE_ITEMS
from dayrig.schemas.base import PageQuery, RequestModel, ResponseModel
from dayrig.schemas.fields import AmountMinor, CalendarDate, Percentage, ShortText
from dayrig.schemas.message import MessageDetail
from dayrig.schemas.payment import PaymentAttemptDetail
from dayrig.schemas.pricing import LineItemInput, PricedRecordDetail, PricedRecordInput
from dayrig.schemas.signature import SignatureDetail, SignatureInput, Strokes


class EstimateLineInput(LineItemInput):
    optional: bool = False


class EstimateInput(PricedRecordInput):
    line_items: list[EstimateLineInput] = Field(default_factory=list, max_length=MAX_LINE_ITEMS)
    title: ShortText = ""
    valid_until: CalendarDate | None = None
    deposit_minor: AmountMinor | None = None
    deposit_pct: Percentage | None = Field(default=None, description="A percentage of the signed total.")

    @model_validator(mode="after")
    def check_one_deposit(self) -> Self:
        if self.deposit_minor and self.deposit_pct:
            raise ValueError("at most one of depositMinor and depositPct may be set")
        return self


class EstimateUpdateInput(EstimateInput):
    version: int | None = Field(default=None, description="The version that was edited. A stale one is refused.")


class SelectionInput(RequestModel):
    version: int
    selected_line_indexes: list[int] = Field(
        default_factory=list,
        max_length=MAX_LINE_ITEMS,
        description="Indexes in `lineItems` of the optional lines that the customer chose.",
    )


class ApprovalInput(SignatureInput, SelectionInput):
    """The signature covers `version` with the selected lines."""


class ApprovalForm(RequestModel):
    """The public page's fields as typed, so that the page can show them again beside an error."""

    signer_name: str = ""
    strokes: str = "[]"
    version: str = ""
    selected_line_indexes: list[int] = Field(default_factory=list, max_length=MAX_LINE_ITEMS)


class WebApprovalInput(ApprovalInput):
    strokes: Json[Strokes]


class EstimateFilter(StrEnum):
    DRAFT = auto()
    WAITING = auto()
    APPROVED = auto()
    DECLINED = auto()
    EXPIRED = auto()


class EstimateQuery(PageQuery):
    filter: EstimateFilter | None = None


class EstimateSummary(ResponseModel):
    id: UUID
    number: int
    revision: int
    title: str
    status: EstimateStatus
    customer_id: UUID
    customer_name: str
    total_minor: int
    valid_until: date
    created_at: datetime


class EstimateQuote(ResponseModel):
    """The figures that a signature would cover with the selected lines."""

    selected_line_indexes: list[int]
    subtotal_minor: int
    tax_minor: int
    total_minor: int
    deposit_minor: int


class DepositDetail(ResponseModel):
    amount_minor: int
    paid_minor: int
    due_minor: int = Field(description="What can be paid now: 0 before approval, and once the job is closed or billed.")
    invoice_id: UUID | None
    pending_attempt: PaymentAttemptDetail | None


class EstimateDetail(PricedRecordDetail):
    number: int
    title: str
    status: EstimateStatus
    version: int
    revision: int
    latest_revision_id: UUID
    valid_until: date
    deposit_minor: int | None
    deposit_pct: Percentage | None
    deposit: DepositDetail | None
    public_url: str
    sent_at: datetime | None
    viewed_at: datetime | None
    answered_at: datetime | None
    decline_reason: str
    signature_id: UUID | None
    signature: SignatureDetail | None
    job_id: UUID | None
    messages: list[MessageDetail]
