from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.clock import clamp_reported_time
from dayrig.domain.errors.jobs import InvalidJobTransitionError
from dayrig.domain.job_status import JobStatus, can_transition_job
from dayrig.domain.messages import NotificationKind
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.job import JobStatusInput
from dayrig.services.jobs.notifications import ScheduleChange, notify_assignees
from dayrig.services.jobs.queries import lock_job
from dayrig.services.jobs.scheduling import set_slot


def transition_job(job: Job, status: JobStatus) -> None:
    if not can_transition_job(job.status, status):
        raise InvalidJobTransitionError(from_status=job.status, to_status=status)
    job.status = status


def start_job(session: Session, member: Member, job: Job, started_at: datetime) -> None:
    """An unscheduled `job` is first scheduled at `started_at`, for `member` unless it has an assignee."""
    if job.status is JobStatus.UNSCHEDULED:
        start = started_at.replace(second=0, microsecond=0)
        notify_assignees(session, member, set_slot(job, job.assignee or member, start, job.duration_min))
    transition_job(job, JobStatus.IN_PROGRESS)
    job.started_at = started_at


def change_job_status(session: Session, member: Member, job_id: UUID, change: JobStatusInput) -> Job:
    job = lock_job(session, member, job_id)
    if job.status is change.status:
        return job

    occurred_at = clamp_reported_time(change.occurred_at, earliest=job.started_at or job.departed_at or job.created_at)
    if change.status is JobStatus.IN_PROGRESS:
        start_job(session, member, job, occurred_at)
    else:
        transition_job(job, JobStatus.COMPLETED)
        job.completed_at = occurred_at
    return job


def mark_job_cancelled(job: Job) -> ScheduleChange:
    transition_job(job, JobStatus.CANCELLED)
    return ScheduleChange(NotificationKind.JOB_CANCELLED, job, job.assignee, job.start)


def cancel_job(session: Session, member: Member, job_id: UUID) -> Job:
    """Cancelling an occurrence skips it: its recurrence continues, and does not generate that date again."""
    job = lock_job(session, member, job_id)
    if job.status is not JobStatus.CANCELLED:
        notify_assignees(session, member, [mark_job_cancelled(job)])
    return job
