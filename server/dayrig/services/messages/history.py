"""The message log as members read it, and Resend."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import QueryableAttribute, Session, joinedload

from dayrig.domain.errors.customers import CustomerDeletedError
from dayrig.domain.errors.messages import MessageNotFailedError, MessageOutdatedError
from dayrig.domain.invoice_status import InvoiceStatus
from dayrig.domain.messages import Channel, MessageEvent, MessageStatus, can_resend_message
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.models.message import MessageLog, Notification
from dayrig.models.outbox_task import TaskKind
from dayrig.schemas.base import Page
from dayrig.schemas.message import MessageLogEntry, MessageQuery
from dayrig.services.messages.content import render_rule
from dayrig.services.messages.customer_messages import get_recipient
from dayrig.services.messages.delivery import is_message_current
from dayrig.services.messages.follow_ups import build_document_message
from dayrig.services.messages.log import enqueue_delivery
from dayrig.services.messages.rules import get_rule
from dayrig.services.outbox import cancel_task
from dayrig.services.pagination import fetch_page
from dayrig.services.records import RecordT, get_entity, get_record, lock_record
from dayrig.services.visibility import (
    can_view_all_work,
    select_visible_estimates,
    select_visible_invoices,
    select_visible_jobs,
)


def is_visible(id_column: QueryableAttribute[UUID | None], records: Select[RecordT]) -> ColumnElement[bool]:
    """Look up one row for each message. With EXISTS, PostgreSQL first collects all of `records`."""
    record_id = get_entity(records).id
    matching_id = records.with_only_columns(record_id).where(record_id == id_column).scalar_subquery()
    return id_column.is_not(None) & matching_id.is_not(None)


def select_visible_messages(member: Member) -> Select[MessageLog]:
    statement = select(MessageLog).where(MessageLog.business_id == member.business_id)
    if can_view_all_work(member):
        return statement
    return statement.where(
        is_visible(MessageLog.job_id, select_visible_jobs(member))
        | is_visible(MessageLog.estimate_id, select_visible_estimates(member))
        | is_visible(MessageLog.invoice_id, select_visible_invoices(member))
    )


def describe_message(message: MessageLog) -> MessageLogEntry:
    recipient = message.notification.member if message.notification else message.customer
    return MessageLogEntry.from_record(
        message,
        to="" if message.channel is Channel.PUSH else message.to,
        recipient_name=recipient.name if recipient else None,
    )


def list_message_log(session: Session, member: Member, query: MessageQuery) -> Page[MessageLogEntry]:
    statement = (
        select_visible_messages(member)
        .filter_by(**query.model_dump(exclude={"limit", "cursor"}, exclude_none=True))
        .options(joinedload(MessageLog.customer), joinedload(MessageLog.notification).joinedload(Notification.member))
    )
    sort_columns = [MessageLog.created_at, MessageLog.id]
    return fetch_page(
        session, statement, query, sort_columns, lambda row: describe_message(row.MessageLog), descending=True
    )


def refresh_document_body(session: Session, message: MessageLog) -> None:
    """Quote the document's current figures, which may have changed since `message` failed."""
    document: Estimate | Invoice
    if message.event is MessageEvent.ESTIMATE_SENT:
        document = session.get_one(Estimate, message.estimate_id)
    elif message.event is MessageEvent.INVOICE_SENT:
        document = session.get_one(Invoice, message.invoice_id)
    else:
        return
    if document.status is InvoiceStatus.VOID:
        raise MessageOutdatedError(message_id=message.id)
    rule = get_rule(session, message.business, message.event, message.channel)
    message.body = render_rule(rule, build_document_message(session, document, message.event).template_values).body


def resend_message(session: Session, member: Member, message_id: UUID) -> MessageLog:
    """Replace any pending retry of a failed message with a delivery now, to the customer's current address."""
    get_record(session, select_visible_messages(member), message_id)
    # Task before message, as in the worker. This waits for a retry that is running, whose result is then read.
    cancel_task(session, TaskKind.DELIVER_MESSAGE, message_id)
    message = lock_record(session, select(MessageLog), message_id)
    if message.status is not MessageStatus.FAILED:
        raise MessageNotFailedError(message_id=message.id, status=message.status)
    if customer := message.customer:
        if customer.deleted_at:
            raise CustomerDeletedError(customer_id=customer.id)
        message.to = get_recipient(customer, message.channel)
    if not can_resend_message(message.failure, message.expires_at) or not is_message_current(session, message):
        raise MessageOutdatedError(message_id=message.id)
    refresh_document_body(session, message)
    enqueue_delivery(session, message)
    return message
