from datetime import datetime

from dayrig.domain.clock import to_local_date
from dayrig.domain.formatting import format_date, format_time
from dayrig.domain.messages import MessageEvent
from dayrig.models.job import Job
from dayrig.services.messages.customer_messages import CustomerMessage


def build_job_message(job: Job, event: MessageEvent, expires_at: datetime, **event_values: str) -> CustomerMessage:
    values = {
        "job": job.title,
        "technician": job.assignee.name if job.assignee else job.business.name,
        "address": job.address.line if job.address else "",
        **event_values,
    }
    return CustomerMessage(job.business, job.customer, event, values, {"job_id": job.id, "expires_at": expires_at})


def build_appointment_message(job: Job, event: MessageEvent, start: datetime) -> CustomerMessage:
    """Return a message that names `start` and expires then."""
    time_zone, country = job.business.time_zone, job.business.country
    date, time = format_date(to_local_date(start, time_zone), country), format_time(start, time_zone, country)
    return build_job_message(job, event, expires_at=start, date=date, time=time)
