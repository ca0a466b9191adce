from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from dayrig.domain.clock import get_utc_now


def to_local_time(instant: datetime, time_zone: str) -> time:
    return instant.astimezone(ZoneInfo(time_zone)).time()


def to_instant(day: date, local_time: time, time_zone: str) -> datetime:
    """A `local_time` that a clock change skips moves forward with the clock, and a repeated one is the first."""
    return datetime.combine(day, local_time.replace(fold=0), ZoneInfo(time_zone)).astimezone(UTC)


def clamp_reported_time(occurred_at: datetime | None, earliest: datetime) -> datetime:
    """Limit a time from a phone's clock to the interval from `earliest` to now. None means now."""
    now = get_utc_now()
    return min(max(occurred_at, earliest), now).astimezone(UTC) if occurred_at else now


def format_arrival(arrival_minutes: int | None) -> str:
    if arrival_minutes is None:
        return "soon"
    return "in about a minute" if arrival_minutes == 1 else f"in about {arrival_minutes} minutes"
