from datetime import UTC, datetime

import pytest

from tests.concurrency import run_concurrently
from tests.factories import PASSWORD, create_job
from tests.messages.rules import update_rule

ORIGINAL_START = "2027-11-03T10:00:00-04:00"
LATER_START = "2027-11-03T15:00:00-04:00"


@pytest.fixture(autouse=True)
def set_lead_times(start_before_clock_change, admin_client):
    for channel in ("sms", "email", "push"):
        update_rule(admin_client, "job_reminder", channel, leadMinutes=60)


@pytest.fixture
def job(admin_client):
    admin_client.put_json("/me/push-token", pushToken="device-token")
    return create_job(admin_client, assigneeId=admin_client.get_member_id(), start=ORIGINAL_START)


@pytest.fixture
def job_with_queued_reminders(job, set_clock, run_scan):
    set_clock("2027-11-03 09:00")
    run_scan("job_reminders")
    return job


def move_job(client, job, start):
    client.put_json(f"/jobs/{job['id']}/slot", assigneeId=job["assigneeId"], start=start)


def list_delivered_channels(providers):
    senders = (providers.sms_sender, providers.email_sender, providers.push_sender)
    return [message.channel for sender in senders if sender for message in sender.messages]


def test_two_workers_send_one_reminder_per_channel(job, providers, run_worker_at):
    for minute in range(60):
        run_concurrently(*[lambda minute=minute: run_worker_at(f"2027-11-03 09:{minute:02}")] * 2)

    assert list_delivered_channels(providers) == ["sms", "email", "push"]


def test_reminder_follows_start_across_clock_change(admin_client, job, texts, run_worker_at):
    move_job(admin_client, job, "2027-11-08T09:00:00-05:00")

    for clock_time in ("07:00", "07:59", "08:00"):
        run_worker_at(f"2027-11-08 {clock_time}")

    [text] = texts
    assert text.sent_at.replace(second=0, microsecond=0) == datetime(2027, 11, 8, 13, tzinfo=UTC)
    assert "November 8, 2027 at 9:00 AM" in text.body


def test_cancelled_job_gets_no_reminder(admin_client, job, providers, run_worker_at):
    admin_client.post_json(f"/jobs/{job['id']}/cancel")

    run_worker_at("2027-11-03 09:00")

    assert list_delivered_channels(providers) == []


def test_moved_job_gets_one_reminder_for_new_start(admin_client, job, texts, run_worker_at):
    move_job(admin_client, job, LATER_START)

    run_worker_at("2027-11-03 09:00")
    run_worker_at("2027-11-03 14:00")

    assert [(text.sent_at.hour, text.body.endswith("3:00 PM.")) for text in texts] == [(18, True)]


def test_job_moved_after_its_reminder_gets_another(admin_client, job, texts, run_worker_at):
    run_worker_at("2027-11-03 09:00")
    move_job(admin_client, job, LATER_START)

    run_worker_at("2027-11-03 14:00")

    assert len(texts) == 2


def test_queued_reminders_are_dropped_on_cancellation(admin_client, job_with_queued_reminders, providers, drain_outbox):
    admin_client.post_json(f"/jobs/{job_with_queued_reminders['id']}/cancel")

    drain_outbox()

    assert (list_delivered_channels(providers), admin_client.get_json("/messages")["items"]) == ([], [])


def test_undone_move_still_gets_reminder(admin_client, job_with_queued_reminders, texts, drain_outbox, run_worker_at):
    move_job(admin_client, job_with_queued_reminders, LATER_START)
    drain_outbox()
    move_job(admin_client, job_with_queued_reminders, ORIGINAL_START)

    run_worker_at("2027-11-03 09:05")

    assert [text.sent_at.minute for text in texts] == [5]


def test_queued_reminder_follows_corrected_phone(admin_client, job_with_queued_reminders, texts, run_worker_at):
    admin_client.put_json(f"/customers/{job_with_queued_reminders['customerId']}", name="Bakery", phone="+12025550199")

    run_worker_at("2027-11-03 09:01")
    run_worker_at("2027-11-03 09:02")

    assert [text.to for text in texts] == ["+12025550199"]


def test_queued_reminders_expire_at_job_start(job_with_queued_reminders, providers, run_worker_at):
    run_worker_at("2027-11-03 10:00")

    assert list_delivered_channels(providers) == []


def test_disabled_channel_is_skipped(admin_client, job, providers, run_worker_at):
    update_rule(admin_client, "job_reminder", "email", enabled=False)

    run_worker_at("2027-11-03 09:00")

    assert list_delivered_channels(providers) == ["sms", "push"]


def test_opt_out_leaves_only_assignee_reminder(admin_client, job, providers, run_worker_at):
    admin_client.put_json(f"/customers/{job['customerId']}", name="Bakery", phone="+12025550143", messagesOptedOut=True)

    run_worker_at("2027-11-03 09:00")

    assert list_delivered_channels(providers) == ["push"]


def test_reminder_goes_by_email_without_optional_senders(admin_client, job, providers, run_worker_at):
    providers.sms_sender = providers.push_sender = None

    run_worker_at("2027-11-03 09:00")

    assert [message["channel"] for message in admin_client.get_json("/messages")["items"]] == ["email"]


def test_deleted_business_sends_no_reminder(admin_client, job, providers, run_worker_at):
    admin_client.post_json("/business/delete", password=PASSWORD)

    run_worker_at("2027-11-03 09:00")

    assert list_delivered_channels(providers) == []
