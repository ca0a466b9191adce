"""Development entry point: the API with fake providers, the worker in threads, and the demo business."""

import sys

import psycopg

from dev.configuration import PREVIEW_PORT, create_dev_settings
from dev.databases import prepare_database
from dev.demo.logins import DEMO_LOGINS, DEMO_PASSWORD
from dev.demo.seed import seed_demo_business
from dev.server import create_dev_app, run_dev_server

settings = create_dev_settings()


def print_addresses() -> None:
    rows = {
        "API": settings.public_url,
        "Browser preview": f"http://localhost:{PREVIEW_PORT}",
        "Sent messages": f"{settings.public_url}/dev/messages",
        **{f"{login.name} ({login.role})": f"{login.email} / {DEMO_PASSWORD}" for login in DEMO_LOGINS},
    }
    print("\n" + "\n".join(f"  {label:<30}{value}" for label, value in rows.items()) + "\n", flush=True)


try:
    prepare_database(settings.database_url)
except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
    cause = str(error).splitlines()[0]
    sys.exit(f"Missing prerequisite: PostgreSQL at DATABASE_URL, with a role that may create databases ({cause}).")

app = create_dev_app(settings)
seed_demo_business(app)
print_addresses()
run_dev_server(app)
