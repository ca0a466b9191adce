from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from tests.factories import BUSINESS_PROFILE

TIME_ZONE = ZoneInfo(BUSINESS_PROFILE["timeZone"])


def to_utc(local_time):
    return f"{datetime.fromisoformat(local_time).replace(tzinfo=TIME_ZONE).astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"


def to_local(instant):
    return f"{datetime.fromisoformat(instant).astimezone(TIME_ZONE):%Y-%m-%d %H:%M}"
