import pytest

from tests.factories import (
    build_line,
    build_update,
    create_approved_estimate,
    create_customer,
    create_estimate,
    create_sent_estimate,
    submit_approval,
)
from tests.responses import get_error, list_error_fields


def revise_estimate(client, estimate, total_minor):
    return client.put_json(f"/estimates/{estimate['id']}", **build_update(estimate, total_minor))


def approve_revision(client, estimate, total_minor):
    revision = revise_estimate(client, estimate, total_minor)
    submit_approval(client, client.post_json(f"/estimates/{revision['id']}/send", channel="email")).raise_for_status()


def test_total_applies_tax_to_taxable_items_only(admin_client):
    lines = [build_line(5_000, qty="2", taxable=True), build_line(3_000, taxable=False)]

    assert create_estimate(admin_client, lineItems=lines)["totalMinor"] == 14_000


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("qty", "0"),
        ("qty", "10000.001"),
        ("qty", "1.0005"),
        ("qty", "NaN"),
        ("unitPriceMinor", -1),
        ("unitPriceMinor", 1.5),
    ],
)
def test_invalid_line_names_its_field(admin_client, field, value):
    body = {"customerId": create_customer(admin_client)["id"], "lineItems": [build_line() | {field: value}]}

    assert list_error_fields(admin_client.post("/estimates", json=body)) == [f"lineItems.0.{field}"]


def test_edit_of_stale_version_is_refused(admin_client):
    estimate = create_estimate(admin_client)
    revise_estimate(admin_client, estimate, 20_000)

    response = admin_client.put(f"/estimates/{estimate['id']}", json=build_update(estimate, version=1))

    assert get_error(response) == (409, "stale_version")


def test_sent_estimate_keeps_its_customer(admin_client):
    estimate = create_sent_estimate(admin_client)
    update = build_update(estimate, customerId=create_customer(admin_client)["id"])

    assert get_error(admin_client.put(f"/estimates/{estimate['id']}", json=update)) == (409, "customer_locked")


def test_customer_change_on_draft_changes_address(admin_client):
    estimate = create_estimate(admin_client)
    customer = create_customer(admin_client, addresses=[{"line": "7 Mill Road"}])

    updated = admin_client.put_json(f"/estimates/{estimate['id']}", **build_update(estimate, customerId=customer["id"]))

    assert (updated["customerId"], updated["addressId"]) == (customer["id"], customer["addresses"][0]["id"])


def test_number_of_deleted_draft_is_not_reused(admin_client):
    admin_client.delete(f"/estimates/{create_estimate(admin_client)['id']}").raise_for_status()

    assert create_estimate(admin_client)["number"] == 2


def test_editing_approved_estimate_creates_draft_revision(admin_client):
    revision = revise_estimate(admin_client, create_approved_estimate(admin_client), 20_000)

    assert (revision["status"], revision["revision"], revision["totalMinor"]) == ("draft", 2, 20_000)


def test_editing_approved_estimate_leaves_it_unchanged(admin_client):
    approved = create_approved_estimate(admin_client)

    revision = revise_estimate(admin_client, approved, 20_000)

    assert admin_client.get_json(f"/estimates/{approved['id']}") == approved | {"latestRevisionId": revision["id"]}


def test_only_latest_revision_can_be_revised(admin_client):
    approved = create_approved_estimate(admin_client)
    revise_estimate(admin_client, approved, 20_000)

    response = admin_client.put(f"/estimates/{approved['id']}", json=build_update(approved))

    assert get_error(response) == (409, "estimate_superseded")


def test_approved_revision_updates_same_job(admin_client):
    approved = create_approved_estimate(admin_client)

    approve_revision(admin_client, approved, 20_000)

    assert [(job["id"], job["totalMinor"]) for job in admin_client.get_json("/jobs")["items"]] == [
        (approved["jobId"], 20_000)
    ]


def test_approved_revision_leaves_invoiced_job_unchanged(admin_client):
    approved = create_approved_estimate(admin_client)
    admin_client.post_json(f"/jobs/{approved['jobId']}/invoice")

    approve_revision(admin_client, approved, 20_000)

    assert [job["totalMinor"] for job in admin_client.get_json("/jobs")["items"]] == [10_000]
