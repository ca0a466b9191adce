import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal
from typing import Literal

from babel.numbers import get_currency_symbol

from dayrig.domain.formatting import get_locale
from dayrig.domain.imports.outcomes import RowCause, RowError
from dayrig.domain.limits import MAX_AMOUNT_MINOR
from dayrig.domain.money import CURRENCY_EXPONENTS

DecimalSeparator = Literal[".", ","]

# A code, a symbol or both: "USD", "€", "US$".
CURRENCY_LABEL = r"[^\W\d]{0,3}[$£¥฿\u20a0-\u20c0]?"
PRICE_PATTERN = re.compile(
    rf"\+?(?P<prefix>{CURRENCY_LABEL}) ?"
    r"(?P<number>[.,]?\d(?:[\d.,'’ ]{0,28}\d)?)"
    rf" ?(?P<suffix>{CURRENCY_LABEL})"
    r"(?i: each| ?/ ?[a-z ]+| per [a-z ]+)?"
)
NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": re.compile(r"(?P<whole>\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(?P<fraction>\d+))?"),
    ",": re.compile(r"(?P<whole>\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(?P<fraction>\d+))?"),
}


def match_price(text: str) -> re.Match[str] | None:
    return PRICE_PATTERN.fullmatch(unicodedata.normalize("NFKC", text))


def parse_amounts_by_separator(text: str) -> dict[DecimalSeparator, Decimal]:
    """Return the amount that `text` means under each decimal separator that it is valid for."""
    price_match = match_price(text)
    return {
        separator: Decimal(re.sub(r"\D", "", match["whole"]) + "." + (match["fraction"] or "0"))
        for separator, pattern in NUMBER_PATTERNS.items()
        if price_match and (match := pattern.fullmatch(price_match["number"]))
    }


def infer_decimal_separator(texts: Iterable[str]) -> DecimalSeparator | None:
    """Return the separator on which all prices with only one reading agree."""
    separators = {
        separator
        for candidates in map(parse_amounts_by_separator, texts)
        if len(candidates) == 1
        for separator in candidates
    }
    return separators.pop() if len(separators) == 1 else None


class PriceParser:
    def __init__(self, currency: str, country: str, decimal_separator: DecimalSeparator | None) -> None:
        symbols = (get_currency_symbol(currency, locale) for locale in (get_locale(country), "en_001"))
        self._currency_labels = {"", currency, *map(str.upper, symbols)}
        self._exponent = CURRENCY_EXPONENTS[currency]
        self._decimal_separator = decimal_separator

    def parse_minor_units(self, text: str) -> int:
        """Raise `RowError` unless `text` has exactly one meaning, which the currency can represent."""
        if not text:
            raise RowError(RowCause.MISSING_PRICE)
        match, candidates = match_price(text), parse_amounts_by_separator(text)
        if match is None or not candidates:
            raise RowError(RowCause.INVALID_PRICE, text)
        if not {match["prefix"].upper(), match["suffix"].upper()} <= self._currency_labels:
            raise RowError(RowCause.OTHER_CURRENCY, text)

        amounts = (
            {candidates[self._decimal_separator]} if self._decimal_separator in candidates else set(candidates.values())
        )
        if len(amounts) > 1:
            raise RowError(RowCause.AMBIGUOUS_PRICE, text)
        amount_minor = amounts.pop().scaleb(self._exponent)
        if amount_minor > MAX_AMOUNT_MINOR or amount_minor != int(amount_minor):
            raise RowError(RowCause.INVALID_PRICE, text)
        return int(amount_minor)
