import subprocess
import sys

import pytest
from pydantic import ValidationError

from dayrig.settings import ProductionSettings, Settings
from dev.configuration import DEVELOPMENT_SECRET_KEY, SERVER_DIRECTORY
from dev.processes import TIMEOUT_SECONDS


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "changeme"),
        ("secret_key", "changeme" * 8),
        ("secret_key", DEVELOPMENT_SECRET_KEY),
        ("public_url", "http://dayrig.example"),
        ("public_url", "dayrig.example"),
        ("public_url", "https://"),
        ("public_url", "https://dayrig.example/app"),
    ],
)
def test_production_refuses_unsafe_setting(settings, name, value):
    with pytest.raises(ValidationError) as raised:
        ProductionSettings(**settings.model_dump() | {"public_url": "https://dayrig.example", name: value})

    assert [error["loc"] for error in raised.value.errors()] == [(name,)]


@pytest.mark.parametrize("command", ["uvicorn dayrig.main:app --port 0", "celery --app dayrig.worker worker"])
def test_entry_point_exits_with_one_line(environment, command):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=environment | {"SECRET_KEY": ""},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert (result.returncode, result.stderr) == (3, "Dayrig cannot start. SECRET_KEY: Field required\n")


def test_example_environment_names_every_setting():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    assert [name for name in Settings.model_fields if f"\n{name.upper()}=" not in example] == []
