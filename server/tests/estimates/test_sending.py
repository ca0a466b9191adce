import pytest

from tests.factories import create_admin_client, create_customer, create_estimate, create_sent_estimate
from tests.responses import get_error


def send_estimate(client, estimate, channel):
    return client.post(f"/estimates/{estimate['id']}/send", json={"channel": channel})


def test_estimate_without_items_cannot_be_sent(admin_client):
    estimate = create_estimate(admin_client, lineItems=[])

    assert get_error(send_estimate(admin_client, estimate, "email")) == (422, "line_items_required")


def test_estimate_past_valid_until_cannot_be_sent(admin_client):
    estimate = create_estimate(admin_client, validUntil="2020-01-01")

    assert get_error(send_estimate(admin_client, estimate, "email")) == (422, "valid_until_passed")


@pytest.mark.parametrize(("channel", "code"), [("sms", "customer_phone_missing"), ("email", "customer_email_missing")])
def test_channel_needs_contact_detail(admin_client, channel, code):
    estimate = create_estimate(admin_client, customerId=create_customer(admin_client, phone=None, email=None)["id"])

    assert get_error(send_estimate(admin_client, estimate, channel)) == (422, code)


def test_refused_send_leaves_draft(admin_client):
    estimate = create_estimate(admin_client, customerId=create_customer(admin_client, phone=None)["id"])

    send_estimate(admin_client, estimate, "sms")

    assert admin_client.get_json(f"/estimates/{estimate['id']}")["status"] == "draft"


def test_text_carries_public_link(admin_client, providers, drain_outbox):
    estimate = send_estimate(admin_client, create_estimate(admin_client), "sms").json()

    drain_outbox()

    assert providers.sms_sender.messages[0].body.endswith(estimate["publicUrl"])


def test_text_is_logged_as_composed_without_sms_sender(admin_client, providers):
    providers.sms_sender = None

    estimate = send_estimate(admin_client, create_estimate(admin_client), "sms").json()

    assert estimate["messages"][0]["status"] == "composed"


def test_email_has_brand_color(app, providers, drain_outbox):
    create_sent_estimate(create_admin_client(app, brandColor="#166A4C"))

    drain_outbox()

    assert "background:#166A4C" in providers.email_sender.messages[0].html


def test_email_replies_go_to_business(app, providers, drain_outbox):
    create_sent_estimate(create_admin_client(app, email="office@example.com"))

    drain_outbox()

    assert providers.email_sender.messages[0].reply_to == "office@example.com"


def test_email_replies_go_to_owner_when_business_has_no_email(admin_client, providers, drain_outbox):
    create_sent_estimate(admin_client)

    drain_outbox()

    assert providers.email_sender.messages[0].reply_to == admin_client.get_json("/me")["user"]["email"]


def test_customer_name_stays_text_in_email(admin_client, providers, drain_outbox):
    create_sent_estimate(admin_client, customerId=create_customer(admin_client, name="<b>{{ 7*7 }} {link}</b>")["id"])

    drain_outbox()

    assert "&lt;b&gt;{{ 7*7 }} {link}&lt;/b&gt;" in providers.email_sender.messages[0].html
