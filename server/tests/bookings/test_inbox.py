from tests.bookings.factories import create_booking, list_bookings
from tests.factories import create_admin_client, create_customer
from tests.responses import get_error


def test_count_gives_oldest_new_request(admin_client):
    declined, oldest, _ = (create_booking(admin_client) for _ in range(3))
    admin_client.post_json(f"/bookings/{declined['id']}/decline")

    assert admin_client.get_json("/bookings/count") == {"count": 2, "oldestCreatedAt": oldest["createdAt"]}


def test_list_filters_by_status(admin_client):
    declined, _ = (create_booking(admin_client) for _ in range(2))
    admin_client.post_json(f"/bookings/{declined['id']}/decline")

    assert [item["id"] for item in list_bookings(admin_client, "?status=declined")] == [declined["id"]]


def test_detail_says_how_each_customer_matches(admin_client):
    create_customer(admin_client, phone="+12025550162")
    create_customer(admin_client, email="nina@example.com")

    matches = admin_client.get_json(f"/bookings/{create_booking(admin_client)['id']}")["matches"]

    assert [(match["matchesPhone"], match["matchesEmail"]) for match in matches] == [(True, False), (False, True)]


def test_customer_of_another_business_is_no_match(app, admin_client):
    create_customer(create_admin_client(app), phone="+12025550162")

    assert admin_client.get_json(f"/bookings/{create_booking(admin_client)['id']}")["matches"] == []


def test_technician_cannot_open_inbox(technician_client):
    assert get_error(technician_client.get("/bookings")) == (403, "forbidden")
