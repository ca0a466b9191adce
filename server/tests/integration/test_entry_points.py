import json
from subprocess import CalledProcessError

import pytest
from websockets.sync.client import connect

from dev.processes import (
    TIMEOUT_SECONDS,
    create_http_client,
    run_api_server,
    run_redis_server,
    run_worker,
    wait_until,
)
from tests.factories import (
    BUSINESS_PROFILE,
    PASSWORD,
    create_approved_estimate,
    create_job,
    create_sent_invoice,
    record_cash_payment,
)


def test_worker_and_beat_deliver_through_smtp(admin_client, environment, smtp_server):
    invoice = create_sent_invoice(admin_client)

    with run_redis_server() as redis_server, run_worker(environment, redis_server):
        [message] = wait_until(lambda: smtp_server.messages)

    assert invoice["publicUrl"] in message.get_body(["plain"]).get_content()


def test_api_without_providers_runs_estimate_to_paid_invoice(environment):
    with run_api_server(environment) as api_server, create_http_client(api_server) as client:
        session = client.post_json("/auth/sign-up", email="dana@example.com", password=PASSWORD, name="Dana")
        client.set_token(session["token"])
        client.post_json("/business", **BUSINESS_PROFILE)
        estimate = create_approved_estimate(client)
        draft = client.post_json(f"/jobs/{estimate['jobId']}/invoice")
        client.post_json(f"/invoices/{draft['id']}/send", channel="sms")

        invoice = record_cash_payment(client, draft, estimate["totalMinor"])

    assert (invoice["status"], invoice["syncStatus"]) == ("paid", "none")


def test_wrong_provider_factory_stops_api_startup(environment, capfd):
    with pytest.raises(CalledProcessError), run_api_server(environment | {"SMS_SENDER_FACTORY": "missing:create"}):
        pass

    assert "SMS_SENDER_FACTORY=missing:create cannot be imported" in capfd.readouterr().err


def test_job_move_reaches_socket_of_another_api_process(admin_client, environment):
    job, token = create_job(admin_client), admin_client.get_token()
    with (
        run_api_server(environment) as listening_server,
        run_api_server(environment) as writing_server,
        connect(f"ws://127.0.0.1:{listening_server.port}/api/v1/live", proxy=None) as socket,
        create_http_client(writing_server, token) as client,
    ):
        socket.send(json.dumps({"token": token}))
        socket.recv(TIMEOUT_SECONDS)

        client.put_json(f"/jobs/{job['id']}/slot", start="2031-03-03T15:00:00Z", assigneeId=client.get_member_id())

        assert wait_until(lambda: "jobs" in json.loads(socket.recv(TIMEOUT_SECONDS))["tables"])
