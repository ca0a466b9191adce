"""The beat publishes on one long-lived connection. SIGSTOP keeps Redis's sockets open but unanswered."""

import signal

import pytest
from kombu.exceptions import OperationalError

from dayrig.broker import create_celery_app
from dev.processes import run_redis_server

TIMEOUT_SECONDS = 0.5


@pytest.fixture
def redis_server():
    with run_redis_server() as server:
        yield server


@pytest.fixture
def publish_trigger(redis_server):
    app = create_celery_app(redis_server.url, TIMEOUT_SECONDS)
    with app.connection_for_write() as connection:
        producer = app.amqp.Producer(connection.ensure_connection(), auto_declare=False)
        yield lambda: app.send_task("trigger", producer=producer)
        redis_server.process.send_signal(signal.SIGCONT)


def test_publishing_to_an_unresponsive_redis_times_out(redis_server, publish_trigger):
    publish_trigger()
    redis_server.process.send_signal(signal.SIGSTOP)

    with pytest.raises(OperationalError, match="Timeout"):
        publish_trigger()


def test_publishing_resumes_after_a_timeout(redis_server, publish_trigger):
    redis_server.process.send_signal(signal.SIGSTOP)
    with pytest.raises(OperationalError):
        publish_trigger()

    redis_server.process.send_signal(signal.SIGCONT)

    assert publish_trigger().id
