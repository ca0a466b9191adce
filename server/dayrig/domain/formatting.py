"""Text forms of values that customers read: English, with the conventions of the business's country."""

from datetime import date, datetime
from decimal import Decimal
from functools import cache
from zoneinfo import ZoneInfo

from babel import Locale, dates, localedata, numbers

from dayrig.domain.money import CURRENCY_EXPONENTS, to_major_units


@cache
def get_locale(country: str) -> Locale:
    identifier = f"en_{country}"
    return Locale.parse(identifier if localedata.exists(identifier) else "en_001")


def format_money(amount_minor: int, currency: str, country: str) -> str:
    locale = get_locale(country)
    # CLDR's digit counts differ from ISO 4217's for some currencies, which would round the amount.
    digits = f"0.{'0' * CURRENCY_EXPONENTS[currency]}".rstrip(".")
    pattern = locale.currency_formats["standard"].pattern.replace("0.00", digits)
    amount = to_major_units(amount_minor, currency)
    return numbers.format_currency(amount, currency, pattern, locale, currency_digits=False)


def format_decimal(value: Decimal, country: str) -> str:
    return numbers.format_decimal(value, locale=get_locale(country))


def format_date(day: date, country: str) -> str:
    return dates.format_date(day, "long", get_locale(country))


def format_time(instant: datetime, time_zone: str, country: str) -> str:
    text = dates.format_time(instant, "short", ZoneInfo(time_zone), get_locale(country))
    # U+202F is outside the GSM 7-bit alphabet and would more than double a text's segment count.
    return text.replace("\u202f", " ")


def format_arrival(arrival_minutes: int | None) -> str:
    if arrival_minutes is None:
        return "soon"
    return "in about a minute" if arrival_minutes == 1 else f"in about {arrival_minutes} minutes"
