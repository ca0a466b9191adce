from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.messages import Channel, NotificationKind, TargetType
from dayrig.domain.permissions import Permission, Role, has_permission
from dayrig.models.business import Business
from dayrig.models.member import Member
from dayrig.models.message import Notification
from dayrig.runtime import get_providers
from dayrig.services.messages.content import MessageContent
from dayrig.services.messages.log import queue_message

EMAIL_FALLBACK_KINDS = {NotificationKind.JOB_ASSIGNED, NotificationKind.BOOKING_RECEIVED}


@dataclass(frozen=True)
class StaffNotification:
    kind: NotificationKind
    title: str
    body: str
    target_type: TargetType
    target_id: UUID


def list_members_with_permission(session: Session, business: Business, permission: Permission) -> Sequence[Member]:
    roles = [role for role in Role if has_permission(role, permission)]
    return session.scalars(
        select(Member).where(Member.business_id == business.id, Member.active, Member.role.in_(roles))
    ).all()


def notify_members(session: Session, members: Iterable[Member], notification: StaffNotification) -> None:
    """Add `notification` to each member's in-app list, and push it. With no `PushSender`, urgent kinds go by e-mail."""
    has_push_sender = get_providers(session).push_sender is not None
    content = MessageContent(notification.title, notification.body)
    push_data = {"targetType": notification.target_type, "targetId": str(notification.target_id)}
    for member in members:
        session.add(Notification(business_id=member.business_id, member_id=member.id, **asdict(notification)))
        if has_push_sender and member.push_token:
            queue_message(session, member.business, Channel.PUSH, member.push_token, content, push_data=push_data)
        elif not has_push_sender and member.user and notification.kind in EMAIL_FALLBACK_KINDS:
            queue_message(session, member.business, Channel.EMAIL, member.user.email, content)
