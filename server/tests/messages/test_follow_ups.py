import pytest

from tests.factories import create_sent_estimate, create_sent_invoice, record_cash_payment, submit_approval
from tests.messages.rules import update_rule


@pytest.fixture
def estimate(admin_client):
    update_rule(admin_client, "estimate_follow_up", "sms", enabled=True)
    return create_sent_estimate(admin_client, validUntil="2027-11-20")


@pytest.fixture
def invoice(admin_client):
    update_rule(admin_client, "invoice_follow_up", "sms", enabled=True)
    return create_sent_invoice(admin_client, dueDate="2027-11-10")


@pytest.fixture
def queue_follow_ups(set_clock, run_scan):
    def scan_without_delivery():
        set_clock("2027-11-15 12:00")
        run_scan("follow_ups")

    return scan_without_delivery


def test_follow_ups_are_off_by_default(admin_client, run_worker_at):
    create_sent_estimate(admin_client)
    create_sent_invoice(admin_client)

    run_worker_at("2027-11-25 12:00")

    events = {message["event"] for message in admin_client.get_json("/messages")["items"]}
    assert events == {"estimate_sent", "invoice_sent"}


def test_unanswered_estimate_gets_one_follow_up_after_delay(estimate, texts, run_worker_at):
    for day in range(2, 8):
        run_worker_at(f"2027-11-{day:02} 13:00")

    assert [text.sent_at.day for text in texts] == [4]


def test_overdue_invoice_gets_one_follow_up_after_delay(invoice, texts, run_worker_at):
    for day in range(10, 16):
        run_worker_at(f"2027-11-{day} 09:00")

    assert [text.sent_at.day for text in texts] == [13]


@pytest.mark.parametrize(("clock_time", "expected_count"), [("08:59", 0), ("09:00", 1), ("17:59", 1), ("18:00", 0)])
def test_follow_up_goes_out_in_local_daytime(invoice, texts, run_worker_at, clock_time, expected_count):
    run_worker_at(f"2027-11-15 {clock_time}")

    assert len(texts) == expected_count


def test_follow_up_delayed_into_night_waits_for_morning(invoice, texts, queue_follow_ups, run_worker_at):
    queue_follow_ups()

    run_worker_at("2027-11-15 23:00")
    run_worker_at("2027-11-16 09:00")

    assert [text.sent_at.hour for text in texts] == [14]


def test_expired_estimate_gets_no_follow_up(estimate, texts, run_worker_at):
    run_worker_at("2027-11-21 12:00")

    assert texts == []


def decline_estimate(client, estimate):
    client.post(f"{estimate['publicUrl']}/decline")


@pytest.mark.parametrize("answer_estimate", [submit_approval, decline_estimate])
def test_answer_stops_queued_follow_up(admin_client, estimate, texts, queue_follow_ups, run_worker_at, answer_estimate):
    queue_follow_ups()
    answer_estimate(admin_client, estimate)

    run_worker_at("2027-11-15 12:05")

    assert texts == []


def pay_invoice(client, invoice):
    record_cash_payment(client, invoice, invoice["totalMinor"])


def void_invoice(client, invoice):
    client.post_json(f"/invoices/{invoice['id']}/void")


def opt_out_customer(client, invoice):
    client.put_json(f"/customers/{invoice['customerId']}", name="Bakery", phone="+12025550143", messagesOptedOut=True)


@pytest.mark.parametrize("apply_change", [pay_invoice, void_invoice, opt_out_customer])
def test_queued_invoice_follow_up_stops(admin_client, invoice, texts, queue_follow_ups, run_worker_at, apply_change):
    queue_follow_ups()
    apply_change(admin_client, invoice)

    run_worker_at("2027-11-15 12:05")
    run_worker_at("2027-11-15 12:06")

    assert texts == []


def test_follow_up_quotes_balance_at_send_time(admin_client, invoice, texts, queue_follow_ups, run_worker_at):
    queue_follow_ups()
    record_cash_payment(admin_client, invoice, 4_000)

    run_worker_at("2027-11-15 12:05")
    run_worker_at("2027-11-15 12:06")

    [text] = texts
    assert "$60.00" in text.body
