from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from dayrig.domain.errors.base import NotFoundError
from dayrig.domain.invoice_status import calculate_balance, calculate_overpayment, count_overdue_days
from dayrig.domain.money import CURRENCY_EXPONENTS
from dayrig.domain.payments import ChargeStatus
from dayrig.models.customer import Address, Customer
from dayrig.models.invoice import PUBLIC_PATH_PREFIX, Invoice
from dayrig.models.job import Job
from dayrig.models.line_item import LineItem
from dayrig.models.member import Member
from dayrig.models.message import MessageLog
from dayrig.models.payment import RECEIPT_PATH_PREFIX, Payment
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.runtime import build_public_url
from dayrig.schemas.invoice import InvoiceDetail
from dayrig.services.json_rows import aggregate_rows
from dayrig.services.member_queries import MemberQuery
from dayrig.services.messages.log import select_messages
from dayrig.services.visibility import select_visible_invoices

RELATED_ROWS = {
    "customers": select(Customer).where(Customer.id == Invoice.customer_id),
    "addresses": select(Address).where(Address.id == Invoice.address_id),
    "line_items": select(LineItem).where(LineItem.invoice_id == Invoice.id).order_by(LineItem.position),
    "payments": select(Payment).where(Payment.invoice_id == Invoice.id).order_by(Payment.created_at),
    "pending_attempts": select(PaymentAttempt).filter_by(invoice_id=Invoice.id, status=ChargeStatus.PENDING),
    "messages": select_messages(MessageLog.invoice_id == Invoice.id),
}
DETAIL_COLUMNS = (
    *Invoice.__table__.columns,
    *(aggregate_rows(statement).label(name) for name, statement in RELATED_ROWS.items()),
    func.array(select(Job.id).where(Job.invoice_id == Invoice.id).scalar_subquery()).label("job_ids"),
)
DETAIL_QUERY = MemberQuery(
    lambda member: (
        select_visible_invoices(member).with_only_columns(*DETAIL_COLUMNS).where(Invoice.id == bindparam("invoice_id"))
    )
)


def describe_invoice(session: Session, member: Member, invoice_id: UUID) -> InvoiceDetail:
    row = DETAIL_QUERY.execute(session, member, invoice_id=invoice_id).first()
    if row is None:
        raise NotFoundError(resource=Invoice.__name__)
    return InvoiceDetail.from_record(
        row,
        customer=row.customers[0],
        address=next(iter(row.addresses), None),
        pending_attempt=next(iter(row.pending_attempts), None),
        job_id=row.job_ids[0] if len(row.job_ids) == 1 else None,
        currency_exponent=CURRENCY_EXPONENTS[row.currency],
        balance_minor=calculate_balance(row.status, row.total_minor, row.paid_minor),
        overpaid_minor=calculate_overpayment(row.status, row.total_minor, row.paid_minor),
        overdue_days=count_overdue_days(row.status, row.due_date, member.business.today),
        public_url=build_public_url(session, PUBLIC_PATH_PREFIX + row.public_token),
        payments=[
            payment | {"receipt_url": build_public_url(session, RECEIPT_PATH_PREFIX + payment["public_token"])}
            for payment in row.payments
        ],
    )
