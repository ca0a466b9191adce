from sqlalchemy.orm import Session

from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.job import JobInput
from dayrig.services.jobs.scheduling import apply_slot
from dayrig.services.pricing import initialize_record


def create_job(session: Session, member: Member, job_input: JobInput) -> Job:
    job = Job(title=job_input.title)
    initialize_record(session, member, job, job_input)
    apply_slot(session, member, job, job_input)
    session.add(job)
    session.flush()
    return job
