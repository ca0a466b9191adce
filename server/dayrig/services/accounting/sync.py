"""The worker's side of accounting sync. A task pushes the invoice's current state, so tasks may run in any order."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.clock import to_local_date
from dayrig.domain.invoice_status import SyncFailure, SyncStatus
from dayrig.models.invoice import Invoice
from dayrig.providers.accounting_sync import AccountingSync
from dayrig.providers.errors import ProviderRejectedError
from dayrig.runtime import get_providers
from dayrig.services.accounting.payloads import build_invoice_payload, build_payment_payload
from dayrig.services.advisory_locks import acquire_advisory_lock
from dayrig.services.records import lock_record

UNSYNCED_STATUSES = (SyncStatus.PENDING, SyncStatus.FAILED)
# About a week at the outbox's longest retry delay.
MAX_SYNC_ATTEMPTS = 175


def push_invoice_state(accounting: AccountingSync, realm_id: str, invoice: Invoice) -> str:
    """Push the invoice, then each payment and its refund, then the void. Return the invoice's accounting id."""
    accounting_id = accounting.push_invoice(realm_id, build_invoice_payload(invoice))
    for payment in invoice.payments:
        payload = build_payment_payload(payment, accounting_id)
        accounting.push_payment(realm_id, payload)
        if payment.refunded_at:
            accounting.push_refund(realm_id, payload, to_local_date(payment.refunded_at, invoice.business.time_zone))
    if invoice.voided_at:
        accounting.void_invoice(realm_id, accounting_id)
    return accounting_id


def sync_invoice(session: Session, invoice_id: str) -> None:
    # An advisory lock serializes the workers. The row lock would make payments wait for the accounting service.
    acquire_advisory_lock(session, f"accounting:{invoice_id}")
    # One statement reads totals, lines and payments from the same snapshot.
    loaders = [joinedload(Invoice.line_items), joinedload(Invoice.payments)]
    invoice = session.get_one(Invoice, UUID(invoice_id), options=loaders)
    if invoice.sync_status not in UNSYNCED_STATUSES:
        return
    accounting, realm_id = get_providers(session).accounting_sync, invoice.business.accounting_realm_id
    if accounting is None or realm_id is None:
        invoice.sync_status, invoice.sync_failure = SyncStatus.NONE, None
        return

    pushed_request_count = invoice.sync_request_count
    accounting_id = push_invoice_state(accounting, realm_id, invoice)

    invoice = lock_record(session, select(Invoice), invoice.id)
    if invoice.sync_status in UNSYNCED_STATUSES and invoice.sync_request_count == pushed_request_count:
        invoice.accounting_id = accounting_id
        invoice.sync_status, invoice.sync_failure = SyncStatus.SYNCED, None


def record_sync_failure(session: Session, invoice_id: str, error: Exception) -> None:
    """Show the first failure at once. A later retry that succeeds clears it."""
    invoice = lock_record(session, select(Invoice), UUID(invoice_id))
    if invoice.sync_status in UNSYNCED_STATUSES:
        is_rejected = isinstance(error, ProviderRejectedError)
        invoice.sync_status = SyncStatus.FAILED
        invoice.sync_failure = SyncFailure.REJECTED if is_rejected else SyncFailure.UNREACHABLE
