from datetime import date

import pytest

from dayrig.domain.reports.periods import Period, ReportPreset, get_previous_period, resolve_preset
from dayrig.services.reports.chart import list_ticks


def parse_period(text):
    return Period(*map(date.fromisoformat, text.split("/")))


@pytest.mark.parametrize(
    ("preset", "expected_period"),
    [
        (ReportPreset.THIS_WEEK, "2027-02-08/2027-02-10"),
        (ReportPreset.LAST_5_WEEKS, "2027-01-11/2027-02-10"),
        (ReportPreset.THIS_MONTH, "2027-02-01/2027-02-10"),
        (ReportPreset.LAST_MONTH, "2027-01-01/2027-01-31"),
        (ReportPreset.THIS_QUARTER, "2027-01-01/2027-02-10"),
        (ReportPreset.LAST_QUARTER, "2026-10-01/2026-12-31"),
        (ReportPreset.THIS_YEAR, "2027-01-01/2027-02-10"),
        (ReportPreset.LAST_YEAR, "2026-01-01/2026-12-31"),
    ],
)
def test_preset_resolves_from_today(preset, expected_period):
    assert resolve_preset(preset, date(2027, 2, 10)) == parse_period(expected_period)


def test_whole_months_compare_with_whole_months():
    assert get_previous_period(parse_period("2027-03-01/2027-03-31")) == parse_period("2027-02-01/2027-02-28")


def test_other_ranges_compare_with_as_many_days():
    assert get_previous_period(parse_period("2027-03-01/2027-03-10")) == parse_period("2027-02-19/2027-02-28")


@pytest.mark.parametrize(
    ("amounts_minor", "expected_ticks"),
    [([0], [0, 100]), ([530_000], [0, 200_000, 400_000, 600_000]), ([-4_000, 9_000], [-5_000, 0, 5_000, 10_000])],
)
def test_chart_ticks_span_zero_and_all_amounts(amounts_minor, expected_ticks):
    assert list(list_ticks(amounts_minor, min_step_minor=100)) == expected_ticks
