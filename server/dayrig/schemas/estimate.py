from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, Json

from dayrig.domain.estimate_status import EstimateStatus
from dayrig.schemas.base import PageQuery, RequestModel, ResponseModel
from dayrig.schemas.fields import CalendarDate, ShortText
from dayrig.schemas.message import MessageDetail
from dayrig.schemas.pricing import PricedRecordDetail, PricedRecordInput
from dayrig.schemas.signature import SignatureDetail, SignatureInput, Strokes


class EstimateInput(PricedRecordInput):
    title: ShortText = ""
    valid_until: CalendarDate | None = None


class EstimateUpdateInput(EstimateInput):
    version: int | None = Field(default=None, description="The version that was edited. A stale one is refused.")


class ApprovalInput(SignatureInput):
    version: int


class ApprovalForm(RequestModel):
    """The public page's fields as typed, so that the page can show them again beside an error."""

    signer_name: str = ""
    strokes: str = "[]"
    version: str = ""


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
    title: str
    status: EstimateStatus
    customer_id: UUID
    customer_name: str
    total_minor: int
    valid_until: date
    created_at: datetime


class EstimateDetail(PricedRecordDetail):
    number: int
    title: str
    status: EstimateStatus
    version: int
    revision: int
    latest_revision_id: UUID
    valid_until: date
    public_url: str
    sent_at: datetime | None
    viewed_at: datetime | None
    answered_at: datetime | None
    decline_reason: str
    signature_id: UUID | None
    signature: SignatureDetail | None
    job_id: UUID | None
    messages: list[MessageDetail]
