from dayrig.domain.permissions import Role
from tests.concurrency import run_concurrently
from tests.factories import create_job, create_staff_client
from tests.responses import get_error

START = "2031-03-03T15:00:00Z"


def list_member_values(client, field, query=""):
    return [member[field] for member in client.get_json(f"/members{query}")["items"]]


def test_list_counts_open_jobs(admin_client, technician_client):
    create_job(admin_client, assigneeId=technician_client.get_member_id(), start=START)

    assert list_member_values(admin_client, "openJobCount") == [0, 1]


def test_only_office_roles_list_members(dispatcher_client, technician_client):
    assert [client.get("/members").status_code for client in (dispatcher_client, technician_client)] == [200, 403]


def test_removed_member_is_listed_only_on_request(admin_client, technician_client):
    admin_client.delete(f"/members/{technician_client.get_member_id()}")

    assert list_member_values(admin_client, "active") == [True]
    assert list_member_values(admin_client, "active", "?includeRemoved=true") == [True, False]


def test_role_change_applies_to_next_call(admin_client, dispatcher_client):
    admin_client.put_json(f"/members/{dispatcher_client.get_member_id()}/role", role="technician")

    assert dispatcher_client.get("/members").status_code == 403


def test_dispatcher_cannot_change_own_role(dispatcher_client):
    response = dispatcher_client.put(f"/members/{dispatcher_client.get_member_id()}/role", json={"role": "admin"})

    assert response.status_code == 403


def test_removed_member_is_unauthenticated(admin_client, technician_client):
    admin_client.delete(f"/members/{technician_client.get_member_id()}")

    assert technician_client.get("/jobs").status_code == 401


def test_removal_unassigns_open_job(admin_client, technician_client):
    member_id = technician_client.get_member_id()
    job_id = create_job(admin_client, assigneeId=member_id, start=START)["id"]

    admin_client.delete(f"/members/{member_id}")

    job = admin_client.get_json(f"/jobs/{job_id}")
    assert (job["status"], job["assigneeId"]) == ("unscheduled", None)


def test_move_concurrent_with_removal_leaves_job_unassigned(admin_client, dispatcher_client, technician_client):
    member_id = technician_client.get_member_id()
    job_id = create_job(admin_client, assigneeId=member_id)["id"]

    run_concurrently(
        lambda: admin_client.delete(f"/members/{member_id}"),
        lambda: dispatcher_client.put(f"/jobs/{job_id}/slot", json={"assigneeId": member_id, "start": START}),
    )

    assert admin_client.get_json(f"/jobs/{job_id}")["assigneeId"] is None


def test_last_admin_cannot_be_removed(admin_client):
    assert get_error(admin_client.delete(f"/members/{admin_client.get_member_id()}")) == (409, "last_admin")


def test_last_admin_cannot_be_demoted(admin_client):
    response = admin_client.put(f"/members/{admin_client.get_member_id()}/role", json={"role": "dispatcher"})

    assert get_error(response) == (409, "last_admin")


def test_one_of_two_concurrently_leaving_admins_stays(admin_client):
    second_admin = create_staff_client(admin_client, Role.ADMIN)
    first_id, second_id = admin_client.get_member_id(), second_admin.get_member_id()

    responses = run_concurrently(
        lambda: admin_client.delete(f"/members/{first_id}"), lambda: second_admin.delete(f"/members/{second_id}")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_member_edits_own_name_and_phone(technician_client):
    technician_client.put_json("/me/profile", name="Sam Rivera", phone="(202) 555-0170")

    member = technician_client.get_json("/me")["member"]
    assert (member["name"], member["phone"]) == ("Sam Rivera", "+12025550170")


def test_invalid_own_phone_is_refused(technician_client):
    response = technician_client.put("/me/profile", json={"name": "Sam", "phone": "12"})

    assert get_error(response) == (422, "invalid_phone")
