from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Literal, Protocol, runtime_checkable
from uuid import UUID

from dayrig.domain.payments import ChargeStatus


@dataclass(frozen=True)
class CardFormOptions:
    color_scheme: Literal["light", "dark"]
    button_label: str
    button_color: str
    button_text_color: str


@dataclass(frozen=True)
class ChargeRequest:
    idempotency_key: UUID
    invoice_id: UUID
    amount_minor: int
    currency: str
    # The card form's opaque token.
    source: str = field(repr=False)


@dataclass(frozen=True)
class Charge:
    account_id: str
    idempotency_key: UUID
    processor_ref: str
    status: ChargeStatus
    amount_minor: int
    currency: str


@runtime_checkable
class PaymentGateway(Protocol):
    """`account_id` is a business's payment account. A call that fails raises a `ProviderError` within 60 seconds."""

    def verify_account(self, account_id: str, business_id: UUID) -> None:
        """Raise `ProviderRejectedError` unless the business may take payments into `account_id`."""

    def build_card_form_url(self, account_id: str, options: CardFormOptions) -> str:
        """Return the page that exchanges a card for a `source`, as a URL or a path on this server. Does no I/O."""

    def create_charge(self, account_id: str, request: ChargeRequest) -> Charge:
        """Charge at most once per `request.idempotency_key`. A decline is a failed `Charge`, not an exception."""

    def get_charge(self, account_id: str, idempotency_key: UUID) -> Charge | None:
        """Return the charge's current state, or None if no request with `idempotency_key` arrived."""

    def refund_charge(self, account_id: str, processor_ref: str) -> None:
        """Refund the whole charge. A repeated call succeeds and refunds nothing more."""

    def parse_event(self, body: bytes, headers: Mapping[str, str]) -> Charge | None:
        """Return the charge of a `paymentConfirmed` event, or None for another type of event.

        Names in `headers` are lower case. Raise `ProviderRejectedError` if the signature is wrong.
        """
