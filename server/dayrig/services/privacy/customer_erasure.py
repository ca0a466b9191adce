"""Erases what identifies a customer. Numbers, dates, quantities and amounts stay, so reports do not change."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, or_, select, update
from sqlalchemy.orm import Session

from dayrig.domain.phone import format_phone
from dayrig.domain.redaction import redact_terms
from dayrig.models.booking_request import BookingRequest
from dayrig.models.customer import Customer
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.line_item import LineItem
from dayrig.models.member import Member
from dayrig.models.message import MessageLog, Notification
from dayrig.models.note_conflict import NoteConflict
from dayrig.models.payment import Payment
from dayrig.models.photo import Photo
from dayrig.models.priced_record import PricedRecord
from dayrig.models.recurrence import Recurrence
from dayrig.models.signature import Signature
from dayrig.services.customers.deletion import delete_customer
from dayrig.services.customers.editing import update_search_columns
from dayrig.services.live_updates import ALL_TABLES, mark_changed
from dayrig.services.privacy.stored_responses import erase_stored_responses
from dayrig.services.records import lock_record, match_any_id
from dayrig.services.uploads import enqueue_file_deletion

ERASED_CUSTOMER_NAME = "Erased customer"
ERASED_ADDRESS_LINE = "Erased address"
ERASED_JOB_TITLE = "Job"


def select_record_ids(model: type[PricedRecord], customer: Customer) -> Select[UUID]:
    return select(model.id).where(model.customer_id == customer.id)


def list_contact_addresses(*people: Customer | BookingRequest) -> list[str]:
    return [address for person in people for address in (person.phone, person.email) if address]


def delete_bookings(session: Session, customer: Customer) -> Sequence[BookingRequest]:
    addresses = list_contact_addresses(customer)
    has_same_contact = BookingRequest.phone.in_(addresses) | BookingRequest.email.in_(addresses)
    return session.scalars(
        delete(BookingRequest)
        .where(BookingRequest.business_id == customer.business_id)
        .where((BookingRequest.customer_id == customer.id) | (BookingRequest.customer_id.is_(None) & has_same_contact))
        .returning(BookingRequest)
    ).all()


def delete_messages(session: Session, customer: Customer, bookings: Sequence[BookingRequest]) -> None:
    is_booking_reply = (
        MessageLog.customer_id.is_(None)
        & MessageLog.notification_id.is_(None)
        & MessageLog.to.in_(list_contact_addresses(customer, *bookings))
    )
    is_about_customer = (MessageLog.customer_id == customer.id) | is_booking_reply
    session.execute(delete(MessageLog).where(MessageLog.business_id == customer.business_id, is_about_customer))


def delete_notifications(session: Session, customer: Customer, bookings: Sequence[BookingRequest]) -> None:
    """The pushes and e-mails of a notification cascade from it."""
    is_about_customer = or_(
        Notification.customer_id == customer.id,
        Notification.target_id.in_([booking.id for booking in bookings]),
        *(
            match_any_id(Notification.target_id, select_record_ids(model, customer))
            for model in (Estimate, Job, Invoice)
        ),
    )
    session.execute(delete(Notification).where(Notification.business_id == customer.business_id, is_about_customer))


def delete_attachments(session: Session, customer: Customer) -> None:
    job_ids, estimate_ids = select_record_ids(Job, customer), select_record_ids(Estimate, customer)
    belongs_to_customer = match_any_id(Signature.job_id, job_ids) | match_any_id(Signature.estimate_id, estimate_ids)
    session.execute(delete(Signature).where(belongs_to_customer))
    session.execute(delete(NoteConflict).where(NoteConflict.job_id.in_(job_ids)))
    for photo in session.scalars(delete(Photo).where(Photo.job_id.in_(job_ids)).returning(Photo)).all():
        enqueue_file_deletion(session, customer.business_id, photo.image_key)
        enqueue_file_deletion(session, customer.business_id, photo.thumbnail_key)


def clear_free_text(session: Session, customer: Customer) -> None:
    for statement in (
        update(Recurrence).values(title=ERASED_JOB_TITLE, notes="", line_items=[]),
        update(Estimate).values(title="", notes="", decline_reason=""),
        update(Job).values(title=ERASED_JOB_TITLE, search_text="", notes=""),
        update(Invoice).values(notes=""),
    ):
        session.execute(statement.filter_by(customer_id=customer.id))
    invoice_ids = select_record_ids(Invoice, customer)
    session.execute(update(Payment).where(Payment.invoice_id.in_(invoice_ids)).values(reference=""))


def redact_line_items(session: Session, customer: Customer, country: str) -> None:
    """An invoice must keep saying what was sold, so a description loses only the customer's own details."""
    terms = [customer.name, *list_contact_addresses(customer), *(address.line for address in customer.all_addresses)]
    if customer.phone:
        terms.append(format_phone(customer.phone, country))
    belongs_to_customer = or_(
        match_any_id(LineItem.estimate_id, select_record_ids(Estimate, customer)),
        match_any_id(LineItem.job_id, select_record_ids(Job, customer)),
        match_any_id(LineItem.invoice_id, select_record_ids(Invoice, customer)),
    )
    statement = select(LineItem).where(LineItem.business_id == customer.business_id, belongs_to_customer)
    for line in session.scalars(statement):
        line.description = redact_terms(line.description, terms)


def anonymize_customer(customer: Customer, country: str) -> None:
    customer.name = ERASED_CUSTOMER_NAME
    customer.phone = customer.email = None
    customer.notes = ""
    for address in customer.all_addresses:
        address.line = ERASED_ADDRESS_LINE
        address.access_notes = ""
        address.lat = address.lng = None
    update_search_columns(customer, country)


def erase_customer(session: Session, member: Member, customer_id: UUID) -> None:
    """Delete the customer, unless that has already happened, and erase their personal data."""
    business = member.business
    customer = lock_record(session, select(Customer).where(Customer.business_id == business.id), customer_id)
    if customer.deleted_at is None:
        delete_customer(session, member, customer.id)

    clear_free_text(session, customer)
    redact_line_items(session, customer, business.country)
    delete_attachments(session, customer)
    bookings = delete_bookings(session, customer)
    delete_messages(session, customer, bookings)
    delete_notifications(session, customer, bookings)
    erased_records = (customer, *customer.all_addresses, *bookings)
    erase_stored_responses(session, business.id, [record.id for record in erased_records])
    anonymize_customer(customer, business.country)
    mark_changed(session, business.id, ALL_TABLES)
