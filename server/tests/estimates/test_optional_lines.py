import pytest

from tests.factories import STROKES, build_line, create_customer, create_estimate, create_sent_estimate, submit_approval
from tests.responses import get_error


def build_optional_line(unit_price_minor, description="Expansion tank"):
    return build_line(unit_price_minor, taxable=True, description=description) | {"optional": True}


LINES = [build_line(10_000), build_optional_line(2_000), build_optional_line(500, "Drain pan")]


@pytest.fixture
def estimate(admin_client):
    return create_sent_estimate(admin_client, lineItems=LINES, depositPct="50")


@pytest.fixture
def approved(admin_client, anonymous_client, estimate):
    submit_approval(anonymous_client, estimate, selectedLineIndexes=[1]).raise_for_status()
    return admin_client.get_json(f"/estimates/{estimate['id']}")


def post_estimate(client, **fields):
    return client.post("/estimates", json={"customerId": create_customer(client)["id"], "lineItems": LINES} | fields)


def test_total_leaves_out_unselected_lines(estimate):
    assert estimate["totalMinor"] == 10_000


def test_discount_is_limited_to_required_lines(admin_client):
    assert get_error(post_estimate(admin_client, discountMinor=10_001)) == (422, "discount_too_large")


def test_total_limit_counts_optional_lines(admin_client):
    response = post_estimate(admin_client, lineItems=[build_line(), build_optional_line(10**12)])

    assert get_error(response) == (422, "total_too_large")


def test_sending_needs_required_line(admin_client):
    draft = create_estimate(admin_client, lineItems=[build_optional_line(2_000)])

    response = admin_client.post(f"/estimates/{draft['id']}/send", json={"channel": "email"})

    assert get_error(response) == (422, "line_items_required")


def test_page_quotes_total_of_selection(anonymous_client, estimate):
    response = anonymous_client.get(
        f"{estimate['publicUrl']}/quote?version=1&selectedLineIndexes=1&selectedLineIndexes=2"
    )

    assert "Approve $127.50" in response.text


def test_quote_changes_nothing(admin_client, anonymous_client, estimate):
    anonymous_client.get(f"{estimate['publicUrl']}/quote?version=1&selectedLineIndexes=1").raise_for_status()

    assert admin_client.get_json(f"/estimates/{estimate['id']}") == estimate


def test_quote_of_stale_version_is_refused(anonymous_client, estimate):
    assert anonymous_client.get(f"{estimate['publicUrl']}/quote?version=0").status_code == 409


def test_refused_approval_keeps_selection(anonymous_client, estimate):
    assert "Approve $122.00" in submit_approval(anonymous_client, estimate, selectedLineIndexes=[1], signerName="").text


def test_approval_stores_selection(approved):
    assert [line["selected"] for line in approved["lineItems"]] == [False, True, False]


def test_signature_covers_selection(approved):
    assert approved["signature"]["signedTotalMinor"] == 12_200


def test_only_selected_lines_reach_job(admin_client, approved):
    job = admin_client.get_json(f"/jobs/{approved['jobId']}")

    assert [line["description"] for line in job["lineItems"]] == ["Leak repair", "Expansion tank"]


def test_percentage_deposit_is_taken_on_signed_total(approved):
    assert approved["deposit"]["dueMinor"] == 6_100


def test_second_approval_does_not_change_selection(admin_client, anonymous_client, approved):
    submit_approval(anonymous_client, approved, selectedLineIndexes=[2])

    assert admin_client.get_json(f"/estimates/{approved['id']}") == approved


def test_on_site_signature_covers_quoted_total(admin_client, estimate):
    path, selection = f"/estimates/{estimate['id']}", {"version": 1, "selectedLineIndexes": [2]}
    quote = admin_client.post_json(f"{path}/quote", **selection)

    signed = admin_client.post_json(f"{path}/approve", signerName="Pat", strokes=STROKES, **selection)

    assert signed["signature"]["signedTotalMinor"] == quote["totalMinor"] == 10_550


@pytest.mark.parametrize("index", [0, 3, -1])
def test_selection_of_other_line_is_refused(admin_client, estimate, index):
    response = admin_client.post(
        f"/estimates/{estimate['id']}/quote", json={"version": 1, "selectedLineIndexes": [index]}
    )

    assert get_error(response) == (422, "unknown_optional_line")
