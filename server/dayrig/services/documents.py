"""What estimates and invoices share beyond pricing: numbers, versions, public tokens and message values."""

from typing import TypeVar

from sqlalchemy import Select, bindparam, select, update
from sqlalchemy.orm import Session, contains_eager

from dayrig.domain.errors.customers import CustomerDeletedError
from dayrig.domain.errors.documents import LineItemsRequiredError, StaleVersionError
from dayrig.domain.formatting import format_money
from dayrig.models.business import Business, DocumentCounter, DocumentType
from dayrig.models.customer import Customer
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.runtime import build_public_url

Document = Estimate | Invoice
DocumentT = TypeVar("DocumentT", Estimate, Invoice)

NEXT_NUMBER_STATEMENT = (
    update(DocumentCounter)
    .filter_by(business_id=bindparam("counter_business_id"), document_type=bindparam("counter_type"))
    .values(next_number=DocumentCounter.next_number + 1)
    .returning(DocumentCounter.next_number - 1)
)


def insert_document(session: Session, document: DocumentT) -> DocumentT:
    """Save `document` under the next number. The counter row stays locked until commit, so numbers have no gaps."""
    document_type = DocumentType.ESTIMATE if isinstance(document, Estimate) else DocumentType.INVOICE
    parameters = {"counter_business_id": document.business.id, "counter_type": document_type}
    document.number = session.connection().execute(NEXT_NUMBER_STATEMENT, parameters).scalar_one()
    session.add(document)
    session.flush()
    return document


def check_version(document: Document, version: int | None) -> None:
    if version is not None and version != document.version:
        raise StaleVersionError(version=version, current_version=document.version)


def check_has_line_items(document: Document) -> None:
    if all(line.optional for line in document.line_items):
        raise LineItemsRequiredError()


def prepare_for_customer(document: Document) -> None:
    """Check that `document` can go to its customer, and lock the business's currency."""
    check_has_line_items(document)
    if document.customer.deleted_at:
        raise CustomerDeletedError(customer_id=document.customer_id)
    document.business.currency_locked = True


def select_public_documents(model: type[DocumentT]) -> Select[DocumentT]:
    """Select the documents whose public links work: those of a business and customer that are not deleted."""
    return (
        select(model)
        .join(model.business)
        .join(model.customer)
        .options(contains_eager(model.business), contains_eager(model.customer))
        .where(Business.deleted_at.is_(None), Customer.deleted_at.is_(None))
    )


def build_document_values(session: Session, document: Document) -> dict[str, str]:
    """Return the template values that every message about `document` has."""
    return {
        "number": str(document.number),
        "total": format_money(document.total_minor, document.currency, document.business.country),
        "link": build_public_url(session, document.public_path),
    }
