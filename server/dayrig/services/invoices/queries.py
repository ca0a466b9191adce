from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.errors.base import NotFoundError
from dayrig.domain.invoice_status import InvoiceStatus, calculate_balance, count_overdue_days
from dayrig.models.customer import Customer
from dayrig.models.invoice import PUBLIC_PATH_PREFIX, Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.payment import Payment
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.runtime import build_public_url
from dayrig.schemas.base import Page
from dayrig.schemas.invoice import InvoiceFilter, InvoiceQuery, InvoiceSummary
from dayrig.services.documents import select_public_documents
from dayrig.services.invoices.balances import IS_OPEN, build_overdue_condition
from dayrig.services.member_queries import MemberQuery
from dayrig.services.pagination import AnyRow, fetch_page
from dayrig.services.records import add_row_lock, fetch_one, get_record, lock_record
from dayrig.services.visibility import select_visible_invoices, select_visible_jobs

SUMMARY_COLUMNS = (
    Invoice.id,
    Invoice.number,
    Invoice.status,
    Invoice.customer_id,
    Customer.name.label("customer_name"),
    Invoice.subtotal_minor,
    Invoice.tax_minor,
    Invoice.total_minor,
    Invoice.paid_minor,
    Invoice.due_date,
    Invoice.public_token,
    Invoice.sync_failure,
    Invoice.created_at,
)
LOCK_QUERY = MemberQuery(
    lambda member: (
        select_visible_invoices(member)
        .with_only_columns(Invoice.id)
        .where(Invoice.id == bindparam("invoice_id"))
        .with_for_update(of=Invoice, key_share=True)
    )
)
LOCKED_INVOICE_STATEMENT = (
    select(Invoice)
    # An invoice has few payments and attempts. Its lines and jobs can number hundreds, so they are not joined too.
    .options(joinedload(Invoice.customer), joinedload(Invoice.payments), joinedload(Invoice.attempts))
    .where(Invoice.id == bindparam("invoice_id"))
    .execution_options(populate_existing=True)
)


def get_invoice(session: Session, member: Member, invoice_id: UUID) -> Invoice:
    statement = select_visible_invoices(member).options(joinedload(Invoice.customer), joinedload(Invoice.address))
    return get_record(session, statement, invoice_id)


def lock_invoice(session: Session, member: Member, invoice_id: UUID) -> Invoice:
    if LOCK_QUERY.execute(session, member, invoice_id=invoice_id).first() is None:
        raise NotFoundError(resource=Invoice.__name__)
    # Rows joined to the locking statement would date from before the wait for the lock.
    return session.scalars(LOCKED_INVOICE_STATEMENT, {"invoice_id": invoice_id}).unique().one()


def lock_invoice_with_jobs(session: Session, member: Member, invoice_id: UUID) -> Invoice:
    """Lock an invoice for a change that also writes its jobs, which come first in the lock order."""
    jobs = select_visible_jobs(member).where(Job.invoice_id == invoice_id).order_by(Job.id)
    session.scalars(add_row_lock(jobs)).all()
    return lock_invoice(session, member, invoice_id)


def lock_parent_invoice(session: Session, record: Payment | PaymentAttempt) -> None:
    """Take the invoice's row lock, which also guards `record`, and re-read both rows."""
    lock_record(session, select(Invoice), record.invoice_id)
    session.refresh(record)


def select_public_invoice(token: str) -> Select[Invoice]:
    return select_public_documents(Invoice).where(Invoice.public_token == token, Invoice.issued_at.is_not(None))


def get_public_invoice(session: Session, token: str) -> Invoice:
    return fetch_one(session, select_public_invoice(token))


def lock_public_invoice(session: Session, token: str) -> Invoice:
    return fetch_one(session, add_row_lock(select_public_invoice(token)))


def build_filter_condition(invoice_filter: InvoiceFilter, today: date) -> ColumnElement[bool]:
    match invoice_filter:
        case InvoiceFilter.OPEN:
            return IS_OPEN
        case InvoiceFilter.OVERDUE:
            return build_overdue_condition(today)
        case InvoiceFilter.NOT_OVERDUE:
            return ~build_overdue_condition(today)
        case _:
            return Invoice.status == InvoiceStatus(invoice_filter)


def list_invoices(
    session: Session, member: Member, query: InvoiceQuery, *conditions: ColumnElement[bool]
) -> Page[InvoiceSummary]:
    today = member.business.today
    url_prefix = build_public_url(session, PUBLIC_PATH_PREFIX)
    statement = select_visible_invoices(member).join(Invoice.customer).with_only_columns(*SUMMARY_COLUMNS)
    if query.filter:
        statement = statement.where(build_filter_condition(query.filter, today))

    def build_summary(row: AnyRow) -> InvoiceSummary:
        return InvoiceSummary.from_record(
            row,
            balance_minor=calculate_balance(row.status, row.total_minor, row.paid_minor),
            overdue_days=count_overdue_days(row.status, row.due_date, today),
            public_url=url_prefix + row.public_token,
        )

    return fetch_page(session, statement.where(*conditions), query, [Invoice.number], build_summary, descending=True)
