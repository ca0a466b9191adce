import pytest

from dayrig.providers.errors import ProviderRejectedError
from dev.fakes.payment_gateway import DECLINE_CARD
from tests.factories import build_update, create_invoice, create_job, record_cash_payment
from tests.payments.factories import ACCOUNT_ID, get_first_charge, post_charge
from tests.queries import fetch_invoice, list_notification_kinds
from tests.responses import get_error


def test_card_payment_after_cash_makes_invoice_paid_and_sends_receipt(admin_client, invoice, providers, drain_outbox):
    post_charge(admin_client, record_cash_payment(admin_client, invoice, 4_000), amountMinor=6_000)
    drain_outbox()

    paid = fetch_invoice(admin_client, invoice)
    assert paid["status"] == "paid"
    assert paid["payments"][1]["receiptUrl"] in providers.email_sender.messages[-1].body


def test_declined_card_reports_failure_and_records_no_payment(admin_client, invoice):
    attempt = post_charge(admin_client, invoice, DECLINE_CARD).json()

    assert (attempt["status"], attempt["failure"]) == ("failed", "declined")
    assert fetch_invoice(admin_client, invoice)["payments"] == []


def test_another_card_can_follow_decline(admin_client, invoice):
    post_charge(admin_client, invoice, DECLINE_CARD)

    assert post_charge(admin_client, invoice).json()["status"] == "succeeded"


def test_request_refused_by_gateway_fails_attempt(admin_client, invoice, gateway):
    gateway.error = ProviderRejectedError()

    assert post_charge(admin_client, invoice).json()["failure"] == "not_processed"


def test_phone_payment_keeps_its_method(admin_client, invoice):
    post_charge(admin_client, invoice, method="card_phone")

    assert fetch_invoice(admin_client, invoice)["payments"][0]["method"] == "card_phone"


def test_charge_goes_to_payment_account_of_business(admin_client, invoice, gateway):
    post_charge(admin_client, invoice)

    assert get_first_charge(gateway).account_id == ACCOUNT_ID


def test_charge_issues_draft(admin_client):
    draft = create_invoice(admin_client)

    post_charge(admin_client, draft, amountMinor=4_000)

    assert fetch_invoice(admin_client, draft)["status"] == "partially_paid"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"version": 0}, (409, "stale_version")), ({"amountMinor": 10_001}, (422, "amount_exceeds_balance"))],
)
def test_stale_figures_are_refused(admin_client, invoice, fields, expected):
    assert get_error(post_charge(admin_client, invoice, **fields)) == expected


def test_charge_needs_gateway(admin_client, invoice, providers):
    providers.payment_gateway = None

    assert get_error(post_charge(admin_client, invoice)) == (409, "card_payments_disabled")


def test_timeout_leaves_attempt_pending_and_records_nothing(admin_client, invoice, pending_attempt):
    detail = fetch_invoice(admin_client, invoice)

    assert (detail["pendingAttempt"], detail["payments"]) == (pending_attempt, [])


@pytest.mark.usefixtures("pending_attempt")
def test_pending_attempt_blocks_second_charge(admin_client, invoice):
    assert get_error(post_charge(admin_client, invoice)) == (409, "payment_pending")


@pytest.mark.usefixtures("pending_attempt")
def test_pending_attempt_blocks_edit(admin_client, invoice):
    response = admin_client.put(f"/invoices/{invoice['id']}", json=build_update(invoice))

    assert get_error(response) == (409, "payment_pending")


@pytest.mark.usefixtures("pending_attempt")
def test_pending_attempt_blocks_void(admin_client, invoice):
    assert get_error(admin_client.post(f"/invoices/{invoice['id']}/void")) == (409, "payment_pending")


@pytest.mark.usefixtures("pending_attempt")
@pytest.mark.parametrize(("is_confirmed", "expected_status"), [(False, 409), (True, 201)])
def test_cash_during_pending_attempt_needs_confirmation(admin_client, invoice, is_confirmed, expected_status):
    body = {"method": "cash", "amountMinor": 1_000, "confirmPending": is_confirmed}

    assert admin_client.post(f"/invoices/{invoice['id']}/payments", json=body).status_code == expected_status


def test_technician_cannot_poll_attempt_on_other_work(technician_client, pending_attempt):
    assert technician_client.get(f"/payment-attempts/{pending_attempt['id']}").status_code == 404


def test_office_is_notified_of_payment_except_its_recorder(admin_client, dispatcher_client, invoice):
    post_charge(admin_client, invoice)

    assert list_notification_kinds(dispatcher_client) == ["payment_received"]
    assert list_notification_kinds(admin_client) == []


def test_assignee_is_notified_of_payment(admin_client, technician_client):
    job = create_job(admin_client, assigneeId=technician_client.get_member_id())

    record_cash_payment(admin_client, admin_client.post_json(f"/jobs/{job['id']}/invoice"), 4_000)

    assert "payment_received" in list_notification_kinds(technician_client)
