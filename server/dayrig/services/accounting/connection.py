from sqlalchemy import update
from sqlalchemy.orm import Session

from dayrig.domain.errors.accounting import AccountingDisabledError, AccountingRealmRejectedError
from dayrig.domain.errors.providers import ProviderUnreachableError
from dayrig.domain.invoice_status import SyncStatus
from dayrig.models.business import Business
from dayrig.models.invoice import Invoice
from dayrig.providers.errors import ProviderRejectedError, ProviderUnavailableError
from dayrig.runtime import get_providers
from dayrig.services.live_updates import mark_changed


def disconnect_accounting(session: Session, business: Business) -> Business:
    """Clear the realm, and the invoices' sync state that refers to it."""
    session.execute(
        update(Invoice)
        .where(Invoice.business_id == business.id, Invoice.sync_status.in_(set(SyncStatus) - {SyncStatus.NONE}))
        .values(sync_status=SyncStatus.NONE, sync_failure=None, accounting_id=None)
    )
    mark_changed(session, business.id, Invoice.__tablename__)
    business.accounting_realm_id = None
    return business


def connect_accounting(session: Session, business: Business, realm_id: str) -> Business:
    """Earlier invoices may have been entered by hand, so they sync only on their next change or on request."""
    accounting = get_providers(session).accounting_sync
    if accounting is None:
        raise AccountingDisabledError()
    try:
        accounting.verify_realm(realm_id, business.id)
    except ProviderRejectedError as error:
        raise AccountingRealmRejectedError() from error
    except ProviderUnavailableError as error:
        raise ProviderUnreachableError(interface="AccountingSync") from error

    if realm_id != business.accounting_realm_id:
        disconnect_accounting(session, business)
        business.accounting_realm_id = realm_id
    return business
