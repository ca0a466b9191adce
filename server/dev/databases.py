import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.configuration import DATABASE_URL, SERVER_DIRECTORY


def build_database_url(name: str) -> str:
    return make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(sql.Identifier(name))
            )


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def disable_synchronous_commit(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = sql.Identifier(get_database_name(database_url))
        connection.execute(sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str, revision: str = "head") -> None:
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(purpose: str, revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database at `revision` on the server of `DATABASE_URL`, and drop it afterwards."""
    database_url = build_database_url(f"dayrig_{purpose}_{secrets.token_hex(4)}")
    try:
        prepare_database(database_url, revision)
        disable_synchronous_commit(database_url)
        yield database_url
    finally:
        drop_database(database_url)
