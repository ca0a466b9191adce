from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.jobs import InvalidJobTransitionError
from dayrig.domain.job_status import JobStatus, can_transition_job
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.job import JobStatusInput
from dayrig.services.jobs.queries import lock_job


def transition_job(job: Job, status: JobStatus) -> None:
    if not can_transition_job(job.status, status):
        raise InvalidJobTransitionError(from_status=job.status, to_status=status)
    job.status = status


def change_job_status(session: Session, member: Member, job_id: UUID, change: JobStatusInput) -> Job:
    job = lock_job(session, member, job_id)
    transition_job(job, change.status)
    if change.status is JobStatus.IN_PROGRESS:
        job.started_at = get_utc_now()
    else:
        job.completed_at = get_utc_now()
    return job
