from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayrig.domain.clock import get_local_today
from dayrig.domain.colors import choose_text_color
from dayrig.domain.money import CURRENCY_EXPONENTS
from dayrig.domain.starter_catalogs import Trade
from dayrig.models.base import BusinessRecord, Record


class Business(Record):
    __tablename__ = "businesses"

    name: Mapped[str]
    trade: Mapped[Trade | None]
    logo_key: Mapped[str | None]
    brand_color: Mapped[str]
    currency: Mapped[str]
    currency_locked: Mapped[bool] = mapped_column(default=False)
    country: Mapped[str]
    time_zone: Mapped[str]
    tax_rate_pct: Mapped[Decimal]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address: Mapped[str] = mapped_column(default="")
    tax_number: Mapped[str] = mapped_column(default="")
    terms: Mapped[str] = mapped_column(default="")
    estimate_valid_days: Mapped[int] = mapped_column(default=30)
    invoice_due_days: Mapped[int] = mapped_column(default=14)
    booking_slug: Mapped[str] = mapped_column(unique=True)
    payment_account_id: Mapped[str | None]
    payment_instructions: Mapped[str] = mapped_column(default="")
    payment_link: Mapped[str | None]
    accounting_realm_id: Mapped[str | None]
    deleted_at: Mapped[datetime | None]

    @property
    def today(self) -> date:
        return get_local_today(self.time_zone)

    @property
    def currency_exponent(self) -> int:
        return CURRENCY_EXPONENTS[self.currency]

    @property
    def brand_text_color(self) -> str:
        return choose_text_color(self.brand_color)

    @property
    def logo_url(self) -> str | None:
        """Path of the logo, relative to the server's origin."""
        return f"/logos/{self.logo_key}" if self.logo_key else None


class DocumentType(StrEnum):
    ESTIMATE = auto()
    INVOICE = auto()


class DocumentCounter(BusinessRecord):
    __tablename__ = "document_counters"
    __table_args__ = (UniqueConstraint("business_id", "document_type"),)

    document_type: Mapped[DocumentType]
    next_number: Mapped[int] = mapped_column(default=1)
