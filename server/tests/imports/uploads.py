from io import BytesIO

from openpyxl import Workbook


def post_import(client, content, kind="customers", **form):
    file_content = content.encode() if isinstance(content, str) else content
    return client.post(f"/imports/{kind}", files={"file": ("upload", file_content)}, data=form)


def import_customers(client, content, **form):
    return post_import(client, content, "customers", **form).raise_for_status().json()


def import_catalog(client, content, **form):
    return post_import(client, content, "catalog", **form).raise_for_status().json()


def list_customers(client):
    return client.get_json("/customers")["items"]


def list_contacts(client):
    return [
        (customer["name"], customer["phone"], customer["email"], [address["line"] for address in customer["addresses"]])
        for customer in list_customers(client)
    ]


def list_catalog(client):
    items = client.get_json("/catalog-items")["items"]
    return [(item["name"], item["unitPriceMinor"], item["taxable"]) for item in items]


def list_row_reports(result):
    return [(report["row"], report["outcome"], report["cause"]) for report in result["rows"]]


def encode_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
