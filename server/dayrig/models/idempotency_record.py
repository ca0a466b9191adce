from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayrig.models.base import BusinessRecord, build_scoped_foreign_key


class IdempotencyRecord(BusinessRecord):
    __tablename__ = "idempotency_records"
    __table_args__ = (UniqueConstraint("member_id", "key"), build_scoped_foreign_key("member_id", "members"))

    member_id: Mapped[UUID]
    key: Mapped[str]
    request_hash: Mapped[str]
    # Null until the request has a response.
    status_code: Mapped[int | None]
    response_body: Mapped[bytes | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
