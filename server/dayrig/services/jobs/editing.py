from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.job_status import JobStatus
from dayrig.models.job import DEFAULT_DURATION_MIN, Job
from dayrig.models.member import Member
from dayrig.schemas.job import JobInput, JobUpdateInput
from dayrig.services.customers.editing import get_address
from dayrig.services.jobs.scheduling import apply_slot, check_not_cancelled, finish_schedule_changes
from dayrig.services.pricing import initialize_record
from dayrig.services.recurrences.editing import apply_recurrence, lock_job_with_recurrence


def create_job(session: Session, member: Member, job_input: JobInput) -> Job:
    job = Job(
        title=job_input.title,
        status=JobStatus.UNSCHEDULED,
        duration_min=DEFAULT_DURATION_MIN,
        notes_author_id=member.id,
        # A collection that is not set would be queried after the insert.
        note_conflicts=[],
        photos=[],
        signatures=[],
    )
    initialize_record(session, member, job, job_input)
    changes = apply_slot(session, member, job, job_input)
    session.add(job)
    if job_input.recurrence:
        changes += apply_recurrence(session, job, job_input.recurrence)
    finish_schedule_changes(session, member, changes, confirm_overlap=job_input.confirm_overlap)
    return job


def update_job(session: Session, member: Member, job_id: UUID, update: JobUpdateInput) -> Job:
    job = lock_job_with_recurrence(session, member, job_id)
    check_not_cancelled(job)
    job.title = update.title
    if update.address_id:
        job.address = get_address(job.customer, update.address_id)
    changes = apply_slot(session, member, job, update.slot) if update.slot else []
    if update.recurrence:
        changes += apply_recurrence(session, job, update.recurrence)
    else:
        job.detached = True
    finish_schedule_changes(session, member, changes, confirm_overlap=update.confirm_overlap)
    return job
