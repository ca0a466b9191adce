from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from dayrig.models.base import BusinessRecord, MinorUnits


class CatalogItem(BusinessRecord):
    __tablename__ = "catalog_items"
    __table_args__ = (Index(None, "business_id", "name", "id"),)

    name: Mapped[str]
    unit_price_minor: Mapped[MinorUnits]
    taxable: Mapped[bool]
    use_count: Mapped[int] = mapped_column(default=0)
