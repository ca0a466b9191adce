"""What the customer and catalog imports share: the mapped table and the report of its rows."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass

from pydantic import TypeAdapter, ValidationError

from dayrig.domain.errors.imports import InvalidColumnMappingError, MissingColumnError
from dayrig.domain.imports.columns import guess_columns, list_missing_fields
from dayrig.domain.imports.headers import HeaderPatterns, ImportField
from dayrig.domain.imports.outcomes import RowCause, RowError, RowOutcome
from dayrig.domain.imports.tables import SourceRow, Table, locate_table
from dayrig.schemas.imports import ImportColumn, ImportResult, ImportRowReport
from dayrig.services.imports.csv_files import read_csv_rows
from dayrig.services.imports.workbooks import ZIP_SIGNATURE, read_workbook_rows

SAMPLE_ROW_COUNT = 3
PREVIEW_RECORD_COUNT = 20
MAX_REPORTS_PER_OUTCOME = 500
MAX_EXCERPT_LENGTH = 120

MAPPING_ADAPTER = TypeAdapter(list[ImportField])


@dataclass(frozen=True)
class ImportRequest:
    content: bytes
    dry_run: bool
    # A JSON array with the field of each column. None keeps the guesses.
    column_mapping: str | None


def read_table(content: bytes, patterns: HeaderPatterns) -> Table:
    read_rows = read_workbook_rows if content.startswith(ZIP_SIGNATURE) else read_csv_rows
    return locate_table(read_rows(content, patterns), patterns)


def shorten_text(text: str) -> str:
    return text if len(text) <= MAX_EXCERPT_LENGTH else text[:MAX_EXCERPT_LENGTH] + "…"


class ImportRun:
    def __init__(self, request: ImportRequest, patterns: HeaderPatterns) -> None:
        self.table = read_table(request.content, patterns)
        self.columns = guess_columns(self.table, patterns)
        self._dry_run = request.dry_run
        self._available_fields = [field for field in ImportField if field in patterns]
        self._outcome_counts: Counter[RowOutcome] = Counter()
        self._reports: list[ImportRowReport] = []

        if request.column_mapping:
            self._apply_mapping(request.column_mapping)
        self._missing_fields = list_missing_fields(self.columns, patterns)
        if self._missing_fields and not request.dry_run:
            raise MissingColumnError(missing_field=self._missing_fields[0])

    def _apply_mapping(self, column_mapping: str) -> None:
        mapping_error = InvalidColumnMappingError(
            column_count=len(self.columns), allowed_fields=", ".join(self._available_fields)
        )
        try:
            fields = MAPPING_ADAPTER.validate_json(column_mapping)
        except ValidationError as error:
            raise mapping_error from error
        if len(fields) != len(self.columns) or not set(fields) <= set(self._available_fields):
            raise mapping_error
        for column, field in zip(self.columns, fields, strict=True):
            column.field = field

    def report_row(self, row: SourceRow, outcome: RowOutcome, cause: RowCause, name: str, value: str) -> None:
        self._outcome_counts[outcome] += 1
        if self._outcome_counts[outcome] <= MAX_REPORTS_PER_OUTCOME:
            name, value = shorten_text(name), shorten_text(value)
            self._reports.append(ImportRowReport(row=row.number, outcome=outcome, cause=cause, name=name, value=value))

    def process_rows(self, process_row: Callable[[SourceRow], None], read_name: Callable[[SourceRow], str]) -> None:
        """Call `process_row` for each record, and report the row as skipped if it raises `RowError`."""
        for row in self.table.captions:
            self.report_row(row, RowOutcome.SKIPPED, RowCause.NOT_A_RECORD, "", row.values[0])
        for row in self.table.records:
            try:
                # An unquoted delimiter has shifted the row's values into the wrong columns.
                if any(row.cells[len(self.columns) :]):
                    raise RowError(RowCause.EXTRA_CELLS, ", ".join(row.values))
                process_row(row)
            except RowError as error:
                self.report_row(row, RowOutcome.SKIPPED, error.cause, read_name(row), error.value)

    def build_result(self, added_count: int) -> ImportResult:
        return ImportResult(
            dry_run=self._dry_run,
            columns=[
                ImportColumn(
                    header=shorten_text(column.header),
                    field=column.field,
                    samples=[shorten_text(sample) for sample in dict.fromkeys(column.samples)][:SAMPLE_ROW_COUNT],
                )
                for column in self.columns
            ],
            available_fields=self._available_fields,
            missing_fields=self._missing_fields,
            sample_rows=[
                [shorten_text(row.get_cell(column.index)) for column in self.columns]
                for row in self.table.records[:SAMPLE_ROW_COUNT]
            ],
            added_count=added_count,
            matched_count=self._outcome_counts[RowOutcome.MATCHED],
            merged_count=self._outcome_counts[RowOutcome.MERGED],
            skipped_count=self._outcome_counts[RowOutcome.SKIPPED],
            warning_count=self._outcome_counts[RowOutcome.WARNING],
            rows=sorted(self._reports, key=lambda report: report.row),
        )
