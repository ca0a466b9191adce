from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page
from dayrig.schemas.job import JobDetail, JobInput, JobQuery, JobStatusInput, JobSummary
from dayrig.schemas.pricing import PricingInput
from dayrig.services.jobs import editing, pricing, progress, queries

router = create_member_router("jobs")
can_dispatch = require_permission(Permission.DISPATCH_JOBS)


@router.get("/jobs")
def list_jobs(session: DatabaseSession, member: CurrentMember, query: Annotated[JobQuery, Query()]) -> Page[JobSummary]:
    return queries.list_jobs(session, member, query)


@router.post("/jobs", status_code=201, dependencies=[can_dispatch])
def create_job(session: DatabaseSession, member: CurrentMember, body: JobInput) -> JobDetail:
    return queries.describe_job(session, member, editing.create_job(session, member, body))


@router.get("/jobs/{id}")
def get_job(session: DatabaseSession, member: CurrentMember, id: UUID) -> JobDetail:
    return queries.describe_job(session, member, queries.get_job(session, member, id))


@router.put("/jobs/{id}/pricing")
def update_job_pricing(session: DatabaseSession, member: CurrentMember, id: UUID, body: PricingInput) -> JobDetail:
    return queries.describe_job(session, member, pricing.update_job_pricing(session, member, id, body))


@router.post("/jobs/{id}/status")
def change_job_status(session: DatabaseSession, member: CurrentMember, id: UUID, body: JobStatusInput) -> JobDetail:
    return queries.describe_job(session, member, progress.change_job_status(session, member, id, body))
