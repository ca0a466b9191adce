"""Past work runs in date order, so that document numbers ascend with their dates."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from typing import NamedTuple

from sqlalchemy import Text, cast, delete, select, update

from dayrig.domain.messages import MessageStatus
from dayrig.models.message import MessageLog, Notification
from dayrig.models.outbox_task import OutboxTask
from dayrig.runtime import SessionFactory
from dev.demo.business import DemoBusiness

FIRST_NOTIFIED_DAY_OFFSET = -3


class Step(NamedTuple):
    day_offset: int
    clock_time: str
    action: Callable[[], object]


@contextmanager
def suppress_notifications(session_factory: SessionFactory) -> Iterator[None]:
    """Delete the notifications created in this context, and log its messages as sent without delivering them."""
    with session_factory() as session:
        is_new_notification = Notification.id.not_in(session.scalars(select(Notification.id)).all())
        is_new_message = MessageLog.id.not_in(session.scalars(select(MessageLog.id)).all())
    yield
    with session_factory.begin() as session:
        new_message_ids = select(cast(MessageLog.id, Text)).where(is_new_message)
        session.execute(delete(OutboxTask).where(OutboxTask.argument.in_(new_message_ids)))
        session.execute(update(MessageLog).where(is_new_message).values(status=MessageStatus.SENT))
        session.execute(delete(Notification).where(is_new_notification))


def run_steps(demo: DemoBusiness, steps: Iterable[Step]) -> None:
    for step in sorted(steps, key=lambda step: (step.day_offset, step.clock_time)):
        with demo.set_clock(step.day_offset, step.clock_time):
            step.action()


def seed_history(demo: DemoBusiness, steps: list[Step]) -> None:
    with suppress_notifications(demo.owner.api_app.state.session_factory):
        run_steps(demo, (step for step in steps if step.day_offset < FIRST_NOTIFIED_DAY_OFFSET))
    run_steps(demo, (step for step in steps if step.day_offset >= FIRST_NOTIFIED_DAY_OFFSET))
