from datetime import date
from enum import StrEnum, auto


class InvoiceStatus(StrEnum):
    DRAFT = auto()
    SENT = auto()
    PARTIALLY_PAID = auto()
    PAID = auto()
    VOID = auto()


class SyncStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    SYNCED = auto()
    FAILED = auto()


class SyncFailure(StrEnum):
    REJECTED = auto()
    UNREACHABLE = auto()


OPEN_INVOICE_STATUSES = (InvoiceStatus.SENT, InvoiceStatus.PARTIALLY_PAID)


def derive_issued_status(total_minor: int, paid_minor: int) -> InvoiceStatus:
    if paid_minor >= total_minor:
        return InvoiceStatus.PAID
    return InvoiceStatus.PARTIALLY_PAID if paid_minor > 0 else InvoiceStatus.SENT


def calculate_balance(status: InvoiceStatus, total_minor: int, paid_minor: int) -> int:
    return 0 if status is InvoiceStatus.VOID else max(total_minor - paid_minor, 0)


def calculate_overpayment(status: InvoiceStatus, total_minor: int, paid_minor: int) -> int:
    return paid_minor if status is InvoiceStatus.VOID else max(paid_minor - total_minor, 0)


def count_overdue_days(status: InvoiceStatus, due_date: date, today: date) -> int:
    return max((today - due_date).days, 0) if status in OPEN_INVOICE_STATUSES else 0
