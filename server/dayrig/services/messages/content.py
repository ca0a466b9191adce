from collections.abc import Mapping
from dataclasses import dataclass

from dayrig.domain.message_templates import fill_template
from dayrig.domain.messages import Channel
from dayrig.models.message import NotificationRule


@dataclass(frozen=True)
class MessageContent:
    subject: str
    body: str
    action_url: str | None = None
    action_label: str | None = None


def render_rule(rule: NotificationRule, values: Mapping[str, str]) -> MessageContent:
    """Fill the template of `rule`. A `link` value becomes an e-mail's button, and is always part of a text."""
    definition = rule.definition
    link = values.get("link")
    template = rule.template
    if rule.channel is not Channel.SMS:
        template = template.replace("{link}", "")
    elif link and "{link}" not in template:
        template += " {link}"
    return MessageContent(
        subject=fill_template(definition.subject, values),
        body=fill_template(template, values),
        action_url=link,
        action_label=definition.action_label,
    )
