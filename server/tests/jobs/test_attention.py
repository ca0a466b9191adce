import pytest

from dayrig.providers.errors import ProviderRejectedError
from tests.factories import create_estimate, create_job, create_sent_estimate, create_sent_invoice
from tests.jobs.support import complete_job, list_ids, list_jobs


@pytest.fixture
def undelivered_invoice(admin_client, providers, drain_outbox):
    providers.email_sender.error = ProviderRejectedError("The mailbox does not exist.")
    invoice = create_sent_invoice(admin_client)
    drain_outbox()
    return invoice


def test_new_business_needs_no_attention(admin_client):
    assert not any(admin_client.get_json("/attention").values())


def test_unscheduled_jobs_are_counted(admin_client, job):
    create_job(admin_client)

    assert admin_client.get_json("/attention")["unscheduledJobCount"] == 1


def test_open_job_that_ended_before_today_is_counted_as_unfinished(admin_client, job, schedule_job, set_clock):
    complete_job(admin_client, schedule_job("2027-03-01 11:00"))
    schedule_job("2027-03-01 23:30")
    set_clock("2027-03-02 00:10")

    assert admin_client.get_json("/attention")["unfinishedJobCount"] == 1


def test_open_job_that_ended_before_today_is_listed_as_unfinished(admin_client, job, schedule_job, set_clock):
    complete_job(admin_client, schedule_job("2027-03-01 11:00"))
    schedule_job("2027-03-01 23:30")
    set_clock("2027-03-02 00:10")

    assert list_ids(list_jobs(admin_client, unfinished=True)) == [job["id"]]


def test_overdue_invoices_are_summed(admin_client, set_clock):
    create_sent_invoice(admin_client, dueDate="2027-03-01", total_minor=700)
    create_sent_invoice(admin_client, dueDate="2027-03-02")
    set_clock("2027-03-02 08:00")

    summary = admin_client.get_json("/attention")

    assert (summary["overdueInvoiceCount"], summary["overdueMinor"]) == (1, 700)


def test_waiting_estimates_are_summed(admin_client):
    create_sent_estimate(admin_client, total_minor=700)
    create_estimate(admin_client)

    summary = admin_client.get_json("/attention")

    assert (summary["waitingEstimateCount"], summary["waitingEstimateMinor"]) == (1, 700)


def test_failed_message_names_its_customer_and_record(admin_client, undelivered_invoice):
    [message] = admin_client.get_json("/attention")["failedMessages"]

    assert (message["customerName"], message["invoiceId"]) == ("Maple Street Bakery", undelivered_invoice["id"])


def test_sending_again_clears_a_failed_message(admin_client, undelivered_invoice):
    admin_client.post_json(f"/invoices/{undelivered_invoice['id']}/send", channel="sms")

    assert admin_client.get_json("/attention")["failedMessageCount"] == 0


def test_technician_cannot_read_the_summary(technician_client):
    assert technician_client.get("/attention").status_code == 403
