from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.formatting import format_arrival
from dayrig.domain.job_status import JobStatus
from dayrig.domain.messages import Channel, MessageEvent, MessageFailure, MessageStatus
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.message import MessageLog
from dayrig.services.jobs.messages import build_job_message
from dayrig.services.jobs.progress import transition_job
from dayrig.services.jobs.queries import lock_job
from dayrig.services.messages.customer_messages import send_requested_message

MESSAGE_LIFETIME = timedelta(minutes=15)


def log_missing_phone(session: Session, job: Job) -> None:
    session.add(
        MessageLog(
            business_id=job.business_id,
            customer_id=job.customer_id,
            job_id=job.id,
            event=MessageEvent.EN_ROUTE,
            channel=Channel.SMS,
            to="",
            subject="",
            body="",
            status=MessageStatus.FAILED,
            failure=MessageFailure.NO_RECIPIENT,
        )
    )


def send_on_my_way(session: Session, member: Member, job_id: UUID, arrival_minutes: int | None) -> Job:
    """Set the job en route and text its customer. On a job that is already en route, send the text again."""
    job = lock_job(session, member, job_id)
    now = get_utc_now()
    if job.status is not JobStatus.EN_ROUTE:
        transition_job(job, JobStatus.EN_ROUTE)
        job.departed_at = now
    if not job.customer.phone:
        log_missing_phone(session, job)
        return job

    message = build_job_message(
        job, MessageEvent.EN_ROUTE, now + MESSAGE_LIFETIME, arrival=format_arrival(arrival_minutes)
    )
    send_requested_message(session, message, Channel.SMS)
    return job
