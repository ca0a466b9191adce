from enum import StrEnum, auto


class InvoiceAge(StrEnum):
    """How far an open invoice is past its due date."""

    NOT_DUE = auto()
    DAYS_1_TO_30 = auto()
    DAYS_31_TO_60 = auto()
    DAYS_61_TO_90 = auto()
    OVER_90_DAYS = auto()


# The overdue day on which each age after `NOT_DUE` begins.
AGE_THRESHOLD_DAYS = [1, 31, 61, 91]

INVOICE_AGE_LABELS = {
    InvoiceAge.NOT_DUE: "Not yet due",
    InvoiceAge.DAYS_1_TO_30: "1–30 days late",
    InvoiceAge.DAYS_31_TO_60: "31–60 days late",
    InvoiceAge.DAYS_61_TO_90: "61–90 days late",
    InvoiceAge.OVER_90_DAYS: "Over 90 days late",
}
