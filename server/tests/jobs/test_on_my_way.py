import pytest

from dayrig.providers.errors import ProviderRejectedError
from tests.factories import create_customer
from tests.jobs.support import get_job, set_status
from tests.responses import get_error


def send_on_my_way(client, job, **fields):
    return client.post_json(f"/jobs/{job['id']}/on-my-way", **fields)


def get_outcome(job):
    [message] = job["messages"]
    return job["status"], message["status"], message["failure"]


def test_on_my_way_logs_a_sent_text_and_sets_en_route(technician_client, job, drain_outbox):
    send_on_my_way(technician_client, job)
    drain_outbox()

    assert get_outcome(get_job(technician_client, job)) == ("en_route", "sent", None)


@pytest.mark.parametrize(
    ("minutes", "arrival"), [(20, "in about 20 minutes"), (1, "in about a minute"), (None, "soon")]
)
def test_text_names_the_arrival(technician_client, job, providers, drain_outbox, minutes, arrival):
    send_on_my_way(technician_client, job, arrivalMinutes=minutes)
    drain_outbox()

    [text] = providers.sms_sender.messages
    assert text.body.endswith(f"Sam Staff from Example Plumbing is on the way and will arrive {arrival}.")


def test_rejected_text_shows_on_the_en_route_job(technician_client, job, providers, drain_outbox):
    providers.sms_sender.error = ProviderRejectedError("The number is blocked.")

    send_on_my_way(technician_client, job)
    drain_outbox()

    assert get_outcome(get_job(technician_client, job)) == ("en_route", "failed", "rejected")


def test_missing_phone_shows_on_the_en_route_job(admin_client, technician_client, schedule_job):
    job = schedule_job(customerId=create_customer(admin_client, phone=None)["id"])

    assert get_outcome(send_on_my_way(technician_client, job)) == ("en_route", "failed", "no_recipient")


def test_text_expires_after_15_minutes(technician_client, job, drain_outbox, set_clock):
    send_on_my_way(technician_client, job)
    set_clock("2027-03-01 08:16")
    drain_outbox()

    assert get_outcome(get_job(technician_client, job)) == ("en_route", "failed", "expired")


def test_text_is_composed_without_an_sms_sender(technician_client, job, providers):
    providers.sms_sender = None

    assert get_outcome(send_on_my_way(technician_client, job)) == ("en_route", "composed", None)


def test_en_route_job_can_send_the_text_again(technician_client, job):
    send_on_my_way(technician_client, job)

    assert len(send_on_my_way(technician_client, job, arrivalMinutes=45)["messages"]) == 2


def test_started_job_refuses_on_my_way(technician_client, job):
    set_status(technician_client, job, "in_progress")

    response = technician_client.post(f"/jobs/{job['id']}/on-my-way", json={})

    assert get_error(response) == (409, "invalid_job_transition")
