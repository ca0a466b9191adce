from uuid import UUID

from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.checkout import CheckoutInput, QuickSaleInput
from dayrig.schemas.invoice import InvoiceDetail
from dayrig.services.invoices import checkout
from dayrig.services.invoices.details import describe_invoice

router = create_member_router("checkout")


@router.post("/jobs/{id}/checkout")
def check_out_job(session: DatabaseSession, member: CurrentMember, id: UUID, body: CheckoutInput) -> InvoiceDetail:
    """Issue the completed job's invoice, creating it if there is none."""
    invoice = checkout.check_out_job(session, member, id, body)
    return describe_invoice(session, member, invoice.id)


@router.post("/quick-sales", status_code=201)
def create_quick_sale(session: DatabaseSession, member: CurrentMember, body: QuickSaleInput) -> InvoiceDetail:
    """Create a completed job, assigned to the caller, and its issued invoice."""
    invoice = checkout.create_quick_sale(session, member, body)
    return describe_invoice(session, member, invoice.id)
