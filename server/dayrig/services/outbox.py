import logging
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.models.business import Business
from dayrig.models.outbox_task import OutboxTask, TaskKind
from dayrig.providers.errors import ProviderError, ProviderRejectedError

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(hours=1)


@dataclass(frozen=True)
class TaskHandler:
    """Both callbacks receive the task's `argument`. Database changes of a failed `run` are rolled back."""

    run: Callable[[Session, str], None]
    record_failure: Callable[[Session, str, Exception], None] | None = None
    max_attempts: int = 8


def enqueue_task(session: Session, kind: TaskKind, argument: UUID | str, business_id: UUID | None) -> None:
    session.add(OutboxTask(kind=kind, argument=str(argument), business_id=business_id))


def cancel_task(session: Session, kind: TaskKind, argument: UUID) -> None:
    """Delete the pending task, if any. If a worker is running it, wait for that attempt to finish."""
    session.execute(delete(OutboxTask).where(OutboxTask.kind == kind, OutboxTask.argument == str(argument)))


def claim_due_task(session: Session) -> OutboxTask | None:
    deleted_business = select(Business).where(Business.id == OutboxTask.business_id, Business.deleted_at.is_not(None))
    return session.scalar(
        select(OutboxTask)
        .where(OutboxTask.run_after <= get_utc_now(), ~deleted_business.exists())
        .order_by(OutboxTask.run_after, OutboxTask.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def run_next_task(session: Session, handlers: Mapping[TaskKind, TaskHandler]) -> bool:
    """Run one due task under its row lock, which a crash releases. Return whether there was one."""
    task = claim_due_task(session)
    if task is None:
        return False

    handler = handlers[task.kind]
    try:
        with session.begin_nested():
            handler.run(session, task.argument)
    except Exception as error:
        handle_task_error(session, task, handler, error)
    else:
        session.delete(task)
    return True


def handle_task_error(session: Session, task: OutboxTask, handler: TaskHandler, error: Exception) -> None:
    is_unexpected = not isinstance(error, ProviderError)
    logger.warning("Task %s of kind %s raised %s", task.id, task.kind, type(error).__name__, exc_info=is_unexpected)

    task.run_after = get_utc_now() + min(FIRST_RETRY_DELAY * 2 ** min(task.attempt_count, 10), MAX_RETRY_DELAY)
    task.attempt_count += 1
    if handler.record_failure:
        handler.record_failure(session, task.argument, error)
    if task.attempt_count >= handler.max_attempts or isinstance(error, ProviderRejectedError):
        session.delete(task)
