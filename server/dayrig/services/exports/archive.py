from collections.abc import Iterable, Iterator
from pathlib import PurePosixPath
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.signature import render_signature_svg
from dayrig.models.business import Business
from dayrig.models.signature import Signature
from dayrig.runtime import get_providers
from dayrig.services.exports.csv_files import ByteStream, stream_csv
from dayrig.services.exports.spreadsheets import SPREADSHEETS, stream_rows, stream_spreadsheet
from dayrig.services.exports.tables import generate_table_rows, list_exported_tables, list_file_keys
from dayrig.services.rendering import render_template


class OutputBuffer:
    """A write-only file. `ZipFile` cannot seek in it, and so writes each entry's sizes after its data."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: bytes) -> int:
        self._chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def drain_chunks(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def generate_entries(session: Session, business: Business) -> Iterator[tuple[str, Iterable[bytes]]]:
    """Yield the path and the content of each file in the archive."""
    for file_name in SPREADSHEETS:
        yield file_name, stream_spreadsheet(session, business, file_name)
    for table in list_exported_tables():
        yield f"data/{table.name}.csv", stream_csv(generate_table_rows(session, business, table))

    signatures = select(Signature.id, Signature.strokes).where(Signature.business_id == business.id)
    for signature in stream_rows(session, signatures):
        yield f"signatures/{signature.id}.svg", [render_signature_svg(signature.strokes).encode()]

    missing_paths = []
    for key in list_file_keys(session, business):
        path = f"files/{PurePosixPath(key).name}"
        try:
            yield path, [get_providers(session).file_storage.read(key)]
        except FileNotFoundError:
            # File storage is outside the snapshot: a photo can be deleted during the download.
            missing_paths.append(path)
    yield "README.html", [render_template("archive_readme.html", business=business, missing=missing_paths).encode()]


def stream_archive(session: Session, business: Business) -> ByteStream:
    output = OutputBuffer()
    with ZipFile(output, "w") as archive:
        for path, chunks in generate_entries(session, business):
            entry_info = ZipInfo(path, get_utc_now().timetuple()[:6])
            entry_info.compress_type = ZIP_DEFLATED
            with archive.open(entry_info, "w", force_zip64=True) as entry:
                for chunk in chunks:
                    entry.write(chunk)
                    yield output.drain_chunks()
    yield output.drain_chunks()
