"""Runs the production entry points and Redis as real processes on free loopback ports."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from tempfile import TemporaryDirectory

from dayrig.settings import Settings
from dev.api_client import JsonClient
from dev.configuration import SERVER_DIRECTORY
from tests.smtp_server import find_free_port

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen
    port: int
    url: str


def wait_until(get_value, timeout_seconds=TIMEOUT_SECONDS):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value.__qualname__} returned no truthy value in {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def wait_for_port(process, port):
    def is_listening():
        if process.poll() is not None:
            raise subprocess.CalledProcessError(process.returncode, process.args)
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", port)) == 0

    wait_until(is_listening)


def build_environment(settings, smtp_server, **variables):
    """Return production variables with no optional provider, on the database, key and storage of `settings`."""
    inherited = {name: value for name, value in os.environ.items() if name.lower() not in Settings.model_fields}
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "EMAIL_FROM_ADDRESS": settings.email_from_address,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_CA_FILE": smtp_server.ca_file,
        **variables,
    }


def kill_process(process):
    """Send SIGKILL to `process` and its children, unless it has already been reaped."""
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_process(arguments, environment=None):
    process = subprocess.Popen(arguments, cwd=SERVER_DIRECTORY, env=environment, start_new_session=True)
    try:
        yield process
    finally:
        kill_process(process)


@contextmanager
def run_redis_server(port=None):
    port = port or find_free_port()
    with run_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]) as process:
        wait_for_port(process, port)
        yield ServerProcess(process, port, f"redis://127.0.0.1:{port}/0")


@contextmanager
def run_api_server(environment, *uvicorn_options, port=None):
    port = port or find_free_port()
    url = f"http://127.0.0.1:{port}"
    command = [sys.executable, "-m", "uvicorn", "dayrig.main:app", "--host", "127.0.0.1", "--port", str(port)]
    with run_process([*command, "--no-access-log", *uvicorn_options], environment | {"PUBLIC_URL": url}) as process:
        wait_for_port(process, port)
        yield ServerProcess(process, port, url)


@contextmanager
def run_worker(environment, redis_server):
    """Run a Celery worker with an embedded beat."""
    command = [sys.executable, "-m", "celery", "--app", "dayrig.worker", "worker", "--concurrency", "2", "--beat"]
    with (
        TemporaryDirectory() as state_directory,
        run_process(
            [*command, "--schedule", f"{state_directory}/schedule"], environment | {"REDIS_URL": redis_server.url}
        ) as process,
    ):
        yield process


def create_http_client(api_server, token=None):
    client = JsonClient(base_url=f"{api_server.url}/api/v1", timeout=TIMEOUT_SECONDS, trust_env=False)
    client.follow_redirects = True
    if token:
        client.set_token(token)
    return client
