from enum import StrEnum, auto


class RowOutcome(StrEnum):
    SKIPPED = auto()
    # The row is imported, but one of its values could not be used as it stands.
    WARNING = auto()
    # The record already exists, and is left unchanged.
    MATCHED = auto()
    # The row adds to the customer of an earlier row.
    MERGED = auto()


class RowCause(StrEnum):
    NOT_A_RECORD = auto()
    EXTRA_CELLS = auto()
    MISSING_NAME = auto()
    INACTIVE = auto()
    VALUE_TOO_LONG = auto()
    TOO_MANY_ADDRESSES = auto()
    INVALID_PHONE = auto()
    INVALID_EMAIL = auto()
    SAME_PHONE = auto()
    SAME_EMAIL = auto()
    SAME_NAME = auto()
    DUPLICATE_NAME = auto()
    MISSING_PRICE = auto()
    INVALID_PRICE = auto()
    AMBIGUOUS_PRICE = auto()
    OTHER_CURRENCY = auto()
    INVALID_TAXABLE = auto()


class RowError(Exception):
    """Skips one row. The import goes on with the next."""

    def __init__(self, cause: RowCause, value: str = "") -> None:
        super().__init__(cause)
        self.cause = cause
        self.value = value


def check_length(text: str, max_length: int) -> None:
    if len(text) > max_length:
        raise RowError(RowCause.VALUE_TOO_LONG, text)
