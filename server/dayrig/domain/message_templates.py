"""Templates that businesses edit. Placeholders are substituted as plain text and never compiled by Jinja2."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from dayrig.domain.errors.messages import UnknownPlaceholderError
from dayrig.domain.messages import Channel, MessageEvent

PLACEHOLDER_PATTERN = re.compile(r"\{([^{}]*)\}")
COMMON_PLACEHOLDERS = ("customer", "business")
MINUTES_PER_DAY = 24 * 60
REMINDER_LEAD_OPTIONS = (15, 30, 60, 120, 240, *(days * MINUTES_PER_DAY for days in (1, 2, 3, 7)))
FOLLOW_UP_DELAY_OPTIONS = tuple(days * MINUTES_PER_DAY for days in (1, 2, 3, 5, 7, 14, 30))


@dataclass(frozen=True)
class EventDefinition:
    placeholders: tuple[str, ...]
    subject: str
    default_template: str
    action_label: str | None = None
    default_lead_minutes: int | None = None
    lead_minutes_options: tuple[int, ...] = ()
    channels: tuple[Channel, ...] = (Channel.SMS, Channel.EMAIL)
    is_enabled_by_default: bool = True
    # False if only a member's request sends the message, so that `enabled` has no meaning.
    is_automatic: bool = True


EVENT_DEFINITIONS = {
    MessageEvent.JOB_REMINDER: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "job", "date", "time", "technician"),
        subject="Reminder: {business} is coming on {date}",
        default_template="Hi {customer}, a reminder that {business} is coming on {date} at {time}.",
        default_lead_minutes=MINUTES_PER_DAY,
        lead_minutes_options=REMINDER_LEAD_OPTIONS,
    ),
    MessageEvent.JOB_RESCHEDULED: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "job", "date", "time", "technician"),
        subject="Your visit from {business} has moved to {date}",
        default_template="Hi {customer}, your visit from {business} has moved to {date} at {time}.",
    ),
    MessageEvent.EN_ROUTE: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "job", "technician", "arrival"),
        subject="{technician} is on the way",
        default_template="Hi {customer}, {technician} from {business} is on the way and will arrive {arrival}.",
        channels=(Channel.SMS,),
        is_automatic=False,
    ),
    MessageEvent.ESTIMATE_SENT: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "number", "total", "date", "link"),
        subject="Estimate {number} from {business}",
        default_template="Hi {customer}, your estimate from {business} for {total} is ready to review. {link}",
        action_label="Review estimate",
        is_automatic=False,
    ),
    MessageEvent.INVOICE_SENT: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "number", "total", "balance", "date", "link"),
        subject="Invoice {number} from {business}",
        default_template="Hi {customer}, here is invoice {number} from {business}: {balance} due {date}. {link}",
        action_label="View invoice",
        is_automatic=False,
    ),
    MessageEvent.PAYMENT_RECEIVED: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "number", "amount", "balance", "link"),
        subject="Your receipt from {business}",
        default_template="Thank you, {customer}. {business} received {amount} for invoice {number}. {link}",
        action_label="View receipt",
    ),
    MessageEvent.BOOKING_RECEIVED: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "service"),
        subject="{business} received your request",
        default_template="Thank you for your request. {business} will be in touch soon to set a time.",
    ),
    MessageEvent.ESTIMATE_FOLLOW_UP: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "number", "total", "date", "link"),
        subject="Any questions about estimate {number}?",
        default_template="Hi {customer}, your estimate from {business} is open until {date}. {link}",
        action_label="Review estimate",
        default_lead_minutes=3 * MINUTES_PER_DAY,
        lead_minutes_options=FOLLOW_UP_DELAY_OPTIONS,
        is_enabled_by_default=False,
    ),
    MessageEvent.INVOICE_FOLLOW_UP: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "number", "total", "balance", "date", "link"),
        subject="Invoice {number} is past due",
        default_template="Hi {customer}, {balance} on invoice {number} from {business} was due {date}. {link}",
        action_label="View invoice",
        default_lead_minutes=3 * MINUTES_PER_DAY,
        lead_minutes_options=FOLLOW_UP_DELAY_OPTIONS,
        is_enabled_by_default=False,
    ),
}

STAFF_EVENT_DEFINITIONS = {
    MessageEvent.JOB_REMINDER: EventDefinition(
        placeholders=(*COMMON_PLACEHOLDERS, "job", "date", "time", "address"),
        subject="Coming up: {job}",
        default_template="{customer}, {date} at {time}. {address}",
        default_lead_minutes=30,
        lead_minutes_options=REMINDER_LEAD_OPTIONS,
        channels=(Channel.PUSH,),
    ),
    MessageEvent.PAYMENT_RECEIVED: EventDefinition(
        placeholders=("details",), subject="Payment received", default_template="{details}", channels=(Channel.PUSH,)
    ),
    MessageEvent.BOOKING_RECEIVED: EventDefinition(
        placeholders=("details",), subject="New booking request", default_template="{details}", channels=(Channel.PUSH,)
    ),
}

RULE_DEFINITIONS = {
    (event, channel): definition
    for event, definition in (*EVENT_DEFINITIONS.items(), *STAFF_EVENT_DEFINITIONS.items())
    for channel in definition.channels
}


def validate_template(event: MessageEvent, channel: Channel, template: str, field: str = "template") -> None:
    for placeholder in PLACEHOLDER_PATTERN.findall(template):
        if placeholder not in RULE_DEFINITIONS[event, channel].placeholders:
            raise UnknownPlaceholderError(field=field, placeholder=placeholder, event=event)


def fill_template(template: str, values: Mapping[str, str]) -> str:
    return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], template).strip()
