from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dayrig.domain.errors.jobs import JobOverlapError
from dayrig.domain.job_status import JobStatus
from dayrig.domain.limits import MAX_JOB_DURATION_MIN
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.job import JobSummary, SlotInput
from dayrig.services.records import lock_record
from dayrig.services.visibility import select_active_members

JOB_END = Job.start + func.make_interval(0, 0, 0, 0, 0, Job.duration_min)


def check_no_overlap(session: Session, job: Job, assignee: Member, start: datetime) -> None:
    overlapping_jobs = session.scalars(
        select(Job)
        .where(
            Job.assignee_id == assignee.id,
            Job.id != job.id,
            Job.status != JobStatus.CANCELLED,
            # The lower bound lets the (assignee_id, start) index limit the scan.
            Job.start > start - timedelta(minutes=MAX_JOB_DURATION_MIN),
            Job.start < start + timedelta(minutes=job.duration_min),
            start < JOB_END,
        )
        .order_by(Job.start)
    ).all()
    if overlapping_jobs:
        raise JobOverlapError(assignee_id=assignee.id, jobs=[JobSummary.from_record(item) for item in overlapping_jobs])


def apply_slot(session: Session, member: Member, job: Job, slot: SlotInput) -> None:
    # The assignee's row lock serializes concurrent overlap checks.
    assignee = lock_record(session, select_active_members(member), slot.assignee_id) if slot.assignee_id else None
    job.assignee = assignee
    job.start = slot.start
    job.duration_min = slot.duration_min
    job.status = JobStatus.SCHEDULED if assignee and slot.start else JobStatus.UNSCHEDULED
    if assignee and slot.start and not slot.confirm_overlap:
        check_no_overlap(session, job, assignee, slot.start)
