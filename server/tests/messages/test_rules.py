import pytest

from dayrig.domain.sms_segments import count_sms_segments
from tests.factories import create_invoice, create_sent_invoice, record_cash_payment
from tests.messages.rules import get_rule_path, list_rules, update_rule
from tests.queries import list_notifications
from tests.responses import get_error


@pytest.fixture
def receive_payment(admin_client, dispatcher_client, drain_outbox):
    def record_and_deliver():
        dispatcher_client.put_json("/me/push-token", pushToken="device-token")
        record_cash_payment(admin_client, create_invoice(admin_client), 100)
        drain_outbox()

    return record_and_deliver


def list_events(client, channel):
    return [rule["event"] for rule in list_rules(client) if rule["channel"] == channel]


def test_push_rules_cover_staff_events(admin_client):
    assert list_events(admin_client, "push") == ["job_reminder", "payment_received", "booking_received"]


def test_automatic_text_rules_are_not_offered_without_sms_sender(admin_client, providers):
    providers.sms_sender = None

    assert list_events(admin_client, "sms") == ["en_route", "estimate_sent", "invoice_sent"]


def test_dispatcher_cannot_read_rules(dispatcher_client):
    assert dispatcher_client.get("/notification-rules").status_code == 403


def test_edited_template_is_sent(admin_client, providers, drain_outbox):
    update_rule(admin_client, "invoice_sent", "email", template="{customer} owes {balance}.")

    create_sent_invoice(admin_client)
    drain_outbox()

    assert providers.email_sender.messages[0].body.startswith("Maple Street Bakery owes $100.00.")


def test_unknown_placeholder_is_refused_by_name(admin_client):
    response = admin_client.patch(get_rule_path(admin_client, "en_route", "sms"), json={"template": "Pay {total}"})

    assert (response.json()["code"], response.json()["details"]["placeholder"]) == ("unknown_placeholder", "total")


def test_requested_message_cannot_be_turned_off(admin_client):
    response = admin_client.patch(get_rule_path(admin_client, "invoice_sent", "sms"), json={"enabled": False})

    assert get_error(response) == (422, "rule_not_automatic")


@pytest.mark.parametrize(("event", "minutes"), [("job_reminder", 0), ("job_reminder", 20_000), ("en_route", 60)])
def test_lead_time_outside_range_is_refused(admin_client, event, minutes):
    response = admin_client.patch(get_rule_path(admin_client, event, "sms"), json={"leadMinutes": minutes})

    assert get_error(response) == (422, "invalid_lead_time")


def test_preview_fills_every_offered_placeholder(admin_client):
    for rule in list_rules(admin_client):
        template = " ".join(f"{{{name}}}" for name in rule["placeholders"])

        assert "{" not in admin_client.post_json(f"/notification-rules/{rule['id']}/preview", template=template)["body"]


def test_preview_adds_no_link_to_event_without_one(admin_client):
    path = get_rule_path(admin_client, "en_route", "sms")

    assert admin_client.post_json(f"{path}/preview", template="From {business}")["body"] == "From Example Plumbing"


def test_preview_counts_appended_link(admin_client):
    path = get_rule_path(admin_client, "invoice_sent", "sms")

    assert admin_client.post_json(f"{path}/preview", template="a" * 120)["segmentCount"] == 2


@pytest.mark.parametrize(
    ("character", "length", "expected"),
    [("a", 160, 1), ("a", 161, 2), ("a", 307, 3), ("€", 81, 2), ("ł", 70, 1), ("ł", 71, 2), ("🔧", 36, 2)],
)
def test_segment_count_follows_encoding(character, length, expected):
    assert count_sms_segments(character * length) == expected


def test_receipt_goes_by_text_when_email_rule_is_off(admin_client, providers, texts, receive_payment):
    update_rule(admin_client, "payment_received", "email", enabled=False)

    receive_payment()

    assert (len(providers.email_sender.messages), len(texts)) == (0, 1)


def test_push_uses_rule_template(admin_client, providers, receive_payment):
    update_rule(admin_client, "payment_received", "push", template="Paid: {details}")

    receive_payment()

    assert providers.push_sender.messages[0].body.startswith("Paid: Maple Street Bakery")


def test_disabled_push_rule_leaves_in_app_notification(admin_client, dispatcher_client, providers, receive_payment):
    update_rule(admin_client, "payment_received", "push", enabled=False)

    receive_payment()

    assert (providers.push_sender.messages, len(list_notifications(dispatcher_client))) == ([], 1)
