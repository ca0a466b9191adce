from datetime import datetime
from zoneinfo import ZoneInfo

import pytest


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """Takes a time in America/New_York. Every test starts at noon on 2027-11-01, in daylight saving time."""

    def move_to_local_time(text):
        time_machine.move_to(datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("America/New_York")).timestamp())

    move_to_local_time("2027-11-01 12:00")
    return move_to_local_time


@pytest.fixture
def run_worker_at(set_clock, run_scan, drain_outbox):
    def run_scans_and_outbox(local_time):
        set_clock(local_time)
        run_scan("job_reminders")
        run_scan("follow_ups")
        drain_outbox()

    return run_scans_and_outbox


@pytest.fixture
def texts(providers):
    return providers.sms_sender.messages
