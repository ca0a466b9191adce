from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.errors.jobs import JobAlreadyInvoicedError
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.pricing import PricingInput
from dayrig.services.invoices.job_drafts import lock_job_invoice, reprice_deposit_draft
from dayrig.services.jobs.queries import lock_job
from dayrig.services.jobs.scheduling import check_not_cancelled
from dayrig.services.pricing import apply_pricing


def update_job_pricing(session: Session, member: Member, job_id: UUID, pricing: PricingInput) -> Job:
    job = lock_job(session, member, job_id)
    check_not_cancelled(job)
    invoice = lock_job_invoice(session, job)
    if invoice and not invoice.follows_job:
        raise JobAlreadyInvoicedError(job_id=job.id, invoice_id=invoice.id)
    apply_pricing(session, job, pricing)
    job.detached = True
    if invoice:
        reprice_deposit_draft(session, job, invoice)
    return job


def set_no_charge(session: Session, member: Member, job_id: UUID, no_charge: bool) -> Job:
    job = lock_job(session, member, job_id)
    if job.invoice_id:
        raise JobAlreadyInvoicedError(job_id=job.id, invoice_id=job.invoice_id)
    job.no_charge = no_charge
    job.detached = True
    return job
