from datetime import date, timedelta

import time_machine

from dayrig.domain.clock import get_local_today, get_utc_now
from tests.factories import create_invoice, create_job, create_sent_invoice, record_cash_payment
from tests.responses import get_error


def test_zero_total_is_paid_on_issue(admin_client):
    assert create_sent_invoice(admin_client, total_minor=0)["status"] == "paid"


def test_term_that_ran_out_before_sending_restarts(admin_client):
    draft = create_invoice(admin_client)

    with time_machine.travel(get_utc_now() + timedelta(days=20)):
        invoice = admin_client.post_json(f"/invoices/{draft['id']}/send", channel="email")
        expected_date = get_local_today("America/New_York") + timedelta(days=14)

    assert date.fromisoformat(invoice["dueDate"]) == expected_date


def test_open_balances_separate_overdue_from_outstanding(admin_client):
    create_invoice(admin_client, dueDate="2020-01-01")
    create_sent_invoice(admin_client, total_minor=700)
    record_cash_payment(admin_client, create_sent_invoice(admin_client, dueDate="2020-01-01"), amount_minor=4_000)

    assert admin_client.get_json("/open-balances") == {
        "outstandingMinor": 6_700,
        "outstandingCount": 2,
        "overdueMinor": 6_000,
        "overdueCount": 1,
    }


def test_overdue_filter_lists_only_overdue_invoices(admin_client):
    overdue = create_sent_invoice(admin_client, dueDate="2020-01-01")
    create_sent_invoice(admin_client)

    assert [invoice["id"] for invoice in admin_client.get_json("/invoices?filter=overdue")["items"]] == [overdue["id"]]


def test_void_refuses_invoice_with_payment(admin_client):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=4_000)

    assert get_error(admin_client.post(f"/invoices/{invoice['id']}/void")) == (409, "invoice_has_payments")


def test_void_clears_outstanding_balance(admin_client):
    admin_client.post_json(f"/invoices/{create_sent_invoice(admin_client)['id']}/void")

    assert admin_client.get_json("/open-balances")["outstandingMinor"] == 0


def test_void_frees_job(admin_client):
    job = create_job(admin_client)
    invoice = admin_client.post_json(f"/jobs/{job['id']}/invoice")

    admin_client.post_json(f"/invoices/{invoice['id']}/void")

    assert admin_client.get_json(f"/jobs/{job['id']}")["invoiceId"] is None


def test_void_invoice_page_asks_for_no_payment(admin_client, anonymous_client):
    invoice = admin_client.post_json(f"/invoices/{create_sent_invoice(admin_client)['id']}/void")

    assert "There is nothing to pay." in anonymous_client.get(invoice["publicUrl"]).text


def test_void_allows_customer_deletion(admin_client):
    invoice = admin_client.post_json(f"/invoices/{create_sent_invoice(admin_client)['id']}/void")

    assert admin_client.delete(f"/customers/{invoice['customerId']}").status_code == 204
