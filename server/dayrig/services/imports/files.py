"""Reads the rows of a CSV or XLSX file, within the limits of an import."""

import csv
from collections.abc import Iterable, Iterator
from contextlib import closing
from io import BytesIO, StringIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

import charset_normalizer

from dayrig.domain.errors.imports import (
    ImportFileError,
    MalformedCsvError,
    TooManyColumnsError,
    TooManyRowsError,
    UnreadableSpreadsheetError,
    WorkbookTooLargeError,
)
from dayrig.domain.imports.cells import clean_cell
from dayrig.domain.imports.headers import HeaderPatterns
from dayrig.domain.imports.tables import HEADER_SEARCH_ROW_COUNT, SourceRow, Table, locate_table, score_sample
from dayrig.domain.limits import MAX_IMPORT_ROWS, MEBIBYTE

MAX_COLUMN_COUNT = 200
MAX_CAPTION_ROW_COUNT = 1000
MAX_WORKBOOK_BYTES = 100 * MEBIBYTE
MAX_COMPRESSION_RATIO = 50
MAX_WORKSHEET_COUNT = 10
MAX_WORKSHEET_ROW_COUNT = 1_048_576
CSV_DELIMITERS = ",;\t|"
CSV_SAMPLE_CHARACTERS = 64 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"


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
    max_row_count = MAX_IMPORT_ROWS + MAX_CAPTION_ROW_COUNT
    source_rows = list(islice(generate_source_rows(rows), max_row_count + 1))
    if len(source_rows) > max_row_count:
        raise TooManyRowsError(limit=MAX_IMPORT_ROWS)
    return source_rows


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


def check_workbook_size(content: bytes) -> None:
    # `ZipFile` never reads past an entry's declared size, so the declared sizes bound the work.
    with ZipFile(BytesIO(content)) as archive:
        expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    if expanded_bytes > min(MAX_WORKBOOK_BYTES, len(content) * MAX_COMPRESSION_RATIO):
        raise WorkbookTooLargeError(limit_mib=MAX_WORKBOOK_BYTES // MEBIBYTE, limit_ratio=MAX_COMPRESSION_RATIO)


def format_workbook_value(value: object) -> str:
    if isinstance(value, float):
        # Excel shows 15 significant digits, which hides binary rounding errors such as 0.30000000000000004.
        return f"{value:.15g}"
    return "" if value is None else str(value)


def parse_worksheet(worksheet: Any) -> Iterator[list[str]]:  # noqa: ANN401 - openpyxl's class is private
    # Some programs write a wrong dimension, at which openpyxl would stop reading.
    worksheet.reset_dimensions()
    for values in islice(worksheet.iter_rows(values_only=True), MAX_WORKSHEET_ROW_COUNT):
        if any(values[MAX_COLUMN_COUNT:]):
            raise TooManyColumnsError(limit=MAX_COLUMN_COUNT)
        yield [format_workbook_value(value) for value in values[:MAX_COLUMN_COUNT]]


def read_workbook_rows(content: bytes, patterns: HeaderPatterns) -> list[SourceRow]:
    """Read the visible worksheet that has the most known headers."""
    # Imported on first use, because it adds 7 MiB to a process and few ever read a workbook.
    from openpyxl import load_workbook

    try:
        check_workbook_size(content)
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"][:MAX_WORKSHEET_COUNT]
            worksheet = max(sheets, key=lambda sheet: score_rows(parse_worksheet(sheet), patterns))
            rows = collect_rows(parse_worksheet(worksheet))
    except ImportFileError:
        raise
    except Exception as error:
        # openpyxl has no common exception class: a damaged workbook raises anything from KeyError to zlib.error.
        raise UnreadableSpreadsheetError() from error

    column_count = max((len(row.cells) for row in rows), default=0)
    return [SourceRow(row.number, row.cells + [""] * (column_count - len(row.cells))) for row in rows]


def read_table(content: bytes, patterns: HeaderPatterns) -> Table:
    read_rows = read_workbook_rows if content.startswith(ZIP_SIGNATURE) else read_csv_rows
    return locate_table(read_rows(content, patterns), patterns)
