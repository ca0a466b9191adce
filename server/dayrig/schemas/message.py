from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from dayrig.domain.messages import Channel, MessageEvent, MessageFailure, MessageStatus, can_resend_message
from dayrig.schemas.base import PageQuery, RequestModel, ResponseModel


class SendInput(RequestModel):
    channel: Literal[Channel.SMS, Channel.EMAIL]


class MessageQuery(PageQuery):
    customer_id: UUID | None = None
    job_id: UUID | None = None
    estimate_id: UUID | None = None
    invoice_id: UUID | None = None
    status: MessageStatus | None = None


class MessageDetail(ResponseModel):
    id: UUID
    created_at: datetime
    event: MessageEvent | None
    channel: Channel
    to: str
    body: str
    status: MessageStatus
    failure: MessageFailure | None
    payment_id: UUID | None
    expires_at: datetime | None = Field(exclude=True)

    @computed_field
    def can_resend(self) -> bool:
        return can_resend_message(self.failure, self.expires_at)


class MessageLogEntry(MessageDetail):
    recipient_name: str | None = Field(description="Null for someone who is neither a customer nor a member.")
    subject: str
    customer_id: UUID | None
    job_id: UUID | None
    estimate_id: UUID | None
    invoice_id: UUID | None
