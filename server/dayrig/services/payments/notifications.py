from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.formatting import format_money
from dayrig.domain.messages import NotificationKind, TargetType
from dayrig.domain.permissions import Permission
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.models.payment import Payment
from dayrig.services.messages.staff_notifications import StaffNotification, list_members_with_permission, notify_members


def list_invoice_viewers(session: Session, invoice: Invoice) -> set[Member]:
    """Return the office staff, and the assignee of the invoice's jobs if they all have the same one."""
    members = set(list_members_with_permission(session, invoice.business, Permission.VIEW_ALL_WORK))
    assignees = {job.assignee for job in invoice.jobs}
    if len(assignees) == 1:
        members.update(assignee for assignee in assignees if assignee and assignee.active)
    return members


def notify_of_payment(session: Session, payment: Payment, recorder_id: UUID | None) -> None:
    invoice = payment.invoice
    amount = format_money(payment.amount_minor, invoice.currency, invoice.business.country)
    title = f"{amount} {'deposit' if payment.is_deposit else 'payment'} received"
    body = f"{invoice.customer.name} · Invoice {invoice.number}"
    members = [member for member in list_invoice_viewers(session, invoice) if member.id != recorder_id]
    notification = StaffNotification(NotificationKind.PAYMENT_RECEIVED, title, body, TargetType.INVOICE, invoice.id)
    notify_members(session, members, notification)


def notify_of_refund_owed(session: Session, invoice: Invoice, title: str) -> None:
    body = f"{invoice.customer.name} is owed a refund."
    admins = list_members_with_permission(session, invoice.business, Permission.REFUND_PAYMENTS)
    notification = StaffNotification(NotificationKind.OVERPAYMENT, title, body, TargetType.INVOICE, invoice.id)
    notify_members(session, admins, notification)


def notify_of_failed_refund(session: Session, payment: Payment) -> None:
    notify_of_refund_owed(session, payment.invoice, f"A refund on invoice {payment.invoice.number} did not go through")


def flag_overpayment(session: Session, invoice: Invoice) -> None:
    if invoice.overpaid_minor:
        excess = format_money(invoice.overpaid_minor, invoice.currency, invoice.business.country)
        notify_of_refund_owed(session, invoice, f"Invoice {invoice.number} is overpaid by {excess}")
