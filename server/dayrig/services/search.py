import re
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, or_, select, union_all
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
    select_customers,
    select_visible_estimates,
    select_visible_invoices,
    select_visible_jobs,
)

# Nine digits always fit the INTEGER column.
DOCUMENT_NUMBER_PATTERN = re.compile(r"(?P<prefix>[a-z]*) ?(?P<number>\d{1,9})")
TRIGRAM_LENGTH = 3
NEWEST_JOBS_FIRST = (Job.created_at.desc(), Job.id.desc())


def build_title_condition(term: str) -> ColumnElement[bool]:
    """A `term` shorter than a trigram matches only the start of a word, which the index can still find."""
    if len(term) < TRIGRAM_LENGTH:
        return Job.search_text.startswith(term) | Job.search_text.contains(f" {term}")
    return Job.search_text.contains(term)


def list_job_conditions(member: Member, term: str) -> list[ColumnElement[bool]]:
    """Return the ways in which a job can match `term`: by its title, or by its customer."""
    customers = select_customers(member).where(Customer.search_text.contains(term))
    return [build_title_condition(term), Job.customer_id.in_(customers.with_only_columns(Customer.id))]


def search_jobs(session: Session, member: Member, terms: Sequence[str], limit: int) -> Sequence[Job]:
    """Find the newest jobs whose title or customer holds each of `terms`."""
    *other_terms, longest_term = sorted(terms, key=len)
    job_ids = (
        select_visible_jobs(member)
        .with_only_columns(Job.id)
        .where(~build_after_next_occurrence_condition())
        .where(*(or_(*list_job_conditions(member, term)) for term in other_terms))
        .order_by(*NEWEST_JOBS_FIRST)
        .limit(limit)
    )
    # Each branch of a union can use its own trigram index. An OR would read every job of the business.
    matching_ids = union_all(*map(job_ids.where, list_job_conditions(member, longest_term)))
    statement = (
        select(Job).options(*SUMMARY_LOADERS).where(Job.id.in_(matching_ids)).execution_options(custom_plan=True)
    )
    return session.scalars(statement.order_by(*NEWEST_JOBS_FIRST).limit(limit)).all()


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
