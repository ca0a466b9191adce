from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.errors.base import NotFoundError
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.line_item import LineItem
from dayrig.models.member import Member
from dayrig.schemas.unbilled_work import BillingProblem, InvoiceBatchResult, PlannedInvoice
from dayrig.services.documents import insert_document
from dayrig.services.invoices.editing import build_draft_from
from dayrig.services.invoices.grouping import get_service_date, group_jobs_by_invoice
from dayrig.services.invoices.lifecycle import issue_if_draft
from dayrig.services.invoices.sending import issue_and_send_invoice
from dayrig.services.invoices.unbilled_work import GROUPING_LOADERS, plan_invoice, select_unbilled_jobs
from dayrig.services.pricing import copy_line_item, replace_line_items
from dayrig.services.records import add_row_lock
from dayrig.services.visibility import select_visible_jobs


def lock_jobs_and_invoices(session: Session, member: Member, job_ids: set[UUID]) -> None:
    """Lock in id order, so that overlapping batches wait for each other and cannot deadlock."""
    jobs = session.scalars(add_row_lock(select_visible_jobs(member).where(Job.id.in_(job_ids)).order_by(Job.id))).all()
    if len(jobs) != len(job_ids):
        raise NotFoundError(resource=Job.__name__)
    invoices = select(Invoice).where(Invoice.id.in_([job.invoice_id for job in jobs if job.invoice_id]))
    session.scalars(add_row_lock(invoices.order_by(Invoice.id))).all()


def copy_dated_line(job: Job, line: LineItem) -> LineItem:
    dated_line = copy_line_item(line)
    dated_line.service_date = get_service_date(job)
    return dated_line


def create_group_draft(session: Session, jobs: list[Job]) -> Invoice:
    draft = build_draft_from(jobs[0])
    replace_line_items(draft, [copy_dated_line(job, line) for job in jobs for line in job.line_items])
    if any(job.address_id != jobs[0].address_id for job in jobs):
        draft.address = draft.customer.default_address
    insert_document(session, draft)
    draft.jobs = jobs
    return draft


def bill_group(session: Session, jobs: list[Job]) -> PlannedInvoice:
    plan = plan_invoice(session, jobs)
    if plan.problem is BillingProblem.NO_LINE_ITEMS:
        return plan
    invoice = jobs[0].invoice or create_group_draft(session, jobs)
    if plan.channel:
        issue_and_send_invoice(session, invoice, plan.channel)
    else:
        issue_if_draft(session, invoice)
    return plan.model_copy(update={"invoice_id": invoice.id, "number": invoice.number})


def bill_jobs(session: Session, member: Member, job_ids: set[UUID]) -> InvoiceBatchResult:
    lock_jobs_and_invoices(session, member, job_ids)
    # A new statement sees what another batch committed while this one waited for the locks.
    jobs = session.scalars(select_unbilled_jobs(member).where(Job.id.in_(job_ids)).options(*GROUPING_LOADERS)).all()
    return InvoiceBatchResult(
        invoices=[bill_group(session, group) for group in group_jobs_by_invoice(jobs)],
        skipped_job_ids=sorted(job_ids - {job.id for job in jobs}),
    )
