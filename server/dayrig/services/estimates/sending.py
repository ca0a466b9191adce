from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.documents import ValidUntilPassedError
from dayrig.domain.estimate_status import EstimateStatus
from dayrig.domain.formatting import format_date
from dayrig.domain.messages import Channel, MessageEvent
from dayrig.models.estimate import Estimate
from dayrig.models.member import Member
from dayrig.services.documents import build_document_values, prepare_for_customer
from dayrig.services.estimates.queries import lock_estimate
from dayrig.services.messages.customer_messages import CustomerMessage, send_requested_message


def open_estimate(estimate: Estimate) -> None:
    """Make `estimate` answerable by its customer."""
    prepare_for_customer(estimate)
    if estimate.valid_until < estimate.business.today:
        raise ValidUntilPassedError(valid_until=estimate.valid_until, today=estimate.business.today)
    if estimate.status in (EstimateStatus.DRAFT, EstimateStatus.DECLINED):
        estimate.status = EstimateStatus.SENT
        estimate.sent_at = estimate.sent_at or get_utc_now()
        estimate.answered_at = None


def build_estimate_message(session: Session, estimate: Estimate, event: MessageEvent) -> CustomerMessage:
    values = build_document_values(session, estimate) | {
        "date": format_date(estimate.valid_until, estimate.business.country)
    }
    return CustomerMessage(estimate.business, estimate.customer, event, values, {"estimate_id": estimate.id})


def send_estimate(session: Session, member: Member, estimate_id: UUID, channel: Channel) -> Estimate:
    estimate = lock_estimate(session, member, estimate_id)
    if estimate.status is not EstimateStatus.APPROVED:
        open_estimate(estimate)
    send_requested_message(session, build_estimate_message(session, estimate, MessageEvent.ESTIMATE_SENT), channel)
    return estimate
