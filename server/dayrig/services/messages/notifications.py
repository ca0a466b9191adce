"""A member's in-app notification list."""

from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.models.member import Member
from dayrig.models.message import Notification
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.notification import NotificationDetail, UnreadCount
from dayrig.services.live_updates import mark_changed
from dayrig.services.pagination import fetch_page
from dayrig.services.records import get_record


def select_own_notifications(member: Member) -> Select[Notification]:
    return select(Notification).filter_by(business_id=member.business_id, member_id=member.id)


def select_unread_ids(member: Member) -> Select[UUID]:
    return select_own_notifications(member).where(Notification.read_at.is_(None)).with_only_columns(Notification.id)


def list_notifications(session: Session, member: Member, query: PageQuery) -> Page[NotificationDetail]:
    return fetch_page(
        session,
        select_own_notifications(member),
        query,
        [Notification.created_at, Notification.id],
        lambda row: NotificationDetail.from_record(row.Notification),
        descending=True,
    )


def count_unread_notifications(session: Session, member: Member) -> UnreadCount:
    return UnreadCount(unread_count=session.scalars(select_unread_ids(member).with_only_columns(func.count())).one())


def mark_notification_read(session: Session, member: Member, notification_id: UUID) -> None:
    notification = get_record(session, select_own_notifications(member), notification_id)
    notification.read_at = notification.read_at or get_utc_now()


def mark_all_notifications_read(session: Session, member: Member) -> None:
    is_unread = Notification.id.in_(select_unread_ids(member))
    session.execute(update(Notification).where(is_unread).values(read_at=get_utc_now()))
    mark_changed(session, member.business_id, Notification.__tablename__)
