from datetime import timedelta

import pytest

from dayrig.domain.clock import get_utc_now
from dayrig.domain.invoice_status import SyncFailure
from dayrig.domain.permissions import Role
from tests import factories
from tests.access.operations import OPERATIONS
from tests.bookings.factories import create_booking
from tests.jobs.support import complete_job

RECORD_COUNT = 3
REALM_ID = "realm_test"
PAGED_PATHS = [
    operation.path.removeprefix("/api/v1")
    for operation in OPERATIONS
    if any(parameter["name"] == "limit" for parameter in operation.definition.get("parameters", []))
]


def create_listed_records(client, index):
    """Add a row to every list. It shares no related row with the others, so that a lazy load shows as a query."""
    assignee_id = factories.create_staff_client(client, Role.TECHNICIAN).get_member_id()
    slot = {"assigneeId": assignee_id, "start": (get_utc_now() + timedelta(days=1)).isoformat()}
    client.post_json("/catalog-items", name=f"Item {index}", unitPriceMinor=100)
    client.post_json("/invitations", email=f"invited{index}@example.com", role="technician")
    create_booking(client, serviceText=f"Request {index}")
    factories.create_approved_estimate(client)
    complete_job(client, factories.create_job(client))
    invoice = client.post_json(f"/jobs/{factories.create_job(client, **slot)['id']}/invoice")
    return factories.record_cash_payment(client, invoice, 100)


@pytest.fixture
def customer_id(admin_client, providers, drain_outbox):
    """A customer with a job, an invoice and a payment, in a business that has `RECORD_COUNT` rows in every list."""
    admin_client.put_json("/accounting/connection", realmId=REALM_ID)
    providers.accounting_sync.realms[REALM_ID].failure = SyncFailure.REJECTED
    invoices = [create_listed_records(admin_client, index) for index in range(RECORD_COUNT)]
    drain_outbox()
    return invoices[0]["customerId"]


def test_no_query_count_grows_with_the_page_size(admin_client, customer_id, executed_statements):
    def count_queries(path, limit):
        search = {"query": "Maple"} if path == "/search" else {}
        executed_statements.clear()
        page = admin_client.get(path.format(id=customer_id), params={"limit": limit} | search).json()
        assert len(page["jobs" if search else "items"]) == limit, path
        return len(executed_statements)

    single_row_counts = {path: count_queries(path, 1) for path in PAGED_PATHS}

    assert {path: count_queries(path, RECORD_COUNT) for path in PAGED_PATHS} == single_row_counts
