from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page
from dayrig.schemas.invoice import (
    InvoiceDetail,
    InvoiceInput,
    InvoiceQuery,
    InvoiceSummary,
    InvoiceUpdateInput,
    OpenBalances,
)
from dayrig.schemas.message import SendInput
from dayrig.schemas.printable import PrintableDocument
from dayrig.schemas.qr_code import QrCode
from dayrig.services import printing
from dayrig.services.invoices import balances, editing, lifecycle, queries, sending
from dayrig.services.invoices.details import describe_invoice

router = create_member_router("invoices")
can_manage = require_permission(Permission.MANAGE_BILLING)


@router.get("/invoices")
def list_invoices(
    session: DatabaseSession, member: CurrentMember, query: Annotated[InvoiceQuery, Query()]
) -> Page[InvoiceSummary]:
    return queries.list_invoices(session, member, query)


@router.get("/open-balances")
def get_open_balances(session: DatabaseSession, member: CurrentMember) -> OpenBalances:
    return balances.sum_open_balances(session, member)


@router.post("/invoices", status_code=201, dependencies=[can_manage])
def create_invoice(session: DatabaseSession, member: CurrentMember, body: InvoiceInput) -> InvoiceDetail:
    invoice = editing.create_invoice(session, member, body)
    return describe_invoice(session, member, invoice.id)


@router.post("/jobs/{id}/invoice", status_code=201)
def create_job_invoice(session: DatabaseSession, member: CurrentMember, id: UUID) -> InvoiceDetail:
    invoice = editing.create_job_invoice(session, member, id)
    return describe_invoice(session, member, invoice.id)


@router.get("/invoices/{id}")
def get_invoice(session: DatabaseSession, member: CurrentMember, id: UUID) -> InvoiceDetail:
    return describe_invoice(session, member, id)


@router.put("/invoices/{id}")
def update_invoice(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: InvoiceUpdateInput
) -> InvoiceDetail:
    invoice = editing.update_invoice(session, member, id, body)
    return describe_invoice(session, member, invoice.id)


@router.delete("/invoices/{id}", status_code=204, dependencies=[can_manage])
def delete_invoice(session: DatabaseSession, member: CurrentMember, id: UUID) -> None:
    editing.delete_invoice(session, member, id)


@router.post("/invoices/{id}/send")
def send_invoice(session: DatabaseSession, member: CurrentMember, id: UUID, body: SendInput) -> InvoiceDetail:
    invoice = sending.send_invoice(session, member, id, body.channel)
    return describe_invoice(session, member, invoice.id)


@router.post("/invoices/{id}/issue")
def issue_invoice(session: DatabaseSession, member: CurrentMember, id: UUID) -> InvoiceDetail:
    """Issue a draft without sending it, which makes its public page and QR code work."""
    invoice = lifecycle.issue_invoice(session, member, id)
    return describe_invoice(session, member, invoice.id)


@router.post("/invoices/{id}/void", dependencies=[can_manage])
def void_invoice(session: DatabaseSession, member: CurrentMember, id: UUID) -> InvoiceDetail:
    invoice = lifecycle.void_invoice(session, member, id)
    return describe_invoice(session, member, invoice.id)


@router.post("/invoices/{id}/duplicate", status_code=201, dependencies=[can_manage])
def duplicate_invoice(session: DatabaseSession, member: CurrentMember, id: UUID) -> InvoiceDetail:
    invoice = editing.duplicate_invoice(session, member, id)
    return describe_invoice(session, member, invoice.id)


@router.get("/invoices/{id}/printable")
def render_invoice(session: DatabaseSession, member: CurrentMember, id: UUID) -> PrintableDocument:
    return printing.render_invoice(session, queries.get_invoice(session, member, id))


@router.get("/invoices/{id}/qr-code")
def get_invoice_qr_code(session: DatabaseSession, member: CurrentMember, id: UUID) -> QrCode:
    return sending.build_invoice_qr_code(session, queries.get_invoice(session, member, id))
