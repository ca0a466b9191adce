from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient

from dayrig.app import create_app
from tests.bookings.factories import BOOKING_FORM, get_booking_url, list_bookings, submit_booking
from tests.concurrency import run_concurrently
from tests.factories import create_sent_estimate, create_sent_invoice, record_cash_payment, upload_logo


def exhaust_rate_limit(client):
    for _ in range(5):
        submit_booking(client).raise_for_status()


def test_request_appears_as_new_in_inbox(admin_client, anonymous_client):
    anonymous_client.post(get_booking_url(admin_client), data=BOOKING_FORM)

    assert [(item["name"], item["phone"], item["status"]) for item in list_bookings(admin_client)] == [
        ("Nina Patel", "+12025550162", "new")
    ]


def test_request_redirects_to_confirmation(admin_client):
    response = submit_booking(admin_client)

    assert response.history[0].status_code == 303
    assert "<h1>Request sent</h1>" in response.text


def test_filled_honeypot_is_confirmed_but_not_stored(admin_client):
    response = submit_booking(admin_client, website="https://example.com")

    assert "Request sent" in response.text
    assert list_bookings(admin_client) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "\x1f"),
        ("name", "a\x00b"),
        ("phone", "555"),
        ("email", "nina@"),
        ("address", ""),
        ("serviceText", "x" * 4001),
        ("preferredDate", "2020-01-01"),
        ("preferredDate", "soon"),
    ],
    ids=lambda value: ascii(value[:15]),
)
def test_invalid_value_is_marked_beside_its_field(admin_client, field, value):
    response = submit_booking(admin_client, **{field: value})

    assert response.status_code == 422
    assert f'id="{field}-error"' in response.text


def test_error_keeps_typed_values_as_text(admin_client):
    page = submit_booking(admin_client, phone="555", serviceText="</textarea><b>Leak").text

    assert 'value="205 Willow Avenue"' in page
    assert "&lt;/textarea&gt;&lt;b&gt;Leak</textarea>" in page


def test_sixth_request_in_an_hour_is_refused_and_kept(admin_client):
    exhaust_rate_limit(admin_client)

    response = submit_booking(admin_client)

    assert response.status_code == 429
    assert 'value="Nina Patel"' in response.text


def test_invalid_requests_do_not_count_towards_limit(admin_client):
    for _ in range(5):
        submit_booking(admin_client, phone="555")

    assert submit_booking(admin_client).status_code == 200


def test_limit_ends_after_an_hour(admin_client):
    exhaust_rate_limit(admin_client)

    with time_machine.travel(timedelta(minutes=61)):
        assert submit_booking(admin_client).status_code == 200


def test_limit_holds_under_concurrent_requests(admin_client):
    run_concurrently(*[lambda: submit_booking(admin_client)] * 8)

    assert len(list_bookings(admin_client)) == 5


@pytest.mark.parametrize(("host", "expected_status"), [("testclient", 429), ("another-client", 200)])
def test_limit_is_counted_by_address_across_app_instances(admin_client, settings, providers, host, expected_status):
    exhaust_rate_limit(admin_client)
    other_instance_client = TestClient(create_app(settings, providers), client=(host, 50000))

    response = other_instance_client.post(get_booking_url(admin_client), data=BOOKING_FORM)

    assert response.status_code == expected_status


@pytest.mark.parametrize("suffix", ["", "/sent"])
def test_booking_pages_may_be_framed(admin_client, suffix):
    response = admin_client.get(get_booking_url(admin_client) + suffix)

    assert "frame-ancestors *" in response.headers["Content-Security-Policy"]


def test_form_has_link_preview_tags(admin_client):
    logo_url = upload_logo(admin_client)

    page = admin_client.get(get_booking_url(admin_client)).text

    assert '<meta property="og:title" content="Book Example Plumbing">' in page
    assert f'<meta property="og:image" content="http://testserver{logo_url}">' in page


def test_unknown_slug_is_not_found(anonymous_client):
    assert anonymous_client.get("http://testserver/book/nobody").status_code == 404


def test_document_pages_link_to_form(admin_client):
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=100)
    urls = [create_sent_estimate(admin_client)["publicUrl"], invoice["publicUrl"], invoice["payments"][0]["receiptUrl"]]
    expected_link = f'href="/book/{admin_client.get_json("/booking-link")["slug"]}">Request more work'

    assert [url for url in urls if expected_link not in admin_client.get(url).text] == []
