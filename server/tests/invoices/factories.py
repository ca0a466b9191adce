from uuid import UUID

from dayrig.domain.clock import get_utc_now
from dayrig.domain.job_status import JobStatus
from dayrig.models.job import Job
from tests.factories import create_job


def complete_job(client, job_id):
    with client.api_app.state.session_factory.begin() as session:
        job = session.get_one(Job, UUID(job_id))
        job.status, job.completed_at = JobStatus.COMPLETED, get_utc_now()


def create_completed_job(client, **fields):
    job = create_job(client, **fields)
    complete_job(client, job["id"])
    return job
