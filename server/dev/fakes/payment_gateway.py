import hmac
import logging
import secrets
from collections.abc import Mapping
from dataclasses import asdict, dataclass
from threading import Lock, Timer
from urllib.parse import urlencode
from uuid import UUID

import httpx2
from pydantic import BaseModel

from dayrig.domain.payments import ChargeStatus
from dayrig.providers.errors import ProviderError, ProviderRejectedError, ProviderUnavailableError
from dayrig.providers.payment_gateway import CardFormOptions, Charge, ChargeRequest

SIGNATURE_HEADER = "x-fake-signature"
EVENT_DELAY_SECONDS = 0.5
LATE_EVENT_DELAY_SECONDS = 6


@dataclass(frozen=True)
class FakeCard:
    label: str
    number: str
    source: str


SUCCESS_CARD = FakeCard("Succeeds", "4242 4242 4242 4242", "src_success")
DECLINE_CARD = FakeCard("Declines", "4000 0000 0000 0002", "src_decline")
TIMEOUT_CARD = FakeCard("Times out", "4000 0000 0000 0119", "src_timeout")
FAKE_CARDS = (SUCCESS_CARD, DECLINE_CARD, TIMEOUT_CARD)


class PaymentConfirmedEvent(BaseModel):
    type: str = "paymentConfirmed"
    charge: Charge


class FakePaymentGateway:
    """Keeps charges in memory and posts its events to `webhook_url`, if given. Set `error` to make calls raise it."""

    def __init__(self, webhook_url: str | None = None) -> None:
        self.charges: dict[UUID, Charge] = {}
        self.refunded_refs: set[str] = set()
        self.error: ProviderError | None = None
        self._webhook_url = webhook_url
        self._signing_key = secrets.token_bytes(32)
        self._lock = Lock()

    def verify_account(self, account_id: str, business_id: UUID) -> None:
        self._raise_configured_error()
        if not account_id.startswith("acct_"):
            raise ProviderRejectedError("account_id must start with acct_.")

    def build_card_form_url(self, account_id: str, options: CardFormOptions) -> str:
        return f"/dev/card-form?{urlencode(asdict(options))}"

    def create_charge(self, account_id: str, request: ChargeRequest) -> Charge:
        self._raise_configured_error()
        with self._lock:
            if request.idempotency_key in self.charges:
                return self.charges[request.idempotency_key]
            is_approved = request.source in (SUCCESS_CARD.source, TIMEOUT_CARD.source)
            charge = self.charges[request.idempotency_key] = Charge(
                account_id=account_id,
                idempotency_key=request.idempotency_key,
                processor_ref=f"ch_{secrets.token_hex(8)}",
                status=ChargeStatus.SUCCEEDED if is_approved else ChargeStatus.FAILED,
                amount_minor=request.amount_minor,
                currency=request.currency,
            )
        if request.source == TIMEOUT_CARD.source:
            self._schedule_event(charge, LATE_EVENT_DELAY_SECONDS)
            raise ProviderUnavailableError("The card was charged, but the response timed out.")
        if is_approved:
            self._schedule_event(charge, EVENT_DELAY_SECONDS)
        return charge

    def get_charge(self, account_id: str, idempotency_key: UUID) -> Charge | None:
        self._raise_configured_error()
        return self.charges.get(idempotency_key)

    def refund_charge(self, account_id: str, processor_ref: str) -> None:
        """Accept any `processor_ref`, because the development database outlives this process's memory."""
        self._raise_configured_error()
        self.refunded_refs.add(processor_ref)

    def parse_event(self, body: bytes, headers: Mapping[str, str]) -> Charge | None:
        if not hmac.compare_digest(headers.get(SIGNATURE_HEADER, "").encode(), self._sign_body(body).encode()):
            raise ProviderRejectedError(f"{SIGNATURE_HEADER} does not match the body.")
        return PaymentConfirmedEvent.model_validate_json(body).charge

    def build_event(self, charge: Charge) -> tuple[bytes, dict[str, str]]:
        """Return the body and headers of a signed event for `charge`."""
        body = PaymentConfirmedEvent(charge=charge).model_dump_json().encode()
        return body, {"content-type": "application/json", SIGNATURE_HEADER: self._sign_body(body)}

    def _sign_body(self, body: bytes) -> str:
        return hmac.new(self._signing_key, body, "sha256").hexdigest()

    def _schedule_event(self, charge: Charge, delay_seconds: float) -> None:
        if self._webhook_url:
            timer = Timer(delay_seconds, self._post_event, [self._webhook_url, charge])
            timer.daemon = True
            timer.start()

    def _post_event(self, webhook_url: str, charge: Charge) -> None:
        body, headers = self.build_event(charge)
        try:
            httpx2.post(webhook_url, content=body, headers=headers, trust_env=False).raise_for_status()
        except httpx2.TransportError as error:
            logging.info("Event for %s was not delivered (%s); the reconciler covers it", charge.processor_ref, error)

    def _raise_configured_error(self) -> None:
        if self.error:
            raise self.error
