import pytest

from tests.factories import (
    create_approved_estimate,
    create_customer,
    create_estimate,
    create_sent_invoice,
    record_cash_payment,
)
from tests.responses import get_error, list_error_fields


@pytest.mark.parametrize("phone", ["(202) 555-0143", "202.555.0143", "1 202 555 0143", "+1-202-555-0143"])
def test_phone_is_stored_as_e164(admin_client, phone):
    assert create_customer(admin_client, phone=phone)["phone"] == "+12025550143"


@pytest.mark.parametrize(
    ("field", "value"),
    [("phone", "call office"), ("phone", "555-0143"), ("email", "bakery"), ("name", ""), ("name", "a\x00b")],
)
def test_invalid_value_names_its_field(admin_client, field, value):
    assert list_error_fields(admin_client.post("/customers", json={"name": "Pat", field: value})) == [field]


def test_blank_contact_details_are_stored_as_null(admin_client):
    customer = create_customer(admin_client, phone=" ", email="")

    assert (customer["phone"], customer["email"]) == (None, None)


def test_edited_address_keeps_its_id(admin_client):
    customer = create_customer(admin_client)
    address_id = customer["addresses"][0]["id"]

    updated = admin_client.put_json(
        f"/customers/{customer['id']}", name="Pat", addresses=[{"id": address_id, "line": "7 Mill Road"}]
    )

    assert [(address["id"], address["line"]) for address in updated["addresses"]] == [(address_id, "7 Mill Road")]


def test_removed_address_stays_on_documents(admin_client):
    estimate = create_estimate(admin_client)

    admin_client.put_json(f"/customers/{estimate['customerId']}", name="Pat", addresses=[])

    assert admin_client.get_json(f"/estimates/{estimate['id']}")["address"]["line"] == "418 Maple Street"


def test_balance_sums_open_invoices(admin_client):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=4_000)
    create_sent_invoice(admin_client, customerId=invoice["customerId"], total_minor=500)

    assert admin_client.get_json(f"/customers/{invoice['customerId']}")["balanceMinor"] == 6_500


def test_delete_is_blocked_by_open_invoice(admin_client):
    invoice = create_sent_invoice(admin_client)

    assert get_error(admin_client.delete(f"/customers/{invoice['customerId']}")) == (409, "customer_has_open_invoices")


def test_delete_succeeds_after_only_invoice_is_voided(admin_client):
    invoice = create_sent_invoice(admin_client)
    admin_client.post_json(f"/invoices/{invoice['id']}/void")

    admin_client.delete(f"/customers/{invoice['customerId']}")

    assert admin_client.get_json("/customers")["items"] == []


def test_timeline_lists_history_newest_first(admin_client):
    estimate = create_approved_estimate(admin_client)
    record_cash_payment(admin_client, admin_client.post_json(f"/jobs/{estimate['jobId']}/invoice"), amount_minor=4_000)

    entries = admin_client.get_json(f"/customers/{estimate['customerId']}/timeline")["items"]

    assert [(entry["kind"], entry["status"]) for entry in entries] == [
        ("payment", "succeeded"),
        ("invoice", "partially_paid"),
        ("job", "unscheduled"),
        ("estimate", "approved"),
    ]
