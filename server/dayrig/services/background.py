"""What the worker runs: the outbox's handlers and the periodic scans."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from dayrig.models.outbox_task import TaskKind
from dayrig.runtime import SessionFactory
from dayrig.services.accounting.sync import MAX_SYNC_ATTEMPTS, record_sync_failure, sync_invoice
from dayrig.services.accounts.password_resets import send_password_reset
from dayrig.services.cleanup import delete_expired_records
from dayrig.services.messages.delivery import deliver_message, record_delivery_failure
from dayrig.services.messages.follow_ups import send_due_follow_ups
from dayrig.services.messages.reminders import send_due_reminders
from dayrig.services.outbox import TaskHandler, run_next_task
from dayrig.services.payments.reconciliation import reconcile_pending_payments
from dayrig.services.privacy.purge import purge_deleted_businesses
from dayrig.services.recurrences.generation import generate_due_occurrences
from dayrig.services.staff.invitations import record_invitation_failure, send_invitation
from dayrig.services.uploads import delete_file

TASK_HANDLERS = {
    TaskKind.DELIVER_MESSAGE: TaskHandler(deliver_message, record_delivery_failure),
    TaskKind.SEND_PASSWORD_RESET: TaskHandler(send_password_reset),
    TaskKind.SEND_INVITATION: TaskHandler(send_invitation, record_invitation_failure),
    TaskKind.SYNC_ACCOUNTING: TaskHandler(sync_invoice, record_sync_failure, MAX_SYNC_ATTEMPTS),
    TaskKind.DELETE_FILE: TaskHandler(delete_file),
}

OUTBOX_POLL_SECONDS = 1
SCAN_INTERVAL_SECONDS = 60

# Each scan gets its own transaction, and must be safe to run in several workers at once.
PERIODIC_SCANS: dict[str, Callable[[Session], None]] = {
    "expired_records": delete_expired_records,
    "recurring_jobs": generate_due_occurrences,
    "pending_payments": reconcile_pending_payments,
    "job_reminders": send_due_reminders,
    "follow_ups": send_due_follow_ups,
    "deleted_businesses": purge_deleted_businesses,
}


def drain_outbox(session_factory: SessionFactory) -> None:
    has_more_tasks = True
    while has_more_tasks:
        with session_factory.begin() as session:
            has_more_tasks = run_next_task(session, TASK_HANDLERS)


def run_scan(session_factory: SessionFactory, scan_name: str) -> None:
    with session_factory.begin() as session:
        PERIODIC_SCANS[scan_name](session)
