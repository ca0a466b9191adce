from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def to_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_local_today(time_zone: str) -> date:
    return to_local_date(get_utc_now(), time_zone)


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_date_range_bounds(from_date: date, to_date: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval that covers `from_date` to `to_date`, inclusive, in `time_zone`."""
    return get_day_start(from_date, time_zone), get_day_start(to_date + timedelta(days=1), time_zone)
