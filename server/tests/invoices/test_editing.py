from tests.concurrency import run_concurrently
from tests.factories import (
    BUSINESS_PROFILE,
    build_line,
    build_update,
    create_customer,
    create_estimate,
    create_invoice,
    create_job,
    create_sent_invoice,
    record_cash_payment,
)
from tests.responses import get_error


def test_concurrent_invoices_get_consecutive_numbers(admin_client):
    customer_id = create_customer(admin_client)["id"]

    invoices = run_concurrently(*[lambda: create_invoice(admin_client, customerId=customer_id)] * 10)

    assert sorted(invoice["number"] for invoice in invoices) == list(range(1, 11))


def test_estimates_and_invoices_are_numbered_separately(admin_client):
    create_invoice(admin_client)

    assert create_estimate(admin_client)["number"] == 1


def test_invoice_copies_job_pricing(admin_client):
    job = create_job(
        admin_client, lineItems=[build_line(4_500, "3", taxable=True)], discountMinor=6_000, taxRatePct="21"
    )

    invoice = admin_client.post_json(f"/jobs/{job['id']}/invoice")

    assert (invoice["jobId"], invoice["totalMinor"]) == (job["id"], 9_075)


def test_concurrent_requests_invoice_job_once(admin_client):
    job = create_job(admin_client)

    responses = run_concurrently(*[lambda: admin_client.post(f"/jobs/{job['id']}/invoice")] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_deleting_draft_frees_its_job(admin_client):
    job = create_job(admin_client)
    invoice = admin_client.post_json(f"/jobs/{job['id']}/invoice")

    admin_client.delete(f"/invoices/{invoice['id']}")

    assert admin_client.get_json(f"/jobs/{job['id']}")["invoiceId"] is None


def test_edit_keeps_number_status_and_payments(admin_client):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=4_000)

    edited = admin_client.put_json(f"/invoices/{invoice['id']}", **build_update(invoice, dueDate="2031-03-01"))

    assert (edited["number"], edited["status"], edited["paidMinor"]) == (invoice["number"], "partially_paid", 4_000)


def test_total_below_amount_paid_is_refused(admin_client):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=4_000)

    response = admin_client.put(f"/invoices/{invoice['id']}", json=build_update(invoice, 3_000))

    assert get_error(response) == (409, "total_below_paid")


def test_total_lowered_to_amount_paid_makes_invoice_paid(admin_client):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=4_000)

    assert admin_client.put_json(f"/invoices/{invoice['id']}", **build_update(invoice, 4_000))["status"] == "paid"


def test_paid_invoice_cannot_be_edited(admin_client):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=10_000)

    response = admin_client.put(f"/invoices/{invoice['id']}", json=build_update(invoice, 20_000))

    assert get_error(response) == (409, "invoice_closed")


def test_invoice_keeps_tax_rate_when_business_rate_changes(admin_client):
    admin_client.put_json("/business", **BUSINESS_PROFILE | {"taxRatePct": "22"})
    invoice = create_sent_invoice(admin_client, lineItems=[build_line(taxable=True)])
    admin_client.put_json("/business", **BUSINESS_PROFILE | {"taxRatePct": "24"})

    paid = record_cash_payment(admin_client, invoice, amount_minor=12_200)

    assert (paid["status"], paid["taxRatePct"], paid["taxMinor"]) == ("paid", "22", 2_200)


def test_duplicate_is_unpaid_draft_with_next_number(admin_client):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=10_000)

    duplicate = admin_client.post_json(f"/invoices/{invoice['id']}/duplicate")

    assert (duplicate["number"], duplicate["status"], duplicate["balanceMinor"]) == (2, "draft", 10_000)
