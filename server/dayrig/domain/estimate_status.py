from datetime import date
from enum import StrEnum, auto


class EstimateStatus(StrEnum):
    DRAFT = auto()
    SENT = auto()
    VIEWED = auto()
    APPROVED = auto()
    DECLINED = auto()
    EXPIRED = auto()


UNANSWERED_STATUSES = (EstimateStatus.SENT, EstimateStatus.VIEWED)


def derive_estimate_status(stored_status: EstimateStatus, valid_until: date, today: date) -> EstimateStatus:
    """`EXPIRED` is never stored, so it takes effect at midnight and ends when `valid_until` is extended."""
    if stored_status in UNANSWERED_STATUSES and valid_until < today:
        return EstimateStatus.EXPIRED
    return stored_status
