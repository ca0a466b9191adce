from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.formatting import format_money
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.payment_attempt import PaymentAttempt
from dayrig.providers.payment_gateway import CardFormOptions
from dayrig.schemas.estimate import DepositDetail
from dayrig.services.documents import Document
from dayrig.services.payments.gateway import build_card_form_url
from dayrig.services.payments.web_charges import has_reached_decline_limit


@dataclass(frozen=True)
class PayPanel:
    """The state of a public page's payment section."""

    due_minor: int
    card_form_url: str | None
    is_confirming: bool
    has_reached_decline_limit: bool
    # The attempt that this visitor started, whose result the page shows.
    own_attempt: PaymentAttempt | None


def find_card_form_url(session: Session, document: Document, due_minor: int) -> str | None:
    business = document.business
    label = f"Pay {format_money(due_minor, document.currency, business.country)}"
    options = CardFormOptions("light", label, business.brand_color, business.brand_text_color)
    return build_card_form_url(session, business, options)


def build_pay_panel(
    session: Session, document: Document, invoice: Invoice | None, due_minor: int, attempt_id: UUID | None
) -> PayPanel:
    attempts = invoice.attempts if invoice else []
    return PayPanel(
        due_minor=due_minor,
        card_form_url=find_card_form_url(session, document, due_minor),
        is_confirming=invoice is not None and invoice.pending_attempt is not None,
        has_reached_decline_limit=invoice is not None and has_reached_decline_limit(invoice),
        own_attempt=next((attempt for attempt in attempts if attempt.id == attempt_id), None),
    )


def build_invoice_panel(session: Session, invoice: Invoice, attempt_id: UUID | None) -> PayPanel:
    return build_pay_panel(session, invoice, invoice, invoice.balance_minor, attempt_id)


def build_deposit_panel(
    session: Session, estimate: Estimate, deposit: DepositDetail | None, attempt_id: UUID | None
) -> PayPanel:
    invoice = session.get(Invoice, deposit.invoice_id) if deposit and deposit.invoice_id else None
    return build_pay_panel(session, estimate, invoice, deposit.due_minor if deposit else 0, attempt_id)
