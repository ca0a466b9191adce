"""Database sessions, which also carry the process's settings and providers to the services."""

from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

from dayrig.providers.registry import Providers
from dayrig.settings import Settings

SessionFactory = sessionmaker[Session]


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        # A request may open one short transaction beside its own, to record a rate limit hit.
        max_overflow=pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC -c jit=off"},
    )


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
