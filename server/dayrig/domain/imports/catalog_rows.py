from dataclasses import dataclass

from dayrig.domain.imports.cells import parse_boolean
from dayrig.domain.imports.columns import ColumnMapping
from dayrig.domain.imports.customer_rows import MAX_NAME_LENGTH
from dayrig.domain.imports.headers import ImportField
from dayrig.domain.imports.outcomes import RowCause, RowError, check_length
from dayrig.domain.imports.prices import PriceParser
from dayrig.domain.imports.tables import SourceRow

TAXABLE_VALUES = {
    **dict.fromkeys(["", "tax", "taxable", "taxed", "standard"], True),
    **dict.fromkeys(["exempt", "tax exempt", "nontaxable", "non-taxable", "not taxable", "no tax", "none"], False),
}


@dataclass(frozen=True, slots=True)
class ImportedCatalogItem:
    name: str
    unit_price_minor: int
    taxable: bool


def read_item_name(row: SourceRow, mapping: ColumnMapping) -> str:
    return mapping.get_value(row, ImportField.NAME, ImportField.DESCRIPTION)


def read_taxable(row: SourceRow, mapping: ColumnMapping) -> bool:
    if parse_boolean(mapping.get_value(row, ImportField.TAX_EXEMPT)):
        return False
    text = mapping.get_value(row, ImportField.TAXABLE)
    taxable = TAXABLE_VALUES.get(text.lower(), parse_boolean(text))
    if taxable is None:
        raise RowError(RowCause.INVALID_TAXABLE, text)
    return taxable


def read_catalog_item(row: SourceRow, mapping: ColumnMapping, price_parser: PriceParser) -> ImportedCatalogItem:
    name = read_item_name(row, mapping)
    if not name:
        raise RowError(RowCause.MISSING_NAME, row.values[0])
    check_length(name, MAX_NAME_LENGTH)
    mapping.check_active(row)
    unit_price_minor = price_parser.parse_minor_units(mapping.get_value(row, ImportField.PRICE))
    return ImportedCatalogItem(name, unit_price_minor, read_taxable(row, mapping))
