from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dayrig.schemas.base import PageQuery, RequestModel, ResponseModel
from dayrig.schemas.fields import AddressLine, LongText, Name, OptionalEmail, OptionalPhone, ShortText


class AddressInput(RequestModel):
    id: UUID | None = Field(default=None, description="An existing address of this customer. Omit it to add one.")
    line: AddressLine
    access_notes: LongText = ""


class PinInput(RequestModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class CustomerInput(RequestModel):
    name: Name
    phone: OptionalPhone = None
    email: OptionalEmail = None
    notes: LongText = ""
    messages_opted_out: bool = False
    addresses: list[AddressInput] = Field(default_factory=list, max_length=200)


class CustomerQuery(PageQuery):
    query: ShortText = ""


class AddressDetail(ResponseModel):
    id: UUID
    line: str
    access_notes: str
    lat: float | None
    lng: float | None


class CustomerContact(ResponseModel):
    id: UUID
    name: str
    phone: str | None
    email: str | None


class CustomerSummary(CustomerContact):
    """Complete enough for the phone to show and search a customer from a cached list."""

    notes: str
    messages_opted_out: bool
    addresses: list[AddressDetail]


class CustomerDetail(CustomerSummary):
    created_at: datetime
    balance_minor: int
    open_invoice_count: int


class TimelineEntry(ResponseModel):
    kind: Literal["estimate", "job", "invoice", "payment"]
    id: UUID
    target_id: UUID = Field(description="The record to open: the invoice for a payment, otherwise `id`.")
    occurred_at: datetime
    number: int | None
    title: str = Field(description="The title of a job or estimate, or the method of a payment.")
    status: str
    amount_minor: int
