"""Settles the charges and refunds whose answer from the gateway was lost."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.payments import CardPaymentsDisabledError, RefundRejectedError
from dayrig.domain.payments import ChargeFailure, ChargeStatus
from dayrig.models.payment import Payment
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.runtime import get_providers
from dayrig.services.invoices.queries import lock_parent_invoice
from dayrig.services.payments.notifications import notify_of_failed_refund
from dayrig.services.payments.refunds import submit_refund
from dayrig.services.payments.settlement import apply_charge, fail_attempt

logger = logging.getLogger(__name__)

# Twice the time limit of `create_charge`, so a request that is still in flight is not taken for a lost one.
CHARGE_ARRIVAL_TIMEOUT = timedelta(minutes=2)


def reconcile_attempt(session: Session, attempt_id: UUID) -> None:
    attempt = session.get_one(PaymentAttempt, attempt_id)
    gateway = get_providers(session).payment_gateway
    charge = gateway.get_charge(attempt.payment_account_id, attempt.id) if gateway else None
    if charge:
        apply_charge(session, attempt, charge)
    elif get_utc_now() - attempt.created_at > CHARGE_ARRIVAL_TIMEOUT:
        fail_attempt(session, attempt, ChargeFailure.NOT_PROCESSED)


def reconcile_refund(session: Session, payment_id: UUID) -> None:
    payment = session.get_one(Payment, payment_id)
    lock_parent_invoice(session, payment)
    if not payment.refund_pending:
        return
    try:
        submit_refund(session, payment)
    except (RefundRejectedError, CardPaymentsDisabledError):
        payment.refund_pending = False
        notify_of_failed_refund(session, payment)


def reconcile_records(session: Session, record_ids: Select[UUID], reconcile: Callable[[Session, UUID], None]) -> None:
    """Use one transaction per record, so that a slow or failing call neither locks nor rolls back other invoices."""
    # The class of `session` carries the process's event listeners, which publish live updates.
    session_class = type(session)
    for record_id in session.scalars(record_ids).all():
        try:
            with session_class(session.get_bind(), info=session.info) as record_session, record_session.begin():
                reconcile(record_session, record_id)
        except Exception:
            logger.exception("%s failed for record %s; the next scan repeats it", reconcile.__name__, record_id)


def reconcile_pending_payments(session: Session) -> None:
    pending_attempt_ids = select(PaymentAttempt.id).where(PaymentAttempt.status == ChargeStatus.PENDING)
    reconcile_records(session, pending_attempt_ids, reconcile_attempt)
    reconcile_records(session, select(Payment.id).where(Payment.refund_pending), reconcile_refund)
