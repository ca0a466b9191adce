import pytest

from tests.factories import create_customer
from tests.invoices.factories import create_completed_job


def create_combined_invoice(admin_client, *assignee_ids):
    """Send one invoice for a job of each of `assignee_ids`, and return its id."""
    customer_id = create_customer(admin_client)["id"]
    jobs = [create_completed_job(admin_client, customerId=customer_id, assigneeId=item) for item in assignee_ids]
    (invoice,) = admin_client.post_json("/unbilled-work/invoices", jobIds=[job["id"] for job in jobs])["invoices"]
    return invoice["invoiceId"]


@pytest.fixture
def own_invoice_id(admin_client, technician_client):
    technician_id = technician_client.get_member_id()
    return create_combined_invoice(admin_client, technician_id, technician_id)


@pytest.fixture(params=["another assignee", "no assignee"])
def shared_invoice_id(request, admin_client, technician_client):
    other_id = admin_client.get_member_id() if request.param == "another assignee" else None
    return create_combined_invoice(admin_client, technician_client.get_member_id(), other_id)


def test_technician_reads_invoice_of_only_own_jobs(technician_client, own_invoice_id):
    assert technician_client.get(f"/invoices/{own_invoice_id}").status_code == 200


def test_technician_cannot_read_invoice_with_other_job(technician_client, shared_invoice_id):
    assert technician_client.get(f"/invoices/{shared_invoice_id}").status_code == 404


def test_technician_cannot_pay_invoice_with_other_job(technician_client, shared_invoice_id):
    payment = {"method": "cash", "amountMinor": 100}

    assert technician_client.post(f"/invoices/{shared_invoice_id}/payments", json=payment).status_code == 404


@pytest.mark.usefixtures("shared_invoice_id")
def test_technician_list_omits_invoice_with_other_job(technician_client, own_invoice_id):
    assert [invoice["id"] for invoice in technician_client.get_json("/invoices")["items"]] == [own_invoice_id]


@pytest.mark.usefixtures("shared_invoice_id")
def test_technician_message_log_omits_invoice_with_other_job(technician_client, own_invoice_id):
    assert [message["invoiceId"] for message in technician_client.get_json("/messages")["items"]] == [own_invoice_id]
