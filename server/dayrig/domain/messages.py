from datetime import datetime
from enum import StrEnum, auto

from dayrig.domain.clock import get_utc_now


class Channel(StrEnum):
    SMS = auto()
    EMAIL = auto()
    PUSH = auto()


class MessageEvent(StrEnum):
    JOB_REMINDER = auto()
    JOB_RESCHEDULED = auto()
    EN_ROUTE = auto()
    ESTIMATE_SENT = auto()
    INVOICE_SENT = auto()
    PAYMENT_RECEIVED = auto()
    BOOKING_RECEIVED = auto()
    ESTIMATE_FOLLOW_UP = auto()
    INVOICE_FOLLOW_UP = auto()


class MessageStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()
    # Handed to the phone's own composer, so the server cannot know whether it was sent.
    COMPOSED = auto()


class MessageFailure(StrEnum):
    NO_RECIPIENT = auto()
    REJECTED = auto()
    UNREACHABLE = auto()
    EXPIRED = auto()


class NotificationKind(StrEnum):
    JOB_ASSIGNED = auto()
    JOB_MOVED = auto()
    JOB_UNASSIGNED = auto()
    JOB_CANCELLED = auto()
    JOB_REMINDER = auto()
    ESTIMATE_APPROVED = auto()
    ESTIMATE_DECLINED = auto()
    REVISION_NOT_APPLIED = auto()
    PAYMENT_RECEIVED = auto()
    OVERPAYMENT = auto()
    BOOKING_RECEIVED = auto()


class TargetType(StrEnum):
    """The kind of record that a notification opens."""

    JOB = auto()
    ESTIMATE = auto()
    INVOICE = auto()
    BOOKING = auto()
    # The recipient's own schedule. `target_id` is their member id.
    SCHEDULE = auto()


def has_message_expired(expires_at: datetime | None) -> bool:
    return expires_at is not None and expires_at <= get_utc_now()


def can_resend_message(failure: MessageFailure | None, expires_at: datetime | None) -> bool:
    return failure in (MessageFailure.REJECTED, MessageFailure.UNREACHABLE) and not has_message_expired(expires_at)
