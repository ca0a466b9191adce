from uuid import UUID

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.business import BusinessDetail
from dayrig.schemas.invoice import InvoiceDetail
from dayrig.schemas.message import SendInput
from dayrig.schemas.payment import PaymentInput, PaymentSettingsInput
from dayrig.schemas.printable import PrintableDocument
from dayrig.services import printing
from dayrig.services.businesses.profile import describe_business
from dayrig.services.invoices.details import describe_invoice
from dayrig.services.payments import gateway, receipts, recording, refunds

router = create_member_router("payments")


@router.post("/invoices/{id}/payments", status_code=201)
def record_payment(session: DatabaseSession, member: CurrentMember, id: UUID, body: PaymentInput) -> InvoiceDetail:
    invoice = recording.record_payment(session, member, id, body)
    return describe_invoice(session, member, invoice.id)


@router.post("/payments/{id}/refund", dependencies=[require_permission(Permission.REFUND_PAYMENTS)])
def refund_payment(session: DatabaseSession, member: CurrentMember, id: UUID) -> InvoiceDetail:
    invoice = refunds.refund_payment(session, member, id)
    return describe_invoice(session, member, invoice.id)


@router.post("/payments/{id}/send")
def send_receipt(session: DatabaseSession, member: CurrentMember, id: UUID, body: SendInput) -> InvoiceDetail:
    invoice = receipts.resend_receipt(session, member, id, body.channel)
    return describe_invoice(session, member, invoice.id)


@router.get("/payments/{id}/printable")
def render_receipt(session: DatabaseSession, member: CurrentMember, id: UUID) -> PrintableDocument:
    return printing.render_receipt(session, receipts.get_payment(session, member, id))


@router.put("/payment-settings", dependencies=[require_permission(Permission.MANAGE_SETTINGS)])
def update_payment_settings(
    session: DatabaseSession, member: CurrentMember, body: PaymentSettingsInput
) -> BusinessDetail:
    return describe_business(session, gateway.update_payment_settings(session, member.business, body))
