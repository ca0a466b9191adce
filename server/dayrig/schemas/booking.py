from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Self, cast
from uuid import UUID

from pydantic import (
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
    model_validator,
)

from dayrig.domain.booking_status import BookingStatus
from dayrig.domain.errors.customers import InvalidPhoneError
from dayrig.domain.phone import normalize_phone
from dayrig.schemas.base import PageQuery, RequestModel, ResponseModel
from dayrig.schemas.customer import CustomerSummary
from dayrig.schemas.fields import AddressLine, CalendarDate, Name, OptionalEmail, constrain_text, convert_blank_to_none
from dayrig.schemas.message import MessageDetail
from dayrig.schemas.qr_code import QrCode

BookingSlug = Annotated[
    str, StringConstraints(min_length=3, max_length=60, pattern=r"^[A-Za-z0-9]+(-[A-Za-z0-9]+)*$", to_lower=True)
]


class BookingForm(RequestModel):
    """The public form's fields as typed, so that the page can show them again beside their errors."""

    model_config = ConfigDict(extra="ignore")

    name: str = ""
    phone: str = ""
    email: str = ""
    address: str = ""
    service_text: str = ""
    preferred_date: str = ""
    # The honeypot: the page hides this field, so only a script fills it in.
    website: str = Field(default="", exclude=True)


@dataclass(frozen=True)
class BookingContext:
    country: str
    today: date


class BookingInput(RequestModel):
    """Validation needs a `BookingContext`."""

    name: Name
    phone: str
    email: OptionalEmail
    address: AddressLine
    service_text: Annotated[str, constrain_text(4000, min_length=1)]
    preferred_date: Annotated[CalendarDate | None, BeforeValidator(convert_blank_to_none)]

    @field_validator("phone")
    @classmethod
    def convert_phone(cls, phone: str, info: ValidationInfo) -> str:
        try:
            return normalize_phone(phone, cast(BookingContext, info.context).country)
        except InvalidPhoneError as error:
            raise ValueError(str(error)) from error

    @field_validator("preferred_date")
    @classmethod
    def check_not_past(cls, preferred_date: date | None, info: ValidationInfo) -> date | None:
        today = cast(BookingContext, info.context).today
        if preferred_date and preferred_date < today:
            raise ValueError(f"must be {today} or later")
        return preferred_date


class BookingQuery(PageQuery):
    status: BookingStatus | None = None


class BookingAcceptInput(RequestModel):
    customer_id: UUID | None = Field(default=None, description="Defaults to the only match, or else a new customer.")
    create_customer: bool = Field(default=False, description="Create a customer even though the request has matches.")
    title: Name | None = Field(default=None, description="The job's title. Defaults to `suggestedTitle`.")

    @model_validator(mode="after")
    def check_one_choice(self) -> Self:
        if self.customer_id and self.create_customer:
            raise ValueError("customerId and createCustomer are mutually exclusive")
        return self


class BookingDeclineInput(RequestModel):
    message: Annotated[str, constrain_text(1000)] = Field(default="", description="Sent to the customer unless empty.")


class BookingLinkInput(RequestModel):
    slug: BookingSlug = Field(examples=["example-plumbing"])


class BookingSummary(ResponseModel):
    id: UUID
    created_at: datetime
    status: BookingStatus
    name: str
    phone: str
    email: str | None
    address: str
    service_text: str
    preferred_date: date | None
    answered_at: datetime | None
    customer_id: UUID | None
    job_id: UUID | None


class BookingMatch(ResponseModel):
    customer: CustomerSummary
    matches_phone: bool
    matches_email: bool


class BookingDetail(BookingSummary):
    suggested_title: str
    decline_message: str
    matches: list[BookingMatch] = Field(description="Customers with the same phone or e-mail. Empty once answered.")


class BookingDeclineResult(ResponseModel):
    booking: BookingDetail
    message: MessageDetail | None


class NewBookingCount(ResponseModel):
    count: int
    oldest_created_at: datetime | None


class BookingLink(ResponseModel):
    slug: str
    url: str
    qr_code: QrCode
    embed_snippet: str
