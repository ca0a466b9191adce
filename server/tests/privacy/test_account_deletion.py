from tests.database_search import list_tables_containing
from tests.factories import PASSWORD, create_job, create_user_client
from tests.responses import get_error


def delete_account(client, password=PASSWORD):
    return client.post("/me/delete", json={"password": password})


def test_deletion_needs_password(technician_client):
    assert get_error(delete_account(technician_client, "wrong password")) == (422, "incorrect_password")


def test_last_admin_cannot_delete_account(admin_client):
    assert get_error(delete_account(admin_client)) == (409, "last_admin")


def test_user_without_business_can_delete_account(app):
    client = create_user_client(app)

    delete_account(client)

    assert client.get("/me").status_code == 401


def test_deletion_removes_name_and_contact_details(admin_client, technician_client, providers, session_factory):
    providers.push_sender = None
    email = technician_client.get_json("/me")["user"]["email"]
    profile = {"name": "Sam Rivera", "phone": "+12025550170"}
    technician_client.put("/me/profile", json=profile, headers={"Idempotency-Key": "key"})
    create_job(admin_client, assigneeId=technician_client.get_member_id())

    delete_account(technician_client)

    assert list_tables_containing(session_factory, email, *profile.values()) == []


def test_completed_job_keeps_anonymous_assignee(admin_client, technician_client):
    job = create_job(admin_client, assigneeId=technician_client.get_member_id(), start="2031-03-03T15:00:00Z")
    for status in ("in_progress", "completed"):
        technician_client.post_json(f"/jobs/{job['id']}/status", status=status)

    delete_account(technician_client)

    assert admin_client.get_json(f"/jobs/{job['id']}")["assignee"]["name"] == "Former team member"
