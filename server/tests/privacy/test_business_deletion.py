from datetime import timedelta

import time_machine

from dev.api_client import sign_in
from dev.demo.logins import DEMO_PASSWORD, OWNER
from dev.demo.seed import seed_demo_business
from tests.bookings.factories import get_booking_url
from tests.database_search import dump_tables, list_tables_containing
from tests.factories import PASSWORD, create_approved_estimate, create_sent_invoice, upload_logo
from tests.responses import get_error


def delete_business(client, password=PASSWORD):
    return client.post("/business/delete", json={"password": password})


def test_deletion_needs_password(admin_client):
    assert get_error(delete_business(admin_client, "wrong password")) == (422, "incorrect_password")


def test_dispatcher_cannot_delete_business(dispatcher_client):
    assert delete_business(dispatcher_client).status_code == 403


def test_deletion_ends_staff_sessions(admin_client, technician_client):
    delete_business(admin_client)

    assert technician_client.get("/me").status_code == 401


def test_deletion_stops_sign_in(admin_client, anonymous_client):
    credentials = {"email": admin_client.get_json("/me")["user"]["email"], "password": PASSWORD}

    delete_business(admin_client)

    assert get_error(anonymous_client.post("/auth/sign-in", json=credentials)) == (403, "business_deleted")


def test_deletion_stops_public_links(admin_client, anonymous_client):
    urls = [create_sent_invoice(admin_client)["publicUrl"], create_approved_estimate(admin_client)["publicUrl"]]

    delete_business(admin_client)

    assert [anonymous_client.get(url).status_code for url in urls] == [404, 404]


def test_deletion_stops_booking(admin_client, anonymous_client):
    booking_url = get_booking_url(admin_client)

    delete_business(admin_client)

    assert anonymous_client.get(booking_url).status_code == 404


def test_deletion_stops_queued_messages(admin_client, providers, drain_outbox):
    create_sent_invoice(admin_client)

    delete_business(admin_client)
    drain_outbox()

    assert providers.email_sender.messages == []


def test_business_is_kept_until_day_30(admin_client, session_factory, run_scan):
    delete_business(admin_client)

    with time_machine.travel(timedelta(days=29, hours=23)):
        run_scan("deleted_businesses")

    assert "businesses" in list_tables_containing(session_factory, "Example Plumbing")


def test_purge_leaves_exactly_the_rows_and_files_of_other_businesses(
    app, admin_client, settings, session_factory, run_scan
):
    def take_snapshot():
        with time_machine.travel(timedelta(days=30, minutes=1)):
            run_scan("deleted_businesses")
            run_scan("expired_records")
        return dump_tables(session_factory), set(settings.storage_directory.rglob("*"))

    create_approved_estimate(admin_client)
    upload_logo(admin_client)
    expected = take_snapshot()
    seed_demo_business(app)

    delete_business(sign_in(app, OWNER.email, DEMO_PASSWORD), DEMO_PASSWORD)

    assert take_snapshot() == expected
