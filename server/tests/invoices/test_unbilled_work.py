import pytest

from tests.concurrency import run_concurrently
from tests.factories import build_line, build_update, create_customer, create_job
from tests.invoices.factories import create_completed_job
from tests.queries import fetch_invoice
from tests.responses import get_error


@pytest.fixture
def customer_id(admin_client):
    return create_customer(admin_client)["id"]


def bill_jobs(client, jobs):
    return client.post_json("/unbilled-work/invoices", jobIds=[job["id"] for job in jobs])


def bill_and_fetch_invoice(client, jobs):
    return client.get_json(f"/invoices/{bill_jobs(client, jobs)['invoices'][0]['invoiceId']}")


def list_planned_invoices(client):
    return client.get_json("/unbilled-work/invoices")["items"]


def count_unbilled_jobs(client):
    return client.get_json("/unbilled-work")["jobCount"]


def test_summary_covers_completed_jobs_without_issued_invoice(admin_client):
    create_job(admin_client)
    bill_jobs(admin_client, [create_completed_job(admin_client)])
    create_completed_job(admin_client, total_minor=700)

    assert admin_client.get_json("/unbilled-work") == {"jobCount": 1, "balanceMinor": 700}


def test_review_groups_jobs_per_customer(admin_client, customer_id):
    create_completed_job(admin_client, customerId=customer_id)
    create_completed_job(admin_client, customerId=customer_id)
    create_completed_job(admin_client, total_minor=700)

    assert sorted(plan["totalMinor"] for plan in list_planned_invoices(admin_client)) == [700, 20_000]


def test_review_pages_by_customer(admin_client):
    for name in ("Birch", "Alder"):
        create_completed_job(admin_client, customerId=create_customer(admin_client, name=name)["id"])

    cursor = admin_client.get_json("/unbilled-work/invoices?limit=1")["nextCursor"]
    second_page = admin_client.get_json(f"/unbilled-work/invoices?limit=1&cursor={cursor}")

    assert [plan["customer"]["name"] for plan in second_page["items"]] == ["Birch"]


@pytest.mark.parametrize(
    "fields",
    [{"discountMinor": 100}, {"taxRatePct": "5"}, {"lineItems": [build_line()] * 500}, {"total_minor": 10**12}],
    ids=["discount", "tax rate", "line limit", "total limit"],
)
def test_job_that_cannot_be_combined_gets_own_invoice(admin_client, customer_id, fields):
    jobs = [create_completed_job(admin_client, customerId=customer_id, **extra) for extra in ({}, fields, {})]

    assert [len(plan["jobs"]) for plan in bill_jobs(admin_client, jobs)["invoices"]] == [2, 1]


def test_job_with_draft_is_billed_by_issuing_that_draft(admin_client, customer_id):
    jobs = [create_completed_job(admin_client, customerId=customer_id) for _ in range(2)]
    draft = admin_client.post_json(f"/jobs/{jobs[0]['id']}/invoice")

    bill_jobs(admin_client, jobs)

    issued = fetch_invoice(admin_client, draft)
    assert (issued["status"], issued["jobId"]) == ("sent", jobs[0]["id"])


def test_lines_carry_local_date_of_their_job(admin_client, customer_id):
    starts = ("2020-03-10T02:00:00Z", "2020-03-02T15:00:00Z")
    jobs = [create_completed_job(admin_client, customerId=customer_id, start=start) for start in starts]

    invoice = bill_and_fetch_invoice(admin_client, jobs)

    assert [line["serviceDate"] for line in invoice["lineItems"]] == ["2020-03-02", "2020-03-09"]


def test_edit_keeps_date_of_line(admin_client):
    invoice = bill_and_fetch_invoice(admin_client, [create_completed_job(admin_client)])
    update = build_update(invoice, lineItems=[build_line() | {"serviceDate": "2020-03-02"}])

    assert admin_client.put_json(f"/invoices/{invoice['id']}", **update)["lineItems"][0]["serviceDate"] == "2020-03-02"


def test_review_total_rounds_tax_once_like_invoice(admin_client, customer_id):
    lines = [build_line(105, taxable=True)]
    jobs = [create_completed_job(admin_client, customerId=customer_id, lineItems=lines) for _ in range(2)]

    planned_total_minor = list_planned_invoices(admin_client)[0]["totalMinor"]

    assert planned_total_minor == bill_and_fetch_invoice(admin_client, jobs)["totalMinor"] == 231


def test_batch_sends_each_invoice(admin_client, providers, drain_outbox):
    bill_jobs(admin_client, [create_completed_job(admin_client) for _ in range(3)])

    drain_outbox()

    assert len(providers.email_sender.messages) == 3


def test_customer_without_email_gets_text(admin_client):
    job = create_completed_job(admin_client, customerId=create_customer(admin_client, email=None)["id"])

    assert [message["channel"] for message in bill_and_fetch_invoice(admin_client, [job])["messages"]] == ["sms"]


def test_invoice_that_cannot_be_sent_is_issued_and_named(admin_client, providers):
    providers.sms_sender = None
    job = create_completed_job(admin_client, customerId=create_customer(admin_client, email=None)["id"])

    result = bill_jobs(admin_client, [job])["invoices"][0]

    assert (result["number"], result["problem"]) == (1, "no_recipient")


def test_job_without_items_is_named_and_stays_unbilled(admin_client):
    result = bill_jobs(admin_client, [create_completed_job(admin_client, lineItems=[])])["invoices"][0]

    assert (result["problem"], count_unbilled_jobs(admin_client)) == ("no_line_items", 1)


def test_two_people_billing_at_once_produce_each_invoice_once(admin_client, dispatcher_client):
    jobs = [create_completed_job(admin_client) for _ in range(5)]

    run_concurrently(lambda: bill_jobs(admin_client, jobs), lambda: bill_jobs(dispatcher_client, jobs[::-1]))

    assert [invoice["number"] for invoice in admin_client.get_json("/invoices")["items"]] == [5, 4, 3, 2, 1]


def test_billed_job_is_skipped(admin_client):
    job = create_completed_job(admin_client)
    bill_jobs(admin_client, [job])

    assert bill_jobs(admin_client, [job]) == {"invoices": [], "skippedJobIds": [job["id"]]}


def test_void_returns_all_its_jobs_to_unbilled_work(admin_client, customer_id):
    jobs = [create_completed_job(admin_client, customerId=customer_id) for _ in range(2)]

    admin_client.post_json(f"/invoices/{bill_and_fetch_invoice(admin_client, jobs)['id']}/void")

    assert count_unbilled_jobs(admin_client) == 2


def test_no_charge_job_is_not_unbilled(admin_client):
    admin_client.put_json(f"/jobs/{create_completed_job(admin_client)['id']}/no-charge", noCharge=True)

    assert count_unbilled_jobs(admin_client) == 0


def test_invoiced_job_cannot_be_marked_no_charge(admin_client):
    job = create_completed_job(admin_client)
    bill_jobs(admin_client, [job])

    response = admin_client.put(f"/jobs/{job['id']}/no-charge", json={"noCharge": True})

    assert get_error(response) == (409, "job_already_invoiced")


def test_technician_cannot_review_unbilled_work(technician_client):
    assert technician_client.get("/unbilled-work/invoices").status_code == 403
