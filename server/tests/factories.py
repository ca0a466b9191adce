import json
from io import BytesIO
from uuid import uuid4

from PIL import Image

from dev.api_client import add_staff_member, sign_up

PASSWORD = "correct horse battery"
STROKES = [[[100, 200], [300, 120], [500, 260]]]
BUSINESS_PROFILE = {
    "name": "Example Plumbing",
    "currency": "USD",
    "country": "US",
    "timeZone": "America/New_York",
    "taxRatePct": "10",
}


def create_user_client(app, email=None, name="Dana Owner"):
    return sign_up(app, email or f"{uuid4().hex}@example.com", PASSWORD, name)


def create_admin_client(app, **business_fields):
    client = create_user_client(app)
    client.post_json("/business", **BUSINESS_PROFILE | business_fields)
    return client


def create_staff_client(admin_client, role, name="Sam Staff"):
    return add_staff_member(admin_client, create_user_client(admin_client.api_app, name=name), role)


def create_customer(client, **fields):
    defaults = {
        "name": "Maple Street Bakery",
        "phone": "+12025550143",
        "email": "bakery@example.com",
        "addresses": [{"line": "418 Maple Street"}],
    }
    return client.post_json("/customers", **defaults | fields)


def build_line(unit_price_minor=10_000, qty="1", taxable=False, description="Leak repair"):
    return {"description": description, "qty": qty, "unitPriceMinor": unit_price_minor, "taxable": taxable}


def create_priced_record(client, path, total_minor=10_000, **fields):
    customer_id = fields.pop("customerId", None) or create_customer(client)["id"]
    return client.post_json(path, **{"customerId": customer_id, "lineItems": [build_line(total_minor)]} | fields)


def create_estimate(client, **fields):
    return create_priced_record(client, "/estimates", **fields)


def create_sent_estimate(client, **fields):
    return client.post_json(f"/estimates/{create_estimate(client, **fields)['id']}/send", channel="email")


def create_invoice(client, **fields):
    return create_priced_record(client, "/invoices", **fields)


def create_sent_invoice(client, **fields):
    return client.post_json(f"/invoices/{create_invoice(client, **fields)['id']}/send", channel="email")


def create_job(client, **fields):
    return create_priced_record(client, "/jobs", **{"title": "Leak repair"} | fields)


def record_cash_payment(client, invoice, amount_minor):
    return client.post_json(f"/invoices/{invoice['id']}/payments", method="cash", amountMinor=amount_minor)


def build_update(document, total_minor=10_000, **fields):
    return {"customerId": document["customerId"], "lineItems": [build_line(total_minor)]} | fields


def submit_approval(client, estimate, **fields):
    form = {"signerName": "Pat Customer", "strokes": json.dumps(STROKES), "version": estimate["version"]}
    return client.post(f"{estimate['publicUrl']}/approve", data=form | fields)


def create_approved_estimate(client, **fields):
    estimate = create_sent_estimate(client, **fields)
    submit_approval(client, estimate).raise_for_status()
    return client.get_json(f"/estimates/{estimate['id']}")


def encode_image(size=(64, 48), image_format="jpeg", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


def upload_logo(client):
    """Return the URL path of the new logo."""
    return client.put("/business/logo", files={"file": encode_image()}).json()["logoUrl"]
