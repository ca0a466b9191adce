from dataclasses import asdict
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.imports.catalog_rows import ImportedCatalogItem, read_catalog_item, read_item_name
from dayrig.domain.imports.columns import ColumnMapping
from dayrig.domain.imports.headers import CATALOG_PATTERNS, ImportField
from dayrig.domain.imports.outcomes import RowCause, RowError, RowOutcome
from dayrig.domain.imports.prices import DecimalSeparator, PriceParser, infer_decimal_separator
from dayrig.domain.imports.tables import SourceRow
from dayrig.models.business import Business
from dayrig.models.catalog_item import CatalogItem
from dayrig.schemas.imports import CatalogImportResult
from dayrig.services.advisory_locks import acquire_advisory_lock
from dayrig.services.imports.bulk_insert import insert_rows
from dayrig.services.imports.runs import PREVIEW_RECORD_COUNT, ImportRequest, ImportRun


def list_new_items(
    run: ImportRun, existing_names: set[str], business: Business, decimal_separator: DecimalSeparator | None
) -> list[ImportedCatalogItem]:
    mapping = ColumnMapping(run.columns)
    prices = (mapping.get_value(row, ImportField.PRICE) for row in run.table.records)
    parser = PriceParser(business.currency, business.country, decimal_separator or infer_decimal_separator(prices))
    items_by_name: dict[str, ImportedCatalogItem] = {}

    def process_row(row: SourceRow) -> None:
        item = read_catalog_item(row, mapping, parser)
        name = item.name.casefold()
        if name in existing_names:
            run.report_row(row, RowOutcome.MATCHED, RowCause.SAME_NAME, item.name, item.name)
        elif name in items_by_name:
            raise RowError(RowCause.DUPLICATE_NAME, item.name)
        else:
            items_by_name[name] = item

    run.process_rows(process_row, lambda row: read_item_name(row, mapping))
    return list(items_by_name.values())


def import_catalog(
    session: Session, business: Business, request: ImportRequest, decimal_separator: DecimalSeparator | None
) -> CatalogImportResult:
    run = ImportRun(request, CATALOG_PATTERNS)
    acquire_advisory_lock(session, f"catalog_import:{business.id}")
    names = session.scalars(select(CatalogItem.name).where(CatalogItem.business_id == business.id))
    items = list_new_items(run, {name.casefold() for name in names}, business, decimal_separator)
    if not request.dry_run:
        rows = ({"id": uuid4(), "use_count": 0, **asdict(item)} for item in items)
        insert_rows(session, business.id, CatalogItem, rows)
    return CatalogImportResult.from_record(run.build_result(len(items)), preview=items[:PREVIEW_RECORD_COUNT])
