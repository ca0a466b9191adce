from uuid import UUID

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.job import JobDetail, JobRecurrenceInput, OverlapConfirmation
from dayrig.services.jobs.queries import describe_job
from dayrig.services.recurrences import editing, lifecycle

router = create_member_router("recurrences", Permission.DISPATCH_JOBS)


@router.put("/jobs/{id}/recurrence")
def set_job_recurrence(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: JobRecurrenceInput
) -> JobDetail:
    return describe_job(session, member, editing.set_job_recurrence(session, member, id, body))


@router.post("/jobs/{id}/recurrence/pause")
def pause_recurrence(session: DatabaseSession, member: CurrentMember, id: UUID) -> JobDetail:
    return describe_job(session, member, lifecycle.pause_recurrence(session, member, id))


@router.post("/jobs/{id}/recurrence/resume")
def resume_recurrence(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: OverlapConfirmation
) -> JobDetail:
    job = lifecycle.resume_recurrence(session, member, id, confirm_overlap=body.confirm_overlap)
    return describe_job(session, member, job)


@router.post("/jobs/{id}/recurrence/end")
def end_recurrence(session: DatabaseSession, member: CurrentMember, id: UUID) -> JobDetail:
    return describe_job(session, member, lifecycle.end_recurrence(session, member, id))
