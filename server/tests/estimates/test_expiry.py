from datetime import datetime

import pytest
import time_machine

from tests.factories import build_update, create_admin_client, create_sent_estimate, submit_approval

LAST_LOCAL_HALF_HOUR = datetime.fromisoformat("2027-03-11T07:30Z")
LOCAL_MIDNIGHT = datetime.fromisoformat("2027-03-11T08:00Z")


@pytest.fixture
def clock():
    with time_machine.travel(datetime.fromisoformat("2027-03-01T12:00Z")) as traveller:
        yield traveller


@pytest.fixture
def client(app, clock):
    return create_admin_client(app, timeZone="America/Los_Angeles")


@pytest.fixture
def estimate(client):
    return create_sent_estimate(client, validUntil="2027-03-10")


@pytest.mark.parametrize(("instant", "expected"), [(LAST_LOCAL_HALF_HOUR, "approved"), (LOCAL_MIDNIGHT, "expired")])
def test_approval_is_possible_until_local_midnight(client, clock, estimate, instant, expected):
    clock.move_to(instant)

    submit_approval(client, estimate)

    assert client.get_json(f"/estimates/{estimate['id']}")["status"] == expected


def test_approved_estimate_does_not_expire(client, clock, estimate):
    submit_approval(client, estimate)

    clock.move_to(LOCAL_MIDNIGHT)

    assert client.get_json("/estimates")["items"][0]["status"] == "approved"


def test_declined_estimate_does_not_expire(client, clock, estimate):
    client.post(f"{estimate['publicUrl']}/decline")

    clock.move_to(LOCAL_MIDNIGHT)

    assert client.get_json("/estimates")["items"][0]["status"] == "declined"


def test_extending_valid_until_reopens_estimate(client, clock, estimate):
    clock.move_to(LOCAL_MIDNIGHT)

    updated = client.put_json(f"/estimates/{estimate['id']}", **build_update(estimate, validUntil="2027-04-01"))

    assert updated["status"] == "sent"
