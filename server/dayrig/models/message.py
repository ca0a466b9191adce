from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.messages import Channel, MessageEvent, MessageFailure, MessageStatus, NotificationKind, TargetType
from dayrig.models.base import BusinessRecord, build_scoped_foreign_key
from dayrig.models.business import Business


class NotificationRule(BusinessRecord):
    __tablename__ = "notification_rules"
    __table_args__ = (UniqueConstraint("business_id", "event", "channel"),)

    event: Mapped[MessageEvent]
    channel: Mapped[Channel]
    enabled: Mapped[bool]
    lead_minutes: Mapped[int | None]
    template: Mapped[str]


class MessageLog(BusinessRecord):
    """One outgoing text, e-mail or push, with its delivery state."""

    __tablename__ = "message_logs"
    __table_args__ = (
        build_scoped_foreign_key("customer_id", "customers"),
        build_scoped_foreign_key("job_id", "jobs", ondelete="CASCADE"),
        build_scoped_foreign_key("estimate_id", "estimates"),
        build_scoped_foreign_key("invoice_id", "invoices"),
        build_scoped_foreign_key("payment_id", "payments"),
        Index(None, "business_id", "created_at"),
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

    business: Mapped[Business] = relationship()


class Notification(BusinessRecord):
    """An entry in a member's in-app notification list."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_scoped_foreign_key("member_id", "members"),
        Index(None, "business_id", "member_id", "created_at", "id"),
    )

    member_id: Mapped[UUID]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    read_at: Mapped[datetime | None]
