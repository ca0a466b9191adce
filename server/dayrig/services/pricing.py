"""Customer, line items and totals, as estimates, jobs and invoices share them."""

from collections.abc import Iterable

from sqlalchemy.orm import Session

from dayrig.domain.totals import PricedLine, Totals, calculate_totals
from dayrig.models.line_item import LineItem
from dayrig.models.member import Member
from dayrig.models.priced_record import PricedRecord
from dayrig.schemas.pricing import PricedRecordInput, PricingInput
from dayrig.services.catalog import record_catalog_use
from dayrig.services.customers.editing import get_address
from dayrig.services.customers.queries import get_customer

MAX_DERIVED_TITLE_LENGTH = 80


def list_billable_lines(record: PricedRecord) -> list[LineItem]:
    return [line for line in record.line_items if line.selected or not line.optional]


def calculate_record_totals(record: PricedRecord, lines: Iterable[LineItem]) -> Totals:
    """Total `lines` with the discount and tax rate of `record`."""
    priced_lines = [PricedLine(line.qty, line.unit_price_minor, line.taxable) for line in lines]
    return calculate_totals(priced_lines, record.discount_minor, record.tax_rate_pct)


def update_totals(record: PricedRecord) -> None:
    totals = calculate_record_totals(record, list_billable_lines(record))
    record.subtotal_minor = totals.subtotal_minor
    record.tax_minor = totals.tax_minor
    record.total_minor = totals.total_minor


def replace_line_items(record: PricedRecord, lines: Iterable[LineItem]) -> None:
    record.line_items = list(lines)
    for position, line in enumerate(record.line_items):
        line.business_id = record.business.id
        line.position = position
    update_totals(record)


def copy_line_item(line: LineItem) -> LineItem:
    return LineItem(
        description=line.description, qty=line.qty, unit_price_minor=line.unit_price_minor, taxable=line.taxable
    )


def apply_pricing(session: Session, record: PricedRecord, pricing: PricingInput) -> None:
    added_names = {line.description for line in pricing.line_items} - {line.description for line in record.line_items}
    if added_names:
        record_catalog_use(session, record.business.id, added_names)
    if pricing.tax_rate_pct is not None:
        record.tax_rate_pct = pricing.tax_rate_pct
    record.discount_minor = pricing.discount_minor
    replace_line_items(record, (LineItem(**line.model_dump()) for line in pricing.line_items))


def apply_record_input(session: Session, member: Member, record: PricedRecord, record_input: PricedRecordInput) -> None:
    if record.customer_id != record_input.customer_id:
        record.customer = get_customer(session, member, record_input.customer_id)
    if record_input.address_id:
        record.address = get_address(record.customer, record_input.address_id)
    elif record.address not in record.customer.all_addresses:
        record.address = record.customer.default_address
    record.notes = record_input.notes
    apply_pricing(session, record, record_input)


def initialize_record(session: Session, member: Member, record: PricedRecord, record_input: PricedRecordInput) -> None:
    """Fill a new `record` from the business's defaults and `record_input`."""
    record.business = member.business
    record.currency = member.business.currency
    record.tax_rate_pct = member.business.tax_rate_pct
    apply_record_input(session, member, record, record_input)


def copy_pricing(source: PricedRecord, target: PricedRecord) -> None:
    """Copy the customer, address, billable lines, discount and tax rate of `source` to `target`."""
    target.business = source.business
    target.customer = source.customer
    target.address = source.address
    target.currency = source.currency
    target.tax_rate_pct = source.tax_rate_pct
    target.discount_minor = source.discount_minor
    replace_line_items(target, map(copy_line_item, list_billable_lines(source)))


def derive_title(record: PricedRecord) -> str:
    """Name untitled work after the first line of its first billable item."""
    return list_billable_lines(record)[0].description.splitlines()[0][:MAX_DERIVED_TITLE_LENGTH]
