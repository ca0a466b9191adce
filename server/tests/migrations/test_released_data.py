from pathlib import Path

import psycopg
import pytest
from alembic import command

from dayrig.app import create_app
from dev.api_client import serve_in_process, sign_in
from dev.databases import create_alembic_config, create_temporary_database
from tests.factories import PASSWORD
from tests.queries import fetch_invoice


@pytest.fixture(scope="module")
def migrated_client(settings, providers):
    with create_temporary_database("migration", revision="0002") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(Path(__file__).with_name("revision_0002.sql").read_bytes())
        command.upgrade(create_alembic_config(database_url), "head")
        app = create_app(settings.model_copy(update={"database_url": database_url}), providers)
        with serve_in_process(app):
            yield sign_in(app, "owner@example.com", PASSWORD)


def test_migrated_invoice_keeps_its_payment(migrated_client):
    (summary,) = migrated_client.get_json("/invoices")["items"]

    invoice = fetch_invoice(migrated_client, summary)

    assert [payment["amountMinor"] for payment in invoice["payments"]] == [4_000]
    assert invoice["balanceMinor"] == 6_000


def test_migrated_customer_keeps_their_history(migrated_client):
    (customer,) = migrated_client.get_json("/customers")["items"]

    timeline = migrated_client.get_json(f"/customers/{customer['id']}/timeline")["items"]

    assert {entry["kind"] for entry in timeline} == {"estimate", "job", "invoice", "payment"}
