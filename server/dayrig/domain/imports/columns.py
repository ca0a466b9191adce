"""Guesses the field of each column from its header's words and its cells' contents."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from itertools import islice

from dayrig.domain.imports.cells import CellKind, classify_cell, parse_boolean
from dayrig.domain.imports.headers import HeaderPatterns, ImportField, match_header, normalize_header
from dayrig.domain.imports.outcomes import RowCause, RowError
from dayrig.domain.imports.tables import SourceRow, Table

SAMPLE_VALUE_COUNT = 50

NAME_FIELDS = {
    ImportField.NAME,
    ImportField.FIRST_NAME,
    ImportField.LAST_NAME,
    ImportField.COMPANY,
    ImportField.CONTACT_NAME,
    ImportField.DESCRIPTION,
}
# PRICE is among them because the prices 0 and 1 read as booleans.
BOOLEAN_FIELDS = {
    ImportField.ACTIVE,
    ImportField.ARCHIVED,
    ImportField.MESSAGES_OPTED_OUT,
    ImportField.TAXABLE,
    ImportField.TAX_EXEMPT,
    ImportField.PRICE,
}
FIELDS_BY_KIND = {
    CellKind.EMAIL: ImportField.EMAIL,
    CellKind.PHONE: ImportField.PHONE,
    CellKind.ADDRESS: ImportField.ADDRESS,
}


@dataclass
class Column:
    index: int
    header: str
    samples: list[str]
    # The most common kind among `samples`.
    kind: CellKind | None
    field: ImportField = ImportField.IGNORE


class ColumnMapping:
    """Reads a row's values by field. Several columns can share a field."""

    def __init__(self, columns: list[Column]) -> None:
        self._indexes: defaultdict[ImportField, list[int]] = defaultdict(list)
        for column in columns:
            self._indexes[column.field].append(column.index)

    def list_values(self, row: SourceRow, *fields: ImportField) -> list[str]:
        return [value for field in fields for index in self._indexes[field] if (value := row.get_cell(index))]

    def get_value(self, row: SourceRow, *fields: ImportField) -> str:
        """Return the first value of `fields` on one line, or an empty string."""
        values = self.list_values(row, *fields)
        return " ".join(values[0].split()) if values else ""

    def is_ordered(self, first_field: ImportField, second_field: ImportField) -> bool:
        """Return whether the column of `first_field` is to the left of that of `second_field`."""
        return self._indexes[first_field] < self._indexes[second_field]

    def check_active(self, row: SourceRow) -> None:
        is_archived = parse_boolean(self.get_value(row, ImportField.ARCHIVED))
        if is_archived or parse_boolean(self.get_value(row, ImportField.ACTIVE)) is False:
            raise RowError(RowCause.INACTIVE)


def sample_column(table: Table, index: int) -> Column:
    samples = list(islice(filter(None, (row.get_cell(index) for row in table.records)), SAMPLE_VALUE_COUNT))
    kind = Counter(map(classify_cell, samples)).most_common(1)[0][0] if samples else None
    return Column(index, table.headers[index], samples, kind)


def guess_field(header_field: ImportField | None, kind: CellKind | None) -> ImportField:
    """Follow the header unless the contents contradict it, as in a "Contact" column that holds phone numbers."""
    content_field = FIELDS_BY_KIND.get(kind, ImportField.IGNORE) if kind else ImportField.IGNORE
    if header_field is None:
        return content_field
    if kind is CellKind.BOOLEAN and header_field not in BOOLEAN_FIELDS:
        return ImportField.IGNORE
    if header_field in NAME_FIELDS | {ImportField.ADDRESS} and kind in (CellKind.EMAIL, CellKind.PHONE):
        return content_field
    if header_field in NAME_FIELDS and kind in (CellKind.NUMBER, CellKind.DATE):
        return ImportField.IGNORE
    return header_field


def assign_name_column(unknown_columns: list[Column]) -> None:
    """Take the text column with the most distinct values."""
    text_columns = [column for column in unknown_columns if column.kind is CellKind.TEXT]
    if text_columns:
        max(text_columns, key=lambda column: len(set(column.samples))).field = ImportField.NAME


def assign_price_column(unknown_columns: list[Column]) -> None:
    """Take the only numeric column. With several, the user chooses."""
    number_columns = [column for column in unknown_columns if column.kind is CellKind.NUMBER]
    if len(number_columns) == 1:
        number_columns[0].field = ImportField.PRICE


def demote_secondary_names(columns: list[Column]) -> None:
    """Beside "Customer name" or "Display name", a plain "Full name" is the contact person."""
    name_columns = [column for column in columns if column.field is ImportField.NAME]
    primary_words = {"customer", "client", "display", "account"}
    secondary = [column for column in name_columns if primary_words.isdisjoint(normalize_header(column.header).split())]
    if len(secondary) < len(name_columns):
        for column in secondary:
            column.field = ImportField.CONTACT_NAME


def list_missing_fields(columns: list[Column], patterns: HeaderPatterns) -> list[ImportField]:
    fields = {column.field for column in columns}
    missing_fields = [ImportField.NAME] if NAME_FIELDS.isdisjoint(fields) else []
    if ImportField.PRICE in patterns and ImportField.PRICE not in fields:
        missing_fields.append(ImportField.PRICE)
    return missing_fields


def guess_columns(table: Table, patterns: HeaderPatterns) -> list[Column]:
    columns = [sample_column(table, index) for index in range(len(table.headers))]
    unknown_columns = []
    for column in columns:
        if column.kind is CellKind.ADDRESS and ImportField.ADDRESS not in patterns:
            column.kind = CellKind.TEXT
        header_field = match_header(column.header, patterns)
        field = guess_field(header_field, column.kind)
        column.field = field if field in patterns else ImportField.IGNORE
        if header_field is None:
            unknown_columns.append(column)

    missing_fields = list_missing_fields(columns, patterns)
    if ImportField.NAME in missing_fields:
        assign_name_column(unknown_columns)
    if ImportField.PRICE in missing_fields:
        assign_price_column(unknown_columns)
    if ImportField.CONTACT_NAME in patterns:
        demote_secondary_names(columns)
    return columns
