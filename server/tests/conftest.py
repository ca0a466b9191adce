import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dayrig.app import create_app
from dayrig.domain.permissions import Role
from dayrig.services import background
from dev.api_client import ApiClient, serve_in_process
from dev.configuration import create_dev_settings
from dev.databases import create_temporary_database
from dev.fakes.registry import create_fake_providers
from tests.factories import create_admin_client, create_staff_client

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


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
def app(shared_app, settings, providers):
    yield shared_app
    vars(providers).update(vars(create_fake_providers(settings)))
    with shared_app.state.session_factory.begin() as session:
        for table in ("businesses", "users", "outbox_tasks", "rate_limit_hits"):
            session.execute(text(f"DELETE FROM {table}"))


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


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
