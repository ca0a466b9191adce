from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.messages import Channel, MessageFailure, MessageStatus
from dayrig.models.message import MessageLog
from dayrig.providers.errors import ProviderRejectedError
from dayrig.runtime import get_providers
from dayrig.services.messages.content import MessageContent
from dayrig.services.messages.emails import send_email
from dayrig.services.outbox import TaskFailure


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


def deliver_message(session: Session, message_id: str) -> None:
    message = session.get(MessageLog, UUID(message_id))
    if message is None:
        return
    if message.expires_at and message.expires_at <= get_utc_now():
        message.status, message.failure = MessageStatus.FAILED, MessageFailure.EXPIRED
        return
    transmit_message(session, message)
    message.status, message.failure = MessageStatus.SENT, None


def record_delivery_failure(session: Session, message_id: str, failure: TaskFailure) -> None:
    """Show the first failure at once. A later retry that succeeds clears it."""
    message = session.get_one(MessageLog, UUID(message_id))
    is_rejected = isinstance(failure.error, ProviderRejectedError)
    message.status = MessageStatus.FAILED
    message.failure = MessageFailure.REJECTED if is_rejected else MessageFailure.UNREACHABLE
