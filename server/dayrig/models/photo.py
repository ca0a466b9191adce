from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from dayrig.models.base import BusinessRecord, build_scoped_foreign_key


class Photo(BusinessRecord):
    __tablename__ = "photos"
    __table_args__ = (
        UniqueConstraint("job_id", "client_id"),
        build_scoped_foreign_key("job_id", "jobs"),
        Index(None, "business_id"),
    )

    job_id: Mapped[UUID]
    client_id: Mapped[str | None]
    image_key: Mapped[str]
    thumbnail_key: Mapped[str]

    @property
    def image_url(self) -> str:
        return f"/api/v1/photos/{self.id}/image"

    @property
    def thumbnail_url(self) -> str:
        return f"/api/v1/photos/{self.id}/thumbnail"
