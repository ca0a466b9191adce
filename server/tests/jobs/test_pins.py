import pytest

from tests.factories import create_customer
from tests.jobs.support import get_job
from tests.responses import list_error_fields

PIN = {"lat": 42.1015, "lng": -72.5898}


def set_pin(client, address_id, **fields):
    return client.put(f"/addresses/{address_id}/pin", json=PIN | fields)


def test_technician_sets_the_pin_of_their_job(technician_client, job):
    set_pin(technician_client, job["addressId"])

    assert get_job(technician_client, job)["address"] == job["address"] | PIN


def test_technician_cannot_pin_another_address_of_the_customer(admin_client, technician_client, schedule_job):
    customer = create_customer(admin_client, addresses=[{"line": "1 First Street"}, {"line": "2 Second Street"}])
    schedule_job(customerId=customer["id"])

    assert set_pin(technician_client, customer["addresses"][1]["id"]).status_code == 404


@pytest.mark.parametrize(("field", "value"), [("lat", 90.1), ("lng", -180.1), ("lat", "NaN")])
def test_invalid_coordinate_names_its_field(admin_client, job, field, value):
    assert list_error_fields(set_pin(admin_client, job["addressId"], **{field: value})) == [field]


def test_pin_can_be_removed(admin_client, job):
    set_pin(admin_client, job["addressId"])

    assert admin_client.delete(f"/addresses/{job['addressId']}/pin").json()["lat"] is None


@pytest.mark.parametrize(("line", "expected_lat"), [("418 MAPLE STREET.", PIN["lat"]), ("7 Mill Road", None)])
def test_pin_is_cleared_when_the_address_changes(admin_client, job, line, expected_lat):
    set_pin(admin_client, job["addressId"])

    customer = admin_client.put_json(
        f"/customers/{job['customerId']}", name="Pat", addresses=[{"id": job["addressId"], "line": line}]
    )

    assert customer["addresses"][0]["lat"] == expected_lat
