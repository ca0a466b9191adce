from datetime import timedelta

from sqlalchemy.orm import Session

from dayrig.domain.messages import MessageEvent, NotificationKind, TargetType
from dayrig.domain.permissions import Permission
from dayrig.models.booking_request import BookingRequest
from dayrig.models.business import Business
from dayrig.models.customer import Customer
from dayrig.schemas.booking import BookingContext, BookingForm, BookingInput
from dayrig.services.bookings.queries import list_matching_customers, suggest_title
from dayrig.services.messages.customer_messages import CustomerMessage, send_on_preferred_channel
from dayrig.services.messages.staff_notifications import StaffNotification, list_members_with_permission, notify_members
from dayrig.services.rate_limits import RateLimit, record_hit

BOOKING_LIMIT = RateLimit("booking", max_hits=5, window=timedelta(hours=1))


def notify_office(session: Session, booking: BookingRequest) -> None:
    notification = StaffNotification(
        kind=NotificationKind.BOOKING_RECEIVED,
        title="New booking request",
        body=f"{booking.name} · {suggest_title(booking)}",
        target_type=TargetType.BOOKING,
        target_id=booking.id,
    )
    members = list_members_with_permission(session, booking.business, Permission.MANAGE_BOOKINGS)
    notify_members(session, members, notification)


def send_acknowledgement(session: Session, booking: BookingRequest) -> None:
    is_opted_out = any(customer.messages_opted_out for customer in list_matching_customers(session, booking))
    # `recipient` is never saved: a request becomes a customer only when staff accept it.
    recipient = Customer(name=booking.name, phone=booking.phone, email=booking.email, messages_opted_out=is_opted_out)
    values = {"service": suggest_title(booking)}
    message = CustomerMessage(booking.business, recipient, MessageEvent.BOOKING_RECEIVED, values)
    send_on_preferred_channel(session, message)


def submit_booking(session: Session, business: Business, form: BookingForm, ip: str | None) -> None:
    """Store `form` unless its honeypot is filled. Raise `ValidationError` without counting a hit for `ip`."""
    if form.website:
        return
    context = BookingContext(business.country, business.today)
    booking_input = BookingInput.model_validate(form.model_dump(), context=context)
    record_hit(session, BOOKING_LIMIT, ip or "")

    booking = BookingRequest(business=business, **booking_input.model_dump())
    session.add(booking)
    session.flush()
    notify_office(session, booking)
    send_acknowledgement(session, booking)
