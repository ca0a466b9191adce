from datetime import date, timedelta

from sqlalchemy import ColumnElement, func
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from dayrig.domain.reports.aging import AGE_THRESHOLD_DAYS, InvoiceAge
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.schemas.base import Page
from dayrig.schemas.invoice import InvoiceFilter, InvoiceQuery, InvoiceSummary
from dayrig.schemas.report import OutstandingGroup, OutstandingInvoiceQuery
from dayrig.services.invoices.balances import BALANCE_MINOR, IS_OPEN
from dayrig.services.invoices.queries import list_invoices
from dayrig.services.visibility import select_visible_invoices

AGES = list(InvoiceAge)


def build_age_index(today: date) -> ColumnElement[int]:
    """Return the SQL expression for the index of an invoice's age in `AGES`."""
    return func.width_bucket(today - Invoice.due_date, array(AGE_THRESHOLD_DAYS))


def list_age_conditions(age: InvoiceAge, today: date) -> list[ColumnElement[bool]]:
    """Bound `due_date` itself, because PostgreSQL cannot estimate how many rows have an age index."""
    threshold_dates = [today - timedelta(days=days) for days in AGE_THRESHOLD_DAYS]
    return [
        Invoice.due_date <= threshold_date if index < AGES.index(age) else Invoice.due_date > threshold_date
        for index, threshold_date in enumerate(threshold_dates)
    ]


def sum_outstanding_by_age(session: Session, member: Member) -> list[OutstandingGroup]:
    age_index = build_age_index(member.business.today).label("age_index")
    statement = select_visible_invoices(member).with_only_columns(age_index, func.sum(BALANCE_MINOR), func.count())
    groups = [OutstandingGroup(age=age, balance_minor=0, invoice_count=0) for age in AGES]
    for index, balance_minor, invoice_count in session.execute(statement.where(IS_OPEN).group_by("age_index")):
        groups[index] = OutstandingGroup(age=AGES[index], balance_minor=balance_minor, invoice_count=invoice_count)
    return groups


def list_outstanding_invoices(session: Session, member: Member, query: OutstandingInvoiceQuery) -> Page[InvoiceSummary]:
    conditions = list_age_conditions(query.age, member.business.today) if query.age else []
    invoice_query = InvoiceQuery(filter=InvoiceFilter.OPEN, limit=query.limit, cursor=query.cursor)
    return list_invoices(session, member, invoice_query, *conditions)
