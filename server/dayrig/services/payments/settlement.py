"""Turns what the gateway says about a charge into the state of its attempt."""

from collections.abc import Mapping

from sqlalchemy.orm import Session

from dayrig.domain.errors.payments import ChargeMismatchError, InvalidEventSignatureError
from dayrig.domain.payments import ChargeFailure, ChargeStatus
from dayrig.models.payment import Payment
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.providers.errors import ProviderRejectedError
from dayrig.providers.payment_gateway import Charge
from dayrig.services.invoices.queries import lock_parent_invoice
from dayrig.services.payments.gateway import get_gateway
from dayrig.services.payments.recording import add_payment


def fail_attempt(session: Session, attempt: PaymentAttempt, failure: ChargeFailure) -> None:
    lock_parent_invoice(session, attempt)
    if attempt.status is ChargeStatus.PENDING:
        attempt.status, attempt.failure = ChargeStatus.FAILED, failure


def confirm_attempt(session: Session, attempt: PaymentAttempt, processor_ref: str) -> None:
    """Record the money once, even if `attempt` has failed or its invoice is paid or void by now."""
    lock_parent_invoice(session, attempt)
    if attempt.status is ChargeStatus.SUCCEEDED:
        return
    payment = Payment(
        amount_minor=attempt.amount_minor,
        method=attempt.method,
        is_deposit=attempt.is_deposit,
        processor_ref=processor_ref,
        payment_account_id=attempt.payment_account_id,
    )
    add_payment(session, attempt.invoice, payment, attempt.member_id)
    attempt.status, attempt.failure, attempt.payment_id = ChargeStatus.SUCCEEDED, None, payment.id


def check_charge_matches(attempt: PaymentAttempt, charge: Charge) -> None:
    expected = (attempt.payment_account_id, attempt.amount_minor, attempt.currency)
    if (charge.account_id, charge.amount_minor, charge.currency) != expected:
        raise ChargeMismatchError(attempt_id=attempt.id)


def apply_charge(session: Session, attempt: PaymentAttempt, charge: Charge) -> None:
    """Apply a result from the charge call, an event or the reconciler. Results may repeat and come in any order."""
    check_charge_matches(attempt, charge)
    if charge.status is ChargeStatus.SUCCEEDED:
        confirm_attempt(session, attempt, charge.processor_ref)
    elif charge.status is ChargeStatus.FAILED:
        fail_attempt(session, attempt, ChargeFailure.DECLINED)


def apply_gateway_event(session: Session, body: bytes, headers: Mapping[str, str]) -> None:
    """Apply a signed event. One about a charge that this server did not request is ignored."""
    try:
        charge = get_gateway(session).parse_event(body, headers)
    except ProviderRejectedError as error:
        raise InvalidEventSignatureError() from error
    if charge and (attempt := session.get(PaymentAttempt, charge.idempotency_key)):
        apply_charge(session, attempt, charge)
