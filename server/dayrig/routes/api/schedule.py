from uuid import UUID

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.job import JobDetail, JobSummary, SlotInput
from dayrig.schemas.schedule import BatchRescheduleInput, DayMoveInput, DayMovePreview, DayMoveResult, DayMoveSelection
from dayrig.services.jobs import day_move, scheduling
from dayrig.services.jobs.queries import describe_job

router = create_member_router("schedule", Permission.DISPATCH_JOBS)


@router.put("/jobs/{id}/slot")
def reschedule_job(session: DatabaseSession, member: CurrentMember, id: UUID, body: SlotInput) -> JobDetail:
    return describe_job(session, member, scheduling.reschedule_job(session, member, id, body))


@router.post("/schedule/reschedule")
def reschedule_jobs(session: DatabaseSession, member: CurrentMember, body: BatchRescheduleInput) -> list[JobSummary]:
    return scheduling.reschedule_jobs(session, member, body)


@router.post("/schedule/move-day/preview")
def preview_day_move(session: DatabaseSession, member: CurrentMember, body: DayMoveSelection) -> DayMovePreview:
    return day_move.preview_day_move(session, member, body)


@router.post("/schedule/move-day")
def move_day(session: DatabaseSession, member: CurrentMember, body: DayMoveInput) -> DayMoveResult:
    return day_move.move_day(session, member, body)
