import pytest

from tests.factories import create_job
from tests.jobs.support import cancel_job, complete_job, set_status
from tests.local_times import to_local, to_utc
from tests.responses import get_error


def test_starting_an_unscheduled_job_schedules_it_now_for_the_actor(admin_client):
    job = set_status(admin_client, create_job(admin_client), "in_progress")

    assert (job["status"], job["assigneeId"]) == ("in_progress", admin_client.get_member_id())
    assert to_local(job["start"]) == "2027-03-01 08:00"


def test_starting_an_unscheduled_job_keeps_its_assignee(admin_client, technician_id):
    job = set_status(admin_client, create_job(admin_client, assigneeId=technician_id), "in_progress")

    assert job["assigneeId"] == technician_id


def test_job_completed_offline_keeps_the_time_of_the_work(technician_client, job, set_clock):
    set_clock("2027-03-02 07:00")

    set_status(technician_client, job, "in_progress", occurredAt=to_utc("2027-03-01 09:05"))
    completed = set_status(technician_client, job, "completed", occurredAt=to_utc("2027-03-01 10:10"))

    assert to_local(completed["completedAt"]) == "2027-03-01 10:10"


@pytest.mark.parametrize(
    ("reported_time", "expected_time"),
    [("2020-01-01 12:00", "2027-03-01 08:00"), ("2030-01-01 12:00", "2027-03-02 07:00")],
    ids=["before creation", "after now"],
)
def test_reported_start_is_clamped(technician_client, job, set_clock, reported_time, expected_time):
    set_clock("2027-03-02 07:00")

    started = set_status(technician_client, job, "in_progress", occurredAt=to_utc(reported_time))

    assert to_local(started["startedAt"]) == expected_time


def test_completion_is_never_before_the_start(technician_client, job, set_clock):
    set_clock("2027-03-01 11:00")
    set_status(technician_client, job, "in_progress")

    completed = set_status(technician_client, job, "completed", occurredAt=to_utc("2027-03-01 10:00"))

    assert completed["completedAt"] == completed["startedAt"]


def test_repeating_the_current_status_changes_nothing(technician_client, job, set_clock):
    completed = complete_job(technician_client, job)
    set_clock("2027-03-02 07:00")

    assert set_status(technician_client, job, "completed") == completed


def test_cancelled_job_cannot_start(admin_client, technician_client, job):
    cancel_job(admin_client, job)

    response = technician_client.post(f"/jobs/{job['id']}/status", json={"status": "in_progress"})

    assert get_error(response) == (409, "invalid_job_transition")


def test_timeline_dates_a_job_by_its_completion(admin_client, schedule_job):
    job = complete_job(admin_client, schedule_job("2027-03-05 09:00"))

    [entry] = admin_client.get_json(f"/customers/{job['customerId']}/timeline")["items"]

    assert entry["occurredAt"] == job["completedAt"]
