import pytest

from dayrig.providers.errors import ProviderUnavailableError
from tests.concurrency import run_concurrently
from tests.factories import build_update, create_job, create_sent_estimate, create_sent_invoice
from tests.responses import get_error


def list_messages(client, **query):
    return client.get("/messages", params=query).json()["items"]


def resend_message(client, message):
    return client.post(f"/messages/{message['id']}/resend")


def send_on_my_way(admin_client, assignee_client):
    job = create_job(admin_client, assigneeId=assignee_client.get_member_id(), start="2027-11-01T12:00:00-04:00")
    return assignee_client.post_json(f"/jobs/{job['id']}/on-my-way")


@pytest.fixture
def failed_message(admin_client, providers, drain_outbox):
    """An invoice e-mail whose first attempt failed and whose retry is pending."""
    create_sent_invoice(admin_client)
    providers.email_sender.error = ProviderUnavailableError()
    drain_outbox()
    providers.email_sender.error = None
    return list_messages(admin_client)[0]


@pytest.mark.parametrize("field", ["customerId", "invoiceId", "status"])
def test_log_is_filtered(admin_client, failed_message, field):
    create_sent_estimate(admin_client)

    assert list_messages(admin_client, **{field: failed_message[field]}) == [failed_message]


def test_failed_message_names_cause(failed_message):
    assert (failed_message["failure"], failed_message["canResend"]) == ("unreachable", True)


def test_technician_sees_only_messages_of_own_jobs(admin_client, technician_client, failed_message):
    send_on_my_way(admin_client, admin_client)
    own_job = send_on_my_way(admin_client, technician_client)

    assert [message["jobId"] for message in list_messages(technician_client)] == [own_job["id"]]


def test_technician_cannot_resend_message_of_other_work(technician_client, failed_message):
    assert resend_message(technician_client, failed_message).status_code == 404


def test_push_is_listed_by_member_name_without_token(admin_client, technician_client):
    technician_client.put_json("/me/push-token", pushToken="device-token")
    create_job(admin_client, assigneeId=technician_client.get_member_id())

    [message] = list_messages(admin_client)

    assert (message["recipientName"], message["to"]) == ("Sam Staff", "")


def test_resend_replaces_pending_retry(admin_client, providers, failed_message, drain_outbox, run_worker_at):
    resend_message(admin_client, failed_message)

    drain_outbox()
    run_worker_at("2027-11-01 12:30")

    assert [email.sent_at.minute for email in providers.email_sender.messages] == [0]


def test_resend_concurrent_with_retry_delivers_once(admin_client, providers, failed_message, set_clock, drain_outbox):
    set_clock("2027-11-01 12:30")

    run_concurrently(drain_outbox, *[lambda: resend_message(admin_client, failed_message)] * 2)
    drain_outbox()

    assert len(providers.email_sender.messages) == 1


def test_delivered_message_cannot_be_resent(admin_client, failed_message, run_worker_at):
    run_worker_at("2027-11-01 12:30")

    assert get_error(resend_message(admin_client, failed_message)) == (409, "message_not_failed")


def test_resend_uses_corrected_address(admin_client, failed_message):
    admin_client.put_json(f"/customers/{failed_message['customerId']}", name="Bakery", email="new@example.com")

    assert resend_message(admin_client, failed_message).json()["to"] == "new@example.com"


def test_resend_quotes_current_total(admin_client, failed_message):
    admin_client.put_json(f"/invoices/{failed_message['invoiceId']}", **build_update(failed_message, 25_000))

    assert "$250.00" in resend_message(admin_client, failed_message).json()["body"]


def test_message_of_void_invoice_cannot_be_resent(admin_client, failed_message):
    admin_client.post_json(f"/invoices/{failed_message['invoiceId']}/void")

    assert get_error(resend_message(admin_client, failed_message)) == (409, "message_outdated")


def test_expired_message_cannot_be_resent(admin_client, run_worker_at):
    job = send_on_my_way(admin_client, admin_client)
    run_worker_at("2027-11-01 12:30")

    assert get_error(resend_message(admin_client, job["messages"][0])) == (409, "message_outdated")
