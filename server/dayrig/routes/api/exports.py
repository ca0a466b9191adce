from functools import partial

from fastapi import Response

from dayrig.domain.permissions import Permission
from dayrig.models.business import Business
from dayrig.routes.dependencies import CurrentMember
from dayrig.routes.downloads import CsvResponse, SnapshotDownload, ZipResponse
from dayrig.routes.member_router import create_member_router
from dayrig.services.exports.archive import stream_archive
from dayrig.services.exports.spreadsheets import stream_spreadsheet

router = create_member_router("exports", Permission.MANAGE_SETTINGS)


def build_spreadsheet_download(business: Business, file_name: str) -> Response:
    stream_content = partial(stream_spreadsheet, business=business, file_name=file_name)
    return SnapshotDownload(CsvResponse, f"{business.today}-{file_name}", stream_content)


@router.get("/exports/customers.csv", response_class=CsvResponse)
def export_customers(member: CurrentMember) -> Response:
    return build_spreadsheet_download(member.business, "customers.csv")


@router.get("/exports/catalog.csv", response_class=CsvResponse)
def export_catalog(member: CurrentMember) -> Response:
    return build_spreadsheet_download(member.business, "catalog.csv")


@router.get("/exports/invoices.csv", response_class=CsvResponse)
def export_invoices(member: CurrentMember) -> Response:
    return build_spreadsheet_download(member.business, "invoices.csv")


@router.get("/exports/payments.csv", response_class=CsvResponse)
def export_payments(member: CurrentMember) -> Response:
    return build_spreadsheet_download(member.business, "payments.csv")


@router.get("/exports/business.zip", response_class=ZipResponse)
def export_business(member: CurrentMember) -> Response:
    business = member.business
    return SnapshotDownload(ZipResponse, f"{business.today}-business.zip", partial(stream_archive, business=business))
