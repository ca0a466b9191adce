from datetime import datetime
from typing import Literal
from uuid import UUID

from dayrig.domain.payments import PaymentMethod, PaymentStatus
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.fields import PositiveAmountMinor, ShortText


class PaymentInput(RequestModel):
    method: Literal[PaymentMethod.CASH, PaymentMethod.CHEQUE, PaymentMethod.BANK_TRANSFER, PaymentMethod.CARD_EXTERNAL]
    amount_minor: PositiveAmountMinor
    reference: ShortText = ""


class PaymentDetail(ResponseModel):
    id: UUID
    created_at: datetime
    amount_minor: int
    method: PaymentMethod
    status: PaymentStatus
    reference: str
    refunded_at: datetime | None
    receipt_url: str
