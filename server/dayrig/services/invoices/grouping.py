"""Which unbilled jobs share an invoice."""

from collections.abc import Iterable
from datetime import date, datetime

from dayrig.domain.clock import to_local_date
from dayrig.domain.limits import MAX_AMOUNT_MINOR, MAX_LINE_ITEMS
from dayrig.models.job import Job


def get_service_time(job: Job) -> datetime:
    """Return the scheduled start, because completion may be entered days later, unless the job was done early."""
    return min(instant for instant in (job.start, job.completed_at) if instant)


def get_service_date(job: Job) -> date:
    return to_local_date(get_service_time(job), job.business.time_zone)


def is_combinable(job: Job) -> bool:
    """A job with a draft, which may hold a deposit, or with a discount or no price is billed alone."""
    return job.invoice_id is None and job.discount_minor == 0 and bool(job.line_items)


def can_join_group(group: list[Job], job: Job) -> bool:
    first_job, jobs = group[0], [*group, job]
    return (
        (first_job.customer_id, first_job.tax_rate_pct) == (job.customer_id, job.tax_rate_pct)
        and is_combinable(first_job)
        and is_combinable(job)
        and sum(len(item.line_items) for item in jobs) <= MAX_LINE_ITEMS
        # The invoice rounds its tax once, which can add up to one minor unit per job.
        and sum(item.total_minor + 1 for item in jobs) <= MAX_AMOUNT_MINOR
    )


def group_jobs_by_invoice(jobs: Iterable[Job]) -> list[list[Job]]:
    """Return groups in customer order, each with its jobs in date order."""
    groups: list[list[Job]] = []
    for job in sorted(jobs, key=lambda job: (job.customer.sort_name, job.customer_id, get_service_time(job), job.id)):
        if matching_group := next((group for group in groups if can_join_group(group, job)), None):
            matching_group.append(job)
        else:
            groups.append([job])
    return groups
