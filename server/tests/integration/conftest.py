import pytest

from dev.processes import build_environment


@pytest.fixture
def set_clock():
    """Keep the real clock, which the server processes read."""


@pytest.fixture
def environment(app, settings, smtp_server):
    return build_environment(settings, SMTP_PORT=str(smtp_server.port), SMTP_CA_FILE=smtp_server.ca_file)
