"""Production entry point of the worker: `celery --app dayrig.worker worker --beat`.

Celery only triggers the work. The work itself is in PostgreSQL, so losing Redis delays it and loses none.
"""

from celery.signals import setup_logging

from dayrig.broker import create_celery_app
from dayrig.runtime import create_database_engine, create_session_factory
from dayrig.services import background
from dayrig.services.live_updates import register_change_publisher
from dayrig.startup import initialize_process

settings, providers = initialize_process()
# The engine connects on first use. Only tasks may use it, so that no connection is shared across the fork.
engine = create_database_engine(settings.database_url)
session_factory = create_session_factory(engine, settings, providers)
register_change_publisher(session_factory)

app = create_celery_app(settings.redis_url)


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery installs its own handlers unless this signal has a receiver."""


@app.task
def drain_outbox() -> None:
    background.drain_outbox(session_factory)


@app.task
def run_scan(scan_name: str) -> None:
    background.run_scan(session_factory, scan_name)


# A trigger that waits longer than the scan interval is dropped, because a newer one does the same work.
app.add_periodic_task(background.OUTBOX_POLL_SECONDS, drain_outbox.s(), expires=background.SCAN_INTERVAL_SECONDS)
for name in background.PERIODIC_SCANS:
    app.add_periodic_task(
        background.SCAN_INTERVAL_SECONDS, run_scan.s(name), name=name, expires=background.SCAN_INTERVAL_SECONDS
    )
