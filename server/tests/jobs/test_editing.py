from tests.factories import create_customer, create_job
from tests.jobs.support import cancel_job, complete_job, get_job, set_status
from tests.responses import get_error


def test_edit_changes_title_and_address(admin_client):
    customer = create_customer(admin_client, addresses=[{"line": "1 First Street"}, {"line": "2 Second Street"}])
    job = create_job(admin_client, customerId=customer["id"])

    updated = admin_client.put_json(f"/jobs/{job['id']}", title="Repipe", addressId=customer["addresses"][1]["id"])

    assert (updated["title"], updated["address"]["line"]) == ("Repipe", "2 Second Street")


def test_edit_without_slot_keeps_the_schedule(admin_client, job):
    updated = admin_client.put_json(f"/jobs/{job['id']}", title="Repipe")

    assert (updated["status"], updated["start"]) == ("scheduled", job["start"])


def test_edit_refuses_address_of_another_customer(admin_client, job):
    address = create_customer(admin_client)["addresses"][0]

    response = admin_client.put(f"/jobs/{job['id']}", json={"title": "Repipe", "addressId": address["id"]})

    assert response.status_code == 404


def test_started_job_can_change_its_duration(admin_client, job):
    set_status(admin_client, job, "in_progress")
    slot = {"assigneeId": job["assigneeId"], "start": job["start"], "durationMin": 150}

    updated = admin_client.put_json(f"/jobs/{job['id']}", title=job["title"], slot=slot)

    assert (updated["status"], updated["durationMin"]) == ("in_progress", 150)


def test_cancelled_job_cannot_be_edited(admin_client, job):
    cancel_job(admin_client, job)

    assert get_error(admin_client.put(f"/jobs/{job['id']}", json={"title": "Repipe"})) == (409, "job_cancelled")


def test_completed_job_cannot_be_cancelled(admin_client, job):
    complete_job(admin_client, job)

    assert get_error(admin_client.post(f"/jobs/{job['id']}/cancel")) == (409, "invalid_job_transition")


def test_technician_cannot_cancel(technician_client, job):
    assert technician_client.post(f"/jobs/{job['id']}/cancel").status_code == 403


def test_deleting_customer_cancels_only_unstarted_jobs(admin_client, job):
    started_job = set_status(admin_client, create_job(admin_client, customerId=job["customerId"]), "in_progress")

    admin_client.delete(f"/customers/{job['customerId']}")

    assert [get_job(admin_client, item)["status"] for item in (job, started_job)] == ["cancelled", "in_progress"]
