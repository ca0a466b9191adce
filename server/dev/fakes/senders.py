from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime

from dayrig.domain.clock import get_utc_now
from dayrig.domain.messages import Channel
from dayrig.providers.email_sender import OutgoingEmail
from dayrig.providers.errors import ProviderError, ProviderRejectedError

# Mail to this address always fails, to try the app's failure states.
REJECTED_ADDRESS = "rejected@example.com"


@dataclass(frozen=True)
class RecordedMessage:
    channel: Channel
    to: str
    body: str
    subject: str = ""
    html: str = ""
    reply_to: str | None = None
    data: Mapping[str, str] = field(default_factory=dict)
    sent_at: datetime = field(default_factory=get_utc_now)


class RecordingSender:
    """Keeps messages in memory. Set `error` to make every send raise it."""

    def __init__(self) -> None:
        self.messages: list[RecordedMessage] = []
        self.error: ProviderError | None = None

    def record_message(self, message: RecordedMessage) -> None:
        if self.error:
            raise self.error
        self.messages.append(message)


class FakeSmsSender(RecordingSender):
    def send(self, to: str, body: str) -> None:
        self.record_message(RecordedMessage(Channel.SMS, to, body))


class FakePushSender(RecordingSender):
    def send(self, push_token: str, title: str, body: str, data: Mapping[str, str]) -> None:
        self.record_message(RecordedMessage(Channel.PUSH, push_token, body, subject=title, data=data))


class FakeEmailSender(RecordingSender):
    def send(self, email: OutgoingEmail) -> None:
        if email.to == REJECTED_ADDRESS:
            raise ProviderRejectedError(f"{REJECTED_ADDRESS} accepts no mail.")
        self.record_message(
            RecordedMessage(Channel.EMAIL, email.to, email.text, email.subject, email.html, email.reply_to)
        )
