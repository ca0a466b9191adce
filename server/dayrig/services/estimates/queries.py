from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.estimate_status import UNANSWERED_STATUSES, EstimateStatus, derive_estimate_status
from dayrig.models.customer import Customer
from dayrig.models.estimate import Estimate
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.message import MessageLog
from dayrig.runtime import build_public_url
from dayrig.schemas.base import Page
from dayrig.schemas.estimate import EstimateDetail, EstimateFilter, EstimateQuery, EstimateSummary
from dayrig.services.documents import select_public_documents
from dayrig.services.estimates.deposits import find_deposit
from dayrig.services.messages.log import select_messages
from dayrig.services.pagination import AnyRow, fetch_page
from dayrig.services.records import add_row_lock, fetch_one, get_record, lock_record
from dayrig.services.visibility import select_visible_estimates, select_visible_jobs

SUMMARY_COLUMNS = (
    Estimate.id,
    Estimate.number,
    Estimate.revision,
    Estimate.title,
    Estimate.status,
    Estimate.customer_id,
    Customer.name.label("customer_name"),
    Estimate.total_minor,
    Estimate.valid_until,
    Estimate.created_at,
)


def get_estimate(session: Session, member: Member, estimate_id: UUID) -> Estimate:
    statement = select_visible_estimates(member).options(
        joinedload(Estimate.customer), joinedload(Estimate.address), joinedload(Estimate.signature)
    )
    return get_record(session, statement, estimate_id)


def lock_estimate(session: Session, member: Member, estimate_id: UUID) -> Estimate:
    return lock_record(session, select_visible_estimates(member), estimate_id)


def select_public_estimate(token: str) -> Select[Estimate]:
    return select_public_documents(Estimate).where(
        Estimate.public_token == token, Estimate.status != EstimateStatus.DRAFT
    )


def get_public_estimate(session: Session, token: str) -> Estimate:
    return fetch_one(session, select_public_estimate(token))


def lock_public_estimate(session: Session, token: str) -> Estimate:
    return fetch_one(session, add_row_lock(select_public_estimate(token)))


def select_revision_ids(estimate: Estimate) -> Select[UUID]:
    return select(Estimate.id).where(Estimate.revision_chain_id == estimate.revision_chain_id)


def get_latest_revision_id(session: Session, estimate: Estimate) -> UUID:
    return session.scalars(select_revision_ids(estimate).order_by(Estimate.revision.desc()).limit(1)).one()


def build_filter_condition(estimate_filter: EstimateFilter, today: date) -> ColumnElement[bool]:
    match estimate_filter:
        case EstimateFilter.WAITING:
            return Estimate.status.in_(UNANSWERED_STATUSES) & (Estimate.valid_until >= today)
        case EstimateFilter.EXPIRED:
            return Estimate.status.in_(UNANSWERED_STATUSES) & (Estimate.valid_until < today)
        case _:
            return Estimate.status == EstimateStatus(estimate_filter)


def list_estimates(session: Session, member: Member, query: EstimateQuery) -> Page[EstimateSummary]:
    today = member.business.today
    statement = select_visible_estimates(member).join(Estimate.customer).with_only_columns(*SUMMARY_COLUMNS)
    if query.filter:
        statement = statement.where(build_filter_condition(query.filter, today))

    def build_summary(row: AnyRow) -> EstimateSummary:
        return EstimateSummary.from_record(row, status=derive_estimate_status(row.status, row.valid_until, today))

    return fetch_page(session, statement, query, [Estimate.number], build_summary, descending=True)


def describe_estimate(session: Session, member: Member, estimate: Estimate) -> EstimateDetail:
    jobs = select_visible_jobs(member).where(Job.estimate_id.in_(select_revision_ids(estimate)))
    return EstimateDetail.from_record(
        estimate,
        status=estimate.current_status,
        deposit=find_deposit(session, estimate),
        public_url=build_public_url(session, estimate.public_path),
        latest_revision_id=get_latest_revision_id(session, estimate),
        job_id=session.scalar(jobs.with_only_columns(Job.id)),
        messages=session.scalars(select_messages(MessageLog.estimate_id == estimate.id)).all(),
    )
