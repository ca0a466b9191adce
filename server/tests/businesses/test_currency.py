from datetime import timedelta

import time_machine

from dayrig.domain.clock import get_utc_now
from tests.factories import BUSINESS_PROFILE, create_job


def test_currency_change_keeps_face_value_of_future_occurrences(admin_client, run_scan):
    create_job(admin_client, total_minor=12_000, start=get_utc_now().isoformat(), recurrence={"frequency": "weekly"})

    admin_client.put_json("/business", **BUSINESS_PROFILE | {"currency": "JPY"})
    with time_machine.travel(timedelta(days=30)):
        run_scan("recurring_jobs")

    assert {job["totalMinor"] for job in admin_client.get_json("/jobs")["items"]} == {120}
