import pytest

from dayrig.domain.permissions import Role
from tests.factories import create_job, create_staff_client
from tests.local_times import to_utc


@pytest.fixture
def technician_id(technician_client):
    return technician_client.get_member_id()


@pytest.fixture
def colleague_client(admin_client):
    return create_staff_client(admin_client, Role.TECHNICIAN, name="Kim Colleague")


@pytest.fixture
def schedule_job(admin_client, technician_id):
    """Return a function that creates a 60-minute job for the technician at a local time."""

    def create_scheduled_job(local_time="2027-03-01 09:00", **fields):
        return create_job(admin_client, **{"assigneeId": technician_id, "start": to_utc(local_time)} | fields)

    return create_scheduled_job


@pytest.fixture
def job(schedule_job):
    return schedule_job()
