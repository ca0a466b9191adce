"""A deposit is a payment on the job's draft invoice, and the only payment that does not issue it."""

from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.errors.documents import AmountExceedsBalanceError
from dayrig.domain.errors.payments import DepositNotDueError
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.schemas.payment import ChargeInput, PaymentInput
from dayrig.services.documents import check_version, prepare_for_customer
from dayrig.services.estimates.deposits import describe_deposit, select_estimate_job
from dayrig.services.estimates.queries import lock_estimate
from dayrig.services.invoices.job_drafts import lock_or_create_job_invoice
from dayrig.services.payments.charges import add_attempt
from dayrig.services.payments.recording import add_manual_payment
from dayrig.services.records import add_row_lock


def lock_deposit_draft(session: Session, estimate: Estimate) -> tuple[Invoice, int]:
    """Return the draft that takes the deposit of a locked `estimate`, and the amount due in minor units."""
    job = session.scalar(add_row_lock(select_estimate_job(estimate)))
    if job is None:
        raise DepositNotDueError(estimate_id=estimate.id)
    draft = lock_or_create_job_invoice(session, job)
    due_minor = describe_deposit(estimate, job).due_minor
    if due_minor == 0:
        raise DepositNotDueError(estimate_id=estimate.id)
    prepare_for_customer(draft)
    draft.follows_job = True
    return draft, due_minor


def prepare_for_deposit(session: Session, estimate: Estimate, amount_minor: int) -> Invoice:
    draft, due_minor = lock_deposit_draft(session, estimate)
    if amount_minor > due_minor:
        raise AmountExceedsBalanceError(amount_minor=amount_minor, balance_minor=due_minor)
    return draft


def record_deposit(session: Session, member: Member, estimate_id: UUID, payment_input: PaymentInput) -> Estimate:
    estimate = lock_estimate(session, member, estimate_id)
    draft = prepare_for_deposit(session, estimate, payment_input.amount_minor)
    add_manual_payment(session, member, draft, payment_input)
    return estimate


def start_deposit_charge(session: Session, member: Member, estimate_id: UUID, charge: ChargeInput) -> PaymentAttempt:
    estimate = lock_estimate(session, member, estimate_id)
    check_version(estimate, charge.version)
    draft = prepare_for_deposit(session, estimate, charge.amount_minor)
    return add_attempt(session, draft, charge.method, charge.amount_minor, member.id)
