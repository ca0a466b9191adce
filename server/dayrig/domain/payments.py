from enum import StrEnum, auto


class PaymentMethod(StrEnum):
    CARD_APP = auto()
    CARD_WEB = auto()
    CARD_PHONE = auto()
    CARD_EXTERNAL = auto()
    CASH = auto()
    CHEQUE = auto()
    BANK_TRANSFER = auto()


class PaymentStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()
    REFUNDED = auto()


class ChargeStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class ChargeFailure(StrEnum):
    DECLINED = auto()
    # The gateway refused the request or never received it, so the card was not tried.
    NOT_PROCESSED = auto()


PAYMENT_METHOD_LABELS = {
    PaymentMethod.CARD_APP: "Card",
    PaymentMethod.CARD_WEB: "Card, online",
    PaymentMethod.CARD_PHONE: "Card, by phone",
    PaymentMethod.CARD_EXTERNAL: "Card",
    PaymentMethod.CASH: "Cash",
    PaymentMethod.CHEQUE: "Cheque",
    PaymentMethod.BANK_TRANSFER: "Bank transfer",
}
