from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.errors.documents import CustomerLockedError, DocumentNotDeletableError, EstimateSupersededError
from dayrig.domain.errors.payments import DepositTooLargeError
from dayrig.domain.estimate_status import EstimateStatus
from dayrig.models.estimate import Estimate
from dayrig.models.member import Member
from dayrig.schemas.estimate import EstimateInput, EstimateUpdateInput
from dayrig.services.documents import check_has_line_items, check_version, insert_document
from dayrig.services.estimates.queries import get_latest_revision_id, lock_estimate
from dayrig.services.pricing import apply_record_input, calculate_record_totals, initialize_record


def check_largest_total(estimate: Estimate) -> None:
    """Raise `TotalTooLargeError` on save if selecting every optional line would raise it on approval."""
    calculate_record_totals(estimate, estimate.line_items)


def apply_deposit(estimate: Estimate, estimate_input: EstimateInput) -> None:
    if (estimate_input.deposit_minor or 0) > estimate.total_minor:
        raise DepositTooLargeError(deposit_minor=estimate_input.deposit_minor, total_minor=estimate.total_minor)
    estimate.deposit_minor = estimate_input.deposit_minor or None
    estimate.deposit_pct = estimate_input.deposit_pct or None


def build_estimate(session: Session, member: Member, estimate_input: EstimateInput) -> Estimate:
    business = member.business
    estimate = Estimate(
        author_id=member.id,
        title=estimate_input.title,
        valid_until=estimate_input.valid_until or business.today + timedelta(days=business.estimate_valid_days),
    )
    initialize_record(session, member, estimate, estimate_input)
    check_largest_total(estimate)
    apply_deposit(estimate, estimate_input)
    return estimate


def create_estimate(session: Session, member: Member, estimate_input: EstimateInput) -> Estimate:
    return insert_document(session, build_estimate(session, member, estimate_input))


def create_revision(session: Session, member: Member, approved: Estimate, update: EstimateUpdateInput) -> Estimate:
    latest_revision_id = get_latest_revision_id(session, approved)
    if latest_revision_id != approved.id:
        raise EstimateSupersededError(estimate_id=approved.id, latest_revision_id=latest_revision_id)

    inherited_values = {
        "tax_rate_pct": approved.tax_rate_pct if update.tax_rate_pct is None else update.tax_rate_pct,
        "address_id": update.address_id or approved.address_id,
    }
    revision = build_estimate(session, member, update.model_copy(update=inherited_values))
    revision.revision_chain_id = approved.revision_chain_id
    revision.revision = approved.revision + 1
    return insert_document(session, revision)


def update_estimate(session: Session, member: Member, estimate_id: UUID, update: EstimateUpdateInput) -> Estimate:
    """Edit the estimate, or return a new draft revision if it is approved."""
    estimate = lock_estimate(session, member, estimate_id)
    check_version(estimate, update.version)
    if update.customer_id != estimate.customer_id and (estimate.sent_at or estimate.revision > 1):
        raise CustomerLockedError()
    if estimate.status is EstimateStatus.APPROVED:
        return create_revision(session, member, estimate, update)

    apply_record_input(session, member, estimate, update)
    check_largest_total(estimate)
    apply_deposit(estimate, update)
    estimate.title = update.title
    estimate.valid_until = update.valid_until or estimate.valid_until
    estimate.version += 1
    if estimate.status is EstimateStatus.DECLINED:
        estimate.status = EstimateStatus.DRAFT
    if estimate.status is not EstimateStatus.DRAFT:
        check_has_line_items(estimate)
    return estimate


def delete_estimate(session: Session, member: Member, estimate_id: UUID) -> None:
    estimate = lock_estimate(session, member, estimate_id)
    if estimate.sent_at:
        raise DocumentNotDeletableError(document_id=estimate.id)
    session.delete(estimate)
