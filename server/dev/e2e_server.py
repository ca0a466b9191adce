"""The development server on a temporary database, for the browser tests."""

from dev.configuration import create_dev_settings
from dev.databases import create_temporary_database
from dev.server import run_dev_server

with create_temporary_database("e2e") as database_url:
    run_dev_server(create_dev_settings(database_url))
