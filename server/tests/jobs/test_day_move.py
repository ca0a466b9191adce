from tests.factories import create_customer
from tests.jobs.support import list_ids, list_scheduled_starts, set_status
from tests.local_times import to_local
from tests.queries import list_notification_titles
from tests.responses import get_error

SELECTION = {"fromDate": "2027-03-01", "toDate": "2027-03-02"}


def move_day(client, **fields):
    return client.post("/schedule/move-day", json=SELECTION | fields)


def preview_moves(client):
    return client.post_json("/schedule/move-day/preview", **SELECTION)["moves"]


def test_move_keeps_local_times_across_a_clock_change(admin_client, job):
    move_day(admin_client, toDate="2027-03-15")

    assert list_scheduled_starts(admin_client) == ["2027-03-15 09:00"]


def test_move_leaves_started_jobs(admin_client, job, schedule_job):
    set_status(admin_client, schedule_job("2027-03-01 07:00"), "in_progress")

    assert list_ids(move_day(admin_client).json()["jobs"]) == [job["id"]]


def test_move_can_be_limited_to_one_assignee(admin_client, job, schedule_job):
    schedule_job(assigneeId=admin_client.get_member_id())

    assert list_ids(move_day(admin_client, assigneeId=job["assigneeId"]).json()["jobs"]) == [job["id"]]


def test_preview_shows_new_starts_and_overlaps(admin_client, job, schedule_job):
    other_job = schedule_job("2027-03-02 09:30")

    [move] = preview_moves(admin_client)

    assert (to_local(move["newStart"]), list_ids(move["overlappingJobs"])) == ("2027-03-02 09:00", [other_job["id"]])


def test_preview_moves_nothing(admin_client, job):
    preview_moves(admin_client)

    assert list_scheduled_starts(admin_client) == ["2027-03-01 09:00"]


def test_overlap_on_the_new_day_needs_confirmation(admin_client, job, schedule_job):
    schedule_job("2027-03-02 09:30")

    assert get_error(move_day(admin_client)) == (409, "job_overlap")


def test_confirmed_overlap_on_the_new_day_is_accepted(admin_client, job, schedule_job):
    schedule_job("2027-03-02 09:30")

    assert move_day(admin_client, confirmOverlap=True).status_code == 200


def test_existing_overlap_needs_no_second_confirmation(admin_client, job, schedule_job):
    schedule_job("2027-03-01 09:30", confirmOverlap=True)

    assert move_day(admin_client).status_code == 200


def test_move_to_the_same_day_is_refused(admin_client):
    assert move_day(admin_client, toDate="2027-03-01").status_code == 422


def test_assignee_gets_one_summary(admin_client, technician_client, job, schedule_job):
    schedule_job("2027-03-01 11:00")

    move_day(admin_client)

    assert list_notification_titles(technician_client) == ["2 jobs rescheduled", *["Job assigned to you"] * 2]


def test_customer_gets_one_message_for_several_jobs(admin_client, job, schedule_job, providers, drain_outbox):
    schedule_job("2027-03-01 11:00", customerId=job["customerId"])

    move_day(admin_client, notifyCustomers=True)
    drain_outbox()

    [email] = providers.email_sender.messages
    assert "March 2, 2027 at 9:00 AM" in email.body


def test_customers_get_no_message_by_default(admin_client, job, providers, drain_outbox):
    move_day(admin_client)
    drain_outbox()

    assert providers.email_sender.messages == []


def test_opted_out_customer_is_reported_as_unreached(admin_client, schedule_job):
    customer = create_customer(admin_client, messagesOptedOut=True)
    schedule_job(customerId=customer["id"])

    result = move_day(admin_client, notifyCustomers=True).json()

    assert (result["notifiedCustomers"], list_ids(result["unreachedCustomers"])) == ([], [customer["id"]])
