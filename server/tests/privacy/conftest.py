import pytest


@pytest.fixture
def booking_url(admin_client):
    return admin_client.get_json("/booking-link")["url"]
