from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Protocol, runtime_checkable
from uuid import UUID

from dayrig.domain.payments import PaymentMethod


@dataclass(frozen=True)
class AccountingLine:
    description: str
    qty: Decimal
    unit_price_minor: int
    total_minor: int
    taxable: bool
    service_date: date | None


@dataclass(frozen=True)
class AccountingInvoice:
    id: UUID
    number: int
    customer_id: UUID
    customer_name: str
    issue_date: date
    due_date: date
    currency: str
    lines: tuple[AccountingLine, ...]
    discount_minor: int
    tax_rate_pct: Decimal
    tax_minor: int
    total_minor: int


@dataclass(frozen=True)
class AccountingPayment:
    id: UUID
    invoice_id: UUID
    invoice_accounting_id: str
    amount_minor: int
    currency: str
    method: PaymentMethod
    payment_date: date


@runtime_checkable
class AccountingSync(Protocol):
    """`realm_id` is a business's company in the accounting service. A call that fails raises a `ProviderError`.

    Every call is repeated on a later sync of the same invoice, so each must be idempotent on the record's `id`.
    """

    def verify_realm(self, realm_id: str, business_id: UUID) -> None:
        """Raise `ProviderRejectedError` unless the business may write to `realm_id`."""

    def push_invoice(self, realm_id: str, invoice: AccountingInvoice) -> str:
        """Create or update `invoice` and return its accounting id."""

    def push_payment(self, realm_id: str, payment: AccountingPayment) -> None:
        """Record `payment` against its invoice."""

    def push_refund(self, realm_id: str, payment: AccountingPayment, refund_date: date) -> None:
        """Record the refund of the whole `payment`."""

    def void_invoice(self, realm_id: str, accounting_id: str) -> None:
        """Void the invoice for which `push_invoice` returned `accounting_id`."""
