from collections.abc import Callable, Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session, joinedload, selectinload

from dayrig.domain.clock import get_day_start
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.base import Page
from dayrig.schemas.job import JobDetail, JobQuery, JobSummary
from dayrig.services.jobs.conditions import (
    build_after_next_occurrence_condition,
    build_ends_after_condition,
    build_paused_condition,
    build_unfinished_condition,
)
from dayrig.services.pagination import ItemT, fetch_page
from dayrig.services.records import add_row_lock, get_record, lock_record
from dayrig.services.visibility import select_visible_invoices, select_visible_jobs

SUMMARY_LOADERS = (joinedload(Job.customer), joinedload(Job.address), joinedload(Job.recurrence))
DETAIL_LOADERS = (
    joinedload(Job.assignee),
    selectinload(Job.line_items),
    selectinload(Job.note_conflicts),
    selectinload(Job.photos),
    selectinload(Job.signatures),
    selectinload(Job.messages),
)


def get_job(session: Session, member: Member, job_id: UUID) -> Job:
    return get_record(session, select_visible_jobs(member).options(*SUMMARY_LOADERS), job_id)


def lock_job(session: Session, member: Member, job_id: UUID) -> Job:
    return lock_record(session, select_visible_jobs(member), job_id)


def lock_jobs(session: Session, statement: Select[Job]) -> Sequence[Job]:
    """Lock the jobs of `statement` in id order, so that two bulk changes cannot deadlock."""
    loaders = map(selectinload, (Job.customer, Job.address, Job.recurrence, Job.assignee))
    return session.scalars(add_row_lock(statement).options(*loaders).order_by(Job.id)).all()


def select_filtered_jobs(member: Member, query: JobQuery) -> Select[Job]:
    time_zone = member.business.time_zone
    statement = select_visible_jobs(member).options(*SUMMARY_LOADERS)
    if query.status:
        statement = statement.where(Job.status.in_(query.status))
    if query.assignee_id:
        statement = statement.where(Job.assignee_id == query.assignee_id)
    if query.unfinished:
        statement = statement.where(build_unfinished_condition(member.business))
    if query.paused:
        statement = statement.where(build_paused_condition())
    if query.omit_later_occurrences:
        statement = statement.where(~build_after_next_occurrence_condition())
    if query.from_date:
        range_start = get_day_start(query.from_date, time_zone)
        statement = statement.where(
            build_ends_after_condition(range_start) if query.include_overnight else Job.start >= range_start
        )
    if query.to_date:
        statement = statement.where(Job.start < get_day_start(query.to_date + timedelta(days=1), time_zone))
    return statement


def fetch_job_page(
    session: Session, statement: Select[Job], query: JobQuery, build_item: Callable[[Job], ItemT]
) -> Page[ItemT]:
    """Order by start when `query` has a bound on it, and otherwise newest first."""
    has_start_bound = bool(query.from_date or query.to_date or query.unfinished)
    return fetch_page(
        session,
        statement,
        query,
        [Job.start if has_start_bound else Job.created_at, Job.id],
        lambda row: build_item(row.Job),
        descending=not has_start_bound,
    )


def list_jobs(session: Session, member: Member, query: JobQuery) -> Page[JobSummary]:
    return fetch_job_page(session, select_filtered_jobs(member, query), query, JobSummary.from_record)


def load_visible_invoices(session: Session, member: Member, jobs: Sequence[Job]) -> dict[UUID, Invoice]:
    invoice_ids = {job.invoice_id for job in jobs if job.invoice_id}
    if not invoice_ids:
        return {}
    invoices = session.scalars(select_visible_invoices(member).where(Invoice.id.in_(invoice_ids)))
    return {invoice.id: invoice for invoice in invoices}


def build_job_detail(job: Job, visible_invoices: Mapping[UUID, Invoice]) -> JobDetail:
    return JobDetail.from_record(job, invoice=job.invoice_id and visible_invoices.get(job.invoice_id))


def list_job_details(session: Session, member: Member, query: JobQuery) -> Page[JobDetail]:
    statement = select_filtered_jobs(member, query).options(*DETAIL_LOADERS)
    page = fetch_job_page(session, statement, query, lambda job: job)
    invoices = load_visible_invoices(session, member, page.items)
    return Page(items=[build_job_detail(job, invoices) for job in page.items], next_cursor=page.next_cursor)


def describe_job(session: Session, member: Member, job: Job) -> JobDetail:
    # Foreign key columns follow a changed relationship only on a flush.
    session.flush()
    return build_job_detail(job, load_visible_invoices(session, member, [job]))
