import gc

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text

from dayrig.app import create_app
from dayrig.domain.permissions import Role
from dayrig.services import background
from dayrig.services.accounts.passwords import password_context
from dev.api_client import ApiClient, serve_in_process
from dev.configuration import create_dev_settings
from dev.databases import create_temporary_database
from dev.fakes.registry import create_fake_providers
from tests.factories import create_admin_client, create_staff_client
from tests.local_times import to_utc
from tests.smtp_server import run_smtp_server

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_collection_finish():
    # Imported modules and collected tests are never garbage, so collections need not traverse them.
    gc.freeze()


@pytest.fixture(scope="session", autouse=True)
def lower_password_hash_cost():
    password_context.update(argon2__memory_cost=8, argon2__rounds=1)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database("test") as database_url:
        yield create_dev_settings(database_url).model_copy(
            update={
                "public_url": "http://testserver",
                "storage_directory": tmp_path_factory.mktemp("storage"),
                "database_pool_size": 4,
            }
        )


@pytest.fixture(scope="session")
def providers(settings):
    """The app's providers. Each test starts with new fakes, and may replace one or set it to None."""
    return create_fake_providers(settings)


@pytest.fixture(scope="session")
def shared_app(settings, providers):
    with serve_in_process(create_app(settings, providers)) as app:
        yield app


@pytest.fixture
def set_clock():
    """Start on Monday, 2027-03-01, at 08:00 in New York. Return a function that moves to another local time."""
    with time_machine.travel(to_utc("2027-03-01 08:00")) as traveller:
        yield lambda local_time: traveller.move_to(to_utc(local_time))


@pytest.fixture
def app(shared_app, settings, providers, set_clock):
    yield shared_app
    vars(providers).update(vars(create_fake_providers(settings)))
    with shared_app.state.session_factory.begin() as session:
        for table in ("businesses", "users", "outbox_tasks", "rate_limit_hits"):
            session.execute(text(f"DELETE FROM {table}"))


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def executed_statements(session_factory):
    statements, engine = [], session_factory.kw["bind"]

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine, "after_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "after_cursor_execute", record_statement)


@pytest.fixture
def drain_outbox(session_factory):
    return lambda: background.drain_outbox(session_factory)


@pytest.fixture
def run_scan(session_factory):
    return lambda scan_name: background.run_scan(session_factory, scan_name)


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def admin_client(app):
    """The owner of a new business: USD, US, America/New_York, tax rate 10%."""
    return create_admin_client(app)


@pytest.fixture
def dispatcher_client(admin_client):
    return create_staff_client(admin_client, Role.DISPATCHER)


@pytest.fixture
def technician_client(admin_client):
    return create_staff_client(admin_client, Role.TECHNICIAN)


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server
