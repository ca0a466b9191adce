from datetime import timedelta

import pytest
import time_machine

from dayrig.services.payments.web_charges import MAX_WEB_DECLINES
from dev.fakes.payment_gateway import DECLINE_CARD
from tests.factories import build_line, build_update, create_admin_client, create_sent_invoice, record_cash_payment
from tests.payments.factories import connect_payment_account, get_first_charge, pay_on_web, post_charge
from tests.queries import fetch_invoice


@pytest.fixture
def rate_limited_invoice(anonymous_client, invoice):
    for _ in range(MAX_WEB_DECLINES):
        pay_on_web(anonymous_client, invoice, DECLINE_CARD)
    return invoice


def test_page_may_frame_only_origin_of_card_form(anonymous_client, invoice, gateway, monkeypatch):
    monkeypatch.setattr(gateway, "build_card_form_url", lambda *arguments: "https://pay.example.com/form?key=1")

    policy = anonymous_client.get(invoice["publicUrl"]).headers["content-security-policy"]

    assert "frame-src https://pay.example.com" in policy.split("; ")


def test_page_ignores_tracking_parameters(anonymous_client, invoice):
    assert anonymous_client.get(f"{invoice['publicUrl']}?utm_source=mail").status_code == 200


def test_web_payment_waits_for_event(admin_client, anonymous_client, invoice):
    response = pay_on_web(anonymous_client, invoice)

    assert "Confirming your payment" in response.text
    assert fetch_invoice(admin_client, invoice)["payments"] == []


def test_confirmed_web_payment_redirects_to_receipt(admin_client, anonymous_client, invoice, deliver_event):
    confirming_url = pay_on_web(anonymous_client, invoice).url.copy_with(fragment=None)

    deliver_event()

    assert anonymous_client.get(confirming_url).url == fetch_invoice(admin_client, invoice)["payments"][0]["receiptUrl"]


def test_declined_card_shows_error_and_card_form(anonymous_client, invoice):
    page = pay_on_web(anonymous_client, invoice, DECLINE_CARD).text

    assert "Your card was declined." in page
    assert "<iframe" in page


def test_repeated_declines_stop_web_charges(anonymous_client, rate_limited_invoice, gateway):
    response = pay_on_web(anonymous_client, rate_limited_invoice)

    assert "Too many cards were declined." in response.text
    assert len(gateway.charges) == MAX_WEB_DECLINES


def test_decline_limit_ends_after_one_hour(anonymous_client, rate_limited_invoice):
    with time_machine.travel(timedelta(minutes=61)):
        assert "Confirming your payment" in pay_on_web(anonymous_client, rate_limited_invoice).text


def test_decline_limit_does_not_apply_to_staff(admin_client, rate_limited_invoice):
    assert post_charge(admin_client, rate_limited_invoice).json()["status"] == "succeeded"


def test_page_opened_before_edit_charges_nothing(admin_client, anonymous_client, invoice, gateway):
    admin_client.put_json(f"/invoices/{invoice['id']}", **build_update(invoice, notes="Edited"))

    assert "Your card was not charged." in pay_on_web(anonymous_client, invoice).text
    assert gateway.charges == {}


def test_page_opened_before_other_payment_charges_nothing(admin_client, anonymous_client, invoice, gateway):
    record_cash_payment(admin_client, invoice, 4_000)

    assert "Your card was not charged." in pay_on_web(anonymous_client, invoice).text
    assert gateway.charges == {}


def test_void_invoice_link_takes_no_payment(admin_client, anonymous_client, invoice, gateway):
    admin_client.post_json(f"/invoices/{invoice['id']}/void")

    assert "no new charge was made" in pay_on_web(anonymous_client, invoice).text
    assert gateway.charges == {}


def test_gateway_receives_yen_without_decimals(app, anonymous_client, gateway):
    client = connect_payment_account(create_admin_client(app, currency="JPY"))

    pay_on_web(anonymous_client, create_sent_invoice(client, lineItems=[build_line(5_000, taxable=True)]))

    charge = get_first_charge(gateway)
    assert (charge.amount_minor, charge.currency) == (5_500, "JPY")


def test_page_without_gateway_has_no_card_form(anonymous_client, invoice, providers):
    providers.payment_gateway = None

    assert "<iframe" not in anonymous_client.get(invoice["publicUrl"]).text


@pytest.mark.parametrize(
    ("field", "value"), [("paymentInstructions", "Account 12345678"), ("paymentLink", "https://pay.example.com/me")]
)
def test_page_without_gateway_shows_own_way_to_pay(admin_client, anonymous_client, invoice, providers, field, value):
    providers.payment_gateway = None
    admin_client.put_json("/payment-settings", **{field: value})

    assert value in anonymous_client.get(invoice["publicUrl"]).text.partition('id="pay"')[2]
