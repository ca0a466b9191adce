from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.domain.message_templates import RULE_DEFINITIONS
from dayrig.domain.messages import Channel, MessageEvent
from dayrig.models.business import Business
from dayrig.models.message import NotificationRule
from dayrig.services.records import fetch_one


def create_default_rules(session: Session, business: Business) -> None:
    session.add_all(
        NotificationRule(
            business_id=business.id,
            event=event,
            channel=channel,
            enabled=definition.is_enabled_by_default,
            lead_minutes=definition.default_lead_minutes,
            template=definition.default_template,
        )
        for (event, channel), definition in RULE_DEFINITIONS.items()
    )


def select_rules(business: Business, event: MessageEvent) -> Select[NotificationRule]:
    return select(NotificationRule).where(NotificationRule.business_id == business.id, NotificationRule.event == event)


def get_rule(session: Session, business: Business, event: MessageEvent, channel: Channel) -> NotificationRule:
    return fetch_one(session, select_rules(business, event).where(NotificationRule.channel == channel))
