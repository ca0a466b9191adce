from uuid import uuid4

import pytest

from dev.fakes.payment_gateway import DECLINE_CARD, SIGNATURE_HEADER
from tests.concurrency import run_concurrently
from tests.payments.factories import WEBHOOK_URL, get_first_charge, post_charge
from tests.queries import fetch_invoice, list_notification_kinds
from tests.responses import get_error


@pytest.fixture
def overpaid_invoice(admin_client, invoice, deliver_event):
    """A charge that was reported as failed is confirmed after a second one has succeeded."""
    post_charge(admin_client, invoice, DECLINE_CARD)
    post_charge(admin_client, invoice)
    deliver_event()
    return fetch_invoice(admin_client, invoice)


@pytest.mark.usefixtures("pending_attempt")
def test_repeated_event_pays_once(admin_client, invoice, deliver_event, assert_paid_once):
    run_concurrently(deliver_event, deliver_event)
    deliver_event()

    detail = fetch_invoice(admin_client, invoice)
    assert (detail["status"], detail["paidMinor"]) == ("partially_paid", 4_000)
    assert_paid_once()


@pytest.mark.usefixtures("pending_attempt")
@pytest.mark.parametrize("changes", [{"amount_minor": 1}, {"currency": "EUR"}, {"account_id": "acct_other"}], ids=str)
def test_mismatched_event_changes_nothing(admin_client, invoice, deliver_event, changes):
    expected = fetch_invoice(admin_client, invoice)

    assert get_error(deliver_event(**changes)) == (422, "charge_mismatch")
    assert fetch_invoice(admin_client, invoice) == expected


@pytest.mark.usefixtures("pending_attempt")
@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "0" * 64}], ids=["missing", "wrong"])
def test_event_with_invalid_signature_changes_nothing(admin_client, anonymous_client, invoice, gateway, headers):
    expected = fetch_invoice(admin_client, invoice)
    body, _ = gateway.build_event(get_first_charge(gateway))

    response = anonymous_client.post(WEBHOOK_URL, content=body, headers=headers)

    assert get_error(response) == (401, "invalid_event_signature")
    assert fetch_invoice(admin_client, invoice) == expected


@pytest.mark.usefixtures("pending_attempt")
def test_event_for_unknown_attempt_is_acknowledged(deliver_event):
    assert deliver_event(idempotency_key=uuid4()).status_code == 204


def test_late_confirmation_of_failed_charge_is_recorded_as_overpayment(overpaid_invoice):
    assert [overpaid_invoice[field] for field in ("status", "paidMinor", "overpaidMinor")] == ["paid", 20_000, 10_000]


def test_overpayment_is_flagged_to_admins_only(admin_client, dispatcher_client, overpaid_invoice):
    assert "overpayment" in list_notification_kinds(admin_client)
    assert "overpayment" not in list_notification_kinds(dispatcher_client)


def test_overpaid_invoice_takes_no_new_charge(admin_client, overpaid_invoice):
    assert get_error(post_charge(admin_client, overpaid_invoice, amountMinor=1)) == (409, "invoice_closed")


def test_refund_clears_overpayment(admin_client, overpaid_invoice):
    refunded = admin_client.post_json(f"/payments/{overpaid_invoice['payments'][1]['id']}/refund")

    assert (refunded["status"], refunded["overpaidMinor"]) == ("paid", 0)


def test_late_confirmation_on_void_invoice_is_recorded_as_overpayment(admin_client, invoice, deliver_event):
    post_charge(admin_client, invoice, DECLINE_CARD)
    admin_client.post_json(f"/invoices/{invoice['id']}/void")

    deliver_event()

    detail = fetch_invoice(admin_client, invoice)
    assert (detail["status"], detail["overpaidMinor"]) == ("void", 10_000)
