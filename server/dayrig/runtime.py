"""Database sessions, which also carry the process's settings and providers to the services."""

from typing import LiteralString

from psycopg import Cursor
from psycopg.abc import Params
from sqlalchemy import Engine, ExecutionContext, create_engine, event, make_url
from sqlalchemy.orm import Session, sessionmaker

from dayrig.providers.registry import Providers
from dayrig.settings import Settings

SessionFactory = sessionmaker[Session]

CONNECTION_SETTINGS = {
    "timezone": "UTC",
    # Compiling a plan or starting parallel workers takes longer than any of the API's queries.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    # The default of 4 assumes a spinning disk, and makes joins scan the rows of every business.
    "random_page_cost": "1.1",
}


def execute_with_custom_plan(
    cursor: Cursor, statement: LiteralString, parameters: Params, context: ExecutionContext
) -> bool:
    """Run a statement unprepared if it has the execution option `custom_plan`, and return whether it ran.

    PostgreSQL soon gives a prepared statement one plan for all values, which suits only an average business or term.
    """
    if not context.execution_options.get("custom_plan"):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        # A request may open one short transaction beside its own, to record a rate limit hit.
        max_overflow=pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": " ".join(f"-c {name}={value}" for name, value in CONNECTION_SETTINGS.items())},
    )
    event.listen(engine, "do_execute", execute_with_custom_plan)
    return engine


def create_session_factory(engine: Engine, settings: Settings, providers: Providers) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False, info={"settings": settings, "providers": providers})


def get_settings(session: Session) -> Settings:
    settings: Settings = session.info["settings"]
    return settings


def get_providers(session: Session) -> Providers:
    providers: Providers = session.info["providers"]
    return providers


def build_public_url(session: Session, path: str) -> str:
    return get_settings(session).public_url + path
