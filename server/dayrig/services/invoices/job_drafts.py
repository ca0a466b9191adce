"""The link between a job and its invoice. Each function expects the caller to hold the job's row lock."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.services.invoices.editing import create_job_draft
from dayrig.services.payments.notifications import flag_overpayment
from dayrig.services.pricing import copy_pricing
from dayrig.services.records import lock_record


def lock_job_invoice(session: Session, job: Job) -> Invoice | None:
    return lock_record(session, select(Invoice), job.invoice_id) if job.invoice_id else None


def lock_or_create_job_invoice(session: Session, job: Job) -> Invoice:
    return lock_job_invoice(session, job) or create_job_draft(session, job)


def reprice_deposit_draft(session: Session, job: Job, draft: Invoice) -> None:
    """A total below the deposit is accepted, and the excess is flagged for a refund."""
    copy_pricing(job, draft)
    draft.version += 1
    flag_overpayment(session, draft)
