import pytest

from tests.concurrency import run_concurrently
from tests.factories import create_job
from tests.jobs.support import (
    cancel_job,
    get_job,
    list_ids,
    list_scheduled_jobs,
    list_scheduled_starts,
    move_job,
    set_status,
)
from tests.local_times import to_utc
from tests.responses import get_error


def reschedule_jobs(client, *moves, **fields):
    body = {"moves": [{"jobId": job["id"], "start": to_utc(local_time)} for job, local_time in moves]}
    return client.post("/schedule/reschedule", json=body | fields)


def test_assignee_and_start_schedule_a_job(admin_client, technician_id):
    response = move_job(admin_client, create_job(admin_client), "2027-03-02 09:00", assigneeId=technician_id)

    assert (response.json()["status"], response.json()["assigneeId"]) == ("scheduled", technician_id)


def test_empty_slot_unschedules_a_job(admin_client, job):
    updated = admin_client.put_json(f"/jobs/{job['id']}/slot", assigneeId=None, start=None)

    assert (updated["status"], updated["assigneeId"], updated["start"]) == ("unscheduled", None, None)


def test_move_keeps_the_duration(admin_client, schedule_job):
    assert move_job(admin_client, schedule_job(durationMin=135), "2027-03-02 09:00").json()["durationMin"] == 135


def test_moved_en_route_job_is_scheduled_again(admin_client, job):
    admin_client.post_json(f"/jobs/{job['id']}/on-my-way")

    assert move_job(admin_client, job, "2027-03-02 09:00").json()["status"] == "scheduled"


def test_started_job_cannot_move(admin_client, job):
    set_status(admin_client, job, "in_progress")

    assert get_error(move_job(admin_client, job, "2027-03-02 09:00")) == (409, "job_started")


def test_technician_cannot_move_a_job(technician_client, job):
    assert move_job(technician_client, job, "2027-03-02 09:00").status_code == 403


def test_overlap_names_the_other_job(admin_client, job, schedule_job):
    response = move_job(admin_client, schedule_job("2027-03-01 14:00"), "2027-03-01 09:30")

    assert get_error(response) == (409, "job_overlap")
    assert list_ids(response.json()["details"]["jobs"]) == [job["id"]]


def test_confirmed_overlap_is_saved(admin_client, job, schedule_job):
    move_job(admin_client, schedule_job("2027-03-01 14:00"), "2027-03-01 09:30", confirmOverlap=True)

    assert list_scheduled_starts(admin_client) == ["2027-03-01 09:00", "2027-03-01 09:30"]


@pytest.mark.parametrize(
    ("start_time", "status_code"), [("08:00", 200), ("08:01", 409), ("09:59", 409), ("10:00", 200)]
)
def test_overlap_uses_half_open_intervals(admin_client, job, schedule_job, start_time, status_code):
    response = move_job(admin_client, schedule_job("2027-03-01 14:00"), f"2027-03-01 {start_time}")

    assert response.status_code == status_code


def test_job_does_not_overlap_its_own_previous_slot(admin_client, job):
    assert move_job(admin_client, job, "2027-03-01 09:15").status_code == 200


def test_overlap_ignores_cancelled_jobs(admin_client, job, schedule_job):
    cancel_job(admin_client, job)

    assert schedule_job("2027-03-01 09:00")["status"] == "scheduled"


def test_overlap_ignores_other_assignees(job, schedule_job, colleague_client):
    assert schedule_job("2027-03-01 09:00", assigneeId=colleague_client.get_member_id())["status"] == "scheduled"


def test_overlap_counts_elapsed_time_across_a_clock_change(admin_client, job, schedule_job):
    schedule_job("2027-03-14 01:30")

    assert get_error(move_job(admin_client, job, "2027-03-14 03:15")) == (409, "job_overlap")


def test_one_of_concurrent_moves_into_a_slot_succeeds(admin_client, schedule_job):
    jobs = [schedule_job(f"2027-03-0{day} 09:00") for day in (1, 2, 3, 4)]

    responses = run_concurrently(*(lambda job=job: move_job(admin_client, job, "2027-03-05 09:00") for job in jobs))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_batch_swaps_two_jobs(admin_client, job, schedule_job):
    second_job = schedule_job("2027-03-01 10:00")

    reschedule_jobs(admin_client, (job, "2027-03-01 10:00"), (second_job, "2027-03-01 09:00"))

    assert list_ids(list_scheduled_jobs(admin_client)) == [second_job["id"], job["id"]]


def test_batch_compares_its_jobs_at_their_new_times(admin_client, job, schedule_job):
    second_job = schedule_job("2027-03-01 10:00")

    response = reschedule_jobs(admin_client, (job, "2027-03-01 13:00"), (second_job, "2027-03-01 13:30"))

    assert get_error(response) == (409, "job_overlap")


def test_refused_batch_moves_no_job(admin_client, job, schedule_job):
    second_job = schedule_job("2027-03-01 10:00")
    schedule_job("2027-03-01 15:00")

    reschedule_jobs(admin_client, (job, "2027-03-01 12:00"), (second_job, "2027-03-01 15:00"))

    assert get_job(admin_client, job)["start"] == job["start"]


def test_batch_refuses_a_repeated_job(admin_client, job):
    assert reschedule_jobs(admin_client, (job, "2027-03-01 12:00"), (job, "2027-03-01 15:00")).status_code == 422
