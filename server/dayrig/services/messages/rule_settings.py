from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_day_start
from dayrig.domain.errors.messages import InvalidLeadTimeError, RuleNotAutomaticError
from dayrig.domain.formatting import format_arrival, format_date, format_money, format_time
from dayrig.domain.message_templates import RULE_DEFINITIONS, validate_template
from dayrig.domain.messages import Channel, MessageEvent
from dayrig.domain.money import to_minor_units
from dayrig.domain.sms_segments import count_sms_segments
from dayrig.domain.tokens import generate_token
from dayrig.models.member import Member
from dayrig.models.message import NotificationRule
from dayrig.providers.registry import Providers
from dayrig.runtime import build_public_url, get_providers
from dayrig.schemas.notification_rule import MessagePreview, NotificationRuleDetail, NotificationRuleInput
from dayrig.services.messages.content import render_rule
from dayrig.services.records import get_record

SAMPLE_LINK_PATH = "/i/" + "x" * len(generate_token())


def select_business_rules(member: Member) -> Select[NotificationRule]:
    return select(NotificationRule).where(NotificationRule.business_id == member.business_id)


def has_effect(rule: NotificationRule, providers: Providers) -> bool:
    if rule.channel is Channel.SMS and rule.definition.is_automatic:
        return providers.sms_sender is not None
    # Without a `PushSender`, the other push rules still govern the in-app reminder and the booking e-mail.
    if rule.channel is Channel.PUSH and rule.event is MessageEvent.PAYMENT_RECEIVED:
        return providers.push_sender is not None
    return True


def describe_rule(rule: NotificationRule) -> NotificationRuleDetail:
    definition = rule.definition
    return NotificationRuleDetail.from_record(
        rule,
        is_automatic=definition.is_automatic,
        lead_minutes_options=definition.lead_minutes_options,
        default_template=definition.default_template,
        placeholders=definition.placeholders,
    )


def list_rules(session: Session, member: Member) -> list[NotificationRuleDetail]:
    rules = {(rule.event, rule.channel): rule for rule in session.scalars(select_business_rules(member))}
    return [describe_rule(rules[key]) for key in RULE_DEFINITIONS if has_effect(rules[key], get_providers(session))]


def update_rule(session: Session, member: Member, rule_id: UUID, change: NotificationRuleInput) -> NotificationRule:
    rule = get_record(session, select_business_rules(member), rule_id)
    if change.enabled is not None:
        if not change.enabled and not rule.definition.is_automatic:
            raise RuleNotAutomaticError(event=rule.event)
        rule.enabled = change.enabled
    if change.lead_minutes is not None:
        options = rule.definition.lead_minutes_options
        if not options or not options[0] <= change.lead_minutes <= options[-1]:
            raise InvalidLeadTimeError(lead_minutes=change.lead_minutes, event=rule.event)
        rule.lead_minutes = change.lead_minutes
    if change.template is not None:
        validate_template(rule.event, rule.channel, change.template)
        rule.template = change.template
    return rule


def build_sample_values(session: Session, member: Member, event: MessageEvent) -> dict[str, str]:
    business = member.business
    day = business.today + timedelta(days=1)
    start = get_day_start(day, business.time_zone) + timedelta(hours=10)
    amount = format_money(to_minor_units(Decimal(240), business.currency), business.currency, business.country)
    return {
        "business": business.name,
        "technician": member.name,
        "customer": "Alex Morgan",
        "address": "12 Maple Street",
        "job": "Service visit",
        "service": "Service visit",
        "number": "1042",
        "details": "Alex Morgan · " + ("Invoice 1042" if event is MessageEvent.PAYMENT_RECEIVED else "Service visit"),
        "arrival": format_arrival(15),
        "date": format_date(day, business.country),
        "time": format_time(start, business.time_zone, business.country),
        "total": amount,
        "amount": amount,
        "balance": amount,
        "link": build_public_url(session, SAMPLE_LINK_PATH),
    }


def preview_rule(session: Session, member: Member, rule_id: UUID, template: str) -> MessagePreview:
    rule = get_record(session, select_business_rules(member), rule_id)
    validate_template(rule.event, rule.channel, template)
    values = build_sample_values(session, member, rule.event)
    draft_rule = NotificationRule(event=rule.event, channel=rule.channel, template=template)
    content = render_rule(draft_rule, {name: values[name] for name in rule.definition.placeholders})
    segment_count = count_sms_segments(content.body) if rule.channel is Channel.SMS else None
    return MessagePreview.from_record(content, segment_count=segment_count)
