"""Spreadsheets evaluate a cell that starts with `=`, `+`, `-` or `@`. A leading apostrophe makes it text."""

import re

# Text that already looks escaped matches too, which makes `unescape_formula` the exact inverse.
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text
