from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AnyUrl, BaseModel, BeforeValidator, Field, UrlConstraints

from dayrig.domain.payments import ChargeFailure, ChargeStatus, PaymentMethod, PaymentStatus
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.fields import (
    LongText,
    Name,
    PositiveAmountMinor,
    ShortText,
    constrain_text,
    convert_blank_to_none,
)

CardSource = Annotated[str, constrain_text(2000, min_length=1)]
HttpsUrl = Annotated[AnyUrl, UrlConstraints(max_length=2000, allowed_schemes=["https"], host_required=True)]


class PaymentInput(RequestModel):
    method: Literal[PaymentMethod.CASH, PaymentMethod.CHEQUE, PaymentMethod.BANK_TRANSFER, PaymentMethod.CARD_EXTERNAL]
    amount_minor: PositiveAmountMinor
    reference: ShortText = ""
    confirm_pending: bool = Field(default=False, description="Record the payment although a card attempt is pending.")


class ChargeInput(RequestModel):
    method: Literal[PaymentMethod.CARD_APP, PaymentMethod.CARD_PHONE]
    amount_minor: PositiveAmountMinor
    version: int = Field(description="The document version that was shown. A stale one is refused.")
    source: CardSource = Field(description="The opaque token that the card form posted.")


class WebChargeForm(RequestModel):
    amount_minor: int
    version: int
    source: CardSource


class PayPageQuery(BaseModel):
    """The result of the visitor's last submission. Other parameters, which mail clients append, are ignored."""

    attempt: UUID | None = None
    refusal: Literal["changed", "unpayable"] | None = None


class CardFormQuery(RequestModel):
    color_scheme: Literal["light", "dark"] = "light"
    button_label: Name = "Charge card"


class PaymentSettingsInput(RequestModel):
    payment_account_id: Annotated[ShortText | None, BeforeValidator(convert_blank_to_none)] = None
    payment_instructions: LongText = ""
    payment_link: Annotated[HttpsUrl | None, BeforeValidator(convert_blank_to_none)] = None


class CardForm(ResponseModel):
    url: str | None = Field(description="Absolute, or relative to the server's origin. Null if cards cannot be taken.")


class PaymentAttemptDetail(ResponseModel):
    id: UUID
    created_at: datetime
    invoice_id: UUID
    amount_minor: int
    method: PaymentMethod
    status: ChargeStatus
    failure: ChargeFailure | None
    payment_id: UUID | None


class PaymentDetail(ResponseModel):
    id: UUID
    created_at: datetime
    amount_minor: int
    method: PaymentMethod
    status: PaymentStatus
    is_deposit: bool
    reference: str
    refund_pending: bool = Field(description="The gateway has not confirmed the refund yet. The server keeps asking.")
    refunded_at: datetime | None
    receipt_url: str
