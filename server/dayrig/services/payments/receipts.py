from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.formatting import format_money
from dayrig.domain.messages import Channel, MessageEvent
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.models.payment import Payment
from dayrig.runtime import build_public_url
from dayrig.services.documents import select_public_documents
from dayrig.services.invoices.sending import build_invoice_values
from dayrig.services.messages.customer_messages import (
    CustomerMessage,
    send_on_preferred_channel,
    send_requested_message,
)
from dayrig.services.records import fetch_one, get_record
from dayrig.services.visibility import select_visible_payments


def get_payment(session: Session, member: Member, payment_id: UUID) -> Payment:
    return get_record(session, select_visible_payments(member), payment_id)


def get_public_payment(session: Session, token: str) -> Payment:
    public_invoice = select_public_documents(Invoice).where(Invoice.id == Payment.invoice_id)
    return fetch_one(session, select(Payment).where(Payment.public_token == token, public_invoice.exists()))


def build_receipt_message(session: Session, payment: Payment) -> CustomerMessage:
    invoice = payment.invoice
    values = build_invoice_values(session, invoice) | {
        "amount": format_money(payment.amount_minor, invoice.currency, invoice.business.country),
        "link": build_public_url(session, payment.public_path),
    }
    columns = {"invoice_id": invoice.id, "payment_id": payment.id}
    return CustomerMessage(invoice.business, invoice.customer, MessageEvent.PAYMENT_RECEIVED, values, columns)


def send_receipt(session: Session, payment: Payment) -> None:
    send_on_preferred_channel(session, build_receipt_message(session, payment))


def resend_receipt(session: Session, member: Member, payment_id: UUID, channel: Channel) -> Invoice:
    payment = get_payment(session, member, payment_id)
    send_requested_message(session, build_receipt_message(session, payment), channel)
    return payment.invoice
