from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Query, Request, Response
from sqlalchemy.orm import Session

from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.idempotency import store_response
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.payment import CardForm, CardFormQuery, ChargeInput, PaymentAttemptDetail
from dayrig.services.payments import charges, deposits, gateway

router = create_member_router("payments")


def submit_charge(request: Request, session: Session, attempt: PaymentAttempt, source: str) -> PaymentAttemptDetail:
    # `submit_attempt` also commits the Idempotency-Key. With the pending attempt as its provisional response,
    # a retry during the gateway call or after a crash gets that attempt to poll. The final response replaces it.
    store_response(request, Response(PaymentAttemptDetail.from_record(attempt).model_dump_json(), HTTPStatus.CREATED))
    charges.submit_attempt(session, attempt, source)
    return PaymentAttemptDetail.from_record(attempt)


@router.get("/card-form")
def get_card_form(
    session: DatabaseSession, member: CurrentMember, query: Annotated[CardFormQuery, Query()]
) -> CardForm:
    return gateway.describe_card_form(session, member.business, query)


@router.post("/invoices/{id}/charges", status_code=201)
def charge_invoice(
    request: Request, session: DatabaseSession, member: CurrentMember, id: UUID, body: ChargeInput
) -> PaymentAttemptDetail:
    """A decline is a failed attempt, not an error status. Poll a pending attempt until it is settled."""
    return submit_charge(request, session, charges.start_invoice_charge(session, member, id, body), body.source)


@router.post("/estimates/{id}/deposit-charges", status_code=201)
def charge_deposit(
    request: Request, session: DatabaseSession, member: CurrentMember, id: UUID, body: ChargeInput
) -> PaymentAttemptDetail:
    return submit_charge(request, session, deposits.start_deposit_charge(session, member, id, body), body.source)


@router.get("/payment-attempts/{id}")
def get_payment_attempt(session: DatabaseSession, member: CurrentMember, id: UUID) -> PaymentAttemptDetail:
    return PaymentAttemptDetail.from_record(charges.get_attempt(session, member, id))
