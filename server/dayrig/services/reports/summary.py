from fractions import Fraction

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_date_range_bounds
from dayrig.domain.estimate_status import EstimateStatus
from dayrig.domain.invoice_status import InvoiceStatus
from dayrig.domain.money import round_half_up
from dayrig.domain.reports.aging import InvoiceAge
from dayrig.domain.reports.periods import Period, choose_interval, get_previous_period, list_intervals, resolve_preset
from dayrig.models.business import Business
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.report import ReportQuery, ReportSummary, TechnicianJobCount
from dayrig.services.reports.outstanding import sum_outstanding_by_age
from dayrig.services.reports.ranges import BUSINESS_ID, is_within_range
from dayrig.services.reports.revenue import list_revenue_buckets

# Only an approved estimate gets revisions, so revision 1 holds its chain's first send and its outcome.
ESTIMATE_COUNTS_STATEMENT = select(
    func.count().label("sent_count"),
    func.count().filter(Estimate.status == EstimateStatus.APPROVED).label("approved_count"),
).where(Estimate.business_id == BUSINESS_ID, Estimate.revision == 1, is_within_range(Estimate.sent_at))
COMPLETED_JOBS_STATEMENT = (
    select(Member.id.label("member_id"), Member.name, func.count().label("job_count"))
    .join_from(Job, Job.assignee)
    .where(Job.business_id == BUSINESS_ID, is_within_range(Job.completed_at))
    .group_by(Member.id)
    .order_by(func.count().desc(), Member.name, Member.id)
)
ISSUED_INVOICES_STATEMENT = select(
    func.count().label("invoice_count"),
    func.coalesce(func.sum(Invoice.total_minor), 0).label("total_minor"),
    func.coalesce(func.sum(Invoice.tax_minor), 0).label("tax_minor"),
).where(Invoice.business_id == BUSINESS_ID, Invoice.status != InvoiceStatus.VOID, is_within_range(Invoice.issued_at))


def calculate_percentage(numerator: int, denominator: int) -> int | None:
    if denominator <= 0:
        return None
    magnitude = round_half_up(Fraction(100 * abs(numerator), denominator))
    return magnitude if numerator >= 0 else -magnitude


def resolve_period(business: Business, query: ReportQuery) -> Period:
    if query.from_date and query.to_date:
        return Period(query.from_date, query.to_date)
    return resolve_preset(query.preset, business.today)


def build_summary(session: Session, member: Member, query: ReportQuery) -> ReportSummary:
    business = member.business
    period = resolve_period(business, query)
    previous_period = get_previous_period(period)
    interval = choose_interval(period, query.interval)
    start, end = get_date_range_bounds(period.from_date, period.to_date, business.time_zone)

    buckets = list_revenue_buckets(session, business, period, interval)
    revenue_minor = sum(bucket.revenue_minor for bucket in buckets)
    previous_revenue_minor = sum(bucket.previous_revenue_minor for bucket in buckets)
    age_groups = sum_outstanding_by_age(session, member)
    parameters = {"business_id": business.id, "start": start, "end": end}
    estimates = session.execute(ESTIMATE_COUNTS_STATEMENT, parameters).one()
    technicians = [TechnicianJobCount.from_record(row) for row in session.execute(COMPLETED_JOBS_STATEMENT, parameters)]
    invoices = session.execute(ISSUED_INVOICES_STATEMENT, parameters).one()

    return ReportSummary(
        from_date=period.from_date,
        to_date=period.to_date,
        previous_from_date=previous_period.from_date,
        previous_to_date=previous_period.to_date,
        interval=interval,
        available_intervals=list_intervals(period),
        revenue_minor=revenue_minor,
        previous_revenue_minor=previous_revenue_minor,
        revenue_change_pct=calculate_percentage(revenue_minor - previous_revenue_minor, previous_revenue_minor),
        revenue_buckets=buckets,
        outstanding_minor=sum(group.balance_minor for group in age_groups),
        overdue_minor=sum(group.balance_minor for group in age_groups if group.age is not InvoiceAge.NOT_DUE),
        outstanding_by_age=age_groups,
        sent_estimate_count=estimates.sent_count,
        approved_estimate_count=estimates.approved_count,
        approval_rate_pct=calculate_percentage(estimates.approved_count, estimates.sent_count),
        completed_job_count=sum(technician.job_count for technician in technicians),
        jobs_by_technician=technicians,
        issued_invoice_count=invoices.invoice_count,
        invoiced_minor=invoices.total_minor,
        tax_invoiced_minor=invoices.tax_minor,
    )
