from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from dayrig.domain.messages import Channel, MessageStatus
from dayrig.models.business import Business
from dayrig.models.message import MessageLog
from dayrig.models.outbox_task import TaskKind
from dayrig.runtime import get_providers
from dayrig.services.messages.content import MessageContent
from dayrig.services.outbox import enqueue_task


def queue_message(
    session: Session, business: Business, channel: Channel, to: str, content: MessageContent, **columns: object
) -> MessageLog:
    """Log a message with any further `MessageLog` `columns`, and enqueue its delivery.

    With no `SmsSender`, a text is logged as composed, and the phone opens its own composer with it.
    """
    is_composed = channel is Channel.SMS and get_providers(session).sms_sender is None
    status = MessageStatus.COMPOSED if is_composed else MessageStatus.QUEUED
    message = MessageLog(business=business, channel=channel, to=to, status=status, **asdict(content), **columns)
    session.add(message)
    session.flush()
    if not is_composed:
        enqueue_task(session, TaskKind.DELIVER_MESSAGE, message.id, business.id)
    return message


def list_messages(session: Session, condition: ColumnElement[bool]) -> Sequence[MessageLog]:
    """Return the messages that match `condition`, newest first."""
    return session.scalars(select(MessageLog).where(condition).order_by(MessageLog.created_at.desc())).all()
