from sqlalchemy.orm import Session

from dayrig.domain.invoice_status import SyncStatus
from dayrig.models.business import Business
from dayrig.models.invoice import Invoice
from dayrig.models.outbox_task import TaskKind
from dayrig.runtime import get_providers
from dayrig.services.outbox import enqueue_task


def is_accounting_connected(session: Session, business: Business) -> bool:
    return get_providers(session).accounting_sync is not None and business.accounting_realm_id is not None


def enqueue_accounting_sync(session: Session, invoice: Invoice) -> None:
    """Call after any change to `invoice` or its payments, under its row lock. A draft syncs once it is issued."""
    invoice.sync_failure = None
    if invoice.issued_at and is_accounting_connected(session, invoice.business):
        invoice.sync_status = SyncStatus.PENDING
        invoice.sync_request_count += 1
        enqueue_task(session, TaskKind.SYNC_ACCOUNTING, invoice.id, invoice.business_id)
    else:
        invoice.sync_status = SyncStatus.NONE
