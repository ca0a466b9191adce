"""What reminders and follow-ups share: each runs once per rule, record and reference time."""

from collections.abc import Iterator
from datetime import datetime
from typing import TypeVar

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager

from dayrig.domain.messages import Channel, MessageEvent
from dayrig.models.business import Business
from dayrig.models.customer import Customer
from dayrig.models.message import NotificationRule, RuleExecution
from dayrig.models.priced_record import PricedRecord
from dayrig.runtime import get_providers

PricedT = TypeVar("PricedT", bound=PricedRecord)

LEAD_TIME = func.make_interval(0, 0, 0, 0, 0, NotificationRule.lead_minutes)


def build_reachable_condition(session: Session) -> ColumnElement[bool]:
    has_address = (NotificationRule.channel == Channel.EMAIL) & Customer.email.is_not(None)
    if get_providers(session).sms_sender:
        has_address |= (NotificationRule.channel == Channel.SMS) & Customer.phone.is_not(None)
    accepts_messages = ~Customer.messages_opted_out & Customer.deleted_at.is_(None)
    return (NotificationRule.channel == Channel.PUSH) | (has_address & accepts_messages)


def select_rule_targets(
    session: Session, model: type[PricedT], event: MessageEvent, reference_time: SQLColumnExpression[datetime | None]
) -> Select[PricedT, NotificationRule, datetime | None]:
    """Pair each row of `model` with each enabled rule of `event` that can reach a recipient."""
    return (
        select(model, NotificationRule, reference_time.label("reference_time"))
        .join(model.business)
        .join(model.customer)
        .join(NotificationRule, NotificationRule.business_id == model.business_id)
        .options(contains_eager(model.business), contains_eager(model.customer))
        .where(Business.deleted_at.is_(None), NotificationRule.event == event, NotificationRule.enabled)
        .where(build_reachable_condition(session))
    )


def claim_executions(
    session: Session, due_targets: Select[PricedT, NotificationRule, datetime | None]
) -> Iterator[tuple[PricedT, RuleExecution]]:
    """Yield each row of `due_targets` that no worker has claimed. The unique index decides between workers."""
    model = due_targets.column_descriptions[0]["entity"]
    earlier_execution = select(RuleExecution).filter_by(
        rule_id=NotificationRule.id, record_id=model.id, reference_time=due_targets.selected_columns.reference_time
    )
    # A common order keeps concurrent workers from deadlocking on the unique index.
    statement = due_targets.where(~earlier_execution.exists()).order_by(model.id, NotificationRule.id)
    for record, rule, reference_time in session.execute(statement).all():
        execution = session.scalar(
            insert(RuleExecution)
            .values(business_id=rule.business_id, rule_id=rule.id, record_id=record.id, reference_time=reference_time)
            .on_conflict_do_nothing()
            .returning(RuleExecution)
        )
        if execution:
            yield record, execution


def find_due_record(
    session: Session, due_targets: Select[PricedT, NotificationRule, datetime | None], execution: RuleExecution
) -> PricedT | None:
    """Return the record of `execution` if it is still among `due_targets`."""
    model = due_targets.column_descriptions[0]["entity"]
    statement = due_targets.where(
        model.id == execution.record_id,
        NotificationRule.id == execution.rule_id,
        due_targets.selected_columns.reference_time == execution.reference_time,
    )
    record: PricedT | None = session.scalar(statement)
    return record
