import csv
import json
from codecs import BOM_UTF8
from collections.abc import Generator, Iterable, Sequence
from io import StringIO

from dayrig.domain.formula_escaping import escape_formula

CsvRow = Sequence[object]
ByteStream = Generator[bytes, None, None]

CHUNK_CHARACTERS = 64 * 1024


def format_cell(value: object) -> object:
    if isinstance(value, str):
        return escape_formula(value)
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, dict | list):
        return json.dumps(value, ensure_ascii=False, default=str)
    return value


def stream_csv(rows: Iterable[CsvRow]) -> ByteStream:
    # Without a byte order mark, Excel decodes the file in the system's legacy code page.
    yield BOM_UTF8
    buffer = StringIO()
    writer = csv.writer(buffer)
    for row in rows:
        writer.writerow(map(format_cell, row))
        if buffer.tell() >= CHUNK_CHARACTERS:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()
