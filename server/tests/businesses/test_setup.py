import pytest

from tests.concurrency import run_concurrently
from tests.factories import (
    BUSINESS_PROFILE,
    create_admin_client,
    create_estimate,
    create_sent_estimate,
    create_user_client,
)
from tests.responses import get_error, list_error_fields


@pytest.mark.parametrize("path", ["/jobs", "/customers"])
def test_new_business_starts_empty(admin_client, path):
    assert admin_client.get_json(path) == {"items": [], "nextCursor": None}


def test_member_routes_need_business(app):
    assert get_error(create_user_client(app).get("/customers")) == (403, "business_required")


def test_concurrent_setups_create_one_business(app):
    client = create_user_client(app)

    responses = run_concurrently(*[lambda: client.post("/business", json=BUSINESS_PROFILE)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("currency", "XYZ"),
        ("country", "USA"),
        ("timeZone", "Mars/Olympus"),
        ("taxRatePct", "8.2555"),
        ("brandColor", "red;}"),
        ("phone", "12"),
        ("enRouteTemplate", "Hi {custmer}"),
    ],
)
def test_setup_names_invalid_field(app, field, value):
    response = create_user_client(app).post("/business", json=BUSINESS_PROFILE | {field: value})

    assert list_error_fields(response) == [field]


def test_setup_stores_starter_catalog(app):
    client = create_admin_client(app, catalogItems=[{"name": "Drain clearing", "unitPriceMinor": 18_500}])

    assert [item["name"] for item in client.get_json("/catalog-items")["items"]] == ["Drain clearing"]


def test_setup_stores_text_template(app):
    client = create_admin_client(app, enRouteTemplate="Coming, {customer}!")

    assert client.get_json("/me")["business"]["enRouteTemplate"] == "Coming, {customer}!"


def test_setup_options_offer_ten_trades(app):
    assert len(create_user_client(app).get_json("/setup-options")["trades"]) == 10


def test_currency_is_locked_once_document_is_sent(admin_client):
    create_sent_estimate(admin_client)

    response = admin_client.put("/business", json=BUSINESS_PROFILE | {"currency": "EUR"})

    assert get_error(response) == (409, "currency_locked")


def test_currency_change_keeps_face_value_of_drafts(admin_client):
    draft = create_estimate(admin_client, total_minor=12_000)

    admin_client.put_json("/business", **BUSINESS_PROFILE | {"currency": "JPY"})

    draft = admin_client.get_json(f"/estimates/{draft['id']}")
    assert (draft["currency"], draft["totalMinor"]) == ("JPY", 120)


def test_setup_replaces_booking_slug_that_is_taken(app, monkeypatch):
    suffixes = iter(["aaaaaa", "aaaaaa", "bbbbbb"])
    monkeypatch.setattr("secrets.token_hex", lambda byte_count: next(suffixes))
    create_admin_client(app)

    client = create_admin_client(app)

    assert client.get_json("/me")["business"]["bookingSlug"] == "example-plumbing-bbbbbb"
