import pytest

from tests.factories import STROKES, build_line
from tests.jobs.support import (
    WEEKLY,
    cancel_job,
    get_job,
    list_ids,
    list_scheduled_days,
    list_scheduled_jobs,
    list_scheduled_starts,
    move_job,
    set_status,
)
from tests.local_times import to_utc
from tests.responses import get_error

FOUR_WEEKS = WEEKLY | {"occurrenceCount": 4}


@pytest.fixture
def occurrences(admin_client, schedule_job):
    """Mondays at 09:00: March 1, 8, 15 and 22."""
    schedule_job(recurrence=FOUR_WEEKS)
    return list_scheduled_jobs(admin_client)


def edit_this_and_later(client, job, local_time, recurrence=FOUR_WEEKS):
    slot = {"assigneeId": job["assigneeId"], "start": to_utc(local_time)}
    return client.put_json(f"/jobs/{job['id']}", title="Edited", slot=slot, recurrence=recurrence)


def change_recurrence(client, job, action):
    return client.post(f"/jobs/{job['id']}/recurrence/{action}", json={})


def test_edit_of_one_occurrence_leaves_the_others(admin_client, occurrences):
    admin_client.put_json(f"/jobs/{occurrences[1]['id']}", title="Edited")

    assert [job["title"] == "Edited" for job in list_scheduled_jobs(admin_client)] == [False, True, False, False]


def test_edit_applies_to_this_and_later_occurrences(admin_client, occurrences):
    edit_this_and_later(admin_client, occurrences[1], "2027-03-09 14:00")

    assert list_scheduled_starts(admin_client) == [
        "2027-03-01 09:00",
        "2027-03-09 14:00",
        "2027-03-16 14:00",
        "2027-03-23 14:00",
    ]


def test_edited_occurrences_keep_their_ids(admin_client, occurrences):
    edit_this_and_later(admin_client, occurrences[1], "2027-03-09 14:00")

    assert list_ids(list_scheduled_jobs(admin_client)) == list_ids(occurrences)


def test_new_interval_keeps_the_total_count(admin_client, occurrences):
    edit_this_and_later(admin_client, occurrences[1], "2027-03-08 09:00", FOUR_WEEKS | {"interval": 2})

    assert list_scheduled_days(admin_client) == ["03-01", "03-08", "03-22", "04-05"]


def test_lower_count_removes_the_last_occurrences(admin_client, occurrences):
    edit_this_and_later(admin_client, occurrences[1], "2027-03-08 09:00", WEEKLY | {"occurrenceCount": 3})

    assert list_scheduled_days(admin_client) == ["03-01", "03-08", "03-15"]


def test_edit_leaves_a_moved_occurrence_and_adds_none_to_its_week(admin_client, occurrences):
    move_job(admin_client, occurrences[2], "2027-03-19 11:00")

    edit_this_and_later(admin_client, occurrences[0], "2027-03-02 09:00", WEEKLY | {"untilDate": "2027-03-28"})

    assert list_scheduled_days(admin_client) == ["03-02", "03-09", "03-19", "03-23"]


def test_edit_leaves_a_started_occurrence(admin_client, occurrences):
    set_status(admin_client, occurrences[1], "in_progress")

    edit_this_and_later(admin_client, occurrences[0], "2027-03-01 14:00")

    job = get_job(admin_client, occurrences[1])
    assert (job["title"], job["start"]) == ("Leak repair", occurrences[1]["start"])


def test_skipped_week_stays_skipped_after_an_edit(admin_client, occurrences):
    cancel_job(admin_client, occurrences[2])

    edit_this_and_later(admin_client, occurrences[0], "2027-03-02 09:00")

    assert list_scheduled_days(admin_client) == ["03-02", "03-09", "03-23"]


def test_new_price_reaches_later_occurrences_without_their_own(admin_client, occurrences):
    admin_client.put_json(f"/jobs/{occurrences[3]['id']}/pricing", lineItems=[build_line(500)])
    admin_client.put_json(f"/jobs/{occurrences[1]['id']}/pricing", lineItems=[build_line(12_000)])

    admin_client.put_json(f"/jobs/{occurrences[1]['id']}/recurrence", recurrence=FOUR_WEEKS)

    assert [job["totalMinor"] for job in list_scheduled_jobs(admin_client)] == [10_000, 12_000, 12_000, 500]


@pytest.mark.parametrize("action", ["pause", "end"])
def test_stopped_recurrence_has_no_later_occurrences(admin_client, schedule_job, run_scan, set_clock, action):
    change_recurrence(admin_client, schedule_job(recurrence=WEEKLY), action)
    set_clock("2027-03-15 08:00")

    run_scan("recurring_jobs")

    assert list_scheduled_days(admin_client) == ["03-01"]


def test_edit_does_not_resume_a_paused_recurrence(admin_client, occurrences):
    change_recurrence(admin_client, occurrences[0], "pause")

    edit_this_and_later(admin_client, occurrences[0], "2027-03-01 14:00")

    assert list_scheduled_days(admin_client) == ["03-01"]


def test_resume_generates_the_remaining_occurrences(admin_client, occurrences, set_clock):
    change_recurrence(admin_client, occurrences[0], "pause")
    set_clock("2027-03-16 08:00")

    change_recurrence(admin_client, occurrences[0], "resume")

    assert list_scheduled_days(admin_client) == ["03-01", "03-22", "03-29", "04-05"]


def test_occurrence_removed_on_its_day_accepts_a_signature(admin_client, technician_client, occurrences, set_clock):
    set_clock("2027-03-08 09:30")
    change_recurrence(admin_client, occurrences[0], "pause")

    result = technician_client.post_json(f"/jobs/{occurrences[1]['id']}/signatures", signerName="Pat", strokes=STROKES)

    assert result["job"]["status"] == "cancelled"


def test_end_cancels_a_moved_occurrence(admin_client, occurrences):
    move_job(admin_client, occurrences[2], "2027-03-19 11:00")

    change_recurrence(admin_client, occurrences[0], "end")

    assert get_job(admin_client, occurrences[2])["status"] == "cancelled"


def test_ended_recurrence_cannot_resume(admin_client, occurrences):
    change_recurrence(admin_client, occurrences[0], "end")

    assert get_error(change_recurrence(admin_client, occurrences[0], "resume")) == (409, "recurrence_ended")


def test_single_job_cannot_pause(admin_client, job):
    assert get_error(change_recurrence(admin_client, job, "pause")) == (409, "job_not_recurring")


def test_deleting_customer_ends_their_recurrence(admin_client, schedule_job, run_scan, set_clock):
    admin_client.delete(f"/customers/{schedule_job(recurrence=WEEKLY)['customerId']}")
    set_clock("2027-03-15 08:00")

    run_scan("recurring_jobs")

    assert list_scheduled_jobs(admin_client) == []
