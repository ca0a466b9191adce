from tests.bookings.factories import create_booking
from tests.factories import create_customer
from tests.queries import list_notifications


def list_recipients(sender):
    return [message.to for message in sender.messages]


def test_request_is_pushed_to_admin(admin_client, providers, drain_outbox):
    admin_client.put_json("/me/push-token", pushToken="admin-phone")
    booking = create_booking(admin_client)

    drain_outbox()

    (push,) = providers.push_sender.messages
    assert (push.to, push.body, push.data["targetId"]) == ("admin-phone", "Nina Patel · No hot water", booking["id"])


def test_technician_is_not_notified(admin_client, technician_client):
    create_booking(admin_client)

    assert list_notifications(technician_client) == []


def test_request_is_acknowledged_by_email(admin_client, providers, drain_outbox):
    create_booking(admin_client)

    drain_outbox()

    assert list_recipients(providers.email_sender) == ["nina@example.com"]
    assert list_recipients(providers.sms_sender) == []


def test_request_without_email_is_acknowledged_by_text(admin_client, providers, drain_outbox):
    create_booking(admin_client, email="")

    drain_outbox()

    assert list_recipients(providers.sms_sender) == ["+12025550162"]


def test_opted_out_customer_gets_no_acknowledgement(admin_client, providers, drain_outbox):
    create_customer(admin_client, email="nina@example.com", messagesOptedOut=True)
    create_booking(admin_client)

    drain_outbox()

    assert list_recipients(providers.email_sender) == []


def test_decline_sends_its_message(admin_client, providers, drain_outbox):
    admin_client.post_json(f"/bookings/{create_booking(admin_client)['id']}/decline", message="Fully booked {sorry}")

    drain_outbox()

    assert providers.email_sender.messages[-1].body.startswith("Fully booked {sorry}")


def test_decline_without_message_sends_none(admin_client):
    result = admin_client.post_json(f"/bookings/{create_booking(admin_client)['id']}/decline")

    assert (result["booking"]["status"], result["message"]) == ("declined", None)


def test_decline_text_is_composed_without_sms_sender(admin_client, providers):
    providers.sms_sender = None
    booking = create_booking(admin_client, email="")

    result = admin_client.post_json(f"/bookings/{booking['id']}/decline", message="Fully booked")

    assert result["message"]["status"] == "composed"
