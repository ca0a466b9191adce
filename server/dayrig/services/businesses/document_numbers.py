from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.domain.errors.businesses import NumberTooLowError
from dayrig.models.business import Business, DocumentCounter, DocumentType
from dayrig.schemas.business import DocumentNumbers, DocumentNumbersInput
from dayrig.services.records import add_row_lock, fetch_one


def select_counters(business: Business) -> Select[DocumentCounter]:
    return select(DocumentCounter).where(DocumentCounter.business_id == business.id)


def get_document_numbers(session: Session, business: Business) -> DocumentNumbers:
    numbers = {counter.document_type: counter.next_number for counter in session.scalars(select_counters(business))}
    return DocumentNumbers(
        next_estimate_number=numbers[DocumentType.ESTIMATE], next_invoice_number=numbers[DocumentType.INVOICE]
    )


def set_next_number(session: Session, business: Business, document_type: DocumentType, number: int, field: str) -> None:
    counter = fetch_one(session, add_row_lock(select_counters(business).filter_by(document_type=document_type)))
    if number < counter.next_number:
        raise NumberTooLowError(field=field, number=number, minimum=counter.next_number)
    counter.next_number = number


def raise_document_numbers(session: Session, business: Business, numbers: DocumentNumbersInput) -> DocumentNumbers:
    if numbers.next_estimate_number:
        set_next_number(session, business, DocumentType.ESTIMATE, numbers.next_estimate_number, "nextEstimateNumber")
    if numbers.next_invoice_number:
        set_next_number(session, business, DocumentType.INVOICE, numbers.next_invoice_number, "nextInvoiceNumber")
    return get_document_numbers(session, business)
