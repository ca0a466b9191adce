from functools import cache
from importlib.resources import files

from babel import Locale
from babel.dates import get_timezone, get_timezone_name
from babel.numbers import get_currency_name, get_territory_currencies
from phonenumbers import SUPPORTED_REGIONS

from dayrig.domain.message_templates import EVENT_DEFINITIONS
from dayrig.domain.messages import MessageEvent
from dayrig.domain.money import CURRENCY_EXPONENTS
from dayrig.domain.starter_catalogs import PRICED_CURRENCIES, STARTER_PRICES
from dayrig.schemas.setup_options import (
    CountryOption,
    CurrencyOption,
    SetupOptions,
    StarterItem,
    TimeZoneOption,
    TradeOption,
)

ENGLISH = Locale("en")


def list_countries() -> list[CountryOption]:
    countries = [
        CountryOption(
            code=code,
            name=ENGLISH.territories[code],
            currency=next((item for item in get_territory_currencies(code) if item in CURRENCY_EXPONENTS), None),
        )
        for code in SUPPORTED_REGIONS
    ]
    return sorted(countries, key=lambda country: country.name)


def list_currencies() -> list[CurrencyOption]:
    return [
        CurrencyOption(
            code=code,
            name=get_currency_name(code, locale=ENGLISH),
            exponent=exponent,
            has_starter_prices=code in PRICED_CURRENCIES,
        )
        for code, exponent in sorted(CURRENCY_EXPONENTS.items())
    ]


def list_time_zones() -> list[TimeZoneOption]:
    # The columns of the tz database's zone.tab are country, coordinates and zone name.
    zone_table = (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in zone_table.splitlines() if not line.startswith("#")]
    return [
        TimeZoneOption(name=name, description=get_timezone_name(get_timezone(name), locale=ENGLISH), country=country)
        for country, _, name, *_ in rows
    ]


@cache
def get_setup_options() -> SetupOptions:
    en_route = EVENT_DEFINITIONS[MessageEvent.EN_ROUTE]
    return SetupOptions(
        countries=list_countries(),
        currencies=list_currencies(),
        time_zones=list_time_zones(),
        trades=[
            TradeOption(
                trade=trade, items=[StarterItem(name=name, unit_price_major=price) for name, price in prices.items()]
            )
            for trade, prices in STARTER_PRICES.items()
        ],
        en_route_template=en_route.default_template,
        en_route_placeholders=list(en_route.placeholders),
    )
