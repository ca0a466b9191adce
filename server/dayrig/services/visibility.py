"""The rows that a member may see. Every query on a member's behalf starts from one of these statements."""

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import aliased

from dayrig.domain.permissions import Permission, has_permission
from dayrig.models.customer import Customer
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.payment import Payment
from dayrig.models.signature import Signature
from dayrig.services.member_queries import Viewer

SIBLING_JOB = aliased(Job)
# True for a job whose invoice has no other assignee. As an anti-join, this would be estimated to leave no rows,
# and a list would read every invoice before sorting.
SHARES_ASSIGNEE_WITH_SIBLINGS = (
    select(func.every(SIBLING_JOB.assignee_id.is_not_distinct_from(Job.assignee_id)))
    .where(SIBLING_JOB.invoice_id == Job.invoice_id)
    .correlate_except(SIBLING_JOB)
    .scalar_subquery()
)


def can_view_all_work(member: Viewer) -> bool:
    return has_permission(member.role, Permission.VIEW_ALL_WORK)


def select_active_members(member: Viewer) -> Select[Member]:
    return select(Member).where(Member.business_id == member.business_id, Member.active)


def select_visible_jobs(member: Viewer) -> Select[Job]:
    statement = select(Job).where(Job.business_id == member.business_id)
    return statement if can_view_all_work(member) else statement.where(Job.assignee_id == member.id)


def select_customers(member: Viewer) -> Select[Customer]:
    """Select all the business's customers, for a condition on rows that are already limited to the visible ones."""
    return select(Customer).where(Customer.business_id == member.business_id, Customer.deleted_at.is_(None))


def select_visible_customers(member: Viewer) -> Select[Customer]:
    statement = select_customers(member)
    if can_view_all_work(member):
        return statement
    # `select_visible_jobs` also tests `business_id`, which the index on these two columns lacks.
    return statement.where(Customer.id.in_(select(Job.customer_id).where(Job.assignee_id == member.id)))


def select_visible_estimates(member: Viewer) -> Select[Estimate]:
    statement = select(Estimate).where(Estimate.business_id == member.business_id)
    if can_view_all_work(member):
        return statement
    jobs = select_visible_jobs(member).correlate_except(Job)
    is_source_of_own_job = jobs.where(Job.estimate_id == Estimate.id).exists()
    is_for_own_customer = jobs.where(Job.customer_id == Estimate.customer_id).exists()
    return statement.where(is_source_of_own_job | ((Estimate.author_id == member.id) & is_for_own_customer))


def select_visible_invoices(member: Viewer) -> Select[Invoice]:
    statement = select(Invoice).where(Invoice.business_id == member.business_id)
    if can_view_all_work(member):
        return statement
    return statement.where(Invoice.jobs.any((Job.assignee_id == member.id) & SHARES_ASSIGNEE_WITH_SIBLINGS))


def select_visible_payments(member: Viewer) -> Select[Payment]:
    invoice_ids = select_visible_invoices(member).with_only_columns(Invoice.id)
    return select(Payment).where(Payment.business_id == member.business_id, Payment.invoice_id.in_(invoice_ids))


def select_visible_signatures(member: Viewer) -> Select[Signature]:
    return select(Signature).where(
        or_(
            select_visible_jobs(member).where(Job.id == Signature.job_id).exists(),
            select_visible_estimates(member).where(Estimate.id == Signature.estimate_id).exists(),
        )
    )
