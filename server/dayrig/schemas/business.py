from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from phonenumbers import SUPPORTED_REGIONS
from pydantic import AfterValidator, Field, StringConstraints

from dayrig.domain.colors import DEFAULT_BRAND_COLOR
from dayrig.domain.money import CURRENCY_EXPONENTS
from dayrig.domain.starter_catalogs import Trade
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.catalog import CatalogItemInput
from dayrig.schemas.fields import LongText, MessageTemplate, Name, OptionalEmail, OptionalPhone, Percentage, ShortText


def require_one_of(allowed_values: Collection[str], description: str) -> AfterValidator:
    def validate_value(value: str) -> str:
        if value not in allowed_values:
            raise ValueError(f"must be {description}")
        return value

    return AfterValidator(validate_value)


CurrencyCode = Annotated[str, require_one_of(CURRENCY_EXPONENTS, "an ISO 4217 currency code")]
CountryCode = Annotated[str, require_one_of(SUPPORTED_REGIONS, "an ISO 3166-1 alpha-2 country code")]
TimeZoneName = Annotated[str, require_one_of(available_timezones() - {"localtime", "Factory"}, "an IANA time zone")]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]
DayCount = Annotated[int, Field(ge=0, le=365)]
DocumentNumber = Annotated[int, Field(strict=True, ge=1, le=999_999_999)]


class BusinessProfileInput(RequestModel):
    name: Name
    currency: CurrencyCode
    country: CountryCode
    time_zone: TimeZoneName
    tax_rate_pct: Percentage = Decimal(0)
    brand_color: HexColor = DEFAULT_BRAND_COLOR
    phone: OptionalPhone = None
    email: OptionalEmail = None
    address: LongText = ""
    tax_number: ShortText = ""
    terms: LongText = ""
    estimate_valid_days: DayCount = 30
    invoice_due_days: DayCount = 14


class BusinessSetupInput(BusinessProfileInput):
    trade: Trade | None = None
    en_route_template: MessageTemplate | None = None
    catalog_items: list[CatalogItemInput] = Field(default_factory=list, max_length=100)


class BusinessDetail(ResponseModel):
    id: UUID
    name: str
    trade: Trade | None
    logo_url: str | None
    brand_color: str
    brand_text_color: str
    currency: str
    currency_exponent: int
    currency_locked: bool
    country: str
    time_zone: str
    tax_rate_pct: Percentage
    en_route_template: str
    phone: str | None
    email: str | None
    address: str
    tax_number: str
    terms: str
    estimate_valid_days: int
    invoice_due_days: int
    booking_slug: str
    payment_account_id: str | None
    payment_instructions: str
    payment_link: str | None
    accounting_realm_id: str | None


class DocumentNumbersInput(RequestModel):
    """An omitted number keeps its value."""

    next_estimate_number: DocumentNumber | None = None
    next_invoice_number: DocumentNumber | None = None


class DocumentNumbers(ResponseModel):
    next_estimate_number: int
    next_invoice_number: int


class BusinessDeletion(ResponseModel):
    purge_at: datetime
