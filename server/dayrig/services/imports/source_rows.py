"""Turns the cell texts of either file format into rows, within the limits of an import."""

from collections.abc import Iterable, Iterator
from itertools import islice

from dayrig.domain.errors.imports import (
    TooManyColumnsError,
    TooManyRowsError,
)
from dayrig.domain.imports.cells import clean_cell
from dayrig.domain.imports.headers import HeaderPatterns
from dayrig.domain.imports.tables import HEADER_SEARCH_ROW_COUNT, SourceRow, score_sample
from dayrig.domain.limits import MAX_IMPORT_ROWS

MAX_COLUMN_COUNT = 200
MAX_CAPTION_ROW_COUNT = 1000
MAX_SOURCE_ROW_COUNT = MAX_IMPORT_ROWS + MAX_CAPTION_ROW_COUNT


def generate_source_rows(rows: Iterable[list[str]]) -> Iterator[SourceRow]:
    for number, texts in enumerate(rows, start=1):
        if any(texts[MAX_COLUMN_COUNT:]):
            raise TooManyColumnsError(limit=MAX_COLUMN_COUNT)
        cells = [text and clean_cell(text) for text in texts[:MAX_COLUMN_COUNT]]
        if any(cells):
            yield SourceRow(number, cells)


def score_rows(rows: Iterable[list[str]], patterns: HeaderPatterns) -> tuple[int, ...]:
    truncated_rows = (texts[:MAX_COLUMN_COUNT] for texts in rows)
    return score_sample(list(islice(generate_source_rows(truncated_rows), HEADER_SEARCH_ROW_COUNT)), patterns)


def collect_rows(rows: Iterable[list[str]]) -> list[SourceRow]:
    source_rows = list(islice(generate_source_rows(rows), MAX_SOURCE_ROW_COUNT + 1))
    if len(source_rows) > MAX_SOURCE_ROW_COUNT:
        raise TooManyRowsError(limit=MAX_IMPORT_ROWS)
    return source_rows
