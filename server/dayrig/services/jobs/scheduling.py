from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.errors.base import NotFoundError
from dayrig.domain.errors.jobs import JobCancelledError, JobStartedError
from dayrig.domain.job_status import UNSTARTED_JOB_STATUSES, JobStatus
from dayrig.domain.messages import NotificationKind
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.job import JobSlot, JobSummary, SlotInput
from dayrig.schemas.schedule import BatchRescheduleInput
from dayrig.services.jobs.notifications import ScheduleChange, notify_assignees
from dayrig.services.jobs.overlaps import check_no_overlap
from dayrig.services.jobs.queries import lock_job, lock_jobs
from dayrig.services.records import lock_record
from dayrig.services.visibility import select_active_members, select_visible_jobs

NEW_SLOT_KINDS = (NotificationKind.JOB_ASSIGNED, NotificationKind.JOB_MOVED)


def check_not_cancelled(job: Job) -> None:
    if job.status is JobStatus.CANCELLED:
        raise JobCancelledError(job_id=job.id)


def set_assignee(job: Job, assignee: Member | None) -> None:
    if job.assignee and job.assignee is not assignee:
        job.former_assignee_ids = list({*job.former_assignee_ids, job.assignee.id})
    job.assignee = assignee


def set_slot(job: Job, assignee: Member | None, start: datetime | None, duration_min: int) -> list[ScheduleChange]:
    """Return the resulting changes, for `finish_schedule_changes`. A started job can change only its duration."""
    if assignee is job.assignee and start == job.start:
        is_resized = duration_min != job.duration_min
        job.duration_min = duration_min
        return [ScheduleChange(NotificationKind.JOB_MOVED, job, assignee, start)] if is_resized else []
    if job.status not in UNSTARTED_JOB_STATUSES:
        raise JobStartedError(job_id=job.id, status=job.status)

    if assignee is job.assignee:
        changes = [ScheduleChange(NotificationKind.JOB_MOVED, job, assignee, start)]
    else:
        changes = [
            ScheduleChange(NotificationKind.JOB_UNASSIGNED, job, job.assignee, job.start),
            ScheduleChange(NotificationKind.JOB_ASSIGNED, job, assignee, start),
        ]
    set_assignee(job, assignee)
    job.start = start.astimezone(UTC) if start else None
    job.duration_min = duration_min
    job.status = JobStatus.SCHEDULED if assignee and start else JobStatus.UNSCHEDULED
    return changes


def apply_slot(session: Session, member: Member, job: Job, slot: JobSlot) -> list[ScheduleChange]:
    # The row lock keeps the assignee from being removed before this transaction commits.
    assignee = lock_record(session, select_active_members(member), slot.assignee_id) if slot.assignee_id else None
    return set_slot(job, assignee, slot.start, slot.duration_min or job.duration_min)


def finish_schedule_changes(
    session: Session, member: Member, changes: Sequence[ScheduleChange], *, confirm_overlap: bool
) -> None:
    """Check the new slots for overlaps, unless `confirm_overlap` is set, and notify the assignees."""
    if not confirm_overlap:
        check_no_overlap(session, [change.job for change in changes if change.kind in NEW_SLOT_KINDS])
    notify_assignees(session, member, changes)


def reschedule_job(session: Session, member: Member, job_id: UUID, slot: SlotInput) -> Job:
    job = lock_job(session, member, job_id)
    check_not_cancelled(job)
    changes = apply_slot(session, member, job, slot)
    job.detached |= bool(changes)
    finish_schedule_changes(session, member, changes, confirm_overlap=slot.confirm_overlap)
    return job


def move_job(job: Job, start: datetime) -> list[ScheduleChange]:
    check_not_cancelled(job)
    changes = set_slot(job, job.assignee, start, job.duration_min)
    job.detached |= bool(changes)
    return changes


def reschedule_jobs(session: Session, member: Member, batch: BatchRescheduleInput) -> list[JobSummary]:
    """Move all the jobs of `batch` or none, and return them in start order."""
    starts = {move.job_id: move.start for move in batch.moves}
    jobs = lock_jobs(session, select_visible_jobs(member).where(Job.id.in_(starts)))
    if len(jobs) < len(starts):
        raise NotFoundError(resource=Job.__name__)

    jobs = sorted(jobs, key=lambda job: starts[job.id])
    changes = [change for job in jobs for change in move_job(job, starts[job.id])]
    finish_schedule_changes(session, member, changes, confirm_overlap=batch.confirm_overlap)
    return [JobSummary.from_record(job) for job in jobs]
