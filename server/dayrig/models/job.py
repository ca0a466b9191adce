from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from dayrig.domain.job_status import JobStatus
from dayrig.domain.search import normalize_search_text
from dayrig.models.base import build_scoped_foreign_key, build_search_index
from dayrig.models.invoice import Invoice
from dayrig.models.member import Member
from dayrig.models.message import MessageLog
from dayrig.models.note_conflict import NoteConflict
from dayrig.models.photo import Photo
from dayrig.models.priced_record import PricedRecord
from dayrig.models.recurrence import Recurrence
from dayrig.models.signature import Signature

DEFAULT_DURATION_MIN = 60


class Job(PricedRecord):
    __tablename__ = "jobs"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        build_scoped_foreign_key("customer_id", "customers"),
        build_scoped_foreign_key("address_id", "addresses"),
        build_scoped_foreign_key("estimate_id", "estimates"),
        build_scoped_foreign_key("invoice_id", "invoices"),
        build_scoped_foreign_key("assignee_id", "members"),
        build_scoped_foreign_key("notes_author_id", "members"),
        build_scoped_foreign_key("recurrence_id", "recurrences"),
        Index(None, "business_id", "start", "id"),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "business_id", "status", "created_at", "id"),
        Index(None, "business_id", "completed_at", postgresql_include=["assignee_id"]),
        Index("ix_jobs_without_invoice", "business_id", "status", postgresql_where=text("invoice_id IS NULL")),
        build_search_index(),
        Index(None, "assignee_id", "start"),
        Index(None, "assignee_id", "status"),
        Index(None, "assignee_id", "created_at", "id"),
        Index(None, "assignee_id", "customer_id"),
        Index(None, "assignee_id", "invoice_id"),
        Index(None, "status", "start"),
        Index(None, "recurrence_id", "occurrence_date", postgresql_where=text("recurrence_id IS NOT NULL")),
    )

    title: Mapped[str]
    search_text: Mapped[str] = mapped_column(default="")
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.UNSCHEDULED)
    estimate_id: Mapped[UUID | None] = mapped_column(unique=True)
    invoice_id: Mapped[UUID | None] = mapped_column(index=True)
    # Never changes after completion, so reports can attribute the job by it.
    assignee_id: Mapped[UUID | None]
    former_assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    start: Mapped[datetime | None]
    duration_min: Mapped[int] = mapped_column(default=DEFAULT_DURATION_MIN)
    departed_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    booked_online: Mapped[bool] = mapped_column(default=False)
    preferred_date: Mapped[date | None]
    no_charge: Mapped[bool] = mapped_column(default=False)
    notes_author_id: Mapped[UUID | None]
    recurrence_id: Mapped[UUID | None]
    # The date of the recurrence's rule that this job stands for, even after it has been moved.
    occurrence_date: Mapped[date | None]
    # Set by any change to this job alone. Edits of its recurrence then leave it as it is.
    detached: Mapped[bool] = mapped_column(default=False)

    assignee: Mapped[Member | None] = relationship(primaryjoin="foreign(Job.assignee_id) == Member.id")
    invoice: Mapped[Invoice | None] = relationship(
        primaryjoin="foreign(Job.invoice_id) == Invoice.id", back_populates="jobs"
    )
    signatures: Mapped[list[Signature]] = relationship(
        primaryjoin="Job.id == foreign(Signature.job_id)", order_by=Signature.signed_at
    )
    recurrence: Mapped[Recurrence | None] = relationship(primaryjoin="foreign(Job.recurrence_id) == Recurrence.id")
    photos: Mapped[list[Photo]] = relationship(primaryjoin="Job.id == foreign(Photo.job_id)", order_by=Photo.created_at)
    note_conflicts: Mapped[list[NoteConflict]] = relationship(
        primaryjoin="Job.id == foreign(NoteConflict.job_id)", order_by=NoteConflict.created_at
    )
    messages: Mapped[list[MessageLog]] = relationship(
        primaryjoin="Job.id == foreign(MessageLog.job_id)", order_by=MessageLog.created_at.desc(), viewonly=True
    )

    @validates("title")
    def update_search_text(self, key: str, title: str) -> str:
        self.search_text = normalize_search_text(title)
        return title

    @property
    def photo_urls(self) -> list[str]:
        return [photo.image_url for photo in self.photos]
