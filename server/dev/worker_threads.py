import logging
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event

from dayrig.runtime import SessionFactory
from dayrig.services.background import PERIODIC_SCANS, SCAN_INTERVAL_SECONDS, drain_outbox, run_scan

OUTBOX_POLL_SECONDS = 0.25


def run_periodically(function: Callable[[], None], interval_seconds: float, stop_event: Event) -> None:
    while not stop_event.wait(interval_seconds):
        try:
            function()
        except Exception:
            logging.exception("A background function raised an exception")


@contextmanager
def run_worker_threads(session_factory: SessionFactory) -> Iterator[None]:
    """Run the worker's functions in this process, where they share the fakes' memory and need no Redis."""
    stop_event = Event()
    with ThreadPoolExecutor(len(PERIODIC_SCANS) + 1) as executor:
        executor.submit(run_periodically, partial(drain_outbox, session_factory), OUTBOX_POLL_SECONDS, stop_event)
        for name in PERIODIC_SCANS:
            executor.submit(
                run_periodically, partial(run_scan, session_factory, name), SCAN_INTERVAL_SECONDS, stop_event
            )
        try:
            yield
        finally:
            stop_event.set()
