import pytest

from tests.factories import create_admin_client
from tests.responses import get_error, list_error_fields


def test_qr_code_holds_the_url(admin_client):
    link = admin_client.get_json("/booking-link")

    assert link["qrCode"]["text"] == link["url"]


def test_snippet_holds_the_url(admin_client):
    link = admin_client.get_json("/booking-link")

    assert link["embedSnippet"].startswith(f'<iframe src="{link["url"]}"')


def test_snippet_escapes_business_name(app):
    link = create_admin_client(app, name='"><script>').get_json("/booking-link")

    assert "<script>" not in link["embedSnippet"]


def test_changed_slug_serves_the_form(admin_client, anonymous_client):
    admin_client.put_json("/booking-link", slug="Best-Plumber")

    assert anonymous_client.get("http://testserver/book/best-plumber").status_code == 200


def test_slug_of_another_business_is_refused(app, admin_client):
    create_admin_client(app).put_json("/booking-link", slug="plumber")

    assert get_error(admin_client.put("/booking-link", json={"slug": "plumber"})) == (409, "booking_slug_taken")


@pytest.mark.parametrize("slug", ["ab", "two words", "a/b", "-edge", "line\n", "x" * 61])
def test_malformed_slug_is_refused(admin_client, slug):
    assert list_error_fields(admin_client.put("/booking-link", json={"slug": slug})) == ["slug"]


def test_dispatcher_cannot_change_slug(dispatcher_client):
    assert dispatcher_client.put("/booking-link", json={"slug": "plumber"}).status_code == 403
