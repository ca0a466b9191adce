import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.search import normalize_search_text
from dayrig.models.customer import Customer
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.customer import CustomerQuery
from dayrig.schemas.job import JobSummary
from dayrig.schemas.search import EstimateMatch, InvoiceMatch, SearchQuery, SearchResults
from dayrig.services.customers.queries import list_customers
from dayrig.services.documents import DocumentT
from dayrig.services.jobs.conditions import build_after_next_occurrence_condition
from dayrig.services.jobs.queries import SUMMARY_LOADERS
from dayrig.services.records import get_entity
from dayrig.services.visibility import (
    select_visible_customers,
    select_visible_estimates,
    select_visible_invoices,
    select_visible_jobs,
)

# Nine digits always fit the INTEGER column.
DOCUMENT_NUMBER_PATTERN = re.compile(r"(?P<prefix>[a-z]*) ?(?P<number>\d{1,9})")


def select_matching_customer_ids(member: Member, term: str) -> Select[UUID]:
    return select_visible_customers(member).where(Customer.search_text.contains(term)).with_only_columns(Customer.id)


def search_jobs(session: Session, member: Member, terms: Sequence[str], limit: int) -> Sequence[Job]:
    """Find the newest jobs whose title or customer holds each of `terms`."""
    statement = select_visible_jobs(member).options(*SUMMARY_LOADERS).where(~build_after_next_occurrence_condition())
    for term in terms:
        matches_customer = Job.customer_id.in_(select_matching_customer_ids(member, term))
        statement = statement.where(Job.search_text.contains(term) | matches_customer)
    return session.scalars(statement.order_by(Job.created_at.desc(), Job.id.desc()).limit(limit)).all()


def search_documents(session: Session, statement: Select[DocumentT], terms: Sequence[str]) -> Sequence[DocumentT]:
    """Find the document that `terms` name by number, as in "12", "#12", "INV-0012" or "estimate 12"."""
    model = get_entity(statement)
    match = DOCUMENT_NUMBER_PATTERN.fullmatch(" ".join(terms))
    if match is None or not model.__name__.lower().startswith(match["prefix"]):
        return []
    statement = statement.options(joinedload(model.customer)).where(model.number == int(match["number"]))
    return session.scalars(statement).all()


def search_records(session: Session, member: Member, query: SearchQuery) -> SearchResults:
    terms = normalize_search_text(query.query).split()
    if not terms:
        return SearchResults(customers=[], jobs=[], estimates=[], invoices=[])
    estimates = search_documents(session, select_visible_estimates(member), terms)
    invoices = search_documents(session, select_visible_invoices(member), terms)
    return SearchResults(
        customers=list_customers(session, member, CustomerQuery(query=query.query, limit=query.limit)).items,
        jobs=[JobSummary.from_record(job) for job in search_jobs(session, member, terms, query.limit)],
        estimates=[EstimateMatch.from_record(estimate, status=estimate.current_status) for estimate in estimates],
        invoices=[InvoiceMatch.from_record(invoice) for invoice in invoices],
    )
