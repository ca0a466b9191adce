from uuid import UUID

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page
from dayrig.schemas.notification_rule import (
    MessagePreview,
    MessagePreviewInput,
    NotificationRuleDetail,
    NotificationRuleInput,
)
from dayrig.services.messages import rule_settings

router = create_member_router("notification rules", Permission.MANAGE_SETTINGS)


@router.get("/notification-rules")
def list_notification_rules(session: DatabaseSession, member: CurrentMember) -> Page[NotificationRuleDetail]:
    return Page(items=rule_settings.list_rules(session, member), next_cursor=None)


@router.patch("/notification-rules/{id}")
def update_notification_rule(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: NotificationRuleInput
) -> NotificationRuleDetail:
    return rule_settings.describe_rule(rule_settings.update_rule(session, member, id, body))


@router.post("/notification-rules/{id}/preview")
def preview_notification_rule(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: MessagePreviewInput
) -> MessagePreview:
    return rule_settings.preview_rule(session, member, id, body.template)
