"""What the contents of a cell look like."""

import re
import unicodedata
from enum import Enum, auto

from dayrig.domain.formula_escaping import unescape_formula

INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
BOOLEAN_VALUES = {
    **dict.fromkeys(["true", "t", "yes", "y", "1", "x", "✓", "on", "wahr", "ja", "vrai", "oui", "sí", "si"], True),
    **dict.fromkeys(["false", "f", "no", "n", "0", "off", "falsch", "nein", "faux", "non"], False),
}
PLACEHOLDER_VALUES = {"-", "--", "–", "—", "n/a", "#n/a", "null"}


class CellKind(Enum):
    BOOLEAN = auto()
    EMAIL = auto()
    DATE = auto()
    PHONE = auto()
    NUMBER = auto()
    ADDRESS = auto()
    TEXT = auto()


# The first pattern that matches at the start of a cell gives its kind.
CELL_PATTERNS = {
    CellKind.EMAIL: re.compile(r"[^@]{1,100}@[\w-]+\.\w"),
    CellKind.DATE: re.compile(r"\d{1,4}([-/.])\d{1,2}\1\d{1,4}($|[ T])"),
    CellKind.PHONE: re.compile(r"(?!\d{5}-\d{4}$)\+?([ ()./-]*\d){9,15}$"),
    CellKind.NUMBER: re.compile(r"([A-Z]{3}|\W{1,2})? ?\d[\d., ']*([A-Z]{3}|\W)?$"),
    CellKind.ADDRESS: re.compile(r"\d+\w?,? [^\W\d]+\.? \w"),
}


def clean_cell(text: str) -> str:
    if not (text.isascii() and text.isprintable()):
        text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", "\n".join(text.splitlines())))
    text = text.replace("\u00a0", " ").strip()
    return "" if text.lower() in PLACEHOLDER_VALUES else unescape_formula(text)


def parse_boolean(text: str) -> bool | None:
    return BOOLEAN_VALUES.get(text.lower())


def classify_cell(text: str) -> CellKind:
    if parse_boolean(text) is not None:
        return CellKind.BOOLEAN
    return next((kind for kind, pattern in CELL_PATTERNS.items() if pattern.match(text)), CellKind.TEXT)
