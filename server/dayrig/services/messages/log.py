from dataclasses import asdict
from uuid import uuid4

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from dayrig.domain.messages import Channel, MessageStatus
from dayrig.models.business import Business
from dayrig.models.message import MessageLog
from dayrig.models.outbox_task import TaskKind
from dayrig.runtime import get_providers
from dayrig.services.messages.content import MessageContent
from dayrig.services.outbox import enqueue_task


def enqueue_delivery(session: Session, message: MessageLog) -> None:
    """With no `SmsSender`, a text is logged as composed instead, and the phone opens its own composer with it."""
    message.failure = None
    if message.channel is Channel.SMS and get_providers(session).sms_sender is None:
        message.status = MessageStatus.COMPOSED
    else:
        message.status = MessageStatus.QUEUED
        enqueue_task(session, TaskKind.DELIVER_MESSAGE, message.id, message.business.id)


def queue_message(
    session: Session, business: Business, channel: Channel, to: str, content: MessageContent, **columns: object
) -> MessageLog:
    """Log a message with any further `MessageLog` `columns`, and enqueue its delivery."""
    message = MessageLog(id=uuid4(), business=business, channel=channel, to=to, **asdict(content), **columns)
    enqueue_delivery(session, message)
    session.add(message)
    session.flush()
    return message


def select_messages(condition: ColumnElement[bool]) -> Select[MessageLog]:
    """Select the messages that match `condition`, newest first."""
    return select(MessageLog).where(condition).order_by(MessageLog.created_at.desc())
