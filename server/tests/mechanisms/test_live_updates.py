from contextlib import ExitStack, contextmanager

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from dayrig.routes.api import live
from dev.api_client import sign_in
from dev.processes import wait_until
from tests.factories import PASSWORD, create_admin_client, create_customer, create_estimate, create_sent_invoice

LISTENER_QUERY = "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"


@pytest.fixture(autouse=True)
def listener_pid(session_factory):
    def find_listener_pid():
        with session_factory() as session:
            return session.scalar(text(LISTENER_QUERY))

    return wait_until(find_listener_pid)


@contextmanager
def open_socket(client):
    """Yield an authenticated socket that has received the hints of every earlier change."""
    with client.websocket_connect("/api/v1/live") as socket:
        socket.send_json({"token": client.get_token()})
        socket.receive_json()
        client.post_json("/notifications/read")
        wait_until(lambda: "notifications" in socket.receive_json()["tables"])
        yield socket


def create_catalog_item(client, **options):
    client.post("/catalog-items", json={"name": "Leak repair", "unitPriceMinor": 100}, **options).raise_for_status()


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        wait_until(lambda: not socket.receive_json())
    return disconnect.value.code


@pytest.fixture
def second_device(app, admin_client):
    return sign_in(app, admin_client.get_json("/me")["user"]["email"], PASSWORD)


def test_first_frame_asks_for_full_refetch(admin_client):
    with admin_client.websocket_connect("/api/v1/live") as socket:
        socket.send_json({"token": admin_client.get_token()})

        assert socket.receive_json() == {"tables": ["*"]}


def test_technician_receives_only_table_names(admin_client, technician_client):
    with open_socket(technician_client) as socket:
        create_customer(admin_client)

        assert socket.receive_json() == {"tables": ["addresses", "customers"]}


def test_bookkeeping_tables_are_not_published(admin_client):
    with open_socket(admin_client) as socket:
        create_catalog_item(admin_client, headers={"Idempotency-Key": "key"})

        assert socket.receive_json() == {"tables": ["catalog_items"]}


def test_change_in_another_business_is_not_published(app, admin_client):
    with open_socket(admin_client) as socket:
        create_customer(create_admin_client(app))
        create_catalog_item(admin_client)

        assert socket.receive_json() == {"tables": ["catalog_items"]}


def test_rolled_back_change_is_not_published(admin_client):
    estimate = create_estimate(admin_client, customerId=create_customer(admin_client, phone=None)["id"])
    with open_socket(admin_client) as socket:
        admin_client.post(f"/estimates/{estimate['id']}/send", json={"channel": "sms"})
        create_catalog_item(admin_client)

        assert socket.receive_json() == {"tables": ["catalog_items"]}


def test_worker_change_is_published(admin_client, drain_outbox):
    create_sent_invoice(admin_client)
    with open_socket(admin_client) as socket:
        drain_outbox()

        assert socket.receive_json() == {"tables": ["message_logs"]}


def test_idle_sockets_hold_no_database_connection(admin_client, session_factory):
    with ExitStack() as stack:
        for _ in range(12):
            stack.enter_context(open_socket(admin_client))

        assert session_factory().get_bind().pool.checkedout() == 0


def test_idle_socket_receives_heartbeats(admin_client, monkeypatch):
    monkeypatch.setattr(live, "HEARTBEAT_INTERVAL_SECONDS", 0.1)

    with open_socket(admin_client) as socket:
        assert socket.receive_json() == {"tables": []}


def test_reconnected_listener_asks_for_full_refetch(admin_client, session_factory, listener_pid):
    with open_socket(admin_client) as socket:
        with session_factory() as session:
            session.execute(text("SELECT pg_terminate_backend(:pid)"), {"pid": listener_pid})

        assert socket.receive_json() == {"tables": ["*"]}


@pytest.mark.parametrize(("frame", "expected"), [('{"token": "wrong"}', 4401), ("{}", 1008), ("not JSON", 1008)])
def test_invalid_first_frame_closes_socket(anonymous_client, frame, expected):
    with anonymous_client.websocket_connect("/api/v1/live") as socket:
        socket.send_text(frame)

        assert receive_close_code(socket) == expected


def test_socket_without_first_frame_is_closed(anonymous_client, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with anonymous_client.websocket_connect("/api/v1/live") as socket:
        assert receive_close_code(socket) == 1008


def test_removal_closes_socket(admin_client, technician_client):
    with open_socket(technician_client) as socket:
        admin_client.delete(f"/members/{technician_client.get_member_id()}")

        assert receive_close_code(socket) == 4401


def test_sign_out_closes_socket(admin_client):
    with open_socket(admin_client) as socket:
        admin_client.post_json("/auth/sign-out")

        assert receive_close_code(socket) == 4401


def test_password_change_closes_socket_of_other_device(admin_client, second_device):
    with open_socket(second_device) as socket:
        admin_client.post_json("/auth/password-change", password=PASSWORD, newPassword="another password")

        assert receive_close_code(socket) == 4401


def test_business_deletion_closes_socket(admin_client, technician_client):
    with open_socket(technician_client) as socket:
        admin_client.post_json("/business/delete", password=PASSWORD)

        assert receive_close_code(socket) == 4401


def test_sign_out_keeps_socket_of_other_device(admin_client, second_device):
    with open_socket(admin_client) as socket:
        second_device.post_json("/auth/sign-out")
        create_catalog_item(admin_client)

        assert wait_until(lambda: socket.receive_json()["tables"]) == ["catalog_items"]
