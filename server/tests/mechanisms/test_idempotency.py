from datetime import timedelta

import pytest
import time_machine

from tests.concurrency import run_concurrently
from tests.factories import create_sent_invoice, encode_image
from tests.queries import fetch_invoice
from tests.responses import get_error


@pytest.fixture
def invoice(admin_client):
    return create_sent_invoice(admin_client, total_minor=10_000)


def post_cash(client, invoice, key, amount_minor=4_000):
    body = {"method": "cash", "amountMinor": amount_minor}
    return client.post(f"/invoices/{invoice['id']}/payments", json=body, headers={"Idempotency-Key": key})


def test_double_tap_records_one_payment(admin_client, invoice):
    run_concurrently(*[lambda: post_cash(admin_client, invoice, "tap")] * 2)

    assert fetch_invoice(admin_client, invoice)["paidMinor"] == 4_000


def test_duplicate_gets_first_response(admin_client, invoice):
    first, second = post_cash(admin_client, invoice, "tap"), post_cash(admin_client, invoice, "tap")

    assert (second.status_code, second.json()) == (201, first.json())


def test_new_key_records_second_payment(admin_client, invoice):
    post_cash(admin_client, invoice, "first")

    assert post_cash(admin_client, invoice, "second").json()["paidMinor"] == 8_000


def test_key_refuses_different_request(admin_client, invoice):
    post_cash(admin_client, invoice, "tap")

    assert get_error(post_cash(admin_client, invoice, "tap", amount_minor=1)) == (422, "idempotency_key_reused")


def test_refused_request_does_not_consume_key(admin_client, invoice):
    post_cash(admin_client, invoice, "tap", amount_minor=99_999)

    assert post_cash(admin_client, invoice, "tap").status_code == 201


def test_key_is_scoped_to_member(admin_client, dispatcher_client, invoice):
    post_cash(admin_client, invoice, "tap")

    assert post_cash(dispatcher_client, invoice, "tap").json()["paidMinor"] == 8_000


def test_key_expires_after_30_days(admin_client, invoice):
    post_cash(admin_client, invoice, "tap")

    with time_machine.travel(timedelta(days=31)):
        assert post_cash(admin_client, invoice, "tap").json()["paidMinor"] == 8_000


def test_retried_upload_is_stored_once(admin_client):
    def put_logo():
        return admin_client.put("/business/logo", files={"file": encode_image()}, headers={"Idempotency-Key": "logo"})

    assert put_logo().json()["logoUrl"] == put_logo().json()["logoUrl"]
