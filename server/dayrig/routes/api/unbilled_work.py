from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.job import JobDetail
from dayrig.schemas.unbilled_work import (
    InvoiceBatchInput,
    InvoiceBatchResult,
    NoChargeInput,
    PlannedInvoice,
    UnbilledSummary,
)
from dayrig.services.invoices import batches, unbilled_work
from dayrig.services.jobs import pricing
from dayrig.services.jobs.queries import describe_job

router = create_member_router("unbilled work", Permission.MANAGE_BILLING)


@router.get("/unbilled-work")
def summarize_unbilled_work(session: DatabaseSession, member: CurrentMember) -> UnbilledSummary:
    return unbilled_work.summarize_unbilled_work(session, member)


@router.get("/unbilled-work/invoices")
def list_planned_invoices(
    session: DatabaseSession, member: CurrentMember, query: Annotated[PageQuery, Query()]
) -> Page[PlannedInvoice]:
    """`limit` counts customers: all the invoices of one customer are on one page."""
    return unbilled_work.list_planned_invoices(session, member, query)


@router.post("/unbilled-work/invoices")
def bill_jobs(session: DatabaseSession, member: CurrentMember, body: InvoiceBatchInput) -> InvoiceBatchResult:
    """Issue and send the invoices for `jobIds`. Keep the jobs of one planned invoice in one request."""
    return batches.bill_jobs(session, member, set(body.job_ids))


@router.put("/jobs/{id}/no-charge")
def set_no_charge(session: DatabaseSession, member: CurrentMember, id: UUID, body: NoChargeInput) -> JobDetail:
    return describe_job(session, member, pricing.set_no_charge(session, member, id, body.no_charge))
