"""What the worker runs: the outbox's handlers and the periodic scans."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from dayrig.models.outbox_task import TaskKind
from dayrig.runtime import SessionFactory
from dayrig.services.accounts.password_resets import send_password_reset
from dayrig.services.cleanup import delete_expired_records
from dayrig.services.messages.delivery import deliver_message, record_delivery_failure
from dayrig.services.outbox import TaskHandler, run_next_task
from dayrig.services.uploads import delete_file

TASK_HANDLERS = {
    TaskKind.DELIVER_MESSAGE: TaskHandler(deliver_message, record_delivery_failure),
    TaskKind.SEND_PASSWORD_RESET: TaskHandler(send_password_reset),
    TaskKind.DELETE_FILE: TaskHandler(delete_file),
}

OUTBOX_POLL_SECONDS = 1
SCAN_INTERVAL_SECONDS = 60

# Each scan gets its own transaction, and must be safe to run in several workers at once.
PERIODIC_SCANS: dict[str, Callable[[Session], None]] = {
    "expired_records": delete_expired_records,
}


def drain_outbox(session_factory: SessionFactory) -> None:
    has_more_tasks = True
    while has_more_tasks:
        with session_factory.begin() as session:
            has_more_tasks = run_next_task(session, TASK_HANDLERS)


def run_scan(session_factory: SessionFactory, scan_name: str) -> None:
    with session_factory.begin() as session:
        PERIODIC_SCANS[scan_name](session)
