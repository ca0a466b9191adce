from datetime import date

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import Session

from dayrig.domain.invoice_status import OPEN_INVOICE_STATUSES
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.schemas.invoice import OpenBalances
from dayrig.services.visibility import select_visible_invoices

IS_OPEN = Invoice.status.in_(OPEN_INVOICE_STATUSES)
BALANCE_MINOR = Invoice.total_minor - Invoice.paid_minor


def build_overdue_condition(today: date) -> ColumnElement[bool]:
    return IS_OPEN & (Invoice.due_date < today)


def sum_open_balances(session: Session, member: Member, *conditions: ColumnElement[bool]) -> OpenBalances:
    is_overdue = build_overdue_condition(member.business.today)
    statement = select_visible_invoices(member).with_only_columns(
        func.coalesce(func.sum(BALANCE_MINOR), 0).label("outstanding_minor"),
        func.count().label("outstanding_count"),
        func.coalesce(func.sum(BALANCE_MINOR).filter(is_overdue), 0).label("overdue_minor"),
        func.count().filter(is_overdue).label("overdue_count"),
    )
    return OpenBalances.from_record(session.execute(statement.where(IS_OPEN, *conditions)).one())
