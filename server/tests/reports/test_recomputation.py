"""Checks each SQL aggregate against a plain recomputation from the same rows."""

from collections import Counter
from datetime import timedelta
from itertools import pairwise
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
import time_machine
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dayrig.domain.reports.periods import ReportInterval
from dayrig.models.member import Member
from dayrig.schemas.report import ReportQuery
from dayrig.services.reports.summary import build_summary
from tests.factories import create_customer
from tests.reports.records import NOW, draw_estimate, draw_invoice, draw_job, insert_records, periods, time_zones

# Examples can share a fixture, because each one's rows are rolled back.
RECOMPUTATION_SETTINGS = settings(
    max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
)
invoice_lists = st.lists(draw_invoice(), max_size=8)


@pytest.fixture
def summarize_records(admin_client, session_factory):
    member_id, customer_id = UUID(admin_client.get_member_id()), UUID(create_customer(admin_client)["id"])

    def build_summary_of_records(records, time_zone, period, interval=None):
        with session_factory() as session, time_machine.travel(NOW.timestamp()):
            member = session.get_one(Member, member_id)
            member.business.time_zone = time_zone
            insert_records(session, member.business, customer_id, records)
            return build_summary(
                session, member, ReportQuery(from_date=period[0], to_date=period[1], interval=interval)
            )

    return build_summary_of_records


def is_within(instant, time_zone, from_date, to_date):
    return instant is not None and from_date <= instant.astimezone(ZoneInfo(time_zone)).date() <= to_date


def recompute_revenue(invoices, time_zone, from_date, to_date):
    revenue_minor = 0
    for payment in (payment for invoice in invoices for payment in invoice.payments):
        if is_within(payment.created_at, time_zone, from_date, to_date):
            revenue_minor += payment.amount_minor
        if is_within(payment.refunded_at, time_zone, from_date, to_date):
            revenue_minor -= payment.amount_minor
    return revenue_minor


def get_age(overdue_days):
    ages = {0: "not_due", 30: "days_1_to_30", 60: "days_31_to_60", 90: "days_61_to_90"}
    return next((age for max_days, age in ages.items() if overdue_days <= max_days), "over_90_days")


@RECOMPUTATION_SETTINGS
@given(invoice_lists, time_zones, periods, st.sampled_from(ReportInterval))
def test_revenue_equals_recomputation(summarize_records, invoices, time_zone, period, interval):
    summary = summarize_records(invoices, time_zone, period, interval)

    previous_period = (summary.previous_from_date, summary.previous_to_date)
    assert summary.revenue_minor == recompute_revenue(invoices, time_zone, *period)
    assert summary.previous_revenue_minor == recompute_revenue(invoices, time_zone, *previous_period)
    for bucket in summary.revenue_buckets:
        assert bucket.revenue_minor == recompute_revenue(invoices, time_zone, bucket.from_date, bucket.to_date)


@RECOMPUTATION_SETTINGS
@given(periods, st.sampled_from(ReportInterval))
def test_buckets_partition_the_range(summarize_records, period, interval):
    buckets = summarize_records([], "UTC", period, interval).revenue_buckets

    assert [buckets[0].from_date, buckets[-1].to_date] == period
    assert all(second.from_date - first.to_date == timedelta(days=1) for first, second in pairwise(buckets))


@RECOMPUTATION_SETTINGS
@given(invoice_lists, time_zones, periods)
def test_outstanding_equals_recomputation(summarize_records, invoices, time_zone, period):
    today = NOW.astimezone(ZoneInfo(time_zone)).date()
    expected_balances = Counter()
    for invoice in invoices:
        if invoice.issued_at and not invoice.voided_at:
            balance_minor = max(invoice.total_minor - invoice.paid_minor, 0)
            expected_balances[get_age((today - invoice.due_date).days)] += balance_minor

    summary = summarize_records(invoices, time_zone, period)

    assert Counter({group.age: group.balance_minor for group in summary.outstanding_by_age}) == expected_balances
    assert summary.outstanding_minor == expected_balances.total()
    assert summary.overdue_minor == expected_balances.total() - expected_balances["not_due"]


@RECOMPUTATION_SETTINGS
@given(invoice_lists, time_zones, periods)
def test_invoiced_amounts_equal_recomputation(summarize_records, invoices, time_zone, period):
    issued = [item for item in invoices if is_within(item.issued_at, time_zone, *period) and not item.voided_at]

    summary = summarize_records(invoices, time_zone, period)

    assert summary.tax_invoiced_minor == sum(invoice.tax_minor for invoice in issued)
    assert summary.invoiced_minor == sum(invoice.total_minor for invoice in issued)


@RECOMPUTATION_SETTINGS
@given(st.data(), time_zones, periods)
def test_approvals_equal_recomputation(admin_client, summarize_records, data, time_zone, period):
    estimates = data.draw(st.lists(draw_estimate(UUID(admin_client.get_member_id())), max_size=12))
    sent = [estimate for estimate in estimates if is_within(estimate.sent_at, time_zone, *period)]

    summary = summarize_records(estimates, time_zone, period)

    assert summary.sent_estimate_count == len(sent)
    assert summary.approved_estimate_count == sum(estimate.status == "approved" for estimate in sent)


@RECOMPUTATION_SETTINGS
@given(st.data(), time_zones, periods)
def test_job_counts_equal_recomputation(admin_client, technician_client, summarize_records, data, time_zone, period):
    assignee_ids = [UUID(client.get_member_id()) for client in (admin_client, technician_client)]
    jobs = data.draw(st.lists(draw_job(assignee_ids), max_size=12))
    expected_counts = Counter(job.assignee_id for job in jobs if is_within(job.completed_at, time_zone, *period))

    summary = summarize_records(jobs, time_zone, period)

    assert {item.member_id: item.job_count for item in summary.jobs_by_technician} == expected_counts
