from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.notification import NotificationDetail, UnreadCount
from dayrig.services.messages import notifications

router = create_member_router("notifications")


@router.get("/notifications")
def list_notifications(
    session: DatabaseSession, member: CurrentMember, query: Annotated[PageQuery, Query()]
) -> Page[NotificationDetail]:
    return notifications.list_notifications(session, member, query)


@router.get("/notifications/unread-count")
def count_unread_notifications(session: DatabaseSession, member: CurrentMember) -> UnreadCount:
    return notifications.count_unread_notifications(session, member)


@router.post("/notifications/read", status_code=204)
def mark_all_notifications_read(session: DatabaseSession, member: CurrentMember) -> None:
    notifications.mark_all_notifications_read(session, member)


@router.post("/notifications/{id}/read", status_code=204)
def mark_notification_read(session: DatabaseSession, member: CurrentMember, id: UUID) -> None:
    notifications.mark_notification_read(session, member, id)
