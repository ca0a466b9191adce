from datetime import timedelta

import pytest
import time_machine

from dayrig.providers.errors import ProviderUnavailableError
from tests.concurrency import run_concurrently
from tests.payments.factories import pay_on_web, post_charge


def simulate_crash():
    raise RuntimeError("Simulated crash")


@pytest.fixture
def run_during_charge(gateway, monkeypatch):
    """Run a callback after the gateway has charged the card, and before the server has its response."""

    def install_callback(callback):
        create_charge = gateway.create_charge

        def charge_then_call(*arguments):
            charge = create_charge(*arguments)
            callback()
            return charge

        monkeypatch.setattr(gateway, "create_charge", charge_then_call)

    return install_callback


@pytest.fixture
def crashed_request_key(admin_client, invoice, run_during_charge):
    run_during_charge(simulate_crash)
    with pytest.raises(RuntimeError, match="Simulated crash"):
        post_charge(admin_client, invoice, idempotency_key="tap")
    return "tap"


def get_attempt_status(client, attempt):
    return client.get_json(f"/payment-attempts/{attempt['id']}")["status"]


def test_double_tap_pays_once(admin_client, invoice, assert_paid_once):
    run_concurrently(*[lambda: post_charge(admin_client, invoice, idempotency_key="tap", amountMinor=4_000)] * 3)

    assert_paid_once()


def test_second_tap_during_gateway_call_gets_pending_attempt(admin_client, invoice, run_during_charge):
    duplicates = []
    run_during_charge(lambda: duplicates.append(post_charge(admin_client, invoice, idempotency_key="tap").json()))

    attempt = post_charge(admin_client, invoice, idempotency_key="tap").json()

    assert duplicates == [attempt | {"status": "pending", "paymentId": None}]


def test_double_submit_on_web_pays_once(anonymous_client, invoice, deliver_event, assert_paid_once):
    run_concurrently(*[lambda: pay_on_web(anonymous_client, invoice)] * 3)
    deliver_event()

    assert_paid_once()


def test_customer_and_staff_paying_at_once_pay_once(
    admin_client, anonymous_client, invoice, deliver_event, assert_paid_once
):
    run_concurrently(lambda: pay_on_web(anonymous_client, invoice), lambda: post_charge(admin_client, invoice))
    deliver_event()

    assert_paid_once()


def test_retry_after_lost_response_gets_final_result(admin_client, invoice, assert_paid_once):
    post_charge(admin_client, invoice, idempotency_key="tap", amountMinor=4_000)

    retry = post_charge(admin_client, invoice, idempotency_key="tap", amountMinor=4_000)

    assert retry.json()["status"] == "succeeded"
    assert_paid_once()


def test_retry_after_crash_gets_attempt_that_reconciler_settles(
    admin_client, invoice, crashed_request_key, run_scan, assert_paid_once
):
    attempt = post_charge(admin_client, invoice, idempotency_key=crashed_request_key).json()

    run_scan("pending_payments")

    assert get_attempt_status(admin_client, attempt) == "succeeded"
    assert_paid_once()


def test_event_before_charge_response_pays_once(
    admin_client, invoice, run_during_charge, deliver_event, assert_paid_once
):
    run_during_charge(lambda: deliver_event().raise_for_status())

    post_charge(admin_client, invoice).raise_for_status()

    assert_paid_once()


def test_event_after_charge_response_pays_once(admin_client, invoice, deliver_event, assert_paid_once):
    post_charge(admin_client, invoice)

    deliver_event().raise_for_status()

    assert_paid_once()


@pytest.mark.usefixtures("pending_attempt")
def test_event_and_reconcilers_at_once_pay_once(deliver_event, run_scan, assert_paid_once):
    run_concurrently(deliver_event, *[lambda: run_scan("pending_payments")] * 2)

    assert_paid_once()


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(0, "pending"), (3, "failed")])
def test_charge_that_never_reached_gateway_fails_after_timeout(
    admin_client, invoice, gateway, run_scan, elapsed_minutes, expected_status
):
    gateway.error = ProviderUnavailableError()
    attempt = post_charge(admin_client, invoice).json()
    gateway.error = None

    with time_machine.travel(timedelta(minutes=elapsed_minutes)):
        run_scan("pending_payments")

    assert get_attempt_status(admin_client, attempt) == expected_status


def test_attempt_stays_pending_while_gateway_is_unreachable(admin_client, pending_attempt, gateway, run_scan):
    gateway.error = ProviderUnavailableError()

    with time_machine.travel(timedelta(hours=1)):
        run_scan("pending_payments")

    assert get_attempt_status(admin_client, pending_attempt) == "pending"
