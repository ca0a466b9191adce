import csv
from collections.abc import Iterator
from io import StringIO

import charset_normalizer

from dayrig.domain.errors.imports import (
    MalformedCsvError,
    UnreadableSpreadsheetError,
)
from dayrig.domain.imports.headers import HeaderPatterns
from dayrig.domain.imports.tables import SourceRow
from dayrig.services.imports.source_rows import collect_rows, score_rows

CSV_DELIMITERS = ",;\t|"
CSV_SAMPLE_CHARACTERS = 64 * 1024


def parse_csv(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    row_count = 0
    try:
        for texts in csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict):
            row_count += 1
            yield texts
    except csv.Error as error:
        raise MalformedCsvError(row=row_count + 1) from error


def decode_text(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=1)
    if not matches:
        raise UnreadableSpreadsheetError()
    # `matches.best()` prefers cp1252 for a short UTF-8 file whose only non-ASCII character is "€".
    return str(min(matches, key=lambda match: "utf_8" not in match.could_be_from_charset))


def read_csv_rows(content: bytes, patterns: HeaderPatterns) -> list[SourceRow]:
    text = decode_text(content)
    # `csv.Sniffer` is misled by title rows, so the delimiter is the one that reveals the most known headers.
    sample = text[:CSV_SAMPLE_CHARACTERS]
    delimiter = max(CSV_DELIMITERS, key=lambda item: score_rows(parse_csv(sample, item, strict=False), patterns))
    return collect_rows(parse_csv(text, delimiter, strict=True))
