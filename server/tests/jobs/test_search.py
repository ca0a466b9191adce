import pytest

from tests.factories import create_customer, create_estimate, create_invoice, create_job
from tests.jobs.support import WEEKLY, list_ids


def search_records(client, query):
    return client.get("/search", params={"query": query}).raise_for_status().json()


def list_matched_kinds(client, query):
    return [kind for kind, records in search_records(client, query).items() if records]


@pytest.fixture
def customer(admin_client):
    """Has a job, estimate 1 and invoice 1."""
    customer = create_customer(admin_client, name="Corner Café", phone=None, email=None, addresses=[])
    for create_record in (create_job, create_estimate, create_invoice):
        create_record(admin_client, customerId=customer["id"])
    return customer


@pytest.mark.parametrize(
    ("query", "expected_kinds"),
    [
        ("CAFE", ["customers", "jobs"]),
        ("leak", ["jobs"]),
        ("eak", ["jobs"]),
        ("le", ["jobs"]),
        ("re", ["jobs"]),
        ("ak", []),
        ("café leak", ["jobs"]),
        ("café drain", []),
        ("#1", ["estimates", "invoices"]),
        ("INV-0001", ["invoices"]),
        ("estimate 1", ["estimates"]),
        ("99999999999999999999", []),
        ("%", []),
    ],
)
def test_query_finds_matching_records(admin_client, customer, query, expected_kinds):
    assert list_matched_kinds(admin_client, query) == expected_kinds


@pytest.mark.parametrize("query", ["cafe", "leak", "1"])
def test_technician_finds_nothing_outside_their_jobs(technician_client, customer, query):
    assert list_matched_kinds(technician_client, query) == []


def test_technician_finds_their_job_and_its_customer(technician_client, job):
    assert list_matched_kinds(technician_client, "maple") == ["customers", "jobs"]


def test_search_shows_only_the_next_occurrence(admin_client, schedule_job):
    job = schedule_job(recurrence=WEEKLY)

    assert list_ids(search_records(admin_client, "leak")["jobs"]) == [job["id"]]
