from typing import Annotated

from fastapi import APIRouter, Form, Query, Response

from dayrig.routes.dependencies import DatabaseSession
from dayrig.routes.pages import PublicToken, render_page
from dayrig.routes.pay_pages import charge_and_redirect, render_pay_page
from dayrig.schemas.payment import PayPageQuery, WebChargeForm
from dayrig.services.invoices.queries import get_public_invoice
from dayrig.services.payments.pay_panel import build_invoice_panel
from dayrig.services.payments.receipts import get_public_payment
from dayrig.services.payments.web_charges import pay_invoice_on_web

router = APIRouter()


@router.get("/i/{token}")
def show_invoice(session: DatabaseSession, token: PublicToken, query: Annotated[PayPageQuery, Query()]) -> Response:
    invoice = get_public_invoice(session, token)
    return render_pay_page("pages/invoice.html", invoice, build_invoice_panel(session, invoice, query.attempt), query)


@router.post("/i/{token}/pay")
def pay_invoice(session: DatabaseSession, token: PublicToken, form: Annotated[WebChargeForm, Form()]) -> Response:
    return charge_and_redirect(session, f"/i/{token}", lambda: pay_invoice_on_web(session, token, form))


@router.get("/r/{token}")
def show_receipt(session: DatabaseSession, token: PublicToken) -> Response:
    payment = get_public_payment(session, token)
    return render_page(
        "pages/receipt.html", business=payment.invoice.business, document=payment.invoice, payment=payment
    )
