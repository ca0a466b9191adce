from typing import Literal
from uuid import UUID

from pydantic import Field

from dayrig.domain.messages import Channel
from dayrig.schemas.base import RequestModel
from dayrig.schemas.customer import CustomerInput
from dayrig.schemas.payment import PaymentInput
from dayrig.schemas.pricing import PricingInput


class CheckoutInput(RequestModel):
    """With neither field, the invoice is only issued, for a card payment to follow."""

    payment: PaymentInput | None = Field(default=None, description="A payment to record. Its receipt is sent.")
    channel: Literal[Channel.SMS, Channel.EMAIL] | None = Field(default=None, description="Sends the invoice.")


class QuickSaleInput(PricingInput, CheckoutInput):
    customer_id: UUID | None = None
    new_customer: CustomerInput | None = Field(
        default=None,
        description="Set this or `customerId`. A visible customer with this `name` and `phone` is reused.",
    )
