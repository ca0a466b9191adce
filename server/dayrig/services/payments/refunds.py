from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.payments import PaymentAlreadyRefundedError, RefundRejectedError
from dayrig.domain.payments import PaymentStatus
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.models.payment import Payment
from dayrig.providers.errors import ProviderRejectedError, ProviderUnavailableError
from dayrig.services.accounting.queue import enqueue_accounting_sync
from dayrig.services.invoices.lifecycle import update_status
from dayrig.services.invoices.queries import lock_parent_invoice
from dayrig.services.payments.gateway import get_gateway
from dayrig.services.payments.receipts import get_payment


def submit_refund(session: Session, payment: Payment) -> None:
    """Refund a locked `payment`, through the gateway if the gateway took it."""
    try:
        if payment.payment_account_id and payment.processor_ref:
            get_gateway(session).refund_charge(payment.payment_account_id, payment.processor_ref)
    except ProviderRejectedError as error:
        raise RefundRejectedError(payment_id=payment.id) from error
    except ProviderUnavailableError:
        # The money may have been returned. The reconciler repeats the idempotent call until it is answered.
        payment.refund_pending = True
        return

    payment.status, payment.refunded_at, payment.refund_pending = PaymentStatus.REFUNDED, get_utc_now(), False
    update_status(payment.invoice)
    enqueue_accounting_sync(session, payment.invoice)


def refund_payment(session: Session, member: Member, payment_id: UUID) -> Invoice:
    payment = get_payment(session, member, payment_id)
    lock_parent_invoice(session, payment)
    if payment.refunded_at:
        raise PaymentAlreadyRefundedError(payment_id=payment.id)
    submit_refund(session, payment)
    return payment.invoice
