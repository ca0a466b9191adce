from pydantic import Field

from dayrig.domain.imports.headers import ImportField
from dayrig.domain.imports.outcomes import RowCause, RowOutcome
from dayrig.schemas.base import ResponseModel


class ImportColumn(ResponseModel):
    header: str = Field(description="Empty if the file has no header row.")
    field: ImportField
    samples: list[str]


class ImportRowReport(ResponseModel):
    row: int = Field(description="The row's number as a spreadsheet shows it.")
    outcome: RowOutcome
    cause: RowCause
    name: str
    value: str = Field(description="The text at fault, or the name of the matched record.")


class ImportResult(ResponseModel):
    """On a dry run, the counts say what the import would do."""

    dry_run: bool
    columns: list[ImportColumn]
    available_fields: list[ImportField]
    missing_fields: list[ImportField] = Field(description="The import is refused until each of these has a column.")
    sample_rows: list[list[str]]
    added_count: int
    matched_count: int
    merged_count: int
    skipped_count: int
    warning_count: int
    rows: list[ImportRowReport] = Field(description="In row order, at most 500 for each outcome.")


class ImportedAddressPreview(ResponseModel):
    line: str


class ImportedCustomerPreview(ResponseModel):
    name: str
    phone: str | None
    email: str | None
    addresses: list[ImportedAddressPreview]
    notes: str


class CustomerImportResult(ImportResult):
    preview: list[ImportedCustomerPreview] = Field(description="The first added customers.")


class ImportedCatalogItemPreview(ResponseModel):
    name: str
    unit_price_minor: int
    taxable: bool


class CatalogImportResult(ImportResult):
    preview: list[ImportedCatalogItemPreview] = Field(description="The first added items.")
