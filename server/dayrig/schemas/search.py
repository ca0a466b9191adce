from uuid import UUID

from pydantic import Field

from dayrig.domain.estimate_status import EstimateStatus
from dayrig.domain.invoice_status import InvoiceStatus
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.customer import CustomerContact, CustomerSummary
from dayrig.schemas.fields import ShortText
from dayrig.schemas.job import JobSummary


class SearchQuery(RequestModel):
    query: ShortText
    limit: int = Field(default=5, ge=1, le=20, description="Of each kind.")


class DocumentMatch(ResponseModel):
    id: UUID
    number: int
    customer: CustomerContact
    total_minor: int


class EstimateMatch(DocumentMatch):
    title: str
    status: EstimateStatus


class InvoiceMatch(DocumentMatch):
    status: InvoiceStatus
    overdue_days: int


class SearchResults(ResponseModel):
    customers: list[CustomerSummary]
    jobs: list[JobSummary]
    estimates: list[EstimateMatch]
    invoices: list[InvoiceMatch]
