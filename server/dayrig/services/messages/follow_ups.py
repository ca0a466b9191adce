from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, Select, cast, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_local_today, get_utc_now
from dayrig.domain.estimate_status import UNANSWERED_STATUSES
from dayrig.domain.invoice_status import OPEN_INVOICE_STATUSES
from dayrig.domain.messages import MessageEvent
from dayrig.models.business import Business
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.message import MessageLog, NotificationRule, RuleExecution
from dayrig.services.estimates.sending import build_estimate_message
from dayrig.services.invoices.sending import build_invoice_message
from dayrig.services.messages.customer_messages import CustomerMessage, matches_message, queue_rule_message
from dayrig.services.messages.rule_executions import LEAD_TIME, claim_executions, find_due_record, select_rule_targets

DAYTIME_HOURS = range(9, 18)


def is_daytime(time_zone: str) -> bool:
    return get_utc_now().astimezone(ZoneInfo(time_zone)).hour in DAYTIME_HOURS


def select_due_estimates(session: Session, time_zone: str) -> Select[Estimate, NotificationRule, datetime | None]:
    return select_rule_targets(session, Estimate, MessageEvent.ESTIMATE_FOLLOW_UP, Estimate.sent_at).where(
        Business.time_zone == time_zone,
        Estimate.status.in_(UNANSWERED_STATUSES),
        Estimate.valid_until >= get_local_today(time_zone),
        Estimate.sent_at + LEAD_TIME <= get_utc_now(),
    )


def select_due_invoices(session: Session, time_zone: str) -> Select[Invoice, NotificationRule, datetime | None]:
    due_time = cast(Invoice.due_date, DateTime(timezone=True))
    return select_rule_targets(session, Invoice, MessageEvent.INVOICE_FOLLOW_UP, due_time).where(
        Business.time_zone == time_zone,
        Invoice.status.in_(OPEN_INVOICE_STATUSES),
        Invoice.due_date + LEAD_TIME <= get_local_today(time_zone),
        # An invoice that was already overdue when issued still gets the whole delay.
        Invoice.issued_at + LEAD_TIME <= get_utc_now(),
    )


def build_document_message(session: Session, document: Estimate | Invoice, event: MessageEvent) -> CustomerMessage:
    if isinstance(document, Estimate):
        return build_estimate_message(session, document, event)
    return build_invoice_message(session, document, event)


def queue_follow_up(session: Session, document: Estimate | Invoice, execution: RuleExecution) -> None:
    follow_up = build_document_message(session, document, execution.rule.event)
    queue_rule_message(session, follow_up, execution.rule, rule_execution=execution)


def send_due_follow_ups(session: Session) -> None:
    time_zones = session.scalars(select(Business.time_zone).distinct().order_by(Business.time_zone)).all()
    for time_zone in filter(is_daytime, time_zones):
        for estimate, execution in claim_executions(session, select_due_estimates(session, time_zone)):
            queue_follow_up(session, estimate, execution)
        for invoice, execution in claim_executions(session, select_due_invoices(session, time_zone)):
            queue_follow_up(session, invoice, execution)


def find_due_document(session: Session, execution: RuleExecution, time_zone: str) -> Estimate | Invoice | None:
    if execution.rule.event is MessageEvent.ESTIMATE_FOLLOW_UP:
        return find_due_record(session, select_due_estimates(session, time_zone), execution)
    return find_due_record(session, select_due_invoices(session, time_zone), execution)


def is_follow_up_current(session: Session, message: MessageLog, execution: RuleExecution) -> bool:
    time_zone = message.business.time_zone
    document = find_due_document(session, execution, time_zone)
    if document is None or not is_daytime(time_zone):
        return False
    return matches_message(message, build_document_message(session, document, execution.rule.event), execution.rule)
