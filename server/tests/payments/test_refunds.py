import pytest

from dayrig.providers.errors import ProviderRejectedError, ProviderUnavailableError
from tests.concurrency import run_concurrently
from tests.factories import record_cash_payment
from tests.payments.factories import get_first_charge, post_charge
from tests.queries import fetch_invoice, list_notifications
from tests.responses import get_error


@pytest.fixture
def refund_path(admin_client, invoice):
    return f"/payments/{post_charge(admin_client, invoice).json()['paymentId']}/refund"


@pytest.fixture
def timed_out_refund(admin_client, refund_path, gateway):
    gateway.error = ProviderUnavailableError()
    payment = admin_client.post_json(refund_path)["payments"][0]
    gateway.error = None
    return payment


def test_card_refund_goes_through_gateway(admin_client, refund_path, gateway):
    admin_client.post_json(refund_path)

    assert gateway.refunded_refs == {get_first_charge(gateway).processor_ref}


def test_refund_reopens_invoice(admin_client, refund_path):
    refunded = admin_client.post_json(refund_path)

    assert (refunded["status"], refunded["paidMinor"], refunded["payments"][0]["status"]) == ("sent", 0, "refunded")


def test_paid_invoice_can_be_voided_after_refund(admin_client, invoice, refund_path):
    admin_client.post_json(refund_path)

    assert admin_client.post_json(f"/invoices/{invoice['id']}/void")["status"] == "void"


def test_cash_refund_needs_no_gateway(admin_client, invoice, providers):
    providers.payment_gateway = None
    payment = record_cash_payment(admin_client, invoice, 4_000)["payments"][0]

    assert admin_client.post_json(f"/payments/{payment['id']}/refund")["paidMinor"] == 0


def test_card_refund_works_after_payment_account_is_removed(admin_client, refund_path):
    admin_client.put_json("/payment-settings", paymentAccountId=None)

    assert admin_client.post_json(refund_path)["paidMinor"] == 0


def test_dispatcher_cannot_refund(dispatcher_client, refund_path):
    assert get_error(dispatcher_client.post(refund_path)) == (403, "forbidden")


def test_concurrent_requests_refund_once(admin_client, refund_path):
    responses = run_concurrently(*[lambda: admin_client.post(refund_path)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_refund_refused_by_gateway_keeps_payment(admin_client, invoice, refund_path, gateway):
    gateway.error = ProviderRejectedError()

    assert get_error(admin_client.post(refund_path)) == (409, "refund_rejected")
    assert fetch_invoice(admin_client, invoice)["status"] == "paid"


def test_timed_out_refund_is_pending(timed_out_refund):
    assert (timed_out_refund["status"], timed_out_refund["refundPending"]) == ("succeeded", True)


@pytest.mark.usefixtures("timed_out_refund")
def test_reconciler_completes_timed_out_refund(admin_client, invoice, run_scan):
    run_scan("pending_payments")

    payment = fetch_invoice(admin_client, invoice)["payments"][0]
    assert (payment["status"], payment["refundPending"]) == ("refunded", False)


@pytest.mark.usefixtures("timed_out_refund")
def test_admin_is_notified_when_pending_refund_is_refused(admin_client, gateway, run_scan):
    gateway.error = ProviderRejectedError()

    run_scan("pending_payments")

    assert list_notifications(admin_client)[0]["title"] == "A refund on invoice 1 did not go through"
