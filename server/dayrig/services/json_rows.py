"""Related rows as JSON columns, so that one statement reads a record with all its parts."""

import json
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Dialect, Select, Text, TypeDecorator, func

from dayrig.models.base import Base
from dayrig.services.records import RecordT, get_entity

JsonRows = list[dict[str, Any]]


class JsonRowsType(TypeDecorator[JsonRows]):
    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> JsonRows:
        rows: JsonRows = json.loads(value or "[]", parse_float=Decimal)
        return rows


def aggregate_rows(statement: Select[RecordT]) -> ColumnElement[JsonRows]:
    """Return the rows of `statement` in its order, each as a dictionary of its table's columns."""
    table = Base.metadata.tables[get_entity(statement).__tablename__]
    rows = statement.with_only_columns(table.table_valued()).scalar_subquery()
    return func.array_to_json(func.array(rows)).cast(JsonRowsType)
