from dayrig.domain.errors.base import InvalidInputError


class ImportFileError(InvalidInputError):
    field = "file"


class UnreadableSpreadsheetError(ImportFileError):
    code = "import_unreadable"
    message = "file is neither a CSV file in UTF-8, UTF-16 or Windows-1252, nor an unencrypted XLSX workbook."


class MalformedCsvError(ImportFileError):
    code = "import_malformed_row"
    message = "Row {row} of file has an unbalanced quotation mark or an oversized cell."


class EmptySpreadsheetError(ImportFileError):
    code = "import_empty"
    message = "file has no data rows."


class TooManyRowsError(ImportFileError):
    code = "import_too_many_rows"
    message = "file exceeds the limit of {limit:,} rows."


class TooManyColumnsError(ImportFileError):
    code = "import_too_many_columns"
    message = "file exceeds the limit of {limit} columns."


class WorkbookTooLargeError(ImportFileError):
    code = "import_workbook_too_large"
    message = "file decompresses past the limit of {limit_mib} MiB or {limit_ratio} times its size."


class InvalidColumnMappingError(InvalidInputError):
    code = "import_invalid_mapping"
    message = "columnMapping must be a JSON array of {column_count} values, each one of: {allowed_fields}."
    field = "columnMapping"


class MissingColumnError(InvalidInputError):
    code = "import_missing_column"
    message = "No column is mapped to {missing_field}. Set it in columnMapping."
    field = "columnMapping"
