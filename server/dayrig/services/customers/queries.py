from uuid import UUID

from sqlalchemy.orm import Session, selectinload

from dayrig.domain.search import normalize_search_text
from dayrig.models.customer import Customer
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.schemas.base import Page
from dayrig.schemas.customer import CustomerDetail, CustomerQuery, CustomerSummary
from dayrig.services.invoices.balances import sum_open_balances
from dayrig.services.pagination import fetch_page
from dayrig.services.records import get_record
from dayrig.services.visibility import select_visible_customers


def get_customer(session: Session, member: Member, customer_id: UUID) -> Customer:
    return get_record(session, select_visible_customers(member), customer_id)


def list_customers(session: Session, member: Member, query: CustomerQuery) -> Page[CustomerSummary]:
    statement = select_visible_customers(member).options(selectinload(Customer.all_addresses))
    for term in normalize_search_text(query.query).split():
        statement = statement.where(Customer.search_text.contains(term))
    return fetch_page(
        session,
        statement,
        query,
        [Customer.sort_name, Customer.id],
        lambda row: CustomerSummary.from_record(row.Customer),
    )


def describe_customer(session: Session, member: Member, customer: Customer) -> CustomerDetail:
    balances = sum_open_balances(session, member, Invoice.customer_id == customer.id)
    return CustomerDetail.from_record(
        customer, balance_minor=balances.outstanding_minor, open_invoice_count=balances.outstanding_count
    )
