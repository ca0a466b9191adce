from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.routes.dependencies import ClientIp, CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page
from dayrig.schemas.estimate import (
    ApprovalInput,
    EstimateDetail,
    EstimateInput,
    EstimateQuery,
    EstimateQuote,
    EstimateSummary,
    EstimateUpdateInput,
    SelectionInput,
)
from dayrig.schemas.message import SendInput
from dayrig.schemas.payment import PaymentInput
from dayrig.schemas.printable import PrintableDocument
from dayrig.services import printing
from dayrig.services.estimates import answers, editing, options, queries, sending
from dayrig.services.payments import deposits

router = create_member_router("estimates")


@router.get("/estimates")
def list_estimates(
    session: DatabaseSession, member: CurrentMember, query: Annotated[EstimateQuery, Query()]
) -> Page[EstimateSummary]:
    return queries.list_estimates(session, member, query)


@router.post("/estimates", status_code=201)
def create_estimate(session: DatabaseSession, member: CurrentMember, body: EstimateInput) -> EstimateDetail:
    return queries.describe_estimate(session, member, editing.create_estimate(session, member, body))


@router.get("/estimates/{id}")
def get_estimate(session: DatabaseSession, member: CurrentMember, id: UUID) -> EstimateDetail:
    return queries.describe_estimate(session, member, queries.get_estimate(session, member, id))


@router.put("/estimates/{id}")
def update_estimate(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: EstimateUpdateInput
) -> EstimateDetail:
    """An approved estimate stays unchanged, and the response is a new draft revision with its own `id`."""
    return queries.describe_estimate(session, member, editing.update_estimate(session, member, id, body))


@router.delete("/estimates/{id}", status_code=204)
def delete_estimate(session: DatabaseSession, member: CurrentMember, id: UUID) -> None:
    editing.delete_estimate(session, member, id)


@router.post("/estimates/{id}/send")
def send_estimate(session: DatabaseSession, member: CurrentMember, id: UUID, body: SendInput) -> EstimateDetail:
    return queries.describe_estimate(session, member, sending.send_estimate(session, member, id, body.channel))


@router.post("/estimates/{id}/quote")
def quote_estimate(session: DatabaseSession, member: CurrentMember, id: UUID, body: SelectionInput) -> EstimateQuote:
    """Price a choice of optional lines before it is signed. Nothing is saved."""
    return options.quote_selection(queries.get_estimate(session, member, id), body)


@router.post("/estimates/{id}/approve")
def approve_estimate(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: ApprovalInput, ip: ClientIp
) -> EstimateDetail:
    """Approve on the member's phone, with the customer's signature."""
    return queries.describe_estimate(session, member, answers.approve_on_site(session, member, id, body, ip))


@router.post("/estimates/{id}/deposit-payments", status_code=201)
def record_deposit(session: DatabaseSession, member: CurrentMember, id: UUID, body: PaymentInput) -> EstimateDetail:
    return queries.describe_estimate(session, member, deposits.record_deposit(session, member, id, body))


@router.get("/estimates/{id}/printable")
def render_estimate(session: DatabaseSession, member: CurrentMember, id: UUID) -> PrintableDocument:
    return printing.render_estimate(session, queries.get_estimate(session, member, id))
