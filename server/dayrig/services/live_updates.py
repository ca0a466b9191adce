"""Publishes which tables a transaction changed. PostgreSQL delivers a NOTIFY only if the transaction commits."""

import json
from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, event, func, select
from sqlalchemy.orm import Session, UOWTransaction

from dayrig.models.base import BusinessRecord
from dayrig.models.business import Business
from dayrig.runtime import SessionFactory

CHANGES_CHANNEL = "table_changes"
REVOCATIONS_CHANNEL = "session_revocations"
ALL_TABLES = "*"
BOOKKEEPING_TABLES = {"rule_executions"}
NOTIFY_STATEMENT = select(func.pg_notify(bindparam("channel"), bindparam("payload")))


def mark_changed(session: Session, business_id: UUID, table: str) -> None:
    """Publish `table` on commit. Only bulk statements need this call: changes to loaded rows are detected."""
    session.info.setdefault("changed_tables", defaultdict(set))[business_id].add(table)


def mark_flushed_rows(session: Session, flush_context: UOWTransaction) -> None:
    for row in (*session.new, *session.deleted, *filter(session.is_modified, session.dirty)):
        if isinstance(row, Business):
            mark_changed(session, row.id, row.__tablename__)
        elif isinstance(row, BusinessRecord) and row.__tablename__ not in BOOKKEEPING_TABLES:
            mark_changed(session, row.business_id, row.__tablename__)


def publish_changes(session: Session) -> None:
    if session.in_nested_transaction():
        return
    # `before_commit` precedes the commit's own flush.
    session.flush()
    for business_id, tables in session.info.pop("changed_tables", {}).items():
        payload = json.dumps({"business_id": str(business_id), "tables": sorted(tables)})
        session.connection().execute(NOTIFY_STATEMENT, {"channel": CHANGES_CHANNEL, "payload": payload})


def register_change_publisher(session_factory: SessionFactory) -> None:
    event.listen(session_factory, "after_flush", mark_flushed_rows)
    event.listen(session_factory, "before_commit", publish_changes)


def publish_revocation(session: Session, user_id: UUID) -> None:
    """Make every open socket of `user_id` authenticate again."""
    session.execute(NOTIFY_STATEMENT, {"channel": REVOCATIONS_CHANNEL, "payload": str(user_id)})
