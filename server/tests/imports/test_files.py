from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from dayrig.domain.limits import MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, MEBIBYTE
from tests.factories import encode_image
from tests.imports.uploads import encode_workbook, import_customers, list_contacts, list_row_reports, post_import
from tests.responses import get_error


def list_names(result):
    return [customer["name"] for customer in result["preview"]]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_name_survives_encoding(admin_client, encoding):
    content = "Name,Email\r\nMüßig Beispiel,mb@example.com\r\n".encode(encoding)

    assert list_names(import_customers(admin_client, content)) == ["Müßig Beispiel"]


@pytest.mark.parametrize("delimiter", [";", "\t", "|"])
def test_comma_in_name_is_not_the_delimiter(admin_client, delimiter):
    content = f"Name{delimiter}Email\nExample, Inc.{delimiter}office@example.com\n"

    assert list_names(import_customers(admin_client, content)) == ["Example, Inc."]


def test_titles_and_totals_are_reported_by_row(admin_client):
    content = "Client phone list,\n\nClient,Phone\nAda Quinn,2025550171\n,\nBirch Spa,\nTotal,2\nRun 3/4/27 9:15,\n"

    result = import_customers(admin_client, content)

    assert list_names(result) == ["Ada Quinn", "Birch Spa"]
    assert list_row_reports(result) == [(row, "skipped", "not_a_record") for row in (1, 7, 8)]


@pytest.mark.parametrize(
    "footer",
    ["Run 3/4/27 9:15,Page 1", '"Thursday, March 4, 2027 09:15 AM",Accrual basis', "Exported on,2027-03-04"],
)
def test_timestamp_footer_with_second_cell_is_not_a_customer(admin_client, footer):
    result = import_customers(admin_client, f"Name,Phone\nAda Quinn,2025550171\n{footer}\n")

    assert list_row_reports(result) == [(3, "skipped", "not_a_record")]


@pytest.mark.parametrize(
    "rows", ["2027-03-01,Ada Quinn,\n2027-03-04,Birch Spa,", ",Ada Quinn,\n2027-03-04,Birch Spa,2025550171"]
)
def test_last_customer_may_start_with_a_date(admin_client, rows):
    assert list_names(import_customers(admin_client, f"Created,Name,Phone\n{rows}")) == ["Ada Quinn", "Birch Spa"]


def test_separator_line_is_not_a_customer(admin_client):
    assert list_names(import_customers(admin_client, "Name,Phone\nAda Quinn,2025550171\n=====\n")) == ["Ada Quinn"]


def test_single_column_has_its_header_below_the_title(admin_client):
    assert list_names(import_customers(admin_client, "Our customer list\nName\nAda Quinn\n")) == ["Ada Quinn"]


def test_workbook_numbers_become_phone_and_postal_code(admin_client):
    rows = [["Name", "Tel", "Street", "ZIP"], ["Ada Quinn", 2025550171, "5 Kiln Row", 2134]]

    import_customers(admin_client, encode_workbook(rows))

    assert list_contacts(admin_client) == [("Ada Quinn", "+12025550171", None, ["5 Kiln Row, 02134"])]


def test_workbook_cover_sheet_is_ignored(admin_client):
    content = encode_workbook([["About this file"]], [["Name", "Tel"], ["Ada Quinn", "2025550171"]])

    assert list_names(import_customers(admin_client, content)) == ["Ada Quinn"]


def test_row_with_extra_cells_is_skipped(admin_client):
    result = import_customers(admin_client, "Name,Email\nAda Quinn,\nExample, Inc.,office@example.com\n")

    assert list_row_reports(result) == [(3, "skipped", "extra_cells")]


def test_unclosed_quote_names_its_row(admin_client):
    response = post_import(admin_client, 'Name,Notes\nAda Quinn,\nBirch Spa,"Open\nCedar Inn,\n')

    assert (response.json()["code"], response.json()["details"]) == ("import_malformed_row", {"row": 3})


@pytest.mark.parametrize(
    "content", ["", "\n\n", "Name,Phone\n", "Spring round 2027\n", "Spring round,,\nPrinted 3/4/27,,\n"]
)
def test_file_without_records_is_refused(admin_client, content):
    assert get_error(post_import(admin_client, content)) == (422, "import_empty")


@pytest.mark.parametrize("content", [encode_image(), encode_workbook([["Name"]])[:900]], ids=["image", "truncated"])
def test_unreadable_file_is_refused(admin_client, content):
    assert get_error(post_import(admin_client, content)) == (422, "import_unreadable")


def test_row_limit_is_named(admin_client):
    error = post_import(admin_client, "Name\n" + "Ada Quinn\n" * (MAX_IMPORT_ROWS + 1)).json()

    assert (error["code"], error["details"]) == ("import_too_many_rows", {"limit": 50_000})


def test_workbook_past_row_limit_is_refused_without_parsing(admin_client, monkeypatch):
    monkeypatch.setattr("dayrig.services.imports.workbooks.MAX_SOURCE_ROW_COUNT", 2)
    monkeypatch.setattr("openpyxl.load_workbook", None)
    content = encode_workbook([["Name", "Tel"], ["Ada Quinn", 2025550171], ["Birch Spa"]])

    assert get_error(post_import(admin_client, content)) == (422, "import_too_many_rows")


def test_size_limit_is_named(admin_client):
    error = post_import(admin_client, "x" * (MAX_IMPORT_BYTES + 1)).json()

    assert (error["code"], error["details"]) == ("payload_too_large", {"limitMib": 10})


def test_column_limit_is_named(admin_client):
    error = post_import(admin_client, "Name," * 201).json()

    assert (error["code"], error["details"]) == ("import_too_many_columns", {"limit": 200})


def test_zip_bomb_is_refused(admin_client):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * 20 * MEBIBYTE)

    assert get_error(post_import(admin_client, output.getvalue())) == (422, "import_workbook_too_large")
