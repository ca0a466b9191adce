"""SQL conditions on `Job` that several queries share."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, exists, func
from sqlalchemy.orm import aliased

from dayrig.domain.clock import get_day_start, get_utc_now
from dayrig.domain.job_status import UNSTARTED_JOB_STATUSES, JobStatus
from dayrig.domain.limits import MAX_JOB_DURATION_MIN
from dayrig.domain.recurrence import RecurrenceStatus
from dayrig.models.business import Business
from dayrig.models.job import Job
from dayrig.models.recurrence import Recurrence

JOB_END = Job.start + func.make_interval(0, 0, 0, 0, 0, Job.duration_min)
# Shared, because the first use of an alias adapts all its columns.
OTHER_JOB = aliased(Job)


def build_ends_after_condition(instant: datetime) -> ColumnElement[bool]:
    # The bound on `start` lets an index limit the scan.
    return (Job.start > instant - timedelta(minutes=MAX_JOB_DURATION_MIN)) & (instant < JOB_END)


def build_unfinished_condition(business: Business) -> ColumnElement[bool]:
    """Match scheduled or started jobs whose slot ended before today."""
    today_start = get_day_start(business.today, business.time_zone)
    statuses = (JobStatus.SCHEDULED, JobStatus.EN_ROUTE, JobStatus.IN_PROGRESS)
    return Job.status.in_(statuses) & (Job.start < today_start) & (today_start >= JOB_END)


def build_after_next_occurrence_condition() -> ColumnElement[bool]:
    """Match the occurrences that follow their recurrence's next one, which would crowd a history or a search."""
    return exists().where(
        OTHER_JOB.recurrence_id == Job.recurrence_id,
        OTHER_JOB.status.in_(UNSTARTED_JOB_STATUSES),
        OTHER_JOB.start > get_utc_now(),
        OTHER_JOB.start < Job.start,
        Job.started_at.is_(None),
    )


def build_paused_condition() -> ColumnElement[bool]:
    """Match the last occurrence of each paused recurrence."""
    has_later_occurrence = exists().where(
        OTHER_JOB.recurrence_id == Job.recurrence_id, OTHER_JOB.occurrence_date > Job.occurrence_date
    )
    return Job.recurrence.has(Recurrence.status == RecurrenceStatus.PAUSED) & ~has_later_occurrence
