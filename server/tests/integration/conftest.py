import pytest

from dev.processes import build_environment
from tests.smtp_server import run_smtp_server


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def environment(app, settings, smtp_server):
    return build_environment(settings, SMTP_PORT=str(smtp_server.port), SMTP_CA_FILE=smtp_server.ca_file)
