import pytest

from tests.bookings.factories import create_booking, list_bookings
from tests.concurrency import run_concurrently
from tests.factories import create_customer
from tests.responses import get_error


def post_accept(client, booking, **body):
    return client.post(f"/bookings/{booking['id']}/accept", json=body)


def accept_and_get_job(client, booking, **body):
    return client.get_json(f"/jobs/{post_accept(client, booking, **body).raise_for_status().json()['jobId']}")


@pytest.fixture
def matching_customers(admin_client):
    return create_customer(admin_client, phone="+12025550162"), create_customer(admin_client, email="nina@example.com")


def test_accept_creates_unscheduled_job(dispatcher_client):
    job = accept_and_get_job(dispatcher_client, create_booking(dispatcher_client, preferredDate="2090-03-03"))

    assert (job["status"], job["bookedOnline"], job["preferredDate"]) == ("unscheduled", True, "2090-03-03")


def test_job_takes_title_and_notes_from_request(dispatcher_client):
    job = accept_and_get_job(dispatcher_client, create_booking(dispatcher_client, preferredDate="2090-03-03"))

    assert (job["title"], job["notes"]) == ("No hot water", "No hot water. The heater is old.")


def test_accept_creates_customer_without_match(admin_client):
    customer = accept_and_get_job(admin_client, create_booking(admin_client))["customer"]

    assert (customer["name"], customer["email"]) == ("Nina Patel", "nina@example.com")


def test_national_phone_matches_customer_and_receives_text(admin_client, providers, drain_outbox):
    customer = create_customer(admin_client, phone="+12025550143")
    job = accept_and_get_job(admin_client, create_booking(admin_client, phone="(202) 555-0143"))
    admin_client.put_json(f"/jobs/{job['id']}/slot", assigneeId=admin_client.get_member_id(), start="2090-03-03T15:00Z")

    admin_client.post_json(f"/jobs/{job['id']}/on-my-way")
    drain_outbox()

    assert job["customerId"] == customer["id"]
    assert [message.to for message in providers.sms_sender.messages] == ["+12025550143"]


def test_email_match_keeps_customer_and_uses_new_address(admin_client):
    create_customer(admin_client, name="Customer A", phone="+12025550143", email="home@example.com")

    job = accept_and_get_job(admin_client, create_booking(admin_client, name="Customer B", email="Home@Example.com"))

    assert (job["customer"]["name"], job["customer"]["phone"]) == ("Customer A", "+12025550143")
    assert job["address"]["line"] == "205 Willow Avenue"


def test_known_address_is_reused(admin_client):
    customer = create_customer(admin_client, email="nina@example.com", addresses=[{"line": "205 willow avenue."}])

    assert accept_and_get_job(admin_client, create_booking(admin_client))["addressId"] == customer["addresses"][0]["id"]


@pytest.mark.usefixtures("matching_customers")
def test_two_matches_need_a_choice(admin_client):
    response = post_accept(admin_client, create_booking(admin_client))

    assert get_error(response) == (409, "booking_customer_ambiguous")
    assert list_bookings(admin_client)[0]["status"] == "new"


def test_chosen_customer_gets_the_job(admin_client, matching_customers):
    chosen_id = matching_customers[1]["id"]

    job = accept_and_get_job(admin_client, create_booking(admin_client), customerId=chosen_id)

    assert job["customerId"] == chosen_id


@pytest.mark.usefixtures("matching_customers")
def test_new_customer_can_be_chosen_despite_matches(admin_client):
    job = accept_and_get_job(admin_client, create_booking(admin_client), createCustomer=True)

    assert job["customer"]["name"] == "Nina Patel"


def test_declined_request_cannot_be_accepted(admin_client):
    booking = create_booking(admin_client)
    admin_client.post_json(f"/bookings/{booking['id']}/decline")

    assert get_error(post_accept(admin_client, booking)) == (409, "booking_answered")


def test_concurrent_accepts_create_one_job(admin_client):
    booking = create_booking(admin_client)

    responses = run_concurrently(*[lambda: post_accept(admin_client, booking)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(admin_client.get_json("/jobs")["items"]) == 1


def test_concurrent_accepts_for_one_person_create_one_customer(admin_client):
    first, second = create_booking(admin_client), create_booking(admin_client)

    run_concurrently(lambda: post_accept(admin_client, first), lambda: post_accept(admin_client, second))

    assert len(admin_client.get_json("/customers")["items"]) == 1
