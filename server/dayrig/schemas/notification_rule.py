from uuid import UUID

from pydantic import Field

from dayrig.domain.messages import Channel, MessageEvent
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.fields import MessageTemplate


class MessagePreviewInput(RequestModel):
    template: MessageTemplate


class NotificationRuleInput(RequestModel):
    """An omitted field keeps its value."""

    enabled: bool | None = None
    lead_minutes: int | None = Field(default=None, ge=0, lt=2**31)
    template: MessageTemplate | None = None


class NotificationRuleDetail(ResponseModel):
    id: UUID
    event: MessageEvent
    channel: Channel = Field(description="A push goes to staff. A text or an e-mail goes to the customer.")
    enabled: bool
    is_automatic: bool = Field(description="False if only a member's action sends it, so it cannot be turned off.")
    lead_minutes: int | None = Field(description="Before the start for a reminder; the delay for a follow-up.")
    lead_minutes_options: list[int] = Field(description="Suggested values. The first and the last are the limits.")
    template: str
    default_template: str
    placeholders: list[str]


class MessagePreview(ResponseModel):
    subject: str
    body: str
    action_label: str | None = Field(description="The label of an e-mail's button.")
    segment_count: int | None = Field(description="Null unless the channel is sms.")
