"""Card payments that customers start on a public page. Each is for the whole amount that the page showed."""

from datetime import timedelta

from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.payments import StaleAmountError, TooManyDeclinesError
from dayrig.domain.payments import ChargeStatus, PaymentMethod
from dayrig.models.invoice import Invoice
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.schemas.payment import WebChargeForm
from dayrig.services.documents import check_version
from dayrig.services.estimates.queries import lock_public_estimate
from dayrig.services.invoices.lifecycle import check_not_closed
from dayrig.services.invoices.queries import lock_public_invoice
from dayrig.services.payments.charges import add_attempt, submit_attempt
from dayrig.services.payments.deposits import lock_deposit_draft

MAX_WEB_DECLINES = 5
DECLINE_WINDOW = timedelta(hours=1)


def has_reached_decline_limit(invoice: Invoice) -> bool:
    window_start = get_utc_now() - DECLINE_WINDOW
    decline_count = sum(
        attempt.status is ChargeStatus.FAILED
        for attempt in invoice.attempts
        if attempt.method is PaymentMethod.CARD_WEB and attempt.created_at > window_start
    )
    return decline_count >= MAX_WEB_DECLINES


def charge_amount_due(session: Session, invoice: Invoice, due_minor: int, form: WebChargeForm) -> PaymentAttempt:
    if form.amount_minor != due_minor:
        raise StaleAmountError(amount_minor=form.amount_minor, due_minor=due_minor)
    if has_reached_decline_limit(invoice):
        raise TooManyDeclinesError(invoice_id=invoice.id)
    attempt = add_attempt(session, invoice, PaymentMethod.CARD_WEB, due_minor, member_id=None)
    submit_attempt(session, attempt, form.source)
    return attempt


def pay_invoice_on_web(session: Session, token: str, form: WebChargeForm) -> PaymentAttempt:
    invoice = lock_public_invoice(session, token)
    check_not_closed(invoice)
    check_version(invoice, form.version)
    return charge_amount_due(session, invoice, invoice.balance_minor, form)


def pay_deposit_on_web(session: Session, token: str, form: WebChargeForm) -> PaymentAttempt:
    estimate = lock_public_estimate(session, token)
    check_version(estimate, form.version)
    draft, due_minor = lock_deposit_draft(session, estimate)
    return charge_amount_due(session, draft, due_minor, form)
