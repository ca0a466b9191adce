"""Copies a job to its recurrence's template, and the template to the occurrences."""

from datetime import date, datetime

from dayrig.domain.clock import to_instant, to_local_time
from dayrig.models.job import Job
from dayrig.models.line_item import LineItem
from dayrig.models.recurrence import Recurrence
from dayrig.schemas.pricing import LineItemInput
from dayrig.services.jobs.notifications import ScheduleChange
from dayrig.services.jobs.scheduling import set_slot
from dayrig.services.pricing import replace_line_items


def update_template(recurrence: Recurrence, job: Job, start: datetime) -> None:
    recurrence.title = job.title
    recurrence.address = job.address
    recurrence.assignee = job.assignee if job.assignee and job.assignee.active else None
    recurrence.start_time = to_local_time(start, job.business.time_zone)
    recurrence.duration_min = job.duration_min
    recurrence.discount_minor = job.discount_minor
    recurrence.tax_rate_pct = job.tax_rate_pct
    recurrence.line_items = [
        LineItemInput.model_validate(line, from_attributes=True).model_dump(mode="json") for line in job.line_items
    ]
    # The notes of a started job describe that one visit.
    if job.started_at is None:
        recurrence.notes = job.notes


def apply_template(recurrence: Recurrence, job: Job, day: date) -> list[ScheduleChange]:
    job.title = recurrence.title
    job.address = recurrence.address
    job.notes = recurrence.notes
    job.discount_minor = recurrence.discount_minor
    job.tax_rate_pct = recurrence.tax_rate_pct
    lines = map(LineItemInput.model_validate, recurrence.line_items)
    replace_line_items(job, (LineItem(**line.model_dump()) for line in lines))
    start = to_instant(day, recurrence.start_time, recurrence.business.time_zone)
    return set_slot(job, recurrence.assignee, start, recurrence.duration_min)
