from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from dayrig.domain.limits import MEBIBYTE
from tests.responses import get_error, list_error_fields


def test_health_reports_reachable_database(anonymous_client):
    assert anonymous_client.get("http://testserver/health").status_code == 200


def test_failed_commit_is_not_acknowledged(admin_client, session_factory):
    def fail_commit(session):
        raise OperationalError("COMMIT", None, ConnectionResetError())

    event.listen(session_factory, "before_commit", fail_commit, once=True)

    assert get_error(admin_client.post("/customers", json={"name": "Pat"})) == (503, "database_unavailable")


def test_oversized_json_body_names_limit(admin_client):
    response = admin_client.post("/customers", json={"name": "x" * MEBIBYTE})

    assert (response.status_code, response.json()["details"]) == (413, {"limitMib": 1})


def test_oversized_upload_names_limit(admin_client):
    response = admin_client.put("/business/logo", files={"file": bytes(15 * MEBIBYTE + 1)})

    assert (response.status_code, response.json()["details"]) == (413, {"limitMib": 15})


def test_unknown_field_is_refused(admin_client):
    assert list_error_fields(admin_client.post("/customers", json={"name": "Pat", "phoneNumber": "1"})) == [
        "phoneNumber"
    ]


def test_unknown_api_path_has_error_shape(admin_client):
    assert get_error(admin_client.get("/unknown")) == (404, "not_found")


def test_api_response_is_not_cacheable(admin_client):
    assert admin_client.get("/customers").headers["Cache-Control"] == "no-store"


def test_oversized_form_page_names_the_limit(anonymous_client):
    response = anonymous_client.post("http://testserver/reports/sign-in", data={"email": "a" * 2**20, "password": "b"})

    assert response.status_code == 413
    assert "The limit is 1 MiB." in response.text
