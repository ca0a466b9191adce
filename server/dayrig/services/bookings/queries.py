import re
from collections.abc import Sequence
from textwrap import wrap
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, selectinload

from dayrig.domain.booking_status import BookingStatus
from dayrig.models.booking_request import BookingRequest
from dayrig.models.customer import Customer
from dayrig.models.member import Member
from dayrig.schemas.base import Page
from dayrig.schemas.booking import BookingDetail, BookingMatch, BookingQuery, BookingSummary, NewBookingCount
from dayrig.schemas.customer import CustomerSummary
from dayrig.schemas.fields import collapse_whitespace
from dayrig.services.pagination import fetch_page
from dayrig.services.records import get_record

MAX_MATCH_COUNT = 20
MAX_TITLE_LENGTH = 60
# The lookbehind keeps short abbreviations, such as "St.", inside the sentence.
SENTENCE_END_PATTERN = re.compile(r"(?<=[a-z]{2})[.!?]\s|\n")


def select_bookings(member: Member) -> Select[BookingRequest]:
    return select(BookingRequest).where(BookingRequest.business_id == member.business_id)


def get_booking(session: Session, member: Member, booking_id: UUID) -> BookingRequest:
    return get_record(session, select_bookings(member), booking_id)


def list_bookings(session: Session, member: Member, query: BookingQuery) -> Page[BookingSummary]:
    statement = select_bookings(member)
    if query.status:
        statement = statement.where(BookingRequest.status == query.status)
    return fetch_page(
        session,
        statement,
        query,
        [BookingRequest.created_at, BookingRequest.id],
        lambda row: BookingSummary.from_record(row.BookingRequest),
        descending=True,
    )


def count_new_bookings(session: Session, member: Member) -> NewBookingCount:
    statement = select_bookings(member).with_only_columns(func.count(), func.min(BookingRequest.created_at))
    count, oldest_created_at = session.execute(statement.where(BookingRequest.status == BookingStatus.NEW)).one()
    return NewBookingCount(count=count, oldest_created_at=oldest_created_at)


def list_matching_customers(session: Session, booking: BookingRequest) -> Sequence[Customer]:
    is_match = Customer.phone == booking.phone
    if booking.email:
        is_match |= Customer.email == booking.email
    return session.scalars(
        select(Customer)
        .where(Customer.business_id == booking.business_id, Customer.deleted_at.is_(None), is_match)
        .options(selectinload(Customer.all_addresses))
        .order_by(Customer.created_at, Customer.id)
        .limit(MAX_MATCH_COUNT)
    ).all()


def suggest_title(booking: BookingRequest) -> str:
    """Return the first sentence of `service_text`, cut at a word boundary if it exceeds `MAX_TITLE_LENGTH`."""
    first_sentence = SENTENCE_END_PATTERN.split(booking.service_text)[0]
    first_line, *other_lines = wrap(collapse_whitespace(first_sentence), MAX_TITLE_LENGTH) or ["Online booking"]
    return f"{first_line}…" if other_lines else first_line


def describe_booking(session: Session, booking: BookingRequest) -> BookingDetail:
    customers = list_matching_customers(session, booking) if booking.status is BookingStatus.NEW else []
    matches = [
        BookingMatch(
            customer=CustomerSummary.from_record(customer),
            matches_phone=customer.phone == booking.phone,
            matches_email=booking.email is not None and customer.email == booking.email,
        )
        for customer in customers
    ]
    return BookingDetail.from_record(booking, matches=matches, suggested_title=suggest_title(booking))
