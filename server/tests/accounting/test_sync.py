from datetime import timedelta

import pytest
import time_machine

from dayrig.domain.invoice_status import SyncFailure
from tests.concurrency import run_concurrently
from tests.factories import (
    build_update,
    create_approved_estimate,
    create_invoice,
    create_sent_invoice,
    record_cash_payment,
)
from tests.queries import fetch_invoice
from tests.responses import get_error

REALM_ID = "realm_test"


@pytest.fixture
def realm(admin_client, providers):
    admin_client.put_json("/accounting/connection", realmId=REALM_ID)
    return providers.accounting_sync.realms[REALM_ID]


@pytest.fixture
def failed_invoice(admin_client, realm, drain_outbox):
    """An invoice that was sent during an outage, which has since ended."""
    realm.failure = SyncFailure.UNREACHABLE
    invoice = create_sent_invoice(admin_client)
    drain_outbox()
    realm.failure = None
    return fetch_invoice(admin_client, invoice)


def get_sync_status(client, invoice):
    return fetch_invoice(client, invoice)["syncStatus"]


def list_payment_amounts(realm):
    return [payment.amount_minor for payment in realm.payments.values()]


def test_sent_invoice_is_synced(admin_client, realm, drain_outbox):
    invoice = create_sent_invoice(admin_client)

    drain_outbox()

    synced = fetch_invoice(admin_client, invoice)
    assert (synced["syncStatus"], realm.invoices[synced["accountingId"]].total_minor) == ("synced", 10_000)


def test_voided_draft_is_not_synced(admin_client, realm, drain_outbox):
    admin_client.post_json(f"/invoices/{create_invoice(admin_client)['id']}/void")

    drain_outbox()

    assert realm.invoices == {}


def test_status_stays_none_without_connection(admin_client):
    assert create_sent_invoice(admin_client)["syncStatus"] == "none"


def test_edit_updates_same_accounting_invoice(admin_client, realm, drain_outbox):
    invoice = create_sent_invoice(admin_client)
    drain_outbox()

    admin_client.put_json(f"/invoices/{invoice['id']}", **build_update(invoice, 20_000))
    drain_outbox()

    assert [item.total_minor for item in realm.invoices.values()] == [20_000]


def test_concurrent_workers_sync_payment_refund_and_void_in_order(admin_client, realm, drain_outbox):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), 4_000)
    admin_client.post_json(f"/payments/{invoice['payments'][0]['id']}/refund")
    admin_client.post_json(f"/invoices/{invoice['id']}/void")

    run_concurrently(drain_outbox, drain_outbox, drain_outbox)

    assert (list_payment_amounts(realm), len(realm.refund_dates), len(realm.voided_ids)) == ([4_000], 1, 1)


def test_payment_recorded_during_sync_is_synced_next(admin_client, realm, providers, drain_outbox, monkeypatch):
    invoice = create_sent_invoice(admin_client)

    def pay_then_push(*arguments):
        monkeypatch.undo()
        record_cash_payment(admin_client, invoice, 4_000)
        return providers.accounting_sync.push_invoice(*arguments)

    monkeypatch.setattr(providers.accounting_sync, "push_invoice", pay_then_push)
    drain_outbox()

    assert list_payment_amounts(realm) == [4_000]


def test_deposit_syncs_once_after_its_invoice_is_issued(admin_client, realm, drain_outbox):
    estimate = create_approved_estimate(admin_client, depositMinor=2_500)
    estimate = admin_client.post_json(f"/estimates/{estimate['id']}/deposit-payments", method="cash", amountMinor=2_500)
    drain_outbox()
    amounts_before_issue = list_payment_amounts(realm)

    record_cash_payment(admin_client, {"id": estimate["deposit"]["invoiceId"]}, 7_500)
    drain_outbox()

    assert (amounts_before_issue, list_payment_amounts(realm)) == ([], [2_500, 7_500])


def test_sync_fails_while_service_is_unreachable(failed_invoice):
    assert (failed_invoice["syncStatus"], failed_invoice["syncFailure"]) == ("failed", "unreachable")


def test_retry_succeeds_once_service_is_back(admin_client, failed_invoice, drain_outbox):
    admin_client.post_json(f"/invoices/{failed_invoice['id']}/sync")
    drain_outbox()

    assert get_sync_status(admin_client, failed_invoice) == "synced"


def test_failed_sync_is_retried_automatically(admin_client, failed_invoice, drain_outbox):
    with time_machine.travel(timedelta(minutes=1)):
        drain_outbox()

    assert get_sync_status(admin_client, failed_invoice) == "synced"


def test_failure_list_holds_only_failed_invoices(admin_client, failed_invoice):
    create_sent_invoice(admin_client)

    assert [item["id"] for item in admin_client.get_json("/accounting/failures")["items"]] == [failed_invoice["id"]]


def test_disconnect_stops_retries(admin_client, failed_invoice, realm, drain_outbox):
    admin_client.delete("/accounting/connection").raise_for_status()

    with time_machine.travel(timedelta(minutes=1)):
        drain_outbox()

    assert (get_sync_status(admin_client, failed_invoice), realm.invoices) == ("none", {})


def test_realm_unknown_to_service_is_refused(admin_client):
    response = admin_client.put("/accounting/connection", json={"realmId": "unknown"})

    assert get_error(response) == (422, "accounting_realm_rejected")


def test_connection_needs_provider(admin_client, providers):
    providers.accounting_sync = None

    response = admin_client.put("/accounting/connection", json={"realmId": REALM_ID})

    assert get_error(response) == (409, "accounting_disabled")


def test_dispatcher_cannot_connect(dispatcher_client):
    assert dispatcher_client.put("/accounting/connection", json={"realmId": REALM_ID}).status_code == 403
