"""What the invoice page and the estimate's deposit section share."""

from collections.abc import Callable
from http import HTTPStatus
from urllib.parse import urlsplit

from fastapi import Response
from sqlalchemy.orm import Session

from dayrig.domain.errors.base import ConflictError
from dayrig.domain.errors.documents import StaleVersionError
from dayrig.domain.errors.payments import StaleAmountError, TooManyDeclinesError
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.routes.pages import redirect_to_page, render_page
from dayrig.schemas.payment import PayPageQuery
from dayrig.services.documents import Document
from dayrig.services.payments.pay_panel import PayPanel


def build_frame_source(card_form_url: str | None) -> str:
    if card_form_url is None:
        return "'none'"
    url = urlsplit(card_form_url)
    return f"{url.scheme}://{url.netloc}" if url.netloc else "'self'"


def render_pay_page(
    template_name: str,
    document: Document,
    panel: PayPanel,
    query: PayPageQuery,
    status_code: int = HTTPStatus.OK,
    **context: object,
) -> Response:
    """Render the page, or redirect to the receipt once the visitor's own attempt is confirmed."""
    if panel.own_attempt and panel.own_attempt.payment:
        return redirect_to_page(panel.own_attempt.payment.public_path)
    return render_page(
        template_name,
        business=document.business,
        status_code=status_code,
        csp_overrides={"frame-src": build_frame_source(panel.card_form_url)},
        document=document,
        panel=panel,
        refusal=query.refusal,
        **context,
    )


def charge_and_redirect(session: Session, page_path: str, charge: Callable[[], PaymentAttempt]) -> Response:
    """Always redirect, so that reloading the result never posts the card again."""
    try:
        query = f"attempt={charge().id}"
    except (ConflictError, TooManyDeclinesError) as error:
        session.rollback()
        query = "refusal=changed" if isinstance(error, StaleVersionError | StaleAmountError) else "refusal=unpayable"
    return redirect_to_page(f"{page_path}?{query}#pay")
