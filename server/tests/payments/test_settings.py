import pytest

from dayrig.providers.errors import ProviderUnavailableError
from tests.responses import get_error, list_error_fields


@pytest.mark.parametrize("link", ["http://pay.example.com", "javascript:alert(1)", "pay.example.com", "https://"])
def test_payment_link_must_be_https(admin_client, link):
    assert list_error_fields(admin_client.put("/payment-settings", json={"paymentLink": link})) == ["paymentLink"]


def test_account_unknown_to_gateway_is_refused(admin_client):
    response = admin_client.put("/payment-settings", json={"paymentAccountId": "unknown"})

    assert get_error(response) == (422, "payment_account_rejected")


def test_new_account_is_not_saved_while_gateway_is_unreachable(admin_client, gateway):
    gateway.error = ProviderUnavailableError()

    response = admin_client.put("/payment-settings", json={"paymentAccountId": "acct_new"})

    assert get_error(response) == (503, "provider_unreachable")


def test_dispatcher_cannot_change_payment_settings(dispatcher_client):
    assert dispatcher_client.put("/payment-settings", json={}).status_code == 403


def test_card_form_follows_color_scheme(technician_client):
    assert "color_scheme=dark" in technician_client.get_json("/card-form?colorScheme=dark")["url"]


def test_card_form_has_no_url_without_payment_account(admin_client):
    admin_client.put_json("/payment-settings", paymentAccountId="")

    assert admin_client.get_json("/card-form") == {"url": None}


def test_qr_code_holds_public_url(admin_client, invoice):
    assert admin_client.get_json(f"/invoices/{invoice['id']}/qr-code")["text"] == invoice["publicUrl"]


def test_qr_code_starts_after_quiet_zone(admin_client, invoice):
    assert admin_client.get_json(f"/invoices/{invoice['id']}/qr-code")["path"].startswith("M4 4h")
