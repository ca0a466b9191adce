"""The production API, started without any logging or proxy option of uvicorn."""

import json
import subprocess
import sys
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from dev.configuration import SERVER_DIRECTORY
from dev.processes import (
    TIMEOUT_SECONDS,
    ServerProcess,
    build_environment,
    create_http_client,
    find_free_port,
    wait_for_port,
    wait_until,
)
from tests.factories import PASSWORD, create_sent_invoice


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="module")
def api_server(settings, log_path):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "dayrig.main:app", "--port", str(port)]
    environment = build_environment(
        settings, PUBLIC_URL=f"https://127.0.0.1:{port}", SIGN_UPS_PER_HOUR="1", UVICORN_WS_MAX_SIZE="4096"
    )
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file) as process,
    ):
        try:
            wait_for_port(process, port)
            yield ServerProcess(process, port, f"http://127.0.0.1:{port}")
        finally:
            process.kill()


@pytest.fixture
def client(api_server, admin_client):
    with create_http_client(api_server, admin_client.get_token()) as client:
        yield client


@pytest.fixture
def server_error_response(client, session_factory):
    """The response to an insert that PostgreSQL refuses with a message that quotes the row."""
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE customers ADD CONSTRAINT always_fails CHECK (false)"))
    yield client.post("/customers", json={"name": "Penelope"})
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE customers DROP CONSTRAINT always_fails"))


def wait_for_log_field(log_path, response, name):
    def list_values():
        entries = map(json.loads, log_path.read_text().split("\n")[:-1])
        request_id = response.headers["X-Request-Id"]
        return [entry[name] for entry in entries if entry.get("request_id") == request_id and name in entry]

    return wait_until(list_values)[0]


def post_sign_up(client, forwarded_for):
    body = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD, "name": "Dana"}
    return client.post("/auth/sign-up", json=body, headers={"X-Forwarded-For": forwarded_for})


def test_log_has_route_template(client, log_path):
    response = client.get(f"/customers/{uuid4()}")

    assert wait_for_log_field(log_path, response, "route") == "/api/v1/customers/{id}"


def test_log_has_websocket_route(api_server, log_path):
    with connect(f"ws://127.0.0.1:{api_server.port}/api/v1/live", proxy=None):
        pass

    assert wait_until(lambda: '"route": "/api/v1/live"' in log_path.read_text())


def test_log_has_no_link_token(client, log_path):
    url = create_sent_invoice(client)["publicUrl"]

    wait_for_log_field(log_path, client.get(url), "route")

    assert url.rpartition("/")[2] not in log_path.read_text()


def test_log_has_no_query_string(client, log_path):
    wait_for_log_field(log_path, client.get("/customers?query=Quentin"), "route")

    assert "Quentin" not in log_path.read_text()


def test_log_has_no_websocket_url(api_server, client, log_path):
    with connect(f"ws://127.0.0.1:{api_server.port}/api/v1/live?token={client.get_token()}", proxy=None):
        assert client.get_token() not in log_path.read_text()


def test_log_has_exception_type_and_sqlstate(server_error_response, log_path):
    [cause] = wait_for_log_field(log_path, server_error_response, "exception")["causes"]

    assert (cause["type"], cause["sqlstate"]) == ("psycopg.errors.CheckViolation", "23514")


def test_log_has_no_exception_message(server_error_response, log_path):
    wait_for_log_field(log_path, server_error_response, "exception")

    assert "Penelope" not in log_path.read_text()


def test_response_has_hsts(client):
    assert client.get("/me").headers["Strict-Transport-Security"] == "max-age=31536000"


def test_static_file_requires_revalidation(api_server, client):
    assert client.get(f"{api_server.url}/static/base.css").headers["Cache-Control"] == "no-cache"


def test_sign_up_limit_counts_each_forwarded_address(client):
    assert [post_sign_up(client, ip).status_code for ip in ("192.0.2.1", "192.0.2.2", "192.0.2.1")] == [201, 201, 429]


def test_sign_up_limit_ignores_address_prepended_by_client(client):
    post_sign_up(client, "192.0.2.1")

    assert post_sign_up(client, "192.0.2.9, 192.0.2.1").status_code == 429


def test_oversized_websocket_message_closes_socket(api_server):
    with connect(f"ws://127.0.0.1:{api_server.port}/api/v1/live", proxy=None) as socket:
        socket.send("x" * 4097)

        with pytest.raises(ConnectionClosedError, match="1009"):
            socket.recv(TIMEOUT_SECONDS)
