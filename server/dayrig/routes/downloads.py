from collections.abc import Callable
from contextlib import closing

from anyio import Semaphore
from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session
from starlette.types import Receive, Scope, Send

from dayrig.models.business import Business
from dayrig.routes.dependencies import open_transaction
from dayrig.routes.pages import PRIVACY_HEADERS
from dayrig.schemas.report import ReportSummary
from dayrig.services.exports.csv_files import ByteStream, stream_csv
from dayrig.services.reports.spreadsheet import generate_report_rows

# A download holds a connection for as long as its client reads, so only a few may share the pool with the API.
download_semaphore = Semaphore(2)


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


def build_download_headers(file_name: str) -> dict[str, str]:
    return {**PRIVACY_HEADERS, "Content-Disposition": f'attachment; filename="{file_name}"'}


def build_report_download(business: Business, summary: ReportSummary) -> Response:
    headers = build_download_headers(f"report-{summary.from_date}-to-{summary.to_date}.csv")
    return CsvResponse(stream_csv(generate_report_rows(business, summary)), headers=headers)


class SnapshotDownload(Response):
    """Streams a file from its own database snapshot, because the request's transaction ends before the body starts."""

    def __init__(
        self, response_class: type[StreamingResponse], file_name: str, stream_content: Callable[[Session], ByteStream]
    ) -> None:
        super().__init__()
        self.response_class = response_class
        self.file_name = file_name
        self.stream_content = stream_content

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with download_semaphore, open_transaction(Request(scope)) as session:
            await run_in_threadpool(session.connection, execution_options={"isolation_level": "REPEATABLE READ"})
            with closing(self.stream_content(session)) as chunks:
                response = self.response_class(chunks, headers=build_download_headers(self.file_name))
                await response(scope, receive, send)
