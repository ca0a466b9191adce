from io import BytesIO

import pytest
from PIL import Image

from tests.concurrency import run_concurrently
from tests.factories import STROKES, encode_image
from tests.jobs.support import cancel_job, get_job, list_ids, reassign_job
from tests.local_times import to_local, to_utc
from tests.responses import get_error


def upload_photo(client, job, content=None, **fields):
    return client.post(f"/jobs/{job['id']}/photos", files={"file": content or encode_image()}, data=fields)


def sign_job(client, job, **fields):
    return client.post(f"/jobs/{job['id']}/signatures", json={"signerName": "Pat", "strokes": STROKES} | fields)


@pytest.fixture(params=["photos", "signatures"])
def collection(request):
    return request.param


@pytest.fixture
def add_attachment(collection):
    return {"photos": upload_photo, "signatures": sign_job}[collection]


@pytest.fixture
def photo(technician_client, job):
    return upload_photo(technician_client, job, encode_image((3000, 1500))).json()["job"]["photos"][0]


def test_attachment_keeps_its_client_id(technician_client, job, collection, add_attachment):
    result = add_attachment(technician_client, job, clientId="local-1").json()

    assert [item["clientId"] for item in result["job"][collection]] == ["local-1"]


def test_repeated_client_id_is_saved_once(technician_client, job, collection, add_attachment):
    responses = run_concurrently(*[lambda: add_attachment(technician_client, job, clientId="local-1")] * 2)

    [attachment] = get_job(technician_client, job)[collection]
    assert [response.json()["id"] for response in responses] == [attachment["id"]] * 2


def test_attachment_survives_reassignment(admin_client, technician_client, job, collection, add_attachment):
    reassign_job(admin_client, job, admin_client)

    result = add_attachment(technician_client, job).json()

    assert list_ids(get_job(admin_client, job)[collection]) == [result["id"]]


def test_former_assignee_receives_nothing_of_the_job(admin_client, technician_client, job, add_attachment):
    reassign_job(admin_client, job, admin_client)

    result = add_attachment(technician_client, job, clientId="local-1").json()

    assert result == {"id": result["id"], "clientId": "local-1", "job": None}


def test_cancelled_job_accepts_an_attachment(admin_client, technician_client, job, add_attachment):
    cancel_job(admin_client, job)

    assert add_attachment(technician_client, job).status_code == 201


def test_colleague_cannot_add_an_attachment(colleague_client, job, add_attachment):
    assert add_attachment(colleague_client, job).status_code == 404


def test_signature_keeps_the_time_of_signing(technician_client, job, set_clock):
    set_clock("2027-03-02 07:00")

    result = sign_job(technician_client, job, occurredAt=to_utc("2027-03-01 10:10")).json()

    assert to_local(result["job"]["signatures"][0]["signedAt"]) == "2027-03-01 10:10"


def test_job_lists_its_photo_urls(technician_client, job, photo):
    assert get_job(technician_client, job)["photoUrls"] == [photo["imageUrl"]]


@pytest.mark.parametrize(("url_field", "expected_size"), [("imageUrl", (2048, 1024)), ("thumbnailUrl", (400, 200))])
def test_photo_is_served_resized(technician_client, photo, url_field, expected_size):
    response = technician_client.get(f"http://testserver{photo[url_field]}")

    assert Image.open(BytesIO(response.content)).size == expected_size


@pytest.mark.parametrize("url_field", ["imageUrl", "thumbnailUrl"])
def test_former_assignee_cannot_read_a_photo(admin_client, technician_client, job, photo, url_field):
    reassign_job(admin_client, job, admin_client)

    assert technician_client.get(f"http://testserver{photo[url_field]}").status_code == 404


def test_upload_refuses_a_file_that_is_no_image(technician_client, job):
    assert get_error(upload_photo(technician_client, job, b"<html></html>")) == (422, "invalid_image")


def test_deleted_photo_leaves_the_job(technician_client, photo):
    assert technician_client.delete(f"/photos/{photo['id']}").json()["photos"] == []


def test_deleted_photo_leaves_no_files(technician_client, photo, settings, drain_outbox):
    technician_client.delete(f"/photos/{photo['id']}")
    drain_outbox()

    business_directory = settings.storage_directory / technician_client.get_json("/me")["business"]["id"]
    assert list(business_directory.iterdir()) == []
