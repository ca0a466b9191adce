from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from pydantic import Field, computed_field

from dayrig.domain.limits import MAX_LINE_ITEMS
from dayrig.domain.totals import calculate_line_total
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.customer import AddressDetail, CustomerContact
from dayrig.schemas.fields import AmountMinor, LongText, Percentage, Quantity, RequiredLongText


class LineItemInput(RequestModel):
    description: RequiredLongText
    qty: Quantity
    unit_price_minor: AmountMinor
    taxable: bool = True


class PricingInput(RequestModel):
    line_items: Sequence[LineItemInput] = Field(default_factory=list, max_length=MAX_LINE_ITEMS)
    discount_minor: AmountMinor = 0
    tax_rate_pct: Percentage | None = Field(
        default=None, description="Defaults to the record's current rate, or the business's on a new record."
    )


class PricedRecordInput(PricingInput):
    customer_id: UUID
    address_id: UUID | None = Field(default=None, description="Defaults to the customer's first address.")
    notes: LongText = ""


class LineItemDetail(ResponseModel):
    id: UUID
    description: str
    qty: Quantity
    unit_price_minor: int
    taxable: bool
    optional: bool
    selected: bool
    service_date: date | None

    @computed_field
    def total_minor(self) -> int:
        return calculate_line_total(self.qty, self.unit_price_minor)


class PricedRecordDetail(ResponseModel):
    id: UUID
    created_at: datetime
    customer_id: UUID
    customer: CustomerContact
    address_id: UUID | None
    address: AddressDetail | None
    currency: str
    currency_exponent: int
    line_items: list[LineItemDetail]
    tax_rate_pct: Percentage
    discount_minor: int
    subtotal_minor: int
    tax_minor: int
    total_minor: int
    notes: str
