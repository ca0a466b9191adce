from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.message_templates import RULE_DEFINITIONS, EventDefinition
from dayrig.domain.messages import Channel, MessageEvent, MessageFailure, MessageStatus, NotificationKind, TargetType
from dayrig.models.base import BusinessRecord, build_scoped_foreign_key
from dayrig.models.business import Business
from dayrig.models.customer import Customer
from dayrig.models.member import Member


class NotificationRule(BusinessRecord):
    __tablename__ = "notification_rules"
    __table_args__ = (UniqueConstraint("id", "business_id"), UniqueConstraint("business_id", "event", "channel"))

    event: Mapped[MessageEvent]
    channel: Mapped[Channel]
    enabled: Mapped[bool]
    lead_minutes: Mapped[int | None]
    template: Mapped[str]

    @property
    def definition(self) -> EventDefinition:
        return RULE_DEFINITIONS[self.event, self.channel]


class RuleExecution(BusinessRecord):
    """Records that a scan has run a rule for a job, estimate or invoice, so that no scan runs it again."""

    __tablename__ = "rule_executions"
    __table_args__ = (
        UniqueConstraint("business_id", "id"),
        UniqueConstraint("rule_id", "record_id", "reference_time"),
        build_scoped_foreign_key("rule_id", "notification_rules"),
    )

    rule_id: Mapped[UUID]
    record_id: Mapped[UUID]
    # The job's `start`, the estimate's `sent_at` or the invoice's `due_date`. A new value runs the rule again.
    reference_time: Mapped[datetime]

    rule: Mapped[NotificationRule] = relationship(primaryjoin="foreign(RuleExecution.rule_id) == NotificationRule.id")


class MessageLog(BusinessRecord):
    """One outgoing text, e-mail or push, with its delivery state."""

    __tablename__ = "message_logs"
    __table_args__ = (
        build_scoped_foreign_key("customer_id", "customers"),
        build_scoped_foreign_key("job_id", "jobs", ondelete="CASCADE"),
        build_scoped_foreign_key("estimate_id", "estimates"),
        build_scoped_foreign_key("invoice_id", "invoices"),
        build_scoped_foreign_key("payment_id", "payments"),
        build_scoped_foreign_key("notification_id", "notifications", ondelete="CASCADE"),
        build_scoped_foreign_key("rule_execution_id", "rule_executions", ondelete="CASCADE"),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "business_id", "status", "created_at", "id"),
    )

    event: Mapped[MessageEvent | None]
    channel: Mapped[Channel]
    to: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    action_url: Mapped[str | None]
    action_label: Mapped[str | None]
    push_data: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    status: Mapped[MessageStatus]
    failure: Mapped[MessageFailure | None]
    expires_at: Mapped[datetime | None]
    customer_id: Mapped[UUID | None] = mapped_column(index=True)
    job_id: Mapped[UUID | None] = mapped_column(index=True)
    estimate_id: Mapped[UUID | None] = mapped_column(index=True)
    invoice_id: Mapped[UUID | None] = mapped_column(index=True)
    payment_id: Mapped[UUID | None] = mapped_column(index=True)
    # Set on a message to staff.
    notification_id: Mapped[UUID | None] = mapped_column(index=True)
    # Set on a reminder or a follow-up.
    rule_execution_id: Mapped[UUID | None] = mapped_column(index=True)

    business: Mapped[Business] = relationship()
    customer: Mapped[Customer | None] = relationship(primaryjoin="foreign(MessageLog.customer_id) == Customer.id")
    notification: Mapped["Notification | None"] = relationship(
        primaryjoin="foreign(MessageLog.notification_id) == Notification.id"
    )
    rule_execution: Mapped[RuleExecution | None] = relationship(
        primaryjoin="foreign(MessageLog.rule_execution_id) == RuleExecution.id"
    )


class Notification(BusinessRecord):
    """An entry in a member's in-app notification list."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        build_scoped_foreign_key("member_id", "members"),
        build_scoped_foreign_key("customer_id", "customers"),
        Index(None, "member_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "business_id", "member_id", "created_at", "id"),
    )

    member_id: Mapped[UUID]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    customer_id: Mapped[UUID | None] = mapped_column(index=True)
    read_at: Mapped[datetime | None]

    member: Mapped[Member] = relationship(primaryjoin="foreign(Notification.member_id) == Member.id")
