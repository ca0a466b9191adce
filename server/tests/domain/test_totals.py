from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dayrig.domain.errors.documents import DiscountTooLargeError, TotalTooLargeError
from dayrig.domain.totals import PricedLine, calculate_totals, sum_line_totals

line_lists = st.lists(
    st.builds(PricedLine, st.decimals("0.001", "100", places=3), st.integers(0, 10**7), st.booleans()), max_size=20
)
tax_rates = st.decimals(0, 100, places=3)


@given(line_lists, tax_rates)
def test_line_order_does_not_change_totals(lines, tax_rate):
    assert calculate_totals(lines, 0, tax_rate) == calculate_totals(lines[::-1], 0, tax_rate)


@given(line_lists, tax_rates, st.data())
def test_discount_never_raises_tax(lines, tax_rate, data):
    discount_minor = data.draw(st.integers(0, sum_line_totals(lines)))

    assert calculate_totals(lines, discount_minor, tax_rate).tax_minor <= calculate_totals(lines, 0, tax_rate).tax_minor


def test_discount_above_line_totals_is_refused():
    with pytest.raises(DiscountTooLargeError):
        calculate_totals([PricedLine(Decimal(1), 100, True)], 101, Decimal(0))


def test_total_above_limit_is_refused():
    with pytest.raises(TotalTooLargeError):
        calculate_totals([PricedLine(Decimal(1), 10**12, True)], 0, Decimal(1))
