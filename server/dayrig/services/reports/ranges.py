"""Conditions for statements that are built once, and executed with `business_id`, `start` and `end`."""

from datetime import datetime

from sqlalchemy import ColumnElement, Uuid, bindparam
from sqlalchemy.orm import QueryableAttribute

BUSINESS_ID = bindparam("business_id", type_=Uuid())


def is_within_range(time_column: QueryableAttribute[datetime | None]) -> ColumnElement[bool]:
    return (time_column >= bindparam("start")) & (time_column < bindparam("end"))
