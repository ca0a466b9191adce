from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from dayrig.domain.invoice_status import SyncFailure
from dayrig.providers.accounting_sync import AccountingInvoice, AccountingPayment
from dayrig.providers.errors import ProviderRejectedError, ProviderUnavailableError


@dataclass
class FakeRealm:
    """One company's records. Set `failure` to make every call for this realm fail that way."""

    invoices: dict[str, AccountingInvoice] = field(default_factory=dict)
    payments: dict[UUID, AccountingPayment] = field(default_factory=dict)
    refund_dates: dict[UUID, date] = field(default_factory=dict)
    voided_ids: set[str] = field(default_factory=set)
    failure: SyncFailure | None = None


class FakeAccountingSync:
    """Refuses calls out of order, as a real service does: a payment before its invoice, a void before a refund."""

    def __init__(self) -> None:
        self.realms: defaultdict[str, FakeRealm] = defaultdict(FakeRealm)

    def verify_realm(self, realm_id: str, business_id: UUID) -> None:
        if not realm_id.startswith("realm_"):
            raise ProviderRejectedError("realm_id must start with realm_.")
        self._open_realm(realm_id)

    def push_invoice(self, realm_id: str, invoice: AccountingInvoice) -> str:
        accounting_id = f"inv_{invoice.id.hex}"
        self._open_realm(realm_id).invoices[accounting_id] = invoice
        return accounting_id

    def push_payment(self, realm_id: str, payment: AccountingPayment) -> None:
        realm = self._open_realm(realm_id)
        if payment.invoice_accounting_id not in realm.invoices:
            raise ProviderRejectedError(f"Invoice {payment.invoice_accounting_id} does not exist.")
        realm.payments[payment.id] = payment

    def push_refund(self, realm_id: str, payment: AccountingPayment, refund_date: date) -> None:
        realm = self._open_realm(realm_id)
        if payment.id not in realm.payments:
            raise ProviderRejectedError(f"Payment {payment.id} does not exist.")
        realm.refund_dates[payment.id] = refund_date

    def void_invoice(self, realm_id: str, accounting_id: str) -> None:
        realm = self._open_realm(realm_id)
        payment_ids = {item.id for item in realm.payments.values() if item.invoice_accounting_id == accounting_id}
        if not payment_ids.issubset(realm.refund_dates):
            raise ProviderRejectedError(f"Invoice {accounting_id} has payments that are not refunded.")
        realm.voided_ids.add(accounting_id)

    def _open_realm(self, realm_id: str) -> FakeRealm:
        realm = self.realms[realm_id]
        if realm.failure is SyncFailure.UNREACHABLE:
            raise ProviderUnavailableError(f"Realm {realm_id} is set to be unreachable.")
        if realm.failure is SyncFailure.REJECTED:
            raise ProviderRejectedError(f"Realm {realm_id} is set to reject calls.")
        return realm
