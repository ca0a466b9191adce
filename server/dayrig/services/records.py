from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, any_, func
from sqlalchemy.orm import Session

from dayrig.domain.errors.base import NotFoundError
from dayrig.models.base import Record

RecordT = TypeVar("RecordT", bound=Record)


def get_entity(statement: Select[RecordT]) -> type[RecordT]:
    entity: type[RecordT] = statement.column_descriptions[0]["entity"]
    return entity


def fetch_one(session: Session, statement: Select[RecordT]) -> RecordT:
    record = session.scalars(statement).unique().first()
    if record is None:
        raise NotFoundError(resource=get_entity(statement).__name__)
    return record


def get_record(session: Session, statement: Select[RecordT], record_id: UUID) -> RecordT:
    """Return the row of `statement` with `record_id`. A row outside `statement` is reported as not found."""
    return fetch_one(session, statement.where(get_entity(statement).id == record_id))


def add_row_lock(statement: Select[RecordT]) -> Select[RecordT]:
    """Lock the selected rows until commit, and re-read any that the session has already loaded."""
    # FOR NO KEY UPDATE does not block inserts of rows that refer to the locked one.
    return statement.with_for_update(of=get_entity(statement), key_share=True).execution_options(populate_existing=True)


def lock_record(session: Session, statement: Select[RecordT], record_id: UUID) -> RecordT:
    return get_record(session, add_row_lock(statement), record_id)


def match_any_id(column: SQLColumnExpression[UUID | None], ids: Select[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, but `ids` runs first, so PostgreSQL can use an index on `column` even inside an OR."""
    return column == any_(func.array(ids.correlate(None).scalar_subquery()))
