from datetime import timedelta
from uuid import uuid4

import pytest

from dayrig.domain.clock import get_utc_now
from tests import factories
from tests.bookings.factories import list_bookings, submit_booking
from tests.database_search import list_tables_containing
from tests.queries import fetch_invoice
from tests.responses import get_error

NAME, PHONE, EMAIL, ADDRESS = "Zelda Quillfeather", "+12025550188", "zq@example.com", "77 Juniper Hollow"
NOTES = "Ms Quillfeather keeps the key under the mat"
PERSONAL_TERMS = ("zelda", "quillfeather", "5550188", EMAIL, "juniper")


def erase_customer(client, customer_id):
    return client.post(f"/customers/{customer_id}/erase")


def add_idempotency_key(request):
    request.headers["Idempotency-Key"] = uuid4().hex


@pytest.fixture
def customer(admin_client):
    admin_client.event_hooks["request"].append(add_idempotency_key)
    admin_client.put_json("/me/push-token", pushToken="device-token")
    addresses = [{"line": ADDRESS, "accessNotes": NOTES}]
    return factories.create_customer(
        admin_client, name=NAME, phone=PHONE, email=EMAIL, notes=NOTES, addresses=addresses
    )


@pytest.fixture
def record_fields(customer):
    line = factories.build_line(description=f"Leak repair for {NAME.upper()}, {ADDRESS}")
    return {"customerId": customer["id"], "notes": NOTES, "lineItems": [line]}


@pytest.fixture
def paid_invoice(admin_client, record_fields):
    invoice = factories.create_sent_invoice(admin_client, **record_fields)
    path = f"/invoices/{invoice['id']}/payments"
    return admin_client.post_json(path, method="cheque", amountMinor=invoice["totalMinor"], reference=NAME)


@pytest.fixture
def approved_estimate(admin_client, record_fields):
    estimate = factories.create_sent_estimate(admin_client, title=NAME, **record_fields)
    factories.submit_approval(admin_client, estimate, signerName=NAME).raise_for_status()
    return estimate


@pytest.fixture
def declined_estimate(admin_client, record_fields):
    estimate = factories.create_sent_estimate(admin_client, **record_fields)
    admin_client.post(f"{estimate['publicUrl']}/decline", data={"reason": NOTES}).raise_for_status()
    return estimate


@pytest.fixture
def recurring_job(admin_client, technician_client, record_fields):
    slot = {"assigneeId": technician_client.get_member_id(), "start": (get_utc_now() + timedelta(days=1)).isoformat()}
    job = factories.create_job(admin_client, title=NAME, recurrence={"frequency": "weekly"}, **slot, **record_fields)
    admin_client.put_json(f"/jobs/{job['id']}/notes", notes=f"Ask for {NAME}", baseNotes="outdated")
    admin_client.post_json(f"/jobs/{job['id']}/signatures", signerName=NAME, strokes=factories.STROKES)
    admin_client.post(f"/jobs/{job['id']}/photos", files={"file": factories.encode_image()}).raise_for_status()
    return job


@pytest.fixture
def bookings(admin_client, customer):
    form = {"name": NAME, "phone": PHONE, "email": EMAIL, "address": ADDRESS, "serviceText": NOTES}
    for _ in range(3):
        submit_booking(admin_client, **form | {"serviceText": f"{NOTES} {uuid4()}"}).raise_for_status()
    accepted, declined, unanswered = list_bookings(admin_client)
    admin_client.post_json(f"/bookings/{accepted['id']}/accept")
    admin_client.post_json(f"/bookings/{declined['id']}/decline", message=f"Sorry, {NAME}")
    return accepted, declined, unanswered


@pytest.mark.usefixtures("paid_invoice", "approved_estimate", "declined_estimate", "recurring_job", "bookings")
def test_no_table_keeps_personal_details(admin_client, customer, session_factory):
    erase_customer(admin_client, customer["id"]).raise_for_status()

    assert list_tables_containing(session_factory, *PERSONAL_TERMS) == []


def test_photo_files_are_deleted(admin_client, recurring_job, settings, drain_outbox):
    business_directory = settings.storage_directory / admin_client.get_json("/me")["business"]["id"]

    erase_customer(admin_client, recurring_job["customerId"])
    drain_outbox()

    assert list(business_directory.iterdir()) == []


def test_invoice_keeps_amounts(admin_client, paid_invoice):
    erase_customer(admin_client, paid_invoice["customerId"])

    invoice = fetch_invoice(admin_client, paid_invoice)
    assert (invoice["status"], invoice["totalMinor"], invoice["paidMinor"]) == ("paid", 10_000, 10_000)


def test_line_keeps_what_was_sold(admin_client, paid_invoice):
    erase_customer(admin_client, paid_invoice["customerId"])

    [line] = fetch_invoice(admin_client, paid_invoice)["lineItems"]
    assert line["description"] == "Leak repair for [erased], [erased]"


def test_approved_estimate_still_prints(admin_client, approved_estimate):
    erase_customer(admin_client, approved_estimate["customerId"])

    assert "Erased customer" in admin_client.get_json(f"/estimates/{approved_estimate['id']}/printable")["html"]


def test_customer_with_same_email_keeps_messages(admin_client, customer):
    relative = factories.create_customer(admin_client, email=EMAIL)
    invoice = factories.create_sent_invoice(admin_client, customerId=relative["id"])

    erase_customer(admin_client, customer["id"])

    assert fetch_invoice(admin_client, invoice)["messages"] == invoice["messages"]


def test_deleted_customer_can_be_erased(admin_client, customer, session_factory):
    admin_client.delete(f"/customers/{customer['id']}")

    erase_customer(admin_client, customer["id"])

    assert list_tables_containing(session_factory, *PERSONAL_TERMS) == []


def test_retried_creation_does_not_restore_erased_customer(admin_client):
    request = {"json": {"name": NAME}, "headers": {"Idempotency-Key": "key"}}
    erase_customer(admin_client, admin_client.post("/customers", **request).json()["id"])

    assert get_error(admin_client.post("/customers", **request)) == (410, "response_erased")


def test_open_invoice_blocks_erasure(admin_client):
    invoice = factories.create_sent_invoice(admin_client)

    assert get_error(erase_customer(admin_client, invoice["customerId"])) == (409, "customer_has_open_invoices")


def test_dispatcher_cannot_erase_customer(dispatcher_client, customer):
    assert erase_customer(dispatcher_client, customer["id"]).status_code == 403
