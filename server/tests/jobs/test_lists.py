import pytest

from tests.factories import STROKES, create_job, encode_image
from tests.jobs.support import WEEKLY, cancel_job, get_job, list_ids, list_jobs, list_scheduled_jobs


@pytest.mark.parametrize(
    ("previous_day", "day", "next_day"),
    [("2027-03-13", "2027-03-14", "2027-03-15"), ("2027-11-06", "2027-11-07", "2027-11-08")],
    ids=["23 hours", "25 hours"],
)
def test_day_with_clock_change_runs_from_midnight_to_midnight(admin_client, schedule_job, previous_day, day, next_day):
    starts = (f"{previous_day} 23:59", f"{day} 00:00", f"{day} 23:59", f"{next_day} 00:00")
    jobs = [schedule_job(start, durationMin=1) for start in starts]

    assert list_ids(list_jobs(admin_client, fromDate=day, toDate=day)) == list_ids(jobs[1:3])


@pytest.mark.parametrize("day", ["2027-03-01", "2027-03-02"])
def test_overnight_job_is_listed_on_both_days(admin_client, schedule_job, day):
    job = schedule_job("2027-03-01 23:30")

    assert list_ids(list_jobs(admin_client, fromDate=day, toDate=day, includeOvernight=True)) == [job["id"]]


def test_job_ending_at_midnight_is_not_listed_on_the_next_day(admin_client, schedule_job):
    schedule_job("2027-03-01 23:00")

    assert list_jobs(admin_client, fromDate="2027-03-02", includeOvernight=True) == []


def test_list_filters_by_several_statuses(admin_client, job):
    create_job(admin_client)
    cancelled_job = cancel_job(admin_client, create_job(admin_client))

    assert list_ids(list_jobs(admin_client, status=["scheduled", "cancelled"])) == [cancelled_job["id"], job["id"]]


def test_paused_filter_lists_last_job_of_each_paused_recurrence(admin_client, schedule_job):
    schedule_job(recurrence=WEEKLY)
    second_job = list_scheduled_jobs(admin_client)[1]
    schedule_job("2027-03-02 09:00", recurrence=WEEKLY)

    admin_client.post_json(f"/jobs/{second_job['id']}/recurrence/pause")

    assert list_ids(list_jobs(admin_client, paused=True)) == [second_job["id"]]


def test_list_can_omit_occurrences_after_the_next_one(admin_client, schedule_job):
    job = schedule_job(recurrence=WEEKLY)

    assert list_ids(list_jobs(admin_client, omitLaterOccurrences=True)) == [job["id"]]


def test_list_filters_by_assignee(admin_client, job, schedule_job):
    schedule_job(assigneeId=admin_client.get_member_id())

    assert list_ids(list_jobs(admin_client, assigneeId=job["assigneeId"])) == [job["id"]]


@pytest.mark.parametrize("path", ["/jobs", "/job-details"])
def test_technician_cannot_list_jobs_of_a_colleague(colleague_client, job, path):
    assert colleague_client.get_json(f"{path}?assigneeId={job['assigneeId']}")["items"] == []


def add_every_detail(client, job):
    path = f"/jobs/{job['id']}"
    client.post_json(f"{path}/on-my-way")
    client.post_json(f"{path}/signatures", signerName="Pat", strokes=STROKES)
    client.post(f"{path}/photos", files={"file": encode_image()}).raise_for_status()
    client.put_json(f"{path}/notes", notes="First", baseNotes="")
    client.put_json(f"{path}/notes", notes="Second", baseNotes="")
    client.post_json(f"{path}/invoice")


def test_detail_list_matches_the_single_job_response(technician_client, job):
    add_every_detail(technician_client, job)

    assert technician_client.get_json("/job-details?fromDate=2027-03-01")["items"] == [get_job(technician_client, job)]


def test_detail_list_has_a_constant_query_count(admin_client, executed_statements, job, schedule_job):
    add_every_detail(admin_client, job)
    executed_statements.clear()
    admin_client.get_json("/job-details")
    expected_count = len(executed_statements)
    for day in (2, 3, 4):
        add_every_detail(admin_client, schedule_job(f"2027-03-0{day} 09:00", recurrence={"frequency": "weekly"}))
    executed_statements.clear()

    admin_client.get_json("/job-details")

    assert len(executed_statements) == expected_count
