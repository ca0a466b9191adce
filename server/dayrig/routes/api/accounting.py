from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.accounting import AccountingConnectionInput
from dayrig.schemas.base import Page
from dayrig.schemas.business import BusinessDetail
from dayrig.schemas.invoice import InvoiceDetail, InvoiceQuery, InvoiceSummary
from dayrig.services.accounting import connection, failures
from dayrig.services.businesses.profile import describe_business
from dayrig.services.invoices.details import describe_invoice

router = create_member_router("accounting")
can_configure = require_permission(Permission.MANAGE_SETTINGS)


@router.put("/accounting/connection", dependencies=[can_configure])
def connect_accounting(
    session: DatabaseSession, member: CurrentMember, body: AccountingConnectionInput
) -> BusinessDetail:
    return describe_business(session, connection.connect_accounting(session, member.business, body.realm_id))


@router.delete("/accounting/connection", dependencies=[can_configure])
def disconnect_accounting(session: DatabaseSession, member: CurrentMember) -> BusinessDetail:
    return describe_business(session, connection.disconnect_accounting(session, member.business))


@router.get("/accounting/failures", dependencies=[can_configure])
def list_sync_failures(
    session: DatabaseSession, member: CurrentMember, query: Annotated[InvoiceQuery, Query()]
) -> Page[InvoiceSummary]:
    return failures.list_sync_failures(session, member, query)


@router.post("/invoices/{id}/sync", dependencies=[require_permission(Permission.MANAGE_BILLING)])
def retry_sync(session: DatabaseSession, member: CurrentMember, id: UUID) -> InvoiceDetail:
    """Also sends an invoice that was issued before the accounting service was connected."""
    invoice = failures.retry_sync(session, member, id)
    return describe_invoice(session, member, invoice.id)
