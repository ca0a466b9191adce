from datetime import timedelta

import pytest
import time_machine

from dayrig.domain.clock import get_utc_now
from dayrig.providers.errors import ProviderRejectedError, ProviderUnavailableError
from tests.concurrency import run_concurrently
from tests.factories import create_sent_invoice
from tests.queries import fetch_invoice


@pytest.fixture
def fail_first_delivery(admin_client, providers, drain_outbox):
    def send_with_error(error):
        invoice = create_sent_invoice(admin_client)
        providers.email_sender.error = error
        drain_outbox()
        providers.email_sender.error = None
        return invoice

    return send_with_error


def get_delivery_state(client, invoice):
    message = fetch_invoice(client, invoice)["messages"][0]
    return message["status"], message["failure"]


def test_concurrent_workers_deliver_each_message_once(admin_client, providers, drain_outbox):
    for _ in range(6):
        create_sent_invoice(admin_client)

    run_concurrently(drain_outbox, drain_outbox, drain_outbox)

    assert len(providers.email_sender.messages) == 6


def test_first_failure_is_visible(admin_client, fail_first_delivery):
    invoice = fail_first_delivery(ProviderUnavailableError())

    assert get_delivery_state(admin_client, invoice) == ("failed", "unreachable")


def test_retry_waits_for_backoff(providers, drain_outbox, fail_first_delivery):
    with time_machine.travel(get_utc_now(), tick=False):
        fail_first_delivery(ProviderUnavailableError())
        drain_outbox()

    assert providers.email_sender.messages == []


@pytest.mark.parametrize(
    ("error", "expected"),
    [(ProviderUnavailableError(), ("sent", None)), (ProviderRejectedError(), ("failed", "rejected"))],
)
def test_only_transient_failure_is_retried(admin_client, drain_outbox, fail_first_delivery, error, expected):
    invoice = fail_first_delivery(error)

    with time_machine.travel(timedelta(minutes=1)):
        drain_outbox()

    assert get_delivery_state(admin_client, invoice) == expected
