import pytest

from dev.api_client import sign_in
from tests.factories import PASSWORD, create_job
from tests.queries import list_notifications

PUSH_TOKEN = "device-token"


@pytest.fixture
def assign_job(admin_client, technician_client):
    member_id = technician_client.get_member_id()
    technician_client.put_json("/me/push-token", pushToken=PUSH_TOKEN)
    return lambda: create_job(admin_client, assigneeId=member_id, start="2031-03-03T15:00:00Z", confirmOverlap=True)


@pytest.fixture
def deliver_pushes(providers, drain_outbox):
    def drain_and_list_pushes():
        drain_outbox()
        return providers.push_sender.messages

    return drain_and_list_pushes


def count_unread(client):
    return client.get_json("/notifications/unread-count")["unreadCount"]


def test_push_goes_to_registered_token(assign_job, deliver_pushes):
    job = assign_job()

    assert [(push.to, push.data["targetId"]) for push in deliver_pushes()] == [(PUSH_TOKEN, job["id"])]


def test_token_moves_to_last_member_who_registered_it(admin_client, assign_job, deliver_pushes):
    admin_client.put_json("/me/push-token", pushToken=PUSH_TOKEN)
    assign_job()

    assert deliver_pushes() == []


def test_queued_push_is_dropped_when_token_moves(admin_client, assign_job, deliver_pushes):
    assign_job()
    admin_client.put_json("/me/push-token", pushToken=PUSH_TOKEN)

    assert deliver_pushes() == []


def test_sign_out_clears_token(technician_client, assign_job, deliver_pushes):
    technician_client.post_json("/auth/sign-out")
    assign_job()

    assert deliver_pushes() == []


def test_sign_out_on_another_device_keeps_token(app, technician_client, assign_job, deliver_pushes):
    sign_in(app, technician_client.get_json("/me")["user"]["email"], PASSWORD).post_json("/auth/sign-out")
    assign_job()

    assert len(deliver_pushes()) == 1


def test_list_is_newest_first(technician_client, assign_job):
    first_job, second_job = assign_job(), assign_job()

    assert [item["targetId"] for item in list_notifications(technician_client)] == [second_job["id"], first_job["id"]]


def test_marking_one_read_leaves_others_unread(technician_client, assign_job):
    assign_job()
    assign_job()

    technician_client.post_json(f"/notifications/{list_notifications(technician_client)[0]['id']}/read")

    assert count_unread(technician_client) == 1


def test_marking_all_read_clears_count(technician_client, assign_job):
    assign_job()

    technician_client.post_json("/notifications/read")

    assert count_unread(technician_client) == 0


def test_notification_of_another_member_is_not_found(admin_client, technician_client, assign_job):
    assign_job()

    assert admin_client.post(f"/notifications/{list_notifications(technician_client)[0]['id']}/read").status_code == 404
