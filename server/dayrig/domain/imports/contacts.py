"""Reads phone numbers and e-mail addresses from cells that may hold several, with labels around them."""

import re
from functools import lru_cache

from email_validator import EmailNotValidError, validate_email
from phonenumbers import PhoneNumberFormat, PhoneNumberMatcher, format_number

from dayrig.domain.errors.customers import InvalidPhoneError
from dayrig.domain.phone import normalize_phone

MAX_CONTACT_LENGTH = 254
LIST_SEPARATOR_PATTERN = re.compile(r":::|[;,|\n]")
EMAIL_PATTERN = re.compile(r"(?:[^<@]*<|mailto:)?([\w%'&+=-]+(?:\.[\w%'&+=-]+)*)@([^\s@<>]+)>?")


def split_cells(cells: list[str]) -> list[str]:
    return [item.strip() for cell in cells for item in LIST_SEPARATOR_PATTERN.split(cell) if item.strip()]


def parse_phone(text: str, country: str) -> str | None:
    try:
        return normalize_phone(text, country)
    except InvalidPhoneError:
        return None


def search_phone(text: str, country: str) -> str | None:
    """Return the first number within `text`, without its extension."""
    for match in PhoneNumberMatcher(text[:MAX_CONTACT_LENGTH], country):
        return format_number(match.number, PhoneNumberFormat.E164)
    return None


@lru_cache(maxsize=1024)
def normalize_email(address: str) -> str | None:
    try:
        return validate_email(address, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        return None


def parse_email(text: str) -> str | None:
    match = EMAIL_PATTERN.fullmatch(text.lower()) if len(text) <= MAX_CONTACT_LENGTH else None
    if match is None:
        return None
    address = f"{match[1]}@{match[2]}"
    if not address.isascii():
        return normalize_email(address)
    # EMAIL_PATTERN has checked the local part. A constant one lets the slow domain check run once for each domain.
    return address if normalize_email(f"a@{match[2]}") else None
