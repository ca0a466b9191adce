from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.customers import CustomerHasOpenInvoicesError
from dayrig.domain.invoice_status import OPEN_INVOICE_STATUSES, InvoiceStatus
from dayrig.domain.job_status import UNSTARTED_JOB_STATUSES
from dayrig.domain.payments import ChargeStatus
from dayrig.domain.recurrence import RecurrenceStatus
from dayrig.models.customer import Customer
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.models.recurrence import Recurrence
from dayrig.services.jobs.notifications import notify_assignees
from dayrig.services.jobs.progress import mark_job_cancelled
from dayrig.services.jobs.queries import lock_jobs
from dayrig.services.records import lock_record
from dayrig.services.recurrences.generation import stop_generation
from dayrig.services.recurrences.occurrences import lock_recurrences
from dayrig.services.visibility import select_visible_customers


def check_no_open_invoices(session: Session, customer: Customer) -> None:
    has_pending_attempt = Invoice.attempts.any(PaymentAttempt.status == ChargeStatus.PENDING)
    holds_deposit = (Invoice.status == InvoiceStatus.DRAFT) & ((Invoice.paid_minor > 0) | has_pending_attempt)
    invoice_count = session.scalar(
        select(func.count()).where(
            Invoice.customer_id == customer.id, Invoice.status.in_(OPEN_INVOICE_STATUSES) | holds_deposit
        )
    )
    if invoice_count:
        raise CustomerHasOpenInvoicesError(customer_id=customer.id, invoice_count=invoice_count)


def cancel_planned_work(session: Session, member: Member, customer: Customer) -> None:
    for recurrence in lock_recurrences(session, Recurrence.customer_id == customer.id):
        stop_generation(recurrence, RecurrenceStatus.ENDED)
    unstarted_jobs = select(Job).where(Job.customer_id == customer.id, Job.status.in_(UNSTARTED_JOB_STATUSES))
    notify_assignees(session, member, [mark_job_cancelled(job) for job in lock_jobs(session, unstarted_jobs)])


def delete_customer(session: Session, member: Member, customer_id: UUID) -> None:
    customer = lock_record(session, select_visible_customers(member), customer_id)
    check_no_open_invoices(session, customer)
    cancel_planned_work(session, member, customer)
    customer.deleted_at = get_utc_now()
