from collections.abc import Mapping
from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from dayrig.domain.errors.messages import CustomerEmailMissingError, CustomerPhoneMissingError
from dayrig.domain.messages import Channel, MessageEvent
from dayrig.models.business import Business
from dayrig.models.customer import Customer
from dayrig.models.message import MessageLog, NotificationRule
from dayrig.runtime import get_providers
from dayrig.services.messages.content import render_rule
from dayrig.services.messages.log import queue_message
from dayrig.services.messages.rules import get_rule, select_rules


@dataclass(frozen=True)
class CustomerMessage:
    business: Business
    customer: Customer
    event: MessageEvent
    # Template values besides `customer` and `business`.
    values: Mapping[str, str]
    # Further `MessageLog` columns, such as `invoice_id` or `expires_at`.
    columns: Mapping[str, object] = field(default_factory=dict)


def get_recipient(customer: Customer, channel: Channel) -> str:
    if channel is Channel.SMS:
        if not customer.phone:
            raise CustomerPhoneMissingError(customer_id=customer.id)
        return customer.phone
    if not customer.email:
        raise CustomerEmailMissingError(customer_id=customer.id)
    return customer.email


def queue_by_rule(session: Session, message: CustomerMessage, rule: NotificationRule) -> MessageLog:
    business, customer = message.business, message.customer
    content = render_rule(rule, {"customer": customer.name, "business": business.name, **message.values})
    recipient = get_recipient(customer, rule.channel)
    return queue_message(
        session,
        business,
        rule.channel,
        recipient,
        content,
        event=rule.event,
        customer_id=customer.id,
        **message.columns,
    )


def send_requested_message(session: Session, message: CustomerMessage, channel: Channel) -> MessageLog:
    """Send what a member asked to send. Opt-outs and disabled rules apply to automatic messages only."""
    return queue_by_rule(session, message, get_rule(session, message.business, message.event, channel))


def list_automatic_rules(session: Session, message: CustomerMessage) -> list[NotificationRule]:
    """Return the rules by which `message` can reach its customer, e-mail first."""
    customer = message.customer
    if customer.messages_opted_out or customer.deleted_at:
        return []
    rules = {rule.channel: rule for rule in session.scalars(select_rules(message.business, message.event))}
    email_rule, sms_rule = rules[Channel.EMAIL], rules[Channel.SMS]
    has_sms_sender = get_providers(session).sms_sender is not None

    usable_rules = []
    if customer.email and (email_rule.enabled or (sms_rule.enabled and not has_sms_sender)):
        usable_rules.append(email_rule)
    if customer.phone and sms_rule.enabled and has_sms_sender:
        usable_rules.append(sms_rule)
    return usable_rules


def send_on_preferred_channel(session: Session, message: CustomerMessage) -> MessageLog | None:
    """Send an automatic message once: by e-mail where possible, otherwise by text."""
    rules = list_automatic_rules(session, message)
    return queue_by_rule(session, message, rules[0]) if rules else None
