from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dayrig.domain.messages import Channel, MessageEvent, MessageFailure, MessageStatus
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
    can_resend: bool


class MessageLogEntry(MessageDetail):
    recipient_name: str | None = Field(description="Null for someone who is neither a customer nor a member.")
    subject: str
    customer_id: UUID | None
    job_id: UUID | None
    estimate_id: UUID | None
    invoice_id: UUID | None
