from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.errors.accounts import CurrencyLockedError
from dayrig.domain.money import to_major_units, to_minor_units
from dayrig.models.business import Business
from dayrig.models.catalog_item import CatalogItem
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.priced_record import PricedRecord
from dayrig.models.recurrence import Recurrence
from dayrig.services.pricing import update_totals
from dayrig.services.records import lock_record

PRICED_MODELS: list[type[PricedRecord]] = [Estimate, Job, Invoice]


def change_currency(session: Session, business: Business, currency: str) -> None:
    """Move the catalog, jobs and drafts to `currency` at face value: 120.00 USD becomes 120 JPY."""
    if lock_record(session, select(Business), business.id).currency_locked:
        raise CurrencyLockedError(currency=business.currency)

    def rescale_amount(amount_minor: int) -> int:
        return to_minor_units(to_major_units(amount_minor, business.currency), currency)

    for item in session.scalars(select(CatalogItem).where(CatalogItem.business_id == business.id)):
        item.unit_price_minor = rescale_amount(item.unit_price_minor)
    for model in PRICED_MODELS:
        for record in session.scalars(select(model).where(model.business_id == business.id)):
            for line in record.line_items:
                line.unit_price_minor = rescale_amount(line.unit_price_minor)
            record.discount_minor = rescale_amount(record.discount_minor)
            record.currency = currency
            if isinstance(record, Estimate) and record.deposit_minor:
                record.deposit_minor = rescale_amount(record.deposit_minor)
            update_totals(record)
    for recurrence in session.scalars(select(Recurrence).where(Recurrence.business_id == business.id)):
        recurrence.discount_minor = rescale_amount(recurrence.discount_minor)
        recurrence.line_items = [
            line | {"unit_price_minor": rescale_amount(line["unit_price_minor"])} for line in recurrence.line_items
        ]
    business.currency = currency
