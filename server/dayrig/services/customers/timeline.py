from uuid import UUID

from sqlalchemy import Date, Integer, Text, cast, func, literal, null, select, union_all
from sqlalchemy.orm import Session

from dayrig.domain.estimate_status import EstimateStatus, derive_estimate_status
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.payment import Payment
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.customer import TimelineEntry
from dayrig.services.customers.queries import get_customer
from dayrig.services.jobs.conditions import build_after_next_occurrence_condition
from dayrig.services.pagination import AnyRow, fetch_page
from dayrig.services.visibility import select_visible_estimates, select_visible_invoices, select_visible_jobs

NULL_DATE = cast(null(), Date)

# The first SELECT of the union names the columns. The others give the same columns in the same order.
ESTIMATE_COLUMNS = (
    literal("estimate").label("kind"),
    Estimate.id,
    Estimate.id.label("target_id"),
    Estimate.created_at.label("occurred_at"),
    Estimate.number,
    Estimate.title,
    cast(Estimate.status, Text).label("status"),
    Estimate.total_minor.label("amount_minor"),
    Estimate.valid_until,
)
JOB_COLUMNS = (
    literal("job"),
    Job.id,
    Job.id,
    func.coalesce(Job.completed_at, Job.start, Job.created_at),
    cast(null(), Integer),
    Job.title,
    Job.status,
    Job.total_minor,
    NULL_DATE,
)
INVOICE_COLUMNS = (
    literal("invoice"),
    Invoice.id,
    Invoice.id,
    Invoice.created_at,
    Invoice.number,
    literal(""),
    Invoice.status,
    Invoice.total_minor,
    NULL_DATE,
)
PAYMENT_COLUMNS = (
    literal("payment"),
    Payment.id,
    Invoice.id,
    Payment.created_at,
    Invoice.number,
    Payment.method,
    Payment.status,
    Payment.amount_minor,
    NULL_DATE,
)


def list_timeline(session: Session, member: Member, customer_id: UUID, query: PageQuery) -> Page[TimelineEntry]:
    customer = get_customer(session, member, customer_id)
    invoices = select_visible_invoices(member).where(Invoice.customer_id == customer.id)
    entries = union_all(
        select_visible_estimates(member)
        .where(Estimate.customer_id == customer.id)
        .with_only_columns(*ESTIMATE_COLUMNS),
        select_visible_jobs(member)
        .where(Job.customer_id == customer.id, ~build_after_next_occurrence_condition())
        .with_only_columns(*JOB_COLUMNS),
        invoices.with_only_columns(*INVOICE_COLUMNS),
        invoices.join(Invoice.payments).with_only_columns(*PAYMENT_COLUMNS),
    ).subquery()
    today = member.business.today

    def build_entry(row: AnyRow) -> TimelineEntry:
        if row.kind != "estimate":
            return TimelineEntry.from_record(row)
        status = derive_estimate_status(EstimateStatus(row.status), row.valid_until, today)
        return TimelineEntry.from_record(row, status=status)

    return fetch_page(
        session, select(entries), query, [entries.c.occurred_at, entries.c.id], build_entry, descending=True
    )
