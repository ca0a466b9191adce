from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.domain.job_status import OPEN_JOB_STATUSES
from dayrig.domain.totals import calculate_deposit
from dayrig.models.estimate import Estimate
from dayrig.models.job import Job
from dayrig.schemas.estimate import DepositDetail
from dayrig.schemas.payment import PaymentAttemptDetail


def select_estimate_job(estimate: Estimate) -> Select[Job]:
    """Select the job that `estimate` prices. There is none before approval, or once a revision has replaced it."""
    return select(Job).where(Job.estimate_id == estimate.id)


def describe_deposit(estimate: Estimate, job: Job | None) -> DepositDetail:
    """A deposit is due from approval until the job ends or its invoice is issued."""
    invoice = job.invoice if job else None
    payments = invoice.payments if invoice else []
    pending_attempt = invoice.pending_attempt if invoice and invoice.follows_job else None
    amount_minor = calculate_deposit(estimate.total_minor, estimate.deposit_minor, estimate.deposit_pct)
    paid_minor = sum(payment.amount_minor for payment in payments if payment.is_deposit and not payment.refunded_at)

    due_minor = 0
    if job and job.status in OPEN_JOB_STATUSES and not job.no_charge and not (invoice and invoice.issued_at):
        due_minor = max(min(amount_minor, job.total_minor) - paid_minor, 0)
    return DepositDetail(
        amount_minor=amount_minor,
        paid_minor=paid_minor,
        due_minor=due_minor,
        invoice_id=invoice.id if invoice else None,
        pending_attempt=PaymentAttemptDetail.from_record(pending_attempt) if pending_attempt else None,
    )


def find_deposit(session: Session, estimate: Estimate) -> DepositDetail | None:
    if not (estimate.deposit_minor or estimate.deposit_pct):
        return None
    return describe_deposit(estimate, session.scalar(select_estimate_job(estimate)))
