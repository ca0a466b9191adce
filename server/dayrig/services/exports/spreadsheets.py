"""The exports that people read. Each generator yields its header first."""

from collections.abc import Iterator
from datetime import date, datetime
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import to_local_date
from dayrig.domain.invoice_status import calculate_balance
from dayrig.domain.money import to_major_units
from dayrig.domain.payments import PAYMENT_METHOD_LABELS
from dayrig.domain.phone import format_phone
from dayrig.models.business import Business
from dayrig.models.catalog_item import CatalogItem
from dayrig.models.customer import Address, Customer
from dayrig.models.invoice import Invoice
from dayrig.models.payment import Payment
from dayrig.services.exports.csv_files import ByteStream, CsvRow, stream_csv
from dayrig.services.pagination import AnyRow

FETCH_ROW_COUNT = 2000


def stream_rows(session: Session, statement: Select[*tuple[Any, ...]]) -> Iterator[AnyRow]:
    """Read `statement` through a server-side cursor, so that memory use does not grow with the row count."""
    with session.connection().execute(statement.execution_options(yield_per=FETCH_ROW_COUNT)) as rows:
        yield from rows


def to_business_date(instant: datetime | None, business: Business) -> date | None:
    return to_local_date(instant, business.time_zone) if instant else None


def generate_customer_rows(session: Session, business: Business) -> Iterator[CsvRow]:
    """Yield a row for each address of each customer. The import merges such rows again."""
    yield "Name", "Phone", "E-mail", "Address", "Access notes", "Notes", "Opted out of messages"
    statement = (
        select(Customer.name, Customer.phone, Customer.email, Address.line, Address.access_notes)
        .add_columns(Customer.notes, Customer.messages_opted_out)
        .outerjoin_from(Customer, Address, (Address.customer_id == Customer.id) & ~Address.archived)
        .where(Customer.business_id == business.id, Customer.deleted_at.is_(None))
        .order_by(Customer.sort_name, Customer.id, Address.position)
    )
    for name, phone, *other_cells in stream_rows(session, statement):
        yield name, phone and format_phone(phone, business.country), *other_cells


def generate_catalog_rows(session: Session, business: Business) -> Iterator[CsvRow]:
    yield "Name", "Price", "Taxable"
    statement = select(CatalogItem).where(CatalogItem.business_id == business.id).order_by(CatalogItem.name)
    for item in stream_rows(session, statement):
        yield item.name, to_major_units(item.unit_price_minor, business.currency), item.taxable


def generate_invoice_rows(session: Session, business: Business) -> Iterator[CsvRow]:
    amount_headers = ("Discount", "Subtotal", "Tax", "Total", "Paid", "Balance")
    yield "Invoice", "Customer", "Status", "Issued", "Due", "Tax rate (%)", "Currency", *amount_headers
    statement = (
        select(Invoice.number, Customer.name, Invoice.status, Invoice.issued_at, Invoice.due_date)
        .add_columns(Invoice.tax_rate_pct, Invoice.currency, Invoice.discount_minor, Invoice.subtotal_minor)
        .add_columns(Invoice.tax_minor, Invoice.total_minor, Invoice.paid_minor)
        .join(Invoice.customer)
        .where(Invoice.business_id == business.id)
        .order_by(Invoice.number)
    )
    for row in stream_rows(session, statement):
        amounts_minor = (row.discount_minor, row.subtotal_minor, row.tax_minor, row.total_minor, row.paid_minor)
        yield (
            row.number,
            row.name,
            row.status.replace("_", " ").capitalize(),
            to_business_date(row.issued_at, business),
            row.due_date,
            f"{row.tax_rate_pct.normalize():f}",
            row.currency,
            *(to_major_units(amount_minor, row.currency) for amount_minor in amounts_minor),
            to_major_units(calculate_balance(row.status, row.total_minor, row.paid_minor), row.currency),
        )


def generate_payment_rows(session: Session, business: Business) -> Iterator[CsvRow]:
    yield "Date", "Invoice", "Customer", "Method", "Reference", "Currency", "Amount", "Refunded on"
    statement = (
        select(Payment.created_at, Payment.method, Payment.reference, Payment.processor_ref, Payment.amount_minor)
        .add_columns(Payment.refunded_at, Invoice.number, Invoice.currency, Customer.name)
        .join(Payment.invoice)
        .join(Invoice.customer)
        .where(Payment.business_id == business.id)
        .order_by(Payment.created_at, Payment.id)
    )
    for row in stream_rows(session, statement):
        yield (
            to_business_date(row.created_at, business),
            row.number,
            row.name,
            PAYMENT_METHOD_LABELS[row.method],
            row.reference or row.processor_ref,
            row.currency,
            to_major_units(row.amount_minor, row.currency),
            to_business_date(row.refunded_at, business),
        )


SPREADSHEETS = {
    "customers.csv": generate_customer_rows,
    "catalog.csv": generate_catalog_rows,
    "invoices.csv": generate_invoice_rows,
    "payments.csv": generate_payment_rows,
}


def stream_spreadsheet(session: Session, business: Business, file_name: str) -> ByteStream:
    return stream_csv(SPREADSHEETS[file_name](session, business))
