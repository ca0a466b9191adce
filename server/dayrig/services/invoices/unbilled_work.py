"""Completed jobs that have no issued invoice, and the invoices that would bill them."""

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, contains_eager, selectinload

from dayrig.domain.invoice_status import InvoiceStatus
from dayrig.domain.job_status import JobStatus
from dayrig.models.customer import Customer
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.customer import CustomerContact
from dayrig.schemas.unbilled_work import BillingProblem, PlannedInvoice, UnbilledJob, UnbilledSummary
from dayrig.services.invoices.balances import BALANCE_MINOR
from dayrig.services.invoices.grouping import get_service_date, group_jobs_by_invoice
from dayrig.services.messages.customer_messages import list_reachable_channels
from dayrig.services.pagination import fetch_page
from dayrig.services.pricing import calculate_record_totals
from dayrig.services.records import match_any_id
from dayrig.services.visibility import select_visible_jobs

GROUPING_LOADERS = (
    contains_eager(Job.customer),
    contains_eager(Job.invoice).selectinload(Invoice.line_items),
    selectinload(Job.line_items),
)


def select_unbilled_jobs(member: Member) -> Select[Job]:
    job_ids = (
        select_visible_jobs(member).with_only_columns(Job.id).where(Job.status == JobStatus.COMPLETED, ~Job.no_charge)
    )
    draft_ids = select(Invoice.id).filter_by(business_id=member.business_id, status=InvoiceStatus.DRAFT)
    # The ids come first, so that the joins read only these few jobs and not ten years of billed ones.
    unbilled_ids = job_ids.where(Job.invoice_id.is_(None) | match_any_id(Job.invoice_id, draft_ids))
    return (
        select(Job)
        .join(Job.customer)
        .outerjoin(Job.invoice)
        .where(match_any_id(Job.id, unbilled_ids), Customer.deleted_at.is_(None))
    )


def summarize_unbilled_work(session: Session, member: Member) -> UnbilledSummary:
    balance_minor = func.greatest(func.coalesce(BALANCE_MINOR, Job.total_minor), 0)
    statement = select_unbilled_jobs(member).with_only_columns(
        func.count(Job.id).label("job_count"), func.coalesce(func.sum(balance_minor), 0).label("balance_minor")
    )
    return UnbilledSummary.from_record(session.execute(statement).one())


def plan_invoice(session: Session, jobs: list[Job]) -> PlannedInvoice:
    customer, draft = jobs[0].customer, jobs[0].invoice
    lines = draft.line_items if draft else [line for job in jobs for line in job.line_items]
    channel = next(iter(list_reachable_channels(session, customer)), None)

    problem = None
    if not lines:
        problem = BillingProblem.NO_LINE_ITEMS
    elif channel is None:
        problem = BillingProblem.NO_RECIPIENT
    return PlannedInvoice(
        customer=CustomerContact.from_record(customer),
        jobs=[UnbilledJob.from_record(job, service_date=get_service_date(job)) for job in jobs],
        invoice_id=draft.id if draft else None,
        number=draft.number if draft else None,
        total_minor=calculate_record_totals(draft or jobs[0], lines).total_minor,
        paid_minor=draft.paid_minor if draft else 0,
        channel=channel,
        problem=problem,
    )


def list_planned_invoices(session: Session, member: Member, query: PageQuery) -> Page[PlannedInvoice]:
    unbilled_jobs = select_unbilled_jobs(member)
    customer_ids = unbilled_jobs.with_only_columns(Job.customer_id).distinct()
    customer_page = fetch_page(
        session, customer_ids, query, [Customer.sort_name, Customer.id], lambda row: row.customer_id
    )
    jobs = session.scalars(unbilled_jobs.where(Job.customer_id.in_(customer_page.items)).options(*GROUPING_LOADERS))
    invoices = [plan_invoice(session, group) for group in group_jobs_by_invoice(jobs)]
    return Page(items=invoices, next_cursor=customer_page.next_cursor)
