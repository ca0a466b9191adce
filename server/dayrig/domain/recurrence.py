from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum, auto

from dateutil import rrule

LAST_WEEK_OF_MONTH = -1
LAST_DAY_OF_MONTH = -1


class RecurrenceFrequency(StrEnum):
    WEEKLY = auto()
    MONTHLY_BY_DATE = auto()
    MONTHLY_BY_WEEKDAY = auto()


class RecurrenceStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()
    ENDED = auto()


@dataclass(frozen=True)
class RecurrenceRule:
    frequency: RecurrenceFrequency
    interval: int
    # ISO numbers: Monday is 1.
    weekdays: list[int]
    day_of_month: int
    week_of_month: int
    until_date: date | None
    occurrence_count: int | None


def get_week_of_month(day: date) -> int:
    """Return which of its month's same weekdays `day` is. A fifth one counts as the last, which every month has."""
    week = (day.day - 1) // 7 + 1
    return LAST_WEEK_OF_MONTH if week == 5 else week


def build_rrule(rule: RecurrenceRule, start_date: date) -> rrule.rrule:
    weekdays = [rrule.weekday(number - 1) for number in rule.weekdays]
    match rule.frequency:
        case RecurrenceFrequency.WEEKLY:
            return rrule.rrule(
                rrule.WEEKLY, start_date, rule.interval, wkst=rrule.MO, until=rule.until_date, byweekday=weekdays
            )
        case RecurrenceFrequency.MONTHLY_BY_DATE:
            # bysetpos takes the earlier of the two days, so the 31st falls on a short month's last day.
            days = (rule.day_of_month, LAST_DAY_OF_MONTH)
            return rrule.rrule(
                rrule.MONTHLY, start_date, rule.interval, until=rule.until_date, bymonthday=days, bysetpos=1
            )
        case RecurrenceFrequency.MONTHLY_BY_WEEKDAY:
            nth_weekdays = [weekday(rule.week_of_month) for weekday in weekdays]
            return rrule.rrule(rrule.MONTHLY, start_date, rule.interval, until=rule.until_date, byweekday=nth_weekdays)


def iterate_rule_dates(rule: RecurrenceRule, start_date: date, from_date: date) -> Iterator[date]:
    """Yield the dates of `rule` from `from_date` to its `until_date`. Intervals are counted from `start_date`."""
    for occurrence in build_rrule(rule, start_date).xafter(datetime.combine(from_date, time.min), inc=True):
        yield occurrence.date()


def is_rule_date(rule: RecurrenceRule, day: date) -> bool:
    return next(iterate_rule_dates(rule, day, day), None) == day


def get_period_start(rule: RecurrenceRule, day: date) -> date:
    is_weekly = rule.frequency is RecurrenceFrequency.WEEKLY
    return day - timedelta(days=day.weekday()) if is_weekly else day.replace(day=1)


def match_dates(rule: RecurrenceRule, old_dates: Sequence[date], new_dates: Sequence[date]) -> dict[date, date]:
    """Map each of `old_dates` to the same date in `new_dates`, or else to an unused one of its week or month."""
    matches = {day: day for day in old_dates if day in new_dates}
    unused_dates = [day for day in new_dates if day not in matches]
    for old_date in old_dates:
        candidates = [day for day in unused_dates if get_period_start(rule, day) == get_period_start(rule, old_date)]
        if candidates and old_date not in matches:
            matches[old_date] = candidates[0]
            unused_dates.remove(candidates[0])
    return matches
