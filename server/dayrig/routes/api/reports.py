from typing import Annotated

from fastapi import Query, Response

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.downloads import CsvResponse, build_report_download
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page
from dayrig.schemas.invoice import InvoiceSummary
from dayrig.schemas.report import OutstandingInvoiceQuery, ReportQuery, ReportSummary
from dayrig.services.reports import outstanding
from dayrig.services.reports.summary import build_summary

router = create_member_router("reports", Permission.VIEW_REPORTS)


@router.get("/reports/summary")
def get_report_summary(
    session: DatabaseSession, member: CurrentMember, query: Annotated[ReportQuery, Query()]
) -> ReportSummary:
    return build_summary(session, member, query)


@router.get("/reports/summary.csv", response_class=CsvResponse)
def export_report_summary(
    session: DatabaseSession, member: CurrentMember, query: Annotated[ReportQuery, Query()]
) -> Response:
    return build_report_download(member.business, build_summary(session, member, query))


@router.get("/reports/outstanding-invoices")
def list_outstanding_invoices(
    session: DatabaseSession, member: CurrentMember, query: Annotated[OutstandingInvoiceQuery, Query()]
) -> Page[InvoiceSummary]:
    return outstanding.list_outstanding_invoices(session, member, query)
