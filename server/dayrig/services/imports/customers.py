from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.customer_search import build_search_text, build_sort_name
from dayrig.domain.imports.customer_rows import CustomerRowReader, ImportedCustomer
from dayrig.domain.imports.headers import CUSTOMER_PATTERNS
from dayrig.domain.imports.matching import ExistingCustomers, NewCustomers
from dayrig.domain.imports.outcomes import RowOutcome
from dayrig.domain.imports.tables import SourceRow
from dayrig.models.business import Business
from dayrig.models.customer import Address, Customer
from dayrig.schemas.imports import CustomerImportResult
from dayrig.services.advisory_locks import acquire_advisory_lock
from dayrig.services.imports.bulk_insert import insert_rows
from dayrig.services.imports.runs import PREVIEW_RECORD_COUNT, ImportRequest, ImportRun


def load_existing_customers(session: Session, business: Business) -> ExistingCustomers:
    rows = session.execute(
        select(Customer.name, Customer.phone, Customer.email)
        .where(Customer.business_id == business.id, Customer.deleted_at.is_(None))
        .order_by(Customer.created_at, Customer.id)
    )
    return ExistingCustomers(ImportedCustomer(name, phone, email) for name, phone, email in rows)


def list_new_customers(run: ImportRun, existing_customers: ExistingCustomers, country: str) -> list[ImportedCustomer]:
    reader = CustomerRowReader(run.columns, country)
    new_customers = NewCustomers()

    def process_row(row: SourceRow) -> None:
        customer = reader.read_customer(row)
        if match := existing_customers.find_match(customer):
            run.report_row(row, RowOutcome.MATCHED, match.cause, customer.name, match.name)
            return
        if merge_cause := new_customers.add_or_merge(customer):
            run.report_row(row, RowOutcome.MERGED, merge_cause, customer.name, customer.name)
        for cause, value in customer.warnings:
            run.report_row(row, RowOutcome.WARNING, cause, customer.name, value)

    run.process_rows(process_row, reader.read_name)
    return new_customers.customers


def build_customer_row(customer_id: UUID, customer: ImportedCustomer, country: str) -> dict[str, object]:
    lines = [address.line for address in customer.addresses]
    return {
        "id": customer_id,
        "name": customer.name,
        "phone": customer.phone,
        "email": customer.email,
        "notes": customer.notes,
        "messages_opted_out": customer.messages_opted_out,
        "sort_name": build_sort_name(customer.name),
        "search_text": build_search_text(customer.name, customer.phone, customer.email, lines, country),
    }


def insert_customers(session: Session, business: Business, customers: list[ImportedCustomer]) -> None:
    customers_by_id = {uuid4(): customer for customer in customers}
    customer_rows = (
        build_customer_row(customer_id, customer, business.country) for customer_id, customer in customers_by_id.items()
    )
    address_rows = (
        {
            "id": uuid4(),
            "customer_id": customer_id,
            "position": position,
            "line": address.line,
            "access_notes": address.access_notes,
            "archived": False,
        }
        for customer_id, customer in customers_by_id.items()
        for position, address in enumerate(customer.addresses)
    )
    insert_rows(session, business.id, Customer, customer_rows)
    insert_rows(session, business.id, Address, address_rows)


def import_customers(session: Session, business: Business, request: ImportRequest) -> CustomerImportResult:
    run = ImportRun(request, CUSTOMER_PATTERNS)
    # A concurrent import of the same file waits here, and then matches every row.
    acquire_advisory_lock(session, f"customer_import:{business.id}")
    customers = list_new_customers(run, load_existing_customers(session, business), business.country)
    if not request.dry_run:
        insert_customers(session, business, customers)
    return CustomerImportResult.from_record(run.build_result(len(customers)), preview=customers[:PREVIEW_RECORD_COUNT])
