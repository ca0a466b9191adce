from dataclasses import replace

import pytest

from dayrig.domain.payments import ChargeStatus
from dev.fakes.payment_gateway import TIMEOUT_CARD
from tests.factories import create_sent_invoice
from tests.payments.factories import WEBHOOK_URL, connect_payment_account, get_first_charge, post_charge
from tests.queries import fetch_invoice


@pytest.fixture
def admin_client(admin_client):
    return connect_payment_account(admin_client)


@pytest.fixture
def gateway(app, providers):
    return providers.payment_gateway


@pytest.fixture
def invoice(admin_client):
    return create_sent_invoice(admin_client, total_minor=10_000)


@pytest.fixture
def pending_attempt(admin_client, invoice):
    """A charge of 4,000 that the gateway made, and whose response timed out."""
    return post_charge(admin_client, invoice, TIMEOUT_CARD, amountMinor=4_000).json()


@pytest.fixture
def deliver_event(anonymous_client, gateway):
    """Post the signed confirmation of the gateway's first charge, with any `changes` to it."""

    def post_event(**changes):
        body, headers = gateway.build_event(
            replace(get_first_charge(gateway), status=ChargeStatus.SUCCEEDED, **changes)
        )
        return anonymous_client.post(WEBHOOK_URL, content=body, headers=headers)

    return post_event


@pytest.fixture
def assert_paid_once(admin_client, invoice, gateway):
    def assert_counts():
        detail = fetch_invoice(admin_client, invoice)
        assert {
            "charges": len(gateway.charges),
            "payments": len(detail["payments"]),
            "receipts": sum(message["event"] == "payment_received" for message in detail["messages"]),
        } == {"charges": 1, "payments": 1, "receipts": 1}

    return assert_counts
