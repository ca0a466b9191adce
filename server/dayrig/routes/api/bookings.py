from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page
from dayrig.schemas.booking import (
    BookingAcceptInput,
    BookingDeclineInput,
    BookingDeclineResult,
    BookingDetail,
    BookingLink,
    BookingLinkInput,
    BookingQuery,
    BookingSummary,
    NewBookingCount,
)
from dayrig.services.bookings import answers, links, queries

router = create_member_router("bookings", Permission.MANAGE_BOOKINGS)


@router.get("/bookings")
def list_bookings(
    session: DatabaseSession, member: CurrentMember, query: Annotated[BookingQuery, Query()]
) -> Page[BookingSummary]:
    return queries.list_bookings(session, member, query)


@router.get("/bookings/count")
def count_new_bookings(session: DatabaseSession, member: CurrentMember) -> NewBookingCount:
    return queries.count_new_bookings(session, member)


@router.get("/bookings/{id}")
def get_booking(session: DatabaseSession, member: CurrentMember, id: UUID) -> BookingDetail:
    return queries.describe_booking(session, queries.get_booking(session, member, id))


@router.post("/bookings/{id}/accept")
def accept_booking(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: BookingAcceptInput
) -> BookingDetail:
    return queries.describe_booking(session, answers.accept_booking(session, member, id, body))


@router.post("/bookings/{id}/decline")
def decline_booking(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: BookingDeclineInput
) -> BookingDeclineResult:
    return answers.decline_booking(session, member, id, body.message)


@router.get("/booking-link")
def get_booking_link(session: DatabaseSession, member: CurrentMember) -> BookingLink:
    return links.describe_booking_link(session, member.business)


@router.put("/booking-link", dependencies=[require_permission(Permission.MANAGE_SETTINGS)])
def update_booking_link(session: DatabaseSession, member: CurrentMember, body: BookingLinkInput) -> BookingLink:
    return links.describe_booking_link(session, links.change_booking_slug(session, member.business, body.slug))
