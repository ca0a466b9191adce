from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.models.base import BusinessRecord, build_scoped_foreign_key
from dayrig.models.member import Member


class NoteConflict(BusinessRecord):
    """Job notes that were overwritten by a member who had not seen them."""

    __tablename__ = "note_conflicts"
    __table_args__ = (
        build_scoped_foreign_key("job_id", "jobs"),
        build_scoped_foreign_key("author_id", "members"),
        build_scoped_foreign_key("overwritten_by_id", "members"),
        Index(None, "business_id"),
    )

    job_id: Mapped[UUID] = mapped_column(index=True)
    overwritten_notes: Mapped[str]
    author_id: Mapped[UUID | None]
    overwritten_by_id: Mapped[UUID]

    author: Mapped[Member | None] = relationship(
        primaryjoin="foreign(NoteConflict.author_id) == Member.id", lazy="joined"
    )
    overwritten_by: Mapped[Member] = relationship(
        primaryjoin="foreign(NoteConflict.overwritten_by_id) == Member.id", lazy="joined"
    )
