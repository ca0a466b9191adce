"""Joins street, city and postal code columns into address lines."""

import re
from collections import defaultdict
from dataclasses import dataclass

from dayrig.domain.imports.columns import Column, ColumnMapping
from dayrig.domain.imports.headers import ImportField, normalize_header
from dayrig.domain.imports.tables import SourceRow

ADDRESS_FIELDS = {
    ImportField.ADDRESS,
    ImportField.ADDRESS_LINE_2,
    ImportField.CITY,
    ImportField.REGION,
    ImportField.POSTAL_CODE,
    ImportField.COUNTRY,
    ImportField.ACCESS_NOTES,
}
# The word that tells a row's addresses apart, as in "Billing city", "Ship to" and "Address 2 - Street".
GROUP_PATTERN = re.compile(r"\b(bill|ship|service|home|work|business|mailing|other|delivery|address \d+(?= [a-z]))")
BILLING_GROUPS = ("bill", "mailing")
US_POSTAL_CODE_LENGTH = 5


@dataclass(frozen=True, slots=True)
class ImportedAddress:
    line: str
    access_notes: str


def get_group_name(column: Column) -> str:
    match = GROUP_PATTERN.search(normalize_header(column.header))
    return match[1] if match else ""


def group_address_columns(columns: list[Column]) -> list[ColumnMapping]:
    """Return a mapping for each address of a row. Billing addresses come last, since jobs default to the first."""
    address_columns = [column for column in columns if column.field in ADDRESS_FIELDS]
    street_groups = {get_group_name(column) for column in address_columns if column.field is ImportField.ADDRESS}
    group_names = sorted(street_groups or {""}, key=lambda name: (name in BILLING_GROUPS, name))

    groups: defaultdict[str, list[Column]] = defaultdict(list)
    for column in address_columns:
        group_name = get_group_name(column)
        groups[group_name if group_name in street_groups else group_names[0]].append(column)
    return [ColumnMapping(groups[name]) for name in group_names]


def restore_leading_zeros(postal_code: str, country: str) -> str:
    """A spreadsheet that stores the ZIP code 02134 as a number drops its zero."""
    is_shortened = country == "US" and postal_code.isdigit() and len(postal_code) in (3, 4)
    return postal_code.zfill(US_POSTAL_CODE_LENGTH) if is_shortened else postal_code


def join_address_parts(streets: list[str], locality_parts: list[str], *, is_postal_code_first: bool) -> str:
    """Join the parts on one line, leaving out those that a formatted address in `streets` already contains."""
    segments = list(dict.fromkeys(" ".join(segment.split()) for segment in re.split(r"[,\n]", ",".join(streets))))
    known_locality = f" {' '.join(segments[1:])} "
    city, region, postal_code, country = ("" if f" {part} " in known_locality else part for part in locality_parts)
    if is_postal_code_first and not region:
        return ", ".join(filter(None, [*segments, f"{postal_code} {city}".strip(), country]))
    return ", ".join(filter(None, [*segments, city, f"{region} {postal_code}".strip(), country]))


def read_address(row: SourceRow, mapping: ColumnMapping, business_country: str) -> ImportedAddress | None:
    streets = sorted(mapping.list_values(row, ImportField.ADDRESS), key=len, reverse=True)
    streets += mapping.list_values(row, ImportField.ADDRESS_LINE_2)
    city = mapping.get_value(row, ImportField.CITY)
    country = mapping.get_value(row, ImportField.COUNTRY)
    postal_code = restore_leading_zeros(mapping.get_value(row, ImportField.POSTAL_CODE), country or business_country)
    if not (streets or city or postal_code):
        return None

    locality_parts = [city, mapping.get_value(row, ImportField.REGION), postal_code, country]
    if len(streets) == 1 and not any(locality_parts):
        line = streets[0]
    else:
        is_postal_code_first = mapping.is_ordered(ImportField.POSTAL_CODE, ImportField.CITY)
        line = join_address_parts(streets, locality_parts, is_postal_code_first=is_postal_code_first)
    return ImportedAddress(line, "\n".join(mapping.list_values(row, ImportField.ACCESS_NOTES)))
