"""Date ranges of reports: presets, the period before, and the division into buckets."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto

from dateutil.relativedelta import MO, relativedelta

from dayrig.domain.clock import ONE_DAY

MAX_DEFAULT_BUCKET_COUNT = 26
MAX_BUCKET_COUNT = 366


class ReportPreset(StrEnum):
    THIS_WEEK = auto()
    LAST_5_WEEKS = auto()
    THIS_MONTH = auto()
    LAST_MONTH = auto()
    THIS_QUARTER = auto()
    LAST_QUARTER = auto()
    THIS_YEAR = auto()
    LAST_YEAR = auto()


class ReportInterval(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    YEAR = auto()


INTERVAL_DAYS = {ReportInterval.DAY: 1, ReportInterval.WEEK: 7, ReportInterval.MONTH: 30, ReportInterval.YEAR: 365}

# Added to any date, each step gives the first day of the next bucket.
NEXT_BUCKET_STEPS = {
    ReportInterval.DAY: relativedelta(days=1),
    ReportInterval.WEEK: relativedelta(days=1, weekday=MO),
    ReportInterval.MONTH: relativedelta(months=1, day=1),
    ReportInterval.YEAR: relativedelta(years=1, month=1, day=1),
}


@dataclass(frozen=True)
class Period:
    """Both dates are inclusive."""

    from_date: date
    to_date: date

    @property
    def day_count(self) -> int:
        return (self.to_date - self.from_date).days + 1


def resolve_preset(preset: ReportPreset, today: date) -> Period:
    week_start = today - timedelta(days=today.weekday())
    month_start = today.replace(day=1)
    quarter_start = month_start - relativedelta(months=(today.month - 1) % 3)
    year_start = month_start.replace(month=1)
    return {
        ReportPreset.THIS_WEEK: Period(week_start, today),
        ReportPreset.LAST_5_WEEKS: Period(week_start - timedelta(weeks=4), today),
        ReportPreset.THIS_MONTH: Period(month_start, today),
        ReportPreset.LAST_MONTH: Period(month_start - relativedelta(months=1), month_start - ONE_DAY),
        ReportPreset.THIS_QUARTER: Period(quarter_start, today),
        ReportPreset.LAST_QUARTER: Period(quarter_start - relativedelta(months=3), quarter_start - ONE_DAY),
        ReportPreset.THIS_YEAR: Period(year_start, today),
        ReportPreset.LAST_YEAR: Period(year_start - relativedelta(years=1), year_start - ONE_DAY),
    }[preset]


def measure_period(period: Period) -> relativedelta:
    """Return the length of `period` in months if it consists of whole calendar months, and otherwise in days."""
    end_date = period.to_date + ONE_DAY
    if period.from_date.day == end_date.day == 1:
        return relativedelta(end_date, period.from_date)
    return relativedelta(days=period.day_count)


def get_previous_period(period: Period) -> Period:
    return Period(period.from_date - measure_period(period), period.from_date - ONE_DAY)


def list_intervals(period: Period, max_bucket_count: int = MAX_BUCKET_COUNT) -> list[ReportInterval]:
    """Return the intervals that divide `period` into about `max_bucket_count` buckets at most, shortest first."""
    return [interval for interval, days in INTERVAL_DAYS.items() if period.day_count <= days * max_bucket_count]


def choose_interval(period: Period, requested_interval: ReportInterval | None) -> ReportInterval:
    if requested_interval and requested_interval in list_intervals(period):
        return requested_interval
    return next(iter(list_intervals(period, MAX_DEFAULT_BUCKET_COUNT)), ReportInterval.YEAR)


def list_bucket_boundaries(period: Period, interval: ReportInterval) -> list[date]:
    """Return the first day of each bucket, followed by the day after `period`."""
    end_date = period.to_date + ONE_DAY
    boundaries = [period.from_date]
    while boundaries[-1] < end_date:
        boundaries.append(min(boundaries[-1] + NEXT_BUCKET_STEPS[interval], end_date))
    return boundaries
