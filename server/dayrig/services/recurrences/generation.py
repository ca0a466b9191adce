from datetime import date, timedelta
from itertools import takewhile

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.clock import ONE_DAY, get_utc_now, to_instant
from dayrig.domain.job_status import JobStatus
from dayrig.domain.recurrence import RecurrenceStatus, iterate_rule_dates
from dayrig.models.business import Business
from dayrig.models.job import Job
from dayrig.models.recurrence import Recurrence
from dayrig.services.jobs.notifications import ScheduleChange
from dayrig.services.recurrences.template import apply_template

# Long enough for a quarterly recurrence to always have its next occurrence.
GENERATION_WINDOW = timedelta(weeks=14)
SCAN_BATCH_SIZE = 200


def start_generation(recurrence: Recurrence) -> None:
    recurrence.status = RecurrenceStatus.ACTIVE
    recurrence.next_date = recurrence.start_date


def stop_generation(recurrence: Recurrence, status: RecurrenceStatus) -> None:
    recurrence.status = status
    recurrence.next_date = None


def get_window_end(recurrence: Recurrence) -> date:
    return max(get_utc_now().date(), recurrence.start_date) + GENERATION_WINDOW


def list_window_dates(recurrence: Recurrence, from_date: date) -> list[date]:
    window_end = get_window_end(recurrence)
    rule_dates = iterate_rule_dates(recurrence.rule, recurrence.start_date, from_date)
    return list(takewhile(lambda day: day <= window_end, rule_dates))


def create_occurrence(session: Session, recurrence: Recurrence, day: date) -> list[ScheduleChange]:
    job = Job(
        business=recurrence.business,
        customer=recurrence.customer,
        currency=recurrence.business.currency,
        status=JobStatus.UNSCHEDULED,
        recurrence=recurrence,
        occurrence_date=day,
    )
    changes = apply_template(recurrence, job, day)
    session.add(job)
    return changes


def generate_occurrences(session: Session, recurrence: Recurrence) -> list[ScheduleChange]:
    """Create the missing future occurrences from `next_date` to the window's end. `recurrence` must be locked."""
    if recurrence.next_date is None:
        return []
    now, time_zone = get_utc_now(), recurrence.business.time_zone
    existing_dates = session.scalars(select(Job.occurrence_date).where(Job.recurrence_id == recurrence.id)).all()
    new_dates = [
        day
        for day in list_window_dates(recurrence, recurrence.next_date)
        if day not in existing_dates and to_instant(day, recurrence.start_time, time_zone) > now
    ]

    if recurrence.occurrence_count and len(existing_dates) + len(new_dates) >= recurrence.occurrence_count:
        new_dates = new_dates[: max(recurrence.occurrence_count - len(existing_dates), 0)]
        recurrence.next_date = None
    else:
        later_dates = iterate_rule_dates(recurrence.rule, recurrence.start_date, get_window_end(recurrence) + ONE_DAY)
        recurrence.next_date = next(later_dates, None)
    return [change for day in new_dates for change in create_occurrence(session, recurrence, day)]


def generate_due_occurrences(session: Session) -> None:
    """Extend the recurrences whose `next_date` has entered the window. Row locks keep concurrent scans apart."""
    recurrences = session.scalars(
        select(Recurrence)
        .join(Recurrence.business)
        .where(Recurrence.next_date <= get_utc_now().date() + GENERATION_WINDOW, Business.deleted_at.is_(None))
        .order_by(Recurrence.next_date)
        .limit(SCAN_BATCH_SIZE)
        .with_for_update(of=Recurrence, key_share=True, skip_locked=True)
    ).all()
    for recurrence in recurrences:
        generate_occurrences(session, recurrence)
