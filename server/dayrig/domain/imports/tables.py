"""Finds the header and the records among a sheet's titles, totals and timestamps."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from dayrig.domain.errors.imports import EmptySpreadsheetError, TooManyRowsError
from dayrig.domain.imports.cells import CellKind, classify_cell
from dayrig.domain.imports.headers import HeaderPatterns, match_header
from dayrig.domain.limits import MAX_IMPORT_ROWS

HEADER_SEARCH_ROW_COUNT = 30

TOTAL_PATTERN = re.compile(r"(grand |sub)?(totals?|sum)\W*$", re.IGNORECASE)
CAPTION_PATTERN = re.compile(
    r"^(\W+$|#\D|(generated|exported|printed|prepared|end of)\b|(total|source|notes?)\b[\w ]{0,20}:|page \d)"
    r"|\d:\d\d|\d{1,4}[-/.]\d\d?[-/.]\d\d|\d (rows|records|customers|clients|contacts|items)\b",
    re.IGNORECASE,
)
# A date needs a four-digit year or a time, so that an item such as "Fertilizer 10-10-10" does not match.
TIMESTAMP_PATTERN = re.compile(
    r"^(generated|exported|printed|prepared)( (on|at|by)\b|:|$)"
    r"|\b20\d\d-\d\d-\d\d|\d[-/.]\d\d?[-/.]20\d\d\b|\d\d,?( at)? \d\d?:\d\d",
    re.IGNORECASE,
)
MAX_FOOTER_VALUE_COUNT = 3


@dataclass(frozen=True, slots=True)
class SourceRow:
    """A row with at least one value. `number` counts from 1 and includes empty rows, as a spreadsheet does."""

    number: int
    cells: list[str]

    @property
    def values(self) -> list[str]:
        return [cell for cell in self.cells if cell]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    # One for each column. All are empty if the sheet has no header row.
    headers: list[str]
    records: list[SourceRow]
    captions: list[SourceRow]


def has_data_cell(row: SourceRow) -> bool:
    return any(classify_cell(value) is not CellKind.TEXT for value in row.values)


def count_known_headers(row: SourceRow, patterns: HeaderPatterns) -> int:
    text_values = (value for value in row.values if classify_cell(value) is CellKind.TEXT)
    return sum(match_header(value, patterns) is not None for value in text_values)


def find_header_row(sample: Sequence[SourceRow], patterns: HeaderPatterns) -> SourceRow | None:
    """Return the row above the data with the most known headers. Titles lose a tie because they are longer."""
    max_value_count = max((len(row.values) for row in sample), default=0)
    wide_rows = [row for row in sample if 2 * len(row.values) > max_value_count]

    def could_be_header(row: SourceRow) -> bool:
        return not has_data_cell(row) or 2 * count_known_headers(row, patterns) > len(row.values)

    candidates = list(takewhile(could_be_header, wide_rows))
    if not candidates:
        return None
    best_row = max(candidates, key=lambda row: (count_known_headers(row, patterns), -len(" ".join(row.values).split())))
    if count_known_headers(best_row, patterns):
        return best_row
    # Unknown words are still a header if they stand above data, such as phone numbers or prices.
    return candidates[0] if len(candidates) < len(wide_rows) else None


def score_sample(sample: Sequence[SourceRow], patterns: HeaderPatterns) -> tuple[int, int]:
    """Rank one reading of a file, by a delimiter or a worksheet, against the others."""
    header_row = find_header_row(sample, patterns)
    known_header_count = count_known_headers(header_row, patterns) if header_row else 0
    return known_header_count, sum(len(row.cells) > 1 for row in sample)


def is_total_value(value: str) -> bool:
    return value in ("0", "1") or classify_cell(value) is CellKind.NUMBER


def is_caption(row: SourceRow, headers: list[str]) -> bool:
    values = row.values
    is_total = TOTAL_PATTERN.match(values[0]) and all(map(is_total_value, values[1:]))
    return bool(is_total or row.cells == headers or (len(values) == 1 and CAPTION_PATTERN.search(values[0])))


def has_timestamp_footer(records: list[SourceRow]) -> bool:
    """Return whether only the last of `records` starts with a timestamp, and is short and has no contact details."""
    if len(records) < 2 or not TIMESTAMP_PATTERN.search(records[-1].cells[0]):
        return False
    *other_rows, last_row = records
    return (
        len(last_row.values) <= MAX_FOOTER_VALUE_COUNT
        and {CellKind.EMAIL, CellKind.PHONE}.isdisjoint(map(classify_cell, last_row.values))
        and not any(TIMESTAMP_PATTERN.search(row.cells[0]) for row in other_rows)
    )


def has_only_title(table: Table) -> bool:
    return not any(table.headers) and len(table.records) == len(table.records[0].values) == 1


def locate_table(rows: list[SourceRow], patterns: HeaderPatterns) -> Table:
    header_row = find_header_row(rows[:HEADER_SEARCH_ROW_COUNT], patterns)
    if header_row is None:
        header_row = SourceRow(0, [""] * max((len(row.cells) for row in rows), default=0))

    table = Table(header_row.cells, records=[], captions=[])
    for row in rows:
        if row.number > header_row.number and not is_caption(row, table.headers):
            table.records.append(row)
        elif row is not header_row:
            table.captions.append(row)

    if has_timestamp_footer(table.records):
        table.captions.append(table.records.pop())
    if not table.records or has_only_title(table):
        raise EmptySpreadsheetError()
    if len(table.records) > MAX_IMPORT_ROWS:
        raise TooManyRowsError(limit=MAX_IMPORT_ROWS)
    return table
