from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def to_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_local_today(time_zone: str) -> date:
    return to_local_date(get_utc_now(), time_zone)


def to_local_time(instant: datetime, time_zone: str) -> time:
    return instant.astimezone(ZoneInfo(time_zone)).time()


def to_instant(day: date, local_time: time, time_zone: str) -> datetime:
    """A `local_time` that a clock change skips moves forward with the clock, and a repeated one is the first."""
    return datetime.combine(day, local_time.replace(fold=0), ZoneInfo(time_zone)).astimezone(UTC)


def get_day_start(day: date, time_zone: str) -> datetime:
    return to_instant(day, time.min, time_zone)


def get_date_range_bounds(from_date: date, to_date: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval that covers `from_date` to `to_date`, inclusive, in `time_zone`."""
    return get_day_start(from_date, time_zone), get_day_start(to_date + ONE_DAY, time_zone)


def clamp_reported_time(occurred_at: datetime | None, earliest: datetime) -> datetime:
    """Limit a time from a phone's clock to the interval from `earliest` to now. None means now."""
    now = get_utc_now()
    return min(max(occurred_at, earliest), now).astimezone(UTC) if occurred_at else now
