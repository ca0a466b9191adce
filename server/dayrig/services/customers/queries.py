from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.search import normalize_search_text
from dayrig.models.customer import Address, Customer
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.schemas.base import Page
from dayrig.schemas.customer import CustomerDetail, CustomerQuery, CustomerSummary
from dayrig.services.invoices.balances import sum_open_balances
from dayrig.services.pagination import AnyRow, fetch_page
from dayrig.services.records import get_record
from dayrig.services.visibility import select_visible_customers

SUMMARY_COLUMNS = (
    Customer.id,
    Customer.name,
    Customer.phone,
    Customer.email,
    Customer.notes,
    Customer.messages_opted_out,
)
ADDRESSES_LOADER = joinedload(Customer.all_addresses)
ADDRESSES_STATEMENT = (
    select(Address.customer_id, Address.id, Address.line, Address.access_notes, Address.lat, Address.lng)
    .where(Address.customer_id == any_(bindparam("customer_ids", type_=ARRAY(Uuid))), ~Address.archived)
    .order_by(Address.position)
)


def get_customer(session: Session, member: Member, customer_id: UUID) -> Customer:
    return get_record(session, select_visible_customers(member).options(ADDRESSES_LOADER), customer_id)


def load_addresses(session: Session, customer_ids: list[UUID]) -> defaultdict[UUID, list[AnyRow]]:
    addresses = defaultdict(list)
    for address in session.execute(ADDRESSES_STATEMENT, {"customer_ids": customer_ids}).all():
        addresses[address.customer_id].append(address)
    return addresses


def list_customers(session: Session, member: Member, query: CustomerQuery) -> Page[CustomerSummary]:
    statement = select_visible_customers(member).with_only_columns(*SUMMARY_COLUMNS)
    for term in normalize_search_text(query.query).split():
        statement = statement.where(Customer.search_text.contains(term))
    page = fetch_page(session, statement, query, [Customer.sort_name, Customer.id], lambda row: row)
    addresses = load_addresses(session, [row.id for row in page.items])
    customers = [CustomerSummary.from_record(row, addresses=addresses[row.id]) for row in page.items]
    return Page(items=customers, next_cursor=page.next_cursor)


def describe_customer(session: Session, member: Member, customer: Customer) -> CustomerDetail:
    balances = sum_open_balances(session, member, Invoice.customer_id == customer.id)
    return CustomerDetail.from_record(
        customer, balance_minor=balances.outstanding_minor, open_invoice_count=balances.outstanding_count
    )
