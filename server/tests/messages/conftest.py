import pytest


@pytest.fixture(autouse=True)
def start_before_clock_change(set_clock):
    """Daylight saving time ends on 2027-11-07."""
    set_clock("2027-11-01 12:00")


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
