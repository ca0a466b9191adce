from typing import Annotated

from fastapi import Depends, Form, UploadFile

from dayrig.domain.imports.prices import DecimalSeparator
from dayrig.domain.limits import MAX_IMPORT_BYTES
from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, open_upload, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.imports import CatalogImportResult, CustomerImportResult
from dayrig.services.imports import catalog, customers
from dayrig.services.imports.runs import ImportRequest

router = create_member_router("imports", Permission.MANAGE_CUSTOMERS)


def read_import_form(
    file: UploadFile,
    dry_run: Annotated[bool, Form(alias="dryRun")] = False,
    column_mapping: Annotated[
        str | None, Form(alias="columnMapping", description="A JSON array with the `field` of each column.")
    ] = None,
) -> ImportRequest:
    return ImportRequest(open_upload(file, MAX_IMPORT_BYTES).read(), dry_run, column_mapping)


ImportForm = Annotated[ImportRequest, Depends(read_import_form)]


@router.post("/imports/customers")
def import_customers(session: DatabaseSession, member: CurrentMember, form: ImportForm) -> CustomerImportResult:
    return customers.import_customers(session, member.business, form)


@router.post("/imports/catalog", dependencies=[require_permission(Permission.MANAGE_SETTINGS)])
def import_catalog(
    session: DatabaseSession,
    member: CurrentMember,
    form: ImportForm,
    decimal_separator: Annotated[
        DecimalSeparator | None, Form(alias="decimalSeparator", description="Resolves `ambiguous_price` rows.")
    ] = None,
) -> CatalogImportResult:
    return catalog.import_catalog(session, member.business, form, decimal_separator)
