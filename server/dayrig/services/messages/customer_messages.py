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

    @property
    def template_values(self) -> dict[str, str]:
        return {"customer": self.customer.name, "business": self.business.name, **self.values}


def get_recipient(customer: Customer, channel: Channel) -> str:
    if channel is Channel.SMS:
        if not customer.phone:
            raise CustomerPhoneMissingError(customer_id=customer.id)
        return customer.phone
    if not customer.email:
        raise CustomerEmailMissingError(customer_id=customer.id)
    return customer.email


def queue_rule_message(
    session: Session, message: CustomerMessage, rule: NotificationRule, **columns: object
) -> MessageLog:
    return queue_message(
        session,
        message.business,
        rule.channel,
        get_recipient(message.customer, rule.channel),
        render_rule(rule, message.template_values),
        event=rule.event,
        customer_id=message.customer.id,
        **message.columns,
        **columns,
    )


def matches_message(logged_message: MessageLog, message: CustomerMessage, rule: NotificationRule) -> bool:
    """Return whether queueing `message` now would give the recipient and body of `logged_message`."""
    has_same_recipient = logged_message.to == get_recipient(message.customer, rule.channel)
    return has_same_recipient and logged_message.body == render_rule(rule, message.template_values).body


def send_requested_message(session: Session, message: CustomerMessage, channel: Channel) -> MessageLog:
    """Send what a member asked to send. Opt-outs and disabled rules apply to automatic messages only."""
    return queue_rule_message(session, message, get_rule(session, message.business, message.event, channel))


def list_reachable_channels(session: Session, customer: Customer) -> list[Channel]:
    """Return the channels on which the server itself can reach `customer`, e-mail first."""
    channels = [Channel.EMAIL] if customer.email else []
    if customer.phone and get_providers(session).sms_sender:
        channels.append(Channel.SMS)
    return channels


def list_automatic_rules(session: Session, message: CustomerMessage) -> list[NotificationRule]:
    """Return the enabled rules by which `message` can reach its customer, e-mail first."""
    customer = message.customer
    if customer.messages_opted_out or customer.deleted_at:
        return []
    channels = list_reachable_channels(session, customer)
    rules = session.scalars(select_rules(message.business, message.event).where(NotificationRule.enabled)).all()
    return [rule for channel in channels for rule in rules if rule.channel is channel]


def send_on_preferred_channel(session: Session, message: CustomerMessage) -> MessageLog | None:
    """Send an automatic message once: by e-mail where possible, otherwise by text."""
    rules = list_automatic_rules(session, message)
    return queue_rule_message(session, message, rules[0]) if rules else None
