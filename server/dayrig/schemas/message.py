from datetime import datetime
from typing import Literal
from uuid import UUID

from dayrig.domain.messages import Channel, MessageEvent, MessageFailure, MessageStatus
from dayrig.schemas.base import RequestModel, ResponseModel


class SendInput(RequestModel):
    channel: Literal[Channel.SMS, Channel.EMAIL]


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
