import csv
from io import BytesIO, StringIO
from zipfile import ZipFile


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def download_csv(client, path):
    return parse_csv(client.get(path).raise_for_status().content)


def download_archive(client):
    """Return the content of each file by its path."""
    with ZipFile(BytesIO(client.get("/exports/business.zip").raise_for_status().content)) as archive:
        return {path: archive.read(path) for path in archive.namelist()}
