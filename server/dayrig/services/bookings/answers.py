from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.booking_status import BookingStatus
from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.bookings import BookingAnsweredError, BookingCustomerAmbiguousError
from dayrig.domain.messages import Channel
from dayrig.domain.search import has_same_words
from dayrig.models.booking_request import BookingRequest
from dayrig.models.customer import Address, Customer
from dayrig.models.member import Member
from dayrig.models.message import MessageLog
from dayrig.schemas.booking import BookingAcceptInput, BookingDeclineResult
from dayrig.schemas.customer import CustomerInput
from dayrig.schemas.job import JobInput
from dayrig.schemas.message import MessageDetail
from dayrig.services.advisory_locks import acquire_advisory_lock
from dayrig.services.bookings.queries import describe_booking, list_matching_customers, select_bookings, suggest_title
from dayrig.services.customers.editing import create_customer, update_search_columns
from dayrig.services.jobs.editing import create_job
from dayrig.services.messages.content import MessageContent
from dayrig.services.messages.log import queue_message
from dayrig.services.records import lock_record
from dayrig.services.visibility import select_visible_customers


def record_answer(session: Session, member: Member, booking_id: UUID, status: BookingStatus) -> BookingRequest:
    booking = lock_record(session, select_bookings(member), booking_id)
    if booking.status is not BookingStatus.NEW:
        raise BookingAnsweredError(booking_id=booking.id, status=booking.status, job_id=booking.job_id)
    booking.status = status
    booking.answered_at = get_utc_now()
    return booking


def find_only_match_id(session: Session, booking: BookingRequest) -> UUID | None:
    # Two requests from the same new person, accepted concurrently, must not both find no match.
    acquire_advisory_lock(session, f"customer_matching:{booking.business_id}")
    customers = list_matching_customers(session, booking)
    if len(customers) > 1:
        raise BookingCustomerAmbiguousError(booking_id=booking.id, match_count=len(customers))
    return customers[0].id if customers else None


def resolve_customer(session: Session, member: Member, booking: BookingRequest, choice: BookingAcceptInput) -> Customer:
    customer_id = None if choice.create_customer else choice.customer_id or find_only_match_id(session, booking)
    if customer_id:
        return lock_record(session, select_visible_customers(member), customer_id)
    return create_customer(session, member, CustomerInput(name=booking.name, phone=booking.phone, email=booking.email))


def find_or_add_address(customer: Customer, line: str, country: str) -> Address:
    for address in customer.addresses:
        if has_same_words(address.line, line):
            return address
    address = Address(business_id=customer.business_id, line=line, position=len(customer.all_addresses))
    customer.all_addresses.append(address)
    update_search_columns(customer, country)
    return address


def accept_booking(session: Session, member: Member, booking_id: UUID, choice: BookingAcceptInput) -> BookingRequest:
    """Create the request's unscheduled job. An existing customer gains the address and is otherwise unchanged."""
    booking = record_answer(session, member, booking_id, BookingStatus.ACCEPTED)
    customer = resolve_customer(session, member, booking, choice)
    address = find_or_add_address(customer, booking.address, member.business.country)
    session.flush()

    title = choice.title or suggest_title(booking)
    job_input = JobInput(customer_id=customer.id, address_id=address.id, title=title, notes=booking.service_text)
    job = create_job(session, member, job_input)
    job.booked_online = True
    job.preferred_date = booking.preferred_date
    booking.customer_id = customer.id
    booking.job_id = job.id
    return booking


def send_decline_message(session: Session, booking: BookingRequest) -> MessageLog:
    content = MessageContent(f"About your request to {booking.business.name}", booking.decline_message)
    channel = Channel.EMAIL if booking.email else Channel.SMS
    return queue_message(session, booking.business, channel, booking.email or booking.phone, content)


def decline_booking(session: Session, member: Member, booking_id: UUID, message_text: str) -> BookingDeclineResult:
    booking = record_answer(session, member, booking_id, BookingStatus.DECLINED)
    booking.decline_message = message_text
    message = MessageDetail.from_record(send_decline_message(session, booking)) if message_text else None
    return BookingDeclineResult(booking=describe_booking(session, booking), message=message)
