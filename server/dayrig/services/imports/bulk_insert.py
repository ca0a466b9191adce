from collections.abc import Iterator, Mapping
from itertools import chain
from typing import cast
from uuid import UUID

from psycopg import Connection, sql
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.models.base import BusinessRecord
from dayrig.services.live_updates import mark_changed


def insert_rows(
    session: Session, business_id: UUID, model: type[BusinessRecord], rows: Iterator[Mapping[str, object]]
) -> None:
    """Insert `rows` with COPY, which applies no model default. All rows must have the same keys in the same order."""
    first_row = next(rows, None)
    if first_row is None:
        return
    column_names = sql.SQL(", ").join(map(sql.Identifier, ["business_id", "created_at", *first_row]))
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(sql.Identifier(model.__tablename__), column_names)
    connection = cast(Connection, session.connection().connection.driver_connection)
    created_at = get_utc_now()
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in chain([first_row], rows):
            copy.write_row((business_id, created_at, *row.values()))
    mark_changed(session, business_id, model.__tablename__)
