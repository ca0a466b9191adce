from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.clock import to_local_date
from dayrig.domain.errors.customers import CustomerDeletedError
from dayrig.domain.errors.recurrences import JobStartRequiredError, RecurrenceEndsBeforeStartError
from dayrig.domain.recurrence import RecurrenceRule, RecurrenceStatus, get_week_of_month, is_rule_date
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.recurrence import Recurrence
from dayrig.schemas.job import JobRecurrenceInput
from dayrig.schemas.recurrence import RecurrenceInput
from dayrig.services.jobs.notifications import ScheduleChange
from dayrig.services.jobs.queries import lock_job
from dayrig.services.jobs.scheduling import check_not_cancelled, finish_schedule_changes
from dayrig.services.recurrences.generation import generate_occurrences, start_generation
from dayrig.services.recurrences.occurrences import lock_later_occurrences, lock_recurrences, update_occurrences
from dayrig.services.recurrences.template import update_template
from dayrig.services.visibility import select_visible_jobs


def lock_job_with_recurrence(session: Session, member: Member, job_id: UUID) -> Job:
    recurrence_ids = select_visible_jobs(member).where(Job.id == job_id).with_only_columns(Job.recurrence_id)
    lock_recurrences(session, Recurrence.id.in_(recurrence_ids))
    return lock_job(session, member, job_id)


def build_rule(recurrence_input: RecurrenceInput, job_date: date) -> RecurrenceRule:
    if recurrence_input.until_date and recurrence_input.until_date < job_date:
        raise RecurrenceEndsBeforeStartError(until_date=recurrence_input.until_date, start_date=job_date)
    return RecurrenceRule(
        frequency=recurrence_input.frequency,
        interval=recurrence_input.interval,
        weekdays=sorted(set(recurrence_input.weekdays)) or [job_date.isoweekday()],
        day_of_month=recurrence_input.day_of_month or job_date.day,
        week_of_month=recurrence_input.week_of_month or get_week_of_month(job_date),
        until_date=recurrence_input.until_date,
        occurrence_count=recurrence_input.occurrence_count,
    )


def apply_recurrence(session: Session, job: Job, recurrence_input: RecurrenceInput) -> list[ScheduleChange]:
    """Make `job` the template of the occurrences after it. An ended recurrence restarts; a paused one does not."""
    if job.start is None:
        raise JobStartRequiredError()
    if job.customer.deleted_at:
        raise CustomerDeletedError(customer_id=job.customer_id)
    job_date = to_local_date(job.start, job.business.time_zone)
    rule = build_rule(recurrence_input, job_date)
    later_occurrences = lock_later_occurrences(session, job)
    # An occurrence that was moved off the rule's days still stands for the date that it was generated for.
    if job.occurrence_date is None or is_rule_date(rule, job_date):
        job.occurrence_date = job_date

    recurrence = job.recurrence or Recurrence(business=job.business, customer=job.customer, notes="")
    recurrence.rule = rule
    recurrence.start_date = job.occurrence_date
    if recurrence.status is not RecurrenceStatus.PAUSED:
        start_generation(recurrence)
    update_template(recurrence, job, job.start)
    job.recurrence = recurrence
    session.flush()
    return update_occurrences(session, recurrence, later_occurrences) + generate_occurrences(session, recurrence)


def set_job_recurrence(session: Session, member: Member, job_id: UUID, update: JobRecurrenceInput) -> Job:
    job = lock_job_with_recurrence(session, member, job_id)
    check_not_cancelled(job)
    changes = apply_recurrence(session, job, update.recurrence)
    finish_schedule_changes(session, member, changes, confirm_overlap=update.confirm_overlap)
    return job
