from datetime import datetime
from uuid import UUID

from dayrig.domain.messages import NotificationKind, TargetType
from dayrig.schemas.base import ResponseModel


class NotificationDetail(ResponseModel):
    id: UUID
    created_at: datetime
    kind: NotificationKind
    title: str
    body: str
    target_type: TargetType
    target_id: UUID
    read_at: datetime | None


class UnreadCount(ResponseModel):
    unread_count: int
