from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.message_templates import fill_template
from dayrig.domain.messages import Channel, MessageEvent, NotificationKind, TargetType
from dayrig.domain.permissions import Permission, Role, has_permission
from dayrig.models.business import Business
from dayrig.models.member import Member
from dayrig.models.message import Notification
from dayrig.runtime import get_providers
from dayrig.services.messages.content import MessageContent
from dayrig.services.messages.log import queue_message
from dayrig.services.messages.rules import get_rule

EMAIL_FALLBACK_KINDS = {NotificationKind.JOB_ASSIGNED, NotificationKind.BOOKING_RECEIVED}
PUSH_RULE_EVENTS = {
    NotificationKind.PAYMENT_RECEIVED: MessageEvent.PAYMENT_RECEIVED,
    NotificationKind.BOOKING_RECEIVED: MessageEvent.BOOKING_RECEIVED,
}


@dataclass(frozen=True)
class StaffNotification:
    kind: NotificationKind
    title: str
    body: str
    target_type: TargetType
    target_id: UUID
    # The customer that the text names. Erasure needs it if `target_id` is not, or may cease to be, their record.
    customer_id: UUID | None = None


def list_members_with_permission(session: Session, business: Business, permission: Permission) -> Sequence[Member]:
    roles = [role for role in Role if has_permission(role, permission)]
    return session.scalars(
        select(Member).where(Member.business_id == business.id, Member.active, Member.role.in_(roles))
    ).all()


def queue_alert(session: Session, notification: Notification, **columns: object) -> None:
    """Push `notification` as its rule says, if it has one. With no `PushSender`, urgent kinds go by e-mail."""
    member, body = notification.member, notification.body
    if event := PUSH_RULE_EVENTS.get(notification.kind):
        rule = get_rule(session, member.business, event, Channel.PUSH)
        if not rule.enabled:
            return
        body = fill_template(rule.template, {"details": body})

    content = MessageContent(notification.title, body)
    columns["notification"] = notification
    has_push_sender = get_providers(session).push_sender is not None
    if has_push_sender and member.push_token:
        columns["push_data"] = {"targetType": notification.target_type, "targetId": str(notification.target_id)}
        queue_message(session, member.business, Channel.PUSH, member.push_token, content, **columns)
    elif not has_push_sender and member.user and notification.kind in EMAIL_FALLBACK_KINDS:
        queue_message(session, member.business, Channel.EMAIL, member.user.email, content, **columns)


def notify_members(
    session: Session, members: Iterable[Member], notification: StaffNotification, **columns: object
) -> None:
    """Add `notification` to each member's in-app list, and alert them with any further `MessageLog` `columns`."""
    for member in members:
        record = Notification(business_id=member.business_id, member=member, **asdict(notification))
        session.add(record)
        queue_alert(session, record, **columns)
