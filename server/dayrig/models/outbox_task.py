from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from dayrig.domain.clock import get_utc_now
from dayrig.models.base import Base


class TaskKind(StrEnum):
    DELIVER_MESSAGE = auto()
    SEND_PASSWORD_RESET = auto()
    SEND_INVITATION = auto()
    SYNC_ACCOUNTING = auto()
    DELETE_FILE = auto()


class OutboxTask(Base):
    """A pending side effect, committed with the change that caused it and deleted once it has run."""

    __tablename__ = "outbox_tasks"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    business_id: Mapped[UUID | None] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"))
    kind: Mapped[TaskKind]
    # The record id or file key that the task's handler works on.
    argument: Mapped[str] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    run_after: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
