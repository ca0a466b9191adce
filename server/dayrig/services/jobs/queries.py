from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session, joinedload

from dayrig.domain.clock import get_day_start
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.message import MessageLog
from dayrig.schemas.base import Page
from dayrig.schemas.job import JobDetail, JobQuery, JobSummary
from dayrig.services.messages.log import list_messages
from dayrig.services.pagination import fetch_page
from dayrig.services.records import get_record, lock_record
from dayrig.services.visibility import select_visible_invoices, select_visible_jobs

SUMMARY_LOADERS = (joinedload(Job.customer), joinedload(Job.address))


def get_job(session: Session, member: Member, job_id: UUID) -> Job:
    return get_record(session, select_visible_jobs(member).options(*SUMMARY_LOADERS), job_id)


def lock_job(session: Session, member: Member, job_id: UUID) -> Job:
    return lock_record(session, select_visible_jobs(member), job_id)


def list_jobs(session: Session, member: Member, query: JobQuery) -> Page[JobSummary]:
    """List jobs in start order when `query` has a date bound, and otherwise newest first."""
    time_zone = member.business.time_zone
    statement = select_visible_jobs(member).options(*SUMMARY_LOADERS)
    if query.status:
        statement = statement.where(Job.status == query.status)
    if query.from_date:
        statement = statement.where(Job.start >= get_day_start(query.from_date, time_zone))
    if query.to_date:
        statement = statement.where(Job.start < get_day_start(query.to_date + timedelta(days=1), time_zone))

    has_date_bound = bool(query.from_date or query.to_date)
    return fetch_page(
        session,
        statement,
        query,
        [Job.start if has_date_bound else Job.created_at, Job.id],
        lambda row: JobSummary.from_record(row.Job),
        descending=not has_date_bound,
    )


def describe_job(session: Session, member: Member, job: Job) -> JobDetail:
    invoices = select_visible_invoices(member).where(Invoice.id == job.invoice_id)
    return JobDetail.from_record(
        job,
        messages=list_messages(session, MessageLog.job_id == job.id),
        invoice=job.invoice_id and session.scalar(invoices),
    )
