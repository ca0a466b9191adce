from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.messages import Channel, MessageEvent, MessageFailure, MessageStatus, has_message_expired
from dayrig.models.message import MessageLog
from dayrig.providers.errors import ProviderRejectedError
from dayrig.runtime import get_providers
from dayrig.services.messages.content import MessageContent
from dayrig.services.messages.emails import send_email
from dayrig.services.messages.follow_ups import is_follow_up_current
from dayrig.services.messages.reminders import is_reminder_current
from dayrig.services.records import add_row_lock


def transmit_message(session: Session, message: MessageLog) -> None:
    providers = get_providers(session)
    if message.channel is Channel.EMAIL:
        content = MessageContent(message.subject, message.body, message.action_url, message.action_label)
        send_email(session, message.to, content, message.business)
    elif message.channel is Channel.SMS and providers.sms_sender:
        providers.sms_sender.send(message.to, message.body)
    elif message.channel is Channel.PUSH and providers.push_sender:
        providers.push_sender.send(message.to, message.subject, message.body, message.push_data)
    else:
        raise ProviderRejectedError(f"No provider is configured for channel {message.channel}.")


def is_execution_current(session: Session, message: MessageLog) -> bool:
    execution = message.rule_execution
    if execution is None:
        return True
    if execution.rule.event is MessageEvent.JOB_REMINDER:
        return is_reminder_current(session, message, execution)
    return is_follow_up_current(session, message, execution)


def is_staff_recipient_current(message: MessageLog) -> bool:
    if message.notification is None:
        return True
    member = message.notification.member
    return member.active and (message.channel is not Channel.PUSH or member.push_token == message.to)


def is_message_current(session: Session, message: MessageLog) -> bool:
    return is_execution_current(session, message) and is_staff_recipient_current(message)


def lock_message(session: Session, message_id: str) -> MessageLog | None:
    return session.scalar(add_row_lock(select(MessageLog).where(MessageLog.id == UUID(message_id))))


def deliver_message(session: Session, message_id: str) -> None:
    message = lock_message(session, message_id)
    if message is None or message.status is MessageStatus.SENT:
        return
    if has_message_expired(message.expires_at):
        message.status, message.failure = MessageStatus.FAILED, MessageFailure.EXPIRED
    elif not is_execution_current(session, message):
        # Without the execution, a later scan queues a current message if one is due.
        session.delete(message.rule_execution)
        session.delete(message)
    elif not is_staff_recipient_current(message):
        session.delete(message)
    else:
        transmit_message(session, message)
        message.status, message.failure = MessageStatus.SENT, None


def record_delivery_failure(session: Session, message_id: str, error: Exception) -> None:
    """Show the first failure at once. A later retry that succeeds clears it."""
    if message := lock_message(session, message_id):
        is_rejected = isinstance(error, ProviderRejectedError)
        message.status = MessageStatus.FAILED
        message.failure = MessageFailure.REJECTED if is_rejected else MessageFailure.UNREACHABLE
