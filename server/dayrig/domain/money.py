import math
from decimal import Decimal
from fractions import Fraction

from iso4217 import Currency

CURRENCY_EXPONENTS: dict[str, int] = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
}


def round_half_up(value: Fraction) -> int:
    """Round a non-negative `value`. The built-in `round` is half-even."""
    return math.floor(value + Fraction(1, 2))


def to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-CURRENCY_EXPONENTS[currency])


def to_minor_units(amount_major: Decimal, currency: str) -> int:
    return round_half_up(Fraction(amount_major.scaleb(CURRENCY_EXPONENTS[currency])))
