from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.customer import (
    AddressDetail,
    CustomerDetail,
    CustomerInput,
    CustomerQuery,
    CustomerSummary,
    PinInput,
    TimelineEntry,
)
from dayrig.services.customers import deletion, editing, pins, queries, timeline

router = create_member_router("customers")
can_manage = require_permission(Permission.MANAGE_CUSTOMERS)


@router.get("/customers")
def list_customers(
    session: DatabaseSession, member: CurrentMember, query: Annotated[CustomerQuery, Query()]
) -> Page[CustomerSummary]:
    return queries.list_customers(session, member, query)


@router.post("/customers", status_code=201, dependencies=[can_manage])
def create_customer(session: DatabaseSession, member: CurrentMember, body: CustomerInput) -> CustomerDetail:
    return queries.describe_customer(session, member, editing.create_customer(session, member, body))


@router.get("/customers/{id}")
def get_customer(session: DatabaseSession, member: CurrentMember, id: UUID) -> CustomerDetail:
    return queries.describe_customer(session, member, queries.get_customer(session, member, id))


@router.put("/customers/{id}", dependencies=[can_manage])
def update_customer(session: DatabaseSession, member: CurrentMember, id: UUID, body: CustomerInput) -> CustomerDetail:
    return queries.describe_customer(session, member, editing.update_customer(session, member, id, body))


@router.delete("/customers/{id}", status_code=204, dependencies=[can_manage])
def delete_customer(session: DatabaseSession, member: CurrentMember, id: UUID) -> None:
    deletion.delete_customer(session, member, id)


@router.get("/customers/{id}/timeline")
def list_customer_timeline(
    session: DatabaseSession, member: CurrentMember, id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[TimelineEntry]:
    return timeline.list_timeline(session, member, id, query)


@router.put("/addresses/{id}/pin")
def set_address_pin(session: DatabaseSession, member: CurrentMember, id: UUID, body: PinInput) -> AddressDetail:
    return pins.set_address_pin(session, member, id, body)


@router.delete("/addresses/{id}/pin")
def remove_address_pin(session: DatabaseSession, member: CurrentMember, id: UUID) -> AddressDetail:
    return pins.set_address_pin(session, member, id, None)
