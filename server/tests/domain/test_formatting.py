import pytest
from hypothesis import given
from hypothesis import strategies as st

from dayrig.domain.colors import calculate_luminance, choose_text_color
from dayrig.domain.formatting import format_money


@pytest.mark.parametrize(
    ("amount_minor", "currency", "country", "expected"),
    [
        (149_240, "USD", "US", "$1,492.40"),
        (5_500, "JPY", "US", "¥5,500"),
        (1_234, "BHD", "US", "BHD1.234"),
        (1_234, "IQD", "US", "IQD1.234"),
        (12_345_600, "INR", "IN", "₹1,23,456.00"),
    ],
)
def test_money_has_iso_4217_decimals(amount_minor, currency, country, expected):
    assert format_money(amount_minor, currency, country).replace("\xa0", "") == expected


@given(st.binary(min_size=3, max_size=3))
def test_text_color_has_sufficient_contrast_on_any_brand_color(rgb):
    brand_color = f"#{rgb.hex()}"

    darker, lighter = sorted(map(calculate_luminance, (brand_color, choose_text_color(brand_color))))

    assert (lighter + 0.05) / (darker + 0.05) >= 4.5
