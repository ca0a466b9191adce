"""Pausing and ending take effect after the given job, which stays as it is."""

from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.errors.recurrences import JobNotRecurringError, RecurrenceEndedError
from dayrig.domain.job_status import UNSTARTED_JOB_STATUSES
from dayrig.domain.recurrence import RecurrenceStatus
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.recurrence import Recurrence
from dayrig.services.jobs.notifications import notify_assignees
from dayrig.services.jobs.progress import mark_job_cancelled
from dayrig.services.jobs.scheduling import finish_schedule_changes
from dayrig.services.recurrences.editing import lock_job_with_recurrence
from dayrig.services.recurrences.generation import generate_occurrences, start_generation, stop_generation
from dayrig.services.recurrences.occurrences import is_unmodified, lock_later_occurrences, remove_occurrence


def get_recurrence(job: Job) -> Recurrence:
    if job.recurrence is None:
        raise JobNotRecurringError(job_id=job.id)
    return job.recurrence


def check_not_ended(recurrence: Recurrence) -> None:
    if recurrence.status is RecurrenceStatus.ENDED:
        raise RecurrenceEndedError(recurrence_id=recurrence.id)


def pause_recurrence(session: Session, member: Member, job_id: UUID) -> Job:
    job = lock_job_with_recurrence(session, member, job_id)
    recurrence = get_recurrence(job)
    check_not_ended(recurrence)
    stop_generation(recurrence, RecurrenceStatus.PAUSED)
    occurrences = lock_later_occurrences(session, job)
    changes = [
        remove_occurrence(session, later_job, day) for later_job, day in occurrences.items() if is_unmodified(later_job)
    ]
    notify_assignees(session, member, changes)
    return job


def resume_recurrence(session: Session, member: Member, job_id: UUID, *, confirm_overlap: bool) -> Job:
    job = lock_job_with_recurrence(session, member, job_id)
    recurrence = get_recurrence(job)
    check_not_ended(recurrence)
    start_generation(recurrence)
    finish_schedule_changes(session, member, generate_occurrences(session, recurrence), confirm_overlap=confirm_overlap)
    return job


def end_recurrence(session: Session, member: Member, job_id: UUID) -> Job:
    """Remove the later occurrences. Unstarted ones that were changed individually are cancelled, not deleted."""
    job = lock_job_with_recurrence(session, member, job_id)
    stop_generation(get_recurrence(job), RecurrenceStatus.ENDED)
    changes = []
    for later_job, day in lock_later_occurrences(session, job).items():
        if is_unmodified(later_job):
            changes.append(remove_occurrence(session, later_job, day))
        elif later_job.status in UNSTARTED_JOB_STATUSES:
            changes.append(mark_job_cancelled(later_job))
    notify_assignees(session, member, changes)
    return job
