from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, ForeignKeyConstraint, Index, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from dayrig.domain.clock import get_utc_now

SEARCH_PENDING_LIST_KB = 128

MinorUnits = Annotated[int, mapped_column(BigInteger)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(9, 3),
            StrEnum: Enum(
                StrEnum, native_enum=False, length=32, values_callable=lambda enum: [item.value for item in enum]
            ),
        }
    )


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class BusinessRecord(Record):
    """A row that one business owns, and that is deleted with it."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), sort_order=-1)


def build_scoped_foreign_key(column: str, table: str, ondelete: str | None = None) -> ForeignKeyConstraint:
    """Constrain `column` to a row of `table` that has the same `business_id`."""
    return ForeignKeyConstraint([column, "business_id"], [f"{table}.id", f"{table}.business_id"], ondelete=ondelete)


def build_search_index() -> Index:
    """Index the substrings of `search_text` within each business."""
    return Index(
        None,
        "business_id",
        "search_text",
        postgresql_using="gin",
        # Every search reads the whole list of unmerged entries, which by default grows to 4 MB.
        postgresql_with={"gin_pending_list_limit": SEARCH_PENDING_LIST_KB},
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
