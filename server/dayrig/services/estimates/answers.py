from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.documents import EstimateNotOpenError
from dayrig.domain.estimate_status import UNANSWERED_STATUSES, EstimateStatus
from dayrig.domain.formatting import format_money
from dayrig.domain.job_status import JobStatus
from dayrig.domain.messages import NotificationKind, TargetType
from dayrig.domain.permissions import Permission
from dayrig.models.estimate import Estimate
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.estimate import ApprovalInput
from dayrig.services.estimates.options import apply_selection, check_selection
from dayrig.services.estimates.queries import lock_estimate, lock_public_estimate, select_revision_ids
from dayrig.services.estimates.sending import open_estimate
from dayrig.services.invoices.job_drafts import lock_job_invoice, reprice_deposit_draft
from dayrig.services.messages.staff_notifications import StaffNotification, list_members_with_permission, notify_members
from dayrig.services.pricing import copy_pricing, derive_title
from dayrig.services.records import add_row_lock
from dayrig.services.signatures import build_signature


def notify_office(session: Session, estimate: Estimate, kind: NotificationKind, title: str) -> None:
    business = estimate.business
    body = f"{estimate.customer.name} · {format_money(estimate.total_minor, estimate.currency, business.country)}"
    members = list_members_with_permission(session, business, Permission.VIEW_ALL_WORK)
    notify_members(session, members, StaffNotification(kind, title, body, TargetType.ESTIMATE, estimate.id))


def record_answer(estimate: Estimate, status: EstimateStatus) -> None:
    if estimate.current_status not in UNANSWERED_STATUSES:
        raise EstimateNotOpenError(estimate_id=estimate.id, status=estimate.current_status)
    estimate.status = status
    estimate.answered_at = get_utc_now()


def create_or_update_job(session: Session, estimate: Estimate) -> None:
    """Give the revision chain of `estimate` exactly one job, priced as `estimate`."""
    job = session.scalar(add_row_lock(select(Job).where(Job.estimate_id.in_(select_revision_ids(estimate)))))
    invoice = lock_job_invoice(session, job) if job else None
    if job is None:
        job = Job(title=estimate.title or derive_title(estimate))
    elif job.status is JobStatus.CANCELLED or (invoice and not invoice.follows_job):
        reason = "cancelled" if job.status is JobStatus.CANCELLED else "invoiced"
        title = f"Estimate {estimate.number} changes a job that is already {reason}"
        notify_office(session, estimate, NotificationKind.REVISION_NOT_APPLIED, title)
        return
    job.estimate_id = estimate.id
    copy_pricing(estimate, job)
    session.add(job)
    if invoice:
        reprice_deposit_draft(session, job, invoice)


def approve_estimate(session: Session, estimate: Estimate, approval: ApprovalInput, ip: str | None) -> Estimate:
    check_selection(estimate, approval)
    record_answer(estimate, EstimateStatus.APPROVED)
    apply_selection(estimate, approval.selected_line_indexes)
    estimate.signature = build_signature(estimate, approval, ip)
    estimate.signature.signed_version = estimate.version
    create_or_update_job(session, estimate)
    notify_office(session, estimate, NotificationKind.ESTIMATE_APPROVED, f"Estimate {estimate.number} approved")
    return estimate


def approve_on_web(session: Session, token: str, approval: ApprovalInput, ip: str | None) -> Estimate:
    return approve_estimate(session, lock_public_estimate(session, token), approval, ip)


def approve_on_site(
    session: Session, member: Member, estimate_id: UUID, approval: ApprovalInput, ip: str | None
) -> Estimate:
    estimate = lock_estimate(session, member, estimate_id)
    open_estimate(estimate)
    return approve_estimate(session, estimate, approval, ip)


def decline_estimate(session: Session, token: str, reason: str) -> None:
    estimate = lock_public_estimate(session, token)
    record_answer(estimate, EstimateStatus.DECLINED)
    estimate.decline_reason = reason
    notify_office(session, estimate, NotificationKind.ESTIMATE_DECLINED, f"Estimate {estimate.number} declined")


def mark_estimate_viewed(session: Session, token: str) -> None:
    estimate = lock_public_estimate(session, token)
    if estimate.current_status is EstimateStatus.SENT:
        estimate.status = EstimateStatus.VIEWED
        estimate.viewed_at = get_utc_now()
