"""`npm run test:faults`: injects the faults once under load, then checks one invariant per test."""

from contextlib import ExitStack

import psycopg
import pytest

from dev.processes import build_environment, create_http_client, wait_until
from tests.factories import create_admin_client
from tests.faults.cluster import Cluster
from tests.faults.load import run_load
from tests.smtp_server import run_smtp_server

pytestmark = [pytest.mark.faults, pytest.mark.usefixtures("load")]

FAULTS = [
    Cluster.kill_and_restart_api,
    Cluster.kill_worker,
    Cluster.flush_redis,
    Cluster.kill_redis,
    # This also ends the running outbox tasks, so that later deliveries need the restarted Redis.
    Cluster.terminate_database_connections,
    Cluster.restart_redis,
    *[Cluster.terminate_database_connections] * 4,
]


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def select_values(settings):
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        yield lambda query: [value for (value,) in connection.execute(query)]


@pytest.fixture(scope="module")
def load(shared_app, settings, smtp_server):
    token = create_admin_client(shared_app).get_token()
    environment = build_environment(settings, SMTP_PORT=str(smtp_server.port), SMTP_CA_FILE=smtp_server.ca_file)
    with ExitStack() as exit_stack:
        cluster = Cluster(exit_stack, environment)
        clients = [exit_stack.enter_context(create_http_client(server, token)) for server in cluster.api_servers]
        with run_load(clients) as load:
            wait_until(lambda: smtp_server.messages)
            for inject_fault in FAULTS:
                inject_fault(cluster)
                load.wait_for_progress()
        with psycopg.connect(settings.database_url, autocommit=True) as connection:
            wait_until(lambda: connection.execute("SELECT count(*) FROM outbox_tasks").fetchone() == (0,))
    return load


def test_faults_interrupt_requests(load):
    assert load.retry_counts


@pytest.mark.parametrize("table", ["customers", "jobs", "estimates", "invoices", "payments"])
def test_every_acknowledged_write_exists_once(load, select_values, table):
    assert sorted(select_values(f"SELECT id::text FROM {table}")) == sorted(load.acknowledged_ids[table])


@pytest.mark.parametrize("table", ["estimates", "invoices"])
def test_numbers_are_unique(load, select_values, table):
    assert select_values(f"SELECT count(DISTINCT number) FROM {table}") == [len(load.acknowledged_ids[table])]


def test_paid_amount_equals_payments(select_values):
    payment_sum = "SELECT coalesce(sum(amount_minor), 0) FROM payments WHERE invoice_id = invoices.id"

    assert select_values(f"SELECT id FROM invoices WHERE paid_minor <> ({payment_sum})") == []


def test_every_email_is_sent_or_failed(select_values):
    assert set(select_values("SELECT lower(status) FROM message_logs WHERE lower(channel) = 'email'")) - {"failed"} == {
        "sent"
    }


@pytest.mark.parametrize(("table", "foreign_key"), [("estimates", "estimate_id"), ("invoices", "invoice_id")])
def test_every_document_was_delivered_or_shows_failure(select_values, smtp_server, table, foreign_key):
    failure = f"SELECT FROM message_logs WHERE {foreign_key} = {table}.id AND lower(status) = 'failed'"
    tokens = select_values(f"SELECT public_token FROM {table} WHERE NOT EXISTS ({failure})")
    delivered_text = "".join(message.get_body(["plain"]).get_content() for message in smtp_server.messages)

    assert [token for token in tokens if token not in delivered_text] == []
