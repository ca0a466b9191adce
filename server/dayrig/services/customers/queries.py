from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.errors.base import NotFoundError
from dayrig.domain.search import normalize_search_text
from dayrig.models.customer import Address, Customer
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.schemas.base import Page
from dayrig.schemas.customer import CustomerDetail, CustomerQuery, CustomerSummary
from dayrig.services.invoices.balances import sum_open_balances
from dayrig.services.json_rows import aggregate_rows
from dayrig.services.member_queries import MemberQuery
from dayrig.services.pagination import fetch_page
from dayrig.services.visibility import select_visible_customers

CURRENT_ADDRESSES = select(Address).filter_by(customer_id=Customer.id, archived=False).order_by(Address.position)
SUMMARY_COLUMNS = (
    Customer.id,
    Customer.name,
    Customer.phone,
    Customer.email,
    Customer.notes,
    Customer.messages_opted_out,
    aggregate_rows(CURRENT_ADDRESSES).label("addresses"),
)
CUSTOMER_QUERY = MemberQuery(
    lambda member: (
        select_visible_customers(member)
        .options(joinedload(Customer.all_addresses))
        .where(Customer.id == bindparam("customer_id"))
    )
)


def get_customer(session: Session, member: Member, customer_id: UUID) -> Customer:
    customer = CUSTOMER_QUERY.execute(session, member, customer_id=customer_id).unique().scalar()
    if customer is None:
        raise NotFoundError(resource=Customer.__name__)
    return customer


def list_customers(session: Session, member: Member, query: CustomerQuery) -> Page[CustomerSummary]:
    statement = select_visible_customers(member).with_only_columns(*SUMMARY_COLUMNS)
    for term in normalize_search_text(query.query).split():
        statement = statement.where(Customer.search_text.contains(term))
    return fetch_page(session, statement, query, [Customer.sort_name, Customer.id], CustomerSummary.from_record)


def describe_customer(session: Session, member: Member, customer: Customer) -> CustomerDetail:
    balances = sum_open_balances(session, member, Invoice.customer_id == customer.id)
    return CustomerDetail.from_record(
        customer, balance_minor=balances.outstanding_minor, open_invoice_count=balances.outstanding_count
    )
