import re

import pytest

from tests.factories import build_line, create_admin_client, create_sent_invoice, upload_logo


def fetch_public_page(client, invoice):
    return client.get(invoice["publicUrl"]).text


def fetch_printable(client, invoice):
    return client.get_json(f"/invoices/{invoice['id']}/printable")["html"]


@pytest.mark.parametrize("fetch_html", [fetch_public_page, fetch_printable])
@pytest.mark.parametrize("expected", ["Tax 9.975%", "$815.96", "$8,995.96"])
def test_document_shows_its_own_three_decimal_tax_rate(admin_client, fetch_html, expected):
    invoice = create_sent_invoice(admin_client, lineItems=[build_line(818_000, taxable=True)], taxRatePct="9.975")

    assert expected in fetch_html(admin_client, invoice)


@pytest.mark.parametrize("field", ["address", "taxNumber", "terms"])
def test_document_prints_business_detail(app, field):
    client = create_admin_client(app, **{field: "Printed detail"})

    assert "Printed detail" in fetch_printable(client, create_sent_invoice(client))


def test_yen_amounts_have_no_decimals(app):
    client = create_admin_client(app, currency="JPY")

    assert "¥5,500<" in fetch_public_page(
        client, create_sent_invoice(client, lineItems=[build_line(5_000, taxable=True)])
    )


def test_printable_inlines_every_resource(admin_client):
    upload_logo(admin_client)

    html = fetch_printable(admin_client, create_sent_invoice(admin_client))

    assert re.findall(r'(?:src=|url\()"([^;"]+)', html) == ["data:font/woff2", "data:image/png"]
