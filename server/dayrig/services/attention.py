"""What the office has left to act on, for Today."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlalchemy.orm import Session, aliased

from dayrig.domain.clock import get_utc_now
from dayrig.domain.job_status import UNSTARTED_JOB_STATUSES, JobStatus
from dayrig.domain.messages import MessageStatus
from dayrig.models.customer import Customer
from dayrig.models.estimate import Estimate
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.message import MessageLog
from dayrig.schemas.attention import AttentionSummary, FailedMessage
from dayrig.schemas.estimate import EstimateFilter
from dayrig.services.estimates.queries import build_filter_condition
from dayrig.services.invoices.balances import sum_open_balances
from dayrig.services.jobs.conditions import build_unfinished_condition
from dayrig.services.visibility import select_visible_estimates, select_visible_jobs

FAILED_MESSAGE_WINDOW = timedelta(days=7)
MAX_LISTED_MESSAGES = 20
LATER_MESSAGE = aliased(MessageLog)


def count_jobs(session: Session, member: Member, condition: ColumnElement[bool]) -> int:
    return session.scalars(select_visible_jobs(member).where(condition).with_only_columns(func.count())).one()


def select_failed_messages(member: Member) -> Select[MessageLog, str, int]:
    """Select recent failed messages to customers, unless they were sent again or their job no longer waits."""
    was_sent_again = exists().where(
        LATER_MESSAGE.customer_id == MessageLog.customer_id,
        LATER_MESSAGE.event == MessageLog.event,
        LATER_MESSAGE.job_id.is_not_distinct_from(MessageLog.job_id),
        LATER_MESSAGE.estimate_id.is_not_distinct_from(MessageLog.estimate_id),
        LATER_MESSAGE.invoice_id.is_not_distinct_from(MessageLog.invoice_id),
        LATER_MESSAGE.payment_id.is_not_distinct_from(MessageLog.payment_id),
        LATER_MESSAGE.created_at > MessageLog.created_at,
    )
    is_job_past_waiting = exists().where(Job.id == MessageLog.job_id, Job.status.not_in(UNSTARTED_JOB_STATUSES))
    return (
        select(MessageLog, Customer.name, func.count().over().label("total_count"))
        .join(Customer, Customer.id == MessageLog.customer_id)
        .where(
            MessageLog.business_id == member.business_id,
            MessageLog.created_at >= get_utc_now() - FAILED_MESSAGE_WINDOW,
            MessageLog.status == MessageStatus.FAILED,
            Customer.deleted_at.is_(None),
            ~was_sent_again,
            ~is_job_past_waiting,
        )
        .order_by(MessageLog.created_at.desc())
    )


def summarize_attention(session: Session, member: Member) -> AttentionSummary:
    balances = sum_open_balances(session, member)
    waiting_count, waiting_minor = session.execute(
        select_visible_estimates(member)
        .where(build_filter_condition(EstimateFilter.WAITING, member.business.today))
        .with_only_columns(func.count(), func.coalesce(func.sum(Estimate.total_minor), 0))
    ).one()
    message_rows = session.execute(select_failed_messages(member).limit(MAX_LISTED_MESSAGES)).all()
    return AttentionSummary(
        unscheduled_job_count=count_jobs(session, member, Job.status == JobStatus.UNSCHEDULED),
        unfinished_job_count=count_jobs(session, member, build_unfinished_condition(member.business)),
        overdue_invoice_count=balances.overdue_count,
        overdue_minor=balances.overdue_minor,
        waiting_estimate_count=waiting_count,
        waiting_estimate_minor=waiting_minor,
        failed_message_count=message_rows[0].total_count if message_rows else 0,
        failed_messages=[FailedMessage.from_record(row.MessageLog, customer_name=row.name) for row in message_rows],
    )
