from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page
from dayrig.schemas.job import (
    JobDetail,
    JobInput,
    JobNotesInput,
    JobQuery,
    JobStatusInput,
    JobSummary,
    JobUpdateInput,
    OnMyWayInput,
)
from dayrig.schemas.pricing import PricingInput
from dayrig.services.jobs import editing, notes, on_my_way, pricing, progress, queries

router = create_member_router("jobs")
can_dispatch = require_permission(Permission.DISPATCH_JOBS)


@router.get("/jobs")
def list_jobs(session: DatabaseSession, member: CurrentMember, query: Annotated[JobQuery, Query()]) -> Page[JobSummary]:
    return queries.list_jobs(session, member, query)


@router.get("/job-details")
def list_job_details(
    session: DatabaseSession, member: CurrentMember, query: Annotated[JobQuery, Query()]
) -> Page[JobDetail]:
    return queries.list_job_details(session, member, query)


@router.post("/jobs", status_code=201, dependencies=[can_dispatch])
def create_job(session: DatabaseSession, member: CurrentMember, body: JobInput) -> JobDetail:
    return queries.describe_job(session, member, editing.create_job(session, member, body))


@router.get("/jobs/{id}")
def get_job(session: DatabaseSession, member: CurrentMember, id: UUID) -> JobDetail:
    return queries.describe_job(session, member, queries.get_job(session, member, id))


@router.put("/jobs/{id}", dependencies=[can_dispatch])
def update_job(session: DatabaseSession, member: CurrentMember, id: UUID, body: JobUpdateInput) -> JobDetail:
    return queries.describe_job(session, member, editing.update_job(session, member, id, body))


@router.post("/jobs/{id}/cancel", dependencies=[can_dispatch])
def cancel_job(session: DatabaseSession, member: CurrentMember, id: UUID) -> JobDetail:
    return queries.describe_job(session, member, progress.cancel_job(session, member, id))


@router.put("/jobs/{id}/pricing")
def update_job_pricing(session: DatabaseSession, member: CurrentMember, id: UUID, body: PricingInput) -> JobDetail:
    return queries.describe_job(session, member, pricing.update_job_pricing(session, member, id, body))


@router.post("/jobs/{id}/on-my-way")
def send_on_my_way(session: DatabaseSession, member: CurrentMember, id: UUID, body: OnMyWayInput) -> JobDetail:
    return queries.describe_job(session, member, on_my_way.send_on_my_way(session, member, id, body.arrival_minutes))


@router.post("/jobs/{id}/status")
def change_job_status(session: DatabaseSession, member: CurrentMember, id: UUID, body: JobStatusInput) -> JobDetail:
    return queries.describe_job(session, member, progress.change_job_status(session, member, id, body))


@router.put("/jobs/{id}/notes")
def update_job_notes(session: DatabaseSession, member: CurrentMember, id: UUID, body: JobNotesInput) -> JobDetail:
    return queries.describe_job(session, member, notes.update_job_notes(session, member, id, body))


@router.delete("/note-conflicts/{id}")
def dismiss_note_conflict(session: DatabaseSession, member: CurrentMember, id: UUID) -> JobDetail:
    return queries.describe_job(session, member, notes.dismiss_note_conflict(session, member, id))
