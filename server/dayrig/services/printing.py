from base64 import b64encode
from functools import cache

from sqlalchemy.orm import Session

from dayrig.models.business import Business
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.payment import Payment
from dayrig.runtime import get_providers
from dayrig.schemas.printable import PrintableDocument
from dayrig.services.estimates.deposits import find_deposit
from dayrig.services.rendering import STATIC_DIRECTORY, render_template

FONT_PATH = "fonts/inter.woff2"


def encode_data_url(media_type: str, content: bytes) -> str:
    return f"data:{media_type};base64,{b64encode(content).decode()}"


@cache
def build_inline_stylesheet() -> str:
    stylesheet = "".join((STATIC_DIRECTORY / name).read_text(encoding="utf-8") for name in ("base.css", "document.css"))
    return stylesheet.replace(FONT_PATH, encode_data_url("font/woff2", (STATIC_DIRECTORY / FONT_PATH).read_bytes()))


def render_printable(session: Session, business: Business, title: str, **context: object) -> PrintableDocument:
    """Inline the styles, font and logo: expo-print on iOS loads no local resource."""
    logo_key = business.logo_key
    logo_url = logo_key and encode_data_url("image/png", get_providers(session).file_storage.read(logo_key))
    html = render_template(
        "documents/printable.html",
        business=business,
        title=title,
        logo_url=logo_url,
        stylesheet=build_inline_stylesheet(),
        **context,
    )
    return PrintableDocument(title=title, html=html)


def render_estimate(session: Session, estimate: Estimate) -> PrintableDocument:
    title, deposit = f"Estimate {estimate.number}", find_deposit(session, estimate)
    return render_printable(session, estimate.business, title, kind="estimate", document=estimate, deposit=deposit)


def render_invoice(session: Session, invoice: Invoice) -> PrintableDocument:
    return render_printable(session, invoice.business, f"Invoice {invoice.number}", kind="invoice", document=invoice)


def render_receipt(session: Session, payment: Payment) -> PrintableDocument:
    invoice = payment.invoice
    title = f"Receipt for invoice {invoice.number}"
    return render_printable(session, invoice.business, title, kind="receipt", document=invoice, payment=payment)
