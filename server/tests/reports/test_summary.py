from datetime import timedelta

import pytest
import time_machine

from dayrig.domain.clock import get_local_today
from tests.exports.downloads import download_csv
from tests.factories import (
    BUSINESS_PROFILE,
    build_update,
    create_approved_estimate,
    create_sent_estimate,
    create_sent_invoice,
    record_cash_payment,
)


def get_summary(client, **parameters):
    return client.get("/reports/summary", params=parameters).raise_for_status().json()


def list_revenues(summary):
    return [bucket["revenueMinor"] for bucket in summary["revenueBuckets"]]


def create_payment(client, instant, amount_minor):
    with time_machine.travel(instant):
        return record_cash_payment(client, create_sent_invoice(client), amount_minor)["payments"][0]


def create_overdue_invoice(client, overdue_days):
    due_date = get_local_today(BUSINESS_PROFILE["timeZone"]) - timedelta(days=overdue_days)
    return create_sent_invoice(client, dueDate=str(due_date))


def test_payment_counts_on_its_day_in_business_time_zone(admin_client):
    create_payment(admin_client, "2026-03-02T04:30:00+00:00", 4_000)

    assert list_revenues(get_summary(admin_client, fromDate="2026-03-01", toDate="2026-03-02")) == [4_000, 0]


def test_refund_counts_on_its_own_date(admin_client):
    payment = create_payment(admin_client, "2026-03-10T15:00:00+00:00", 4_000)
    with time_machine.travel("2026-04-02T15:00:00+00:00"):
        admin_client.post_json(f"/payments/{payment['id']}/refund")

    summary = get_summary(admin_client, fromDate="2026-03-01", toDate="2026-04-30", interval="month")

    assert list_revenues(summary) == [4_000, -4_000]


def test_revenue_is_compared_with_period_before(admin_client):
    create_payment(admin_client, "2026-02-10T15:00:00+00:00", 8_000)
    create_payment(admin_client, "2026-03-10T15:00:00+00:00", 6_000)

    summary = get_summary(admin_client, fromDate="2026-03-01", toDate="2026-03-31")

    assert (summary["previousRevenueMinor"], summary["revenueChangePct"]) == (8_000, -25)


def test_weeks_start_on_monday(admin_client):
    buckets = get_summary(admin_client, fromDate="2026-03-04", toDate="2026-03-17", interval="week")["revenueBuckets"]

    assert [bucket["fromDate"] for bucket in buckets] == ["2026-03-04", "2026-03-09", "2026-03-16"]


def test_long_range_gets_a_longer_interval(admin_client):
    assert get_summary(admin_client, fromDate="1970-01-01", toDate="2200-01-01", interval="day")["interval"] == "year"


def test_new_business_has_no_percentages(admin_client):
    summary = get_summary(admin_client)

    assert (summary["approvalRatePct"], summary["revenueChangePct"]) == (None, None)


def test_revision_chain_counts_once_in_approval_rate(admin_client):
    approved = create_approved_estimate(admin_client)
    revision = admin_client.put_json(f"/estimates/{approved['id']}", **build_update(approved, total_minor=20_000))
    admin_client.post_json(f"/estimates/{revision['id']}/send", channel="email")
    create_sent_estimate(admin_client)

    summary = get_summary(admin_client)

    assert (summary["sentEstimateCount"], summary["approvalRatePct"]) == (2, 50)


def test_age_lists_its_invoices(admin_client):
    for overdue_days in (0, 1, 30, 31):
        create_overdue_invoice(admin_client, overdue_days)

    invoices = admin_client.get_json("/reports/outstanding-invoices?age=days_1_to_30")["items"]

    assert [invoice["overdueDays"] for invoice in invoices] == [30, 1]


def test_csv_gives_revenue_in_major_units(admin_client):
    record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=4_050)

    assert download_csv(admin_client, "/reports/summary.csv")[0]["Amount (USD)"] == "40.50"


@pytest.mark.parametrize("query", ["fromDate=2026-03-02&toDate=2026-03-01", "fromDate=2026-03-02", "preset=never"])
def test_invalid_range_is_refused(admin_client, query):
    assert admin_client.get(f"/reports/summary?{query}").status_code == 422


def test_dispatcher_cannot_view_reports(dispatcher_client):
    assert dispatcher_client.get("/reports/summary").status_code == 403
