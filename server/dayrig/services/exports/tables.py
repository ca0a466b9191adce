"""Every table that a business owns, found from the models, so that a new table is exported without a change here."""

import re
from collections.abc import Iterator
from typing import Any

from sqlalchemy import Column, ColumnElement, Table, Text, Uuid, select
from sqlalchemy.orm import Session

from dayrig.domain.messages import Channel
from dayrig.models.base import Base
from dayrig.models.business import Business
from dayrig.models.idempotency_record import IdempotencyRecord
from dayrig.models.member import Member
from dayrig.models.message import MessageLog, RuleExecution
from dayrig.models.outbox_task import OutboxTask
from dayrig.models.user import User
from dayrig.services.exports.csv_files import CsvRow
from dayrig.services.exports.spreadsheets import stream_rows

INTERNAL_TABLE_NAMES = {IdempotencyRecord.__tablename__, OutboxTask.__tablename__, RuleExecution.__tablename__}
SECRET_COLUMN_PATTERN = re.compile(r"token|hash|secret|password")
# A public link, as a sent message holds it. `domain.tokens.generate_token` returns 43 characters.
LINK_TOKEN_PATTERN = re.compile(r"(?<=/)[\w-]{43}(?![\w-])")


def list_exported_tables() -> list[Table]:
    return [
        table
        for table in Base.metadata.tables.values()
        if (table is Business.__table__ or "business_id" in table.c) and table.name not in INTERNAL_TABLE_NAMES
    ]


def build_ownership_condition(table: Table, business: Business) -> ColumnElement[bool]:
    return (table.c.id if table is Business.__table__ else table.c.business_id) == business.id


def redact_link_tokens(row: CsvRow) -> CsvRow:
    return [LINK_TOKEN_PATTERN.sub("…", value) if isinstance(value, str) else value for value in row]


def generate_table_rows(session: Session, business: Business, table: Table) -> Iterator[CsvRow]:
    # Parsing each id into a `UUID` only to format it again is slow.
    columns = [
        column.cast(Text).label(column.name) if isinstance(column.type, Uuid) else column
        for column in table.c
        if not SECRET_COLUMN_PATTERN.search(column.name)
    ]
    statement = select(*columns).where(build_ownership_condition(table, business))
    if table is Member.__table__:
        statement = statement.outerjoin(User, User.id == table.c.user_id).add_columns(User.email)

    yield statement.selected_columns.keys()
    if table is MessageLog.__table__:
        # The recipient of a push is a push token. Its text is also in the notifications table.
        yield from map(redact_link_tokens, stream_rows(session, statement.where(table.c.channel != Channel.PUSH)))
    else:
        yield from stream_rows(session, statement)


def list_file_key_columns() -> list[Column[Any]]:
    return [column for table in list_exported_tables() for column in table.c if column.name.endswith("_key")]


def list_file_keys(session: Session, business: Business) -> list[str]:
    """Return the values of `*_key` columns that have the form of a `FileStorage` key of `business`."""
    key_pattern = re.compile(rf"{business.id}/[\w-]+\.\w+")
    keys: set[str] = set()
    for column in list_file_key_columns():
        values = session.scalars(select(column).where(build_ownership_condition(column.table, business)).distinct())
        keys.update(value for value in values if key_pattern.fullmatch(str(value)))
    return sorted(keys)
