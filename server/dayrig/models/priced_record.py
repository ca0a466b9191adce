from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from dayrig.domain.money import CURRENCY_EXPONENTS
from dayrig.models.base import BusinessRecord, MinorUnits
from dayrig.models.business import Business
from dayrig.models.customer import Address, Customer
from dayrig.models.line_item import LineItem


class PricedRecord(BusinessRecord):
    """What estimates, jobs and invoices share: a customer, an address, line items and their totals."""

    __abstract__ = True

    customer_id: Mapped[UUID] = mapped_column(index=True)
    address_id: Mapped[UUID | None] = mapped_column(index=True)
    currency: Mapped[str]
    tax_rate_pct: Mapped[Decimal]
    discount_minor: Mapped[MinorUnits] = mapped_column(default=0)
    subtotal_minor: Mapped[MinorUnits] = mapped_column(default=0)
    tax_minor: Mapped[MinorUnits] = mapped_column(default=0)
    total_minor: Mapped[MinorUnits] = mapped_column(default=0)
    notes: Mapped[str] = mapped_column(default="")

    @declared_attr
    @classmethod
    def business(cls) -> Mapped[Business]:
        return relationship(Business)

    @declared_attr
    @classmethod
    def customer(cls) -> Mapped[Customer]:
        return relationship(Customer, primaryjoin=f"foreign({cls.__name__}.customer_id) == Customer.id")

    @declared_attr
    @classmethod
    def address(cls) -> Mapped[Address | None]:
        return relationship(Address, primaryjoin=f"foreign({cls.__name__}.address_id) == Address.id")

    @declared_attr
    @classmethod
    def line_items(cls) -> Mapped[list[LineItem]]:
        return relationship(
            LineItem,
            primaryjoin=f"{cls.__name__}.id == foreign(LineItem.{cls.__name__.lower()}_id)",
            order_by=LineItem.position,
            cascade="all, delete-orphan",
            passive_deletes=True,
        )

    @property
    def currency_exponent(self) -> int:
        return CURRENCY_EXPONENTS[self.currency]
