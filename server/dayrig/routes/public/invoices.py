from fastapi import APIRouter, Response

from dayrig.routes.dependencies import DatabaseSession
from dayrig.routes.pages import PublicToken, render_page
from dayrig.services.invoices.queries import get_public_invoice
from dayrig.services.payments.receipts import get_public_payment

router = APIRouter()


@router.get("/i/{token}")
def show_invoice(session: DatabaseSession, token: PublicToken) -> Response:
    invoice = get_public_invoice(session, token)
    return render_page("pages/invoice.html", business=invoice.business, document=invoice)


@router.get("/r/{token}")
def show_receipt(session: DatabaseSession, token: PublicToken) -> Response:
    payment = get_public_payment(session, token)
    return render_page(
        "pages/receipt.html", business=payment.invoice.business, document=payment.invoice, payment=payment
    )
