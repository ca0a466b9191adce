"""The values of a customer's `search_text` and `sort_name` columns."""

from collections.abc import Iterable

from dayrig.domain.phone import format_phone
from dayrig.domain.search import normalize_search_text

MAX_SORT_NAME_LENGTH = 200


def build_sort_name(name: str) -> str:
    return normalize_search_text(name)[:MAX_SORT_NAME_LENGTH]


def list_phone_forms(phone: str, country: str) -> list[str]:
    # The national form of a +1 number has no trunk prefix, so it is already a substring of `phone`.
    return [phone] if phone.startswith("+1") else [phone, format_phone(phone, country).replace(" ", "")]


def build_search_text(name: str, phone: str | None, email: str | None, lines: Iterable[str], country: str) -> str:
    phones = list_phone_forms(phone, country) if phone else []
    return normalize_search_text(" ".join([name, email or "", *phones, *lines]))
