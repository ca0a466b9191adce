import pytest


def write_notes(client, job, notes, base_notes=""):
    return client.put_json(f"/jobs/{job['id']}/notes", notes=notes, baseNotes=base_notes)


@pytest.fixture
def overwritten_job(admin_client, technician_client, job):
    write_notes(admin_client, job, "Gate code 4410")
    return write_notes(technician_client, job, "Replaced the valve")


def test_last_write_wins(overwritten_job):
    assert overwritten_job["notes"] == "Replaced the valve"


def test_conflict_keeps_the_overwritten_notes_and_their_author(overwritten_job):
    [conflict] = overwritten_job["noteConflicts"]

    assert (conflict["overwrittenNotes"], conflict["author"]["name"]) == ("Gate code 4410", "Dana Owner")


def test_edit_of_the_current_notes_is_no_conflict(admin_client, technician_client, job):
    write_notes(admin_client, job, "Gate code 4410")

    assert write_notes(technician_client, job, "Gate code 5521", "Gate code 4410")["noteConflicts"] == []


def test_identical_notes_are_no_conflict(technician_client, job):
    write_notes(technician_client, job, "Replaced the valve")

    assert write_notes(technician_client, job, "Replaced the valve")["noteConflicts"] == []


def test_dismissed_conflict_leaves_the_job(technician_client, overwritten_job):
    response = technician_client.delete(f"/note-conflicts/{overwritten_job['noteConflicts'][0]['id']}")

    assert response.json()["noteConflicts"] == []


def test_colleague_cannot_dismiss_a_conflict(colleague_client, overwritten_job):
    assert colleague_client.delete(f"/note-conflicts/{overwritten_job['noteConflicts'][0]['id']}").status_code == 404
