"""Changes to the generated jobs of a recurrence. A recurrence is always locked before its jobs."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, selectinload

from dayrig.domain.clock import ONE_DAY
from dayrig.domain.job_status import JobStatus
from dayrig.domain.messages import NotificationKind
from dayrig.domain.recurrence import match_dates
from dayrig.models.job import Job
from dayrig.models.recurrence import Recurrence
from dayrig.services.jobs.notifications import ScheduleChange
from dayrig.services.jobs.progress import mark_job_cancelled
from dayrig.services.jobs.queries import lock_jobs
from dayrig.services.records import add_row_lock
from dayrig.services.recurrences.generation import list_window_dates
from dayrig.services.recurrences.template import apply_template


def lock_recurrences(session: Session, condition: ColumnElement[bool]) -> Sequence[Recurrence]:
    return session.scalars(add_row_lock(select(Recurrence).where(condition)).order_by(Recurrence.id)).all()


def lock_later_occurrences(session: Session, job: Job) -> dict[Job, date]:
    """Lock the occurrences after `job`, from today on, and map each to its `occurrence_date`, earliest first."""
    if job.occurrence_date is None:
        return {}
    statement = select(Job).where(
        Job.recurrence_id == job.recurrence_id,
        Job.occurrence_date > job.occurrence_date,
        Job.occurrence_date >= job.business.today,
    )
    later_jobs = lock_jobs(session, statement.options(selectinload(Job.line_items)))
    dates = {later_job: later_job.occurrence_date for later_job in later_jobs if later_job.occurrence_date}
    return dict(sorted(dates.items(), key=lambda item: item[1]))


def is_unmodified(job: Job) -> bool:
    return job.status in (JobStatus.UNSCHEDULED, JobStatus.SCHEDULED) and not job.detached and job.invoice_id is None


def remove_occurrence(session: Session, job: Job, day: date) -> ScheduleChange:
    """Delete an unmodified occurrence, or cancel it if an offline phone may already hold work for it."""
    if day <= job.business.today + ONE_DAY:
        # Without its recurrence it does not count as skipped, so the date can be generated again.
        job.recurrence = None
        job.occurrence_date = None
        return mark_job_cancelled(job)
    session.delete(job)
    return ScheduleChange(NotificationKind.JOB_UNASSIGNED, job, job.assignee, job.start)


def list_remaining_dates(session: Session, recurrence: Recurrence, later_count: int) -> list[date]:
    """Return the rule's dates for the `later_count` existing occurrences after `start_date` to move to."""
    dates = list_window_dates(recurrence, max(recurrence.start_date + ONE_DAY, recurrence.business.today))
    if recurrence.occurrence_count is None:
        return dates
    earlier_count = session.scalars(select(func.count()).where(Job.recurrence_id == recurrence.id)).one() - later_count
    return dates[: max(recurrence.occurrence_count - earlier_count, 0)]


def update_occurrences(session: Session, recurrence: Recurrence, occurrences: dict[Job, date]) -> list[ScheduleChange]:
    """Apply the rule and template of `recurrence` to the unmodified ones of `occurrences`.

    A skipped or moved occurrence stays as it is, but takes over its period's new date so that none is generated.
    """
    new_dates = list_remaining_dates(session, recurrence, len(occurrences))
    matches = match_dates(recurrence.rule, list(occurrences.values()), new_dates)
    changes = []
    for job, old_date in occurrences.items():
        new_date = matches.get(old_date)
        job.occurrence_date = new_date or old_date
        if not is_unmodified(job):
            continue
        if new_date:
            changes += apply_template(recurrence, job, new_date)
        else:
            changes.append(remove_occurrence(session, job, old_date))
    return changes
