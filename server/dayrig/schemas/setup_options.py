from dayrig.domain.starter_catalogs import Trade
from dayrig.schemas.base import ResponseModel


class CountryOption(ResponseModel):
    code: str
    name: str
    currency: str | None


class CurrencyOption(ResponseModel):
    code: str
    name: str
    exponent: int
    has_starter_prices: bool


class TimeZoneOption(ResponseModel):
    name: str
    description: str
    country: str


class StarterItem(ResponseModel):
    name: str
    unit_price_major: int


class TradeOption(ResponseModel):
    trade: Trade
    items: list[StarterItem]


class SetupOptions(ResponseModel):
    countries: list[CountryOption]
    currencies: list[CurrencyOption]
    time_zones: list[TimeZoneOption]
    trades: list[TradeOption]
    en_route_template: str
    en_route_placeholders: list[str]
