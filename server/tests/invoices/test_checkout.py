import pytest

from tests.concurrency import run_concurrently
from tests.factories import build_line, create_customer, create_job
from tests.invoices.factories import create_completed_job
from tests.responses import get_error, list_error_fields

CASH = {"method": "cash", "amountMinor": 10_000}
NEW_CUSTOMER = {"name": "Pat Walker", "phone": "(202) 555-0177"}


def post_quick_sale(client, **fields):
    body = {"newCustomer": NEW_CUSTOMER, "lineItems": [build_line(10_000)], "payment": CASH}
    return client.post("/quick-sales", json=body | fields)


def list_message_events(invoice):
    return [message["event"] for message in invoice["messages"]]


def test_technician_checks_out_job_with_cash_and_receipt(admin_client, technician_client):
    job = create_completed_job(admin_client, assigneeId=technician_client.get_member_id())

    invoice = technician_client.post_json(f"/jobs/{job['id']}/checkout", payment=CASH)

    assert (invoice["status"], list_message_events(invoice)) == ("paid", ["payment_received"])


def test_checkout_can_send_invoice_instead(admin_client):
    invoice = admin_client.post_json(f"/jobs/{create_completed_job(admin_client)['id']}/checkout", channel="email")

    assert (invoice["status"], list_message_events(invoice)) == ("sent", ["invoice_sent"])


def test_checkout_uses_existing_draft(admin_client):
    job = create_completed_job(admin_client)
    draft = admin_client.post_json(f"/jobs/{job['id']}/invoice")

    assert admin_client.post_json(f"/jobs/{job['id']}/checkout")["id"] == draft["id"]


def test_checkout_refuses_unfinished_job(admin_client):
    response = admin_client.post(f"/jobs/{create_job(admin_client)['id']}/checkout", json={})

    assert get_error(response) == (409, "job_not_completed")


def test_concurrent_checkouts_invoice_and_pay_once(admin_client):
    path = f"/jobs/{create_completed_job(admin_client)['id']}/checkout"

    run_concurrently(*[lambda: admin_client.post(path, json={"payment": CASH})] * 3)

    assert [invoice["paidMinor"] for invoice in admin_client.get_json("/invoices")["items"]] == [10_000]


def test_quick_sale_leaves_paid_invoice_and_receipt(technician_client):
    invoice = post_quick_sale(technician_client).json()

    assert (invoice["status"], list_message_events(invoice)) == ("paid", ["payment_received"])


def test_quick_sale_leaves_completed_job_of_seller(technician_client):
    job = technician_client.get_json(f"/jobs/{post_quick_sale(technician_client).json()['jobId']}")

    assert (job["status"], job["title"], job["customer"]["name"]) == ("completed", "Leak repair", "Pat Walker")


def test_quick_sale_without_payment_issues_invoice_and_sends_nothing(admin_client):
    customer_id = create_customer(admin_client)["id"]

    invoice = post_quick_sale(admin_client, newCustomer=None, customerId=customer_id, payment=None).json()

    assert (invoice["status"], invoice["messages"]) == ("sent", [])


def test_technician_cannot_sell_to_customer_outside_own_jobs(admin_client, technician_client):
    response = post_quick_sale(technician_client, newCustomer=None, customerId=create_customer(admin_client)["id"])

    assert response.status_code == 404


def test_quick_sale_reuses_customer_with_same_phone(admin_client):
    customer = create_customer(admin_client, name="Pat Walker", phone="+12025550177")

    assert post_quick_sale(admin_client).json()["customerId"] == customer["id"]


def test_quick_sale_prefers_same_name_on_shared_phone(admin_client):
    create_customer(admin_client, name="Lee Walker", phone="+12025550177")
    customer = create_customer(admin_client, name="Pat Walker", phone="+12025550177")

    assert post_quick_sale(admin_client).json()["customerId"] == customer["id"]


def test_quick_sale_matches_first_name_alone(admin_client):
    customer = create_customer(admin_client, name="Pat Walker", phone="+12025550177")

    response = post_quick_sale(admin_client, newCustomer=NEW_CUSTOMER | {"name": "pat"})

    assert response.json()["customerId"] == customer["id"]


def test_quick_sale_does_not_match_customer_with_different_name(admin_client):
    customer = create_customer(admin_client, name="Lee Walker", phone="+12025550177")

    assert post_quick_sale(admin_client).json()["customerId"] != customer["id"]


def test_quick_sale_does_not_match_name_without_words(admin_client):
    customer = create_customer(admin_client, name="Lee Walker", phone="+12025550177")

    response = post_quick_sale(admin_client, newCustomer=NEW_CUSTOMER | {"name": "?"})

    assert response.json()["customerId"] != customer["id"]


def test_quick_sale_keeps_address_of_new_customer(admin_client):
    create_customer(admin_client, name="Pat Walker", phone="+12025550177")

    response = post_quick_sale(admin_client, newCustomer=NEW_CUSTOMER | {"addresses": [{"line": "9 Elm Road"}]})

    assert response.json()["address"]["line"] == "9 Elm Road"


def test_quick_sale_adds_missing_email_to_matched_customer(admin_client):
    customer = create_customer(admin_client, name="Pat Walker", phone="+12025550177", email=None)

    post_quick_sale(admin_client, newCustomer=NEW_CUSTOMER | {"email": "pat@example.com"})

    assert admin_client.get_json(f"/customers/{customer['id']}")["email"] == "pat@example.com"


def test_quick_sale_does_not_match_customer_with_different_email(admin_client):
    customer = create_customer(admin_client, name="Pat Walker", phone="+12025550177", email="lee@example.com")

    response = post_quick_sale(admin_client, newCustomer=NEW_CUSTOMER | {"email": "pat@example.com"})

    assert response.json()["customerId"] != customer["id"]


def test_quick_sale_does_not_match_customer_hidden_from_technician(admin_client, technician_client):
    customer = create_customer(admin_client, name="Pat Walker", phone="+12025550177")

    assert post_quick_sale(technician_client).json()["customerId"] != customer["id"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [({"newCustomer": None}, "customerId"), ({"lineItems": []}, "lineItems"), ({"discountMinor": 1}, "amountMinor")],
)
def test_refused_quick_sale_names_field_and_saves_nothing(admin_client, fields, expected_field):
    assert list_error_fields(post_quick_sale(admin_client, **fields)) == [expected_field]
    assert admin_client.get_json("/customers")["items"] == []
