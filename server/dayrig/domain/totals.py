from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from typing import NamedTuple

from dayrig.domain.errors.documents import DiscountTooLargeError, TotalTooLargeError
from dayrig.domain.limits import MAX_AMOUNT_MINOR
from dayrig.domain.money import round_half_up


class PricedLine(NamedTuple):
    qty: Decimal
    unit_price_minor: int
    taxable: bool


@dataclass(frozen=True)
class Totals:
    subtotal_minor: int
    tax_minor: int
    total_minor: int


def calculate_line_total(qty: Decimal, unit_price_minor: int) -> int:
    return round_half_up(Fraction(qty) * unit_price_minor)


def sum_line_totals(lines: Sequence[PricedLine]) -> int:
    return sum(calculate_line_total(line.qty, line.unit_price_minor) for line in lines)


def calculate_totals(lines: Sequence[PricedLine], discount_minor: int, tax_rate_pct: Decimal) -> Totals:
    """Spread `discount_minor` pro rata over taxable and untaxed lines, and round the tax once."""
    gross_minor = sum_line_totals(lines)
    if discount_minor > gross_minor:
        raise DiscountTooLargeError(discount_minor=discount_minor, gross_minor=gross_minor)

    subtotal_minor = gross_minor - discount_minor
    taxable_gross_minor = sum_line_totals([line for line in lines if line.taxable])
    taxable_share = Fraction(taxable_gross_minor, gross_minor) if gross_minor else Fraction(0)
    tax_minor = round_half_up(taxable_share * subtotal_minor * Fraction(tax_rate_pct) / 100)
    total_minor = subtotal_minor + tax_minor

    largest_minor = max(gross_minor, total_minor)
    if largest_minor > MAX_AMOUNT_MINOR:
        raise TotalTooLargeError(total_minor=largest_minor, limit_minor=MAX_AMOUNT_MINOR)
    return Totals(subtotal_minor, tax_minor, total_minor)


def calculate_deposit(total_minor: int, deposit_minor: int | None, deposit_pct: Decimal | None) -> int:
    if deposit_pct:
        return round_half_up(total_minor * Fraction(deposit_pct) / 100)
    return min(deposit_minor or 0, total_minor)
