import pytest

from tests.concurrency import run_concurrently
from tests.factories import create_job
from tests.jobs.support import (
    WEEKLY,
    complete_job,
    get_job,
    list_ids,
    list_jobs,
    list_scheduled_days,
    list_scheduled_jobs,
    list_scheduled_starts,
)
from tests.responses import get_error


def set_recurrence(client, job, recurrence=WEEKLY):
    return client.put(f"/jobs/{job['id']}/recurrence", json={"recurrence": recurrence})


@pytest.mark.parametrize(
    ("recurrence", "expected_days"),
    [
        ({"frequency": "weekly"}, ["03-01", "03-08", "03-15", "03-22"]),
        ({"frequency": "weekly", "interval": 2, "weekdays": [1, 4]}, ["03-01", "03-04", "03-15", "03-18"]),
        ({"frequency": "weekly", "weekdays": [7]}, ["03-02", "03-07", "03-14", "03-21"]),
        ({"frequency": "monthly_by_date"}, ["03-05", "04-05", "05-05", "06-05"]),
        ({"frequency": "monthly_by_weekday"}, ["03-09", "04-13", "05-11", "06-08"]),
        ({"frequency": "monthly_by_weekday"}, ["03-30", "04-27", "05-25", "06-29"]),
    ],
    ids=["weekly", "two days a fortnight", "first job off the rule", "by date", "second Tuesday", "last Tuesday"],
)
def test_rule_generates_its_dates_at_once(admin_client, schedule_job, recurrence, expected_days):
    schedule_job(f"2027-{expected_days[0]} 09:00", recurrence=recurrence | {"occurrenceCount": 4})

    assert list_scheduled_days(admin_client) == expected_days


def test_31st_falls_on_the_last_day_of_a_short_month(admin_client, schedule_job, set_clock):
    set_clock("2027-01-30 08:00")

    schedule_job("2027-01-31 09:00", recurrence={"frequency": "monthly_by_date"})

    assert list_scheduled_days(admin_client) == ["01-31", "02-28", "03-31", "04-30"]


def test_until_date_is_inclusive(admin_client, schedule_job):
    schedule_job(recurrence=WEEKLY | {"untilDate": "2027-03-15"})

    assert list_scheduled_days(admin_client) == ["03-01", "03-08", "03-15"]


@pytest.mark.parametrize("days", [("2027-03-08", "2027-03-15"), ("2027-11-01", "2027-11-08")])
def test_local_time_is_kept_across_a_clock_change(admin_client, schedule_job, days):
    schedule_job(f"{days[0]} 09:00", recurrence=WEEKLY | {"occurrenceCount": 2})

    assert list_scheduled_starts(admin_client) == [f"{day} 09:00" for day in days]


def test_occurrence_copies_the_job(admin_client, schedule_job):
    job = schedule_job(recurrence=WEEKLY, notes="Side gate", discountMinor=500, durationMin=45)

    occurrence = get_job(admin_client, list_scheduled_jobs(admin_client)[1])

    fields = ("title", "notes", "address", "assigneeId", "durationMin", "totalMinor", "recurrence")
    assert [occurrence[field] for field in fields] == [job[field] for field in fields]


def test_summary_says_how_the_job_repeats(admin_client, schedule_job):
    schedule_job(recurrence=WEEKLY | {"interval": 2})

    recurrence = list_scheduled_jobs(admin_client)[0]["recurrence"]

    assert (recurrence["frequency"], recurrence["interval"], recurrence["weekdays"]) == ("weekly", 2, [1])


def test_completed_job_repeats_only_in_the_future(admin_client, job, set_clock):
    complete_job(admin_client, job)
    set_clock("2027-03-16 08:00")

    set_recurrence(admin_client, job)

    assert list_scheduled_days(admin_client)[0] == "03-22"


def test_job_without_start_cannot_repeat(admin_client):
    assert get_error(set_recurrence(admin_client, create_job(admin_client))) == (422, "job_start_required")


def test_recurrence_cannot_end_before_its_job(admin_client, job):
    response = set_recurrence(admin_client, job, WEEKLY | {"untilDate": "2027-02-28"})

    assert get_error(response) == (422, "recurrence_ends_before_start")


def test_overlapping_occurrence_names_the_other_job(admin_client, job, schedule_job):
    other_job = schedule_job("2027-03-15 09:30")

    assert list_ids(set_recurrence(admin_client, job).json()["details"]["jobs"]) == [other_job["id"]]


def test_concurrent_scans_generate_each_occurrence_once(admin_client, schedule_job, run_scan, set_clock):
    schedule_job(recurrence=WEEKLY)
    initial_days = list_scheduled_days(admin_client)
    set_clock("2027-03-15 08:00")

    run_concurrently(*[lambda: run_scan("recurring_jobs")] * 4)
    run_scan("recurring_jobs")

    assert list_scheduled_days(admin_client) == [*initial_days, "06-14", "06-21"]


def test_scan_stops_at_the_occurrence_count(admin_client, schedule_job, run_scan, set_clock):
    schedule_job(recurrence=WEEKLY | {"occurrenceCount": 16})
    set_clock("2027-03-22 08:00")

    run_scan("recurring_jobs")

    assert len(list_scheduled_jobs(admin_client)) == 16


def test_removed_member_gets_no_further_occurrences(admin_client, technician_id, schedule_job, run_scan, set_clock):
    schedule_job(recurrence=WEEKLY)
    admin_client.delete(f"/members/{technician_id}").raise_for_status()
    set_clock("2027-03-15 08:00")

    run_scan("recurring_jobs")

    assert list_jobs(admin_client, assigneeId=technician_id) == []


def test_timeline_shows_only_the_next_occurrence(admin_client, schedule_job):
    job = schedule_job(recurrence=WEEKLY)

    assert list_ids(admin_client.get_json(f"/customers/{job['customerId']}/timeline")["items"]) == [job["id"]]
