"""The axes of the revenue chart on the reports page."""

import math
from dataclasses import dataclass

from babel import dates, numbers

from dayrig.domain.formatting import get_locale
from dayrig.domain.money import to_major_units
from dayrig.domain.reports.periods import ReportInterval
from dayrig.models.business import Business
from dayrig.schemas.report import ReportSummary

MAX_STEP_COUNT = 4
MAX_DATE_LABEL_COUNT = 7
DATE_SKELETONS = {
    ReportInterval.DAY: "MMMd",
    ReportInterval.WEEK: "MMMd",
    ReportInterval.MONTH: "yMMM",
    ReportInterval.YEAR: "y",
}


@dataclass(frozen=True)
class ChartAxes:
    # Keyed by amount in minor units.
    amount_labels: dict[int, str]
    # Keyed by bucket index.
    date_labels: dict[int, str]

    def get_y_pct(self, amount_minor: int) -> float:
        """Return the distance of `amount_minor` from the top of the plot, as a percentage of its height."""
        top_minor, bottom_minor = max(self.amount_labels), min(self.amount_labels)
        return round(100 * (top_minor - amount_minor) / (top_minor - bottom_minor), 2)


def list_ticks(amounts_minor: list[int], min_step_minor: int) -> range:
    """Return round amounts, evenly spaced, that span zero and all of `amounts_minor`."""
    low_minor, high_minor = min(0, *amounts_minor), max(1, *amounts_minor)
    exact_step = max((high_minor - low_minor) / MAX_STEP_COUNT, min_step_minor)
    magnitude = 10 ** math.floor(math.log10(exact_step))
    step = next(factor * magnitude for factor in (1, 2, 5, 10) if factor * magnitude >= exact_step)
    return range(low_minor // step * step, high_minor + step, step)


def build_chart_axes(business: Business, summary: ReportSummary) -> ChartAxes:
    locale, currency, buckets = get_locale(business.country), business.currency, summary.revenue_buckets
    amounts_minor = [amount for bucket in buckets for amount in (bucket.revenue_minor, bucket.previous_revenue_minor)]
    return ChartAxes(
        amount_labels={
            tick: numbers.format_compact_currency(
                to_major_units(tick, currency), currency, locale=locale, fraction_digits=1
            )
            for tick in list_ticks(amounts_minor, min_step_minor=10**business.currency_exponent)
        },
        date_labels={
            index: dates.format_skeleton(DATE_SKELETONS[summary.interval], buckets[index].from_date, locale=locale)
            for index in range(0, len(buckets), math.ceil(len(buckets) / MAX_DATE_LABEL_COUNT))
        },
    )
