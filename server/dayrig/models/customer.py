from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.models.base import BusinessRecord, build_scoped_foreign_key, build_search_index


class Address(BusinessRecord):
    __tablename__ = "addresses"
    __table_args__ = (UniqueConstraint("id", "business_id"), build_scoped_foreign_key("customer_id", "customers"))

    customer_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int] = mapped_column(default=0)
    line: Mapped[str]
    access_notes: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # An address that is removed from its customer stays on the jobs and documents that use it.
    archived: Mapped[bool] = mapped_column(default=False)


class Customer(BusinessRecord):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        Index(None, "business_id", "sort_name", "id"),
        Index(None, "business_id", "phone"),
        Index(None, "business_id", "email"),
        build_search_index(),
    )

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    messages_opted_out: Mapped[bool] = mapped_column(default=False)
    sort_name: Mapped[str]
    search_text: Mapped[str]
    deleted_at: Mapped[datetime | None]

    all_addresses: Mapped[list[Address]] = relationship(
        primaryjoin="Customer.id == foreign(Address.customer_id)", order_by=Address.position
    )

    @property
    def addresses(self) -> list[Address]:
        current_addresses = (address for address in self.all_addresses if not address.archived)
        return sorted(current_addresses, key=lambda address: address.position)

    @property
    def default_address(self) -> Address | None:
        return next(iter(self.addresses), None)
