from tests.jobs.support import WEEKLY, cancel_job, move_job, reassign_job
from tests.queries import list_notification_titles, list_notifications


def test_assignment_notification_describes_the_job(technician_client, job):
    [notification] = list_notifications(technician_client)

    assert notification["body"] == "Leak repair · Maple Street Bakery · March 1, 2027 at 9:00 AM"


def test_assignment_notification_opens_the_job(technician_client, job):
    [notification] = list_notifications(technician_client)

    assert (notification["targetType"], notification["targetId"]) == ("job", job["id"])


def test_move_notifies_the_assignee(admin_client, technician_client, job):
    move_job(admin_client, job, "2027-03-02 09:00")

    assert list_notification_titles(technician_client) == ["Job rescheduled", "Job assigned to you"]


def test_reassignment_notifies_both_members(admin_client, technician_client, colleague_client, job):
    reassign_job(admin_client, job, colleague_client)

    assert list_notification_titles(technician_client)[0] == "Job taken off your schedule"
    assert list_notification_titles(colleague_client) == ["Job assigned to you"]


def test_repeated_cancellation_notifies_once(admin_client, technician_client, job):
    cancel_job(admin_client, job)
    cancel_job(admin_client, job)

    assert list_notification_titles(technician_client) == ["Job cancelled", "Job assigned to you"]


def test_unchanged_slot_notifies_nobody(admin_client, technician_client, job):
    move_job(admin_client, job, "2027-03-01 09:00")

    assert list_notification_titles(technician_client) == ["Job assigned to you"]


def test_actor_is_not_notified(admin_client, schedule_job):
    schedule_job(assigneeId=admin_client.get_member_id())

    assert list_notifications(admin_client) == []


def test_new_recurrence_sends_one_summary(technician_client, schedule_job):
    schedule_job(recurrence=WEEKLY | {"occurrenceCount": 4})

    assert list_notification_titles(technician_client) == ["4 jobs assigned to you"]
