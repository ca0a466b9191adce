"""Runs the production entry points and Redis as real processes on free loopback ports."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from tempfile import TemporaryDirectory
from typing import IO, TypeVar

from httpx2 import Request

from dayrig.settings import Settings
from dev.api_client import JsonClient
from dev.configuration import SERVER_DIRECTORY

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05

ValueT = TypeVar("ValueT")
Environment = dict[str, str]
Process = subprocess.Popen[bytes]


@dataclass(frozen=True)
class ServerProcess:
    process: Process
    port: int
    url: str


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(get_value: Callable[[], ValueT], timeout_seconds: float = TIMEOUT_SECONDS) -> ValueT:
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value.__qualname__} returned no truthy value in {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def wait_for_port(process: Process, port: int) -> None:
    def is_listening() -> bool:
        if process.poll() is not None:
            raise subprocess.CalledProcessError(process.returncode, process.args)
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", port)) == 0

    wait_until(is_listening)


def build_environment(settings: Settings, **variables: str) -> Environment:
    """Return production variables with no optional provider, on the database, key and storage of `settings`."""
    inherited = {name: value for name, value in os.environ.items() if name.lower() not in Settings.model_fields}
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": "https://127.0.0.1",
        "SIGN_UPS_PER_HOUR": str(settings.sign_ups_per_hour),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "EMAIL_FROM_ADDRESS": settings.email_from_address,
        "SMTP_HOST": "127.0.0.1",
        # Without these two, glibc retains the freed memory of password hashes and images in each thread's arena.
        "MALLOC_ARENA_MAX": "1",
        "MALLOC_MMAP_THRESHOLD_": "1048576",
        **variables,
    }


def kill_process(process: Process) -> None:
    """Send SIGKILL to `process` and its children, unless it has already been reaped."""
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_process(
    arguments: Sequence[str], environment: Environment | None = None, stdout: IO[bytes] | None = None
) -> Iterator[Process]:
    process = subprocess.Popen(arguments, cwd=SERVER_DIRECTORY, env=environment, stdout=stdout, start_new_session=True)
    try:
        yield process
    finally:
        kill_process(process)


@contextmanager
def run_redis_server(port: int | None = None) -> Iterator[ServerProcess]:
    port = port or find_free_port()
    with run_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]) as process:
        wait_for_port(process, port)
        yield ServerProcess(process, port, f"redis://127.0.0.1:{port}/0")


@contextmanager
def run_api_server(
    environment: Environment,
    *uvicorn_options: str,
    port: int | None = None,
    stdout: IO[bytes] | None = None,
    python_path: str = sys.executable,
) -> Iterator[ServerProcess]:
    port = port or find_free_port()
    url = f"http://127.0.0.1:{port}"
    command = [python_path, "-m", "uvicorn", "dayrig.main:app", "--host", "127.0.0.1", "--port", str(port)]
    environment = environment | {"PUBLIC_URL": f"https://127.0.0.1:{port}"}
    with run_process([*command, "--no-access-log", *uvicorn_options], environment, stdout) as process:
        wait_for_port(process, port)
        yield ServerProcess(process, port, url)


@contextmanager
def run_worker(environment: Environment, redis_server: ServerProcess) -> Iterator[Process]:
    """Run a Celery worker with an embedded beat."""
    command = [sys.executable, "-m", "celery", "--app", "dayrig.worker", "worker", "--concurrency", "2", "--beat"]
    with (
        TemporaryDirectory() as state_directory,
        run_process(
            [*command, "--schedule", f"{state_directory}/schedule"], environment | {"REDIS_URL": redis_server.url}
        ) as process,
    ):
        yield process


def remove_tls(request: Request) -> None:
    """Stand in for the TLS proxy, so that a client can follow the server's https links."""
    request.url = request.url.copy_with(scheme="http")


def create_http_client(api_server: ServerProcess, token: str | None = None) -> JsonClient:
    client = JsonClient(base_url=f"{api_server.url}/api/v1", timeout=TIMEOUT_SECONDS, trust_env=False)
    client.follow_redirects = True
    client.event_hooks = {"request": [remove_tls]}
    if token:
        client.set_token(token)
    return client
