import re
from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from dayrig.domain.errors.imports import (
    ImportFileError,
    TooManyColumnsError,
    TooManyRowsError,
    UnreadableSpreadsheetError,
    WorkbookTooLargeError,
)
from dayrig.domain.imports.headers import HeaderPatterns
from dayrig.domain.imports.tables import SourceRow
from dayrig.domain.limits import MAX_IMPORT_ROWS, MEBIBYTE
from dayrig.services.imports.source_rows import MAX_COLUMN_COUNT, MAX_SOURCE_ROW_COUNT, collect_rows, score_rows

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_WORKBOOK_BYTES = 100 * MEBIBYTE
MAX_COMPRESSION_RATIO = 50
MAX_WORKSHEET_COUNT = 10
MAX_WORKSHEET_ROW_COUNT = 1_048_576
# The end of a worksheet row whose last cell holds a value or an inline string.
FILLED_ROW_PATTERN = re.compile(rb"[^>]</(?:v|t></is)></c></row>")


def check_workbook_size(content: bytes) -> None:
    # `ZipFile` never reads past an entry's declared size, so the declared sizes bound the work.
    with ZipFile(BytesIO(content)) as archive:
        expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    if expanded_bytes > min(MAX_WORKBOOK_BYTES, len(content) * MAX_COMPRESSION_RATIO):
        raise WorkbookTooLargeError(limit_mib=MAX_WORKBOOK_BYTES // MEBIBYTE, limit_ratio=MAX_COMPRESSION_RATIO)


def check_workbook_row_count(content: bytes) -> None:
    """Refuse a workbook whose non-empty worksheets all exceed the row limit, which openpyxl takes seconds to reach."""
    with ZipFile(BytesIO(content)) as archive:
        paths = {path for path in archive.namelist() if path.startswith("xl/worksheets/")}
        row_counts = [len(FILLED_ROW_PATTERN.findall(archive.read(path))) for path in paths]
    if min(filter(None, row_counts), default=0) > MAX_SOURCE_ROW_COUNT:
        raise TooManyRowsError(limit=MAX_IMPORT_ROWS)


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
        check_workbook_row_count(content)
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
