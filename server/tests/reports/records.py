"""Hypothesis strategies for the rows that the reports read."""

from datetime import UTC, date, datetime, timedelta

from hypothesis import strategies as st

from dayrig.domain.estimate_status import EstimateStatus
from dayrig.domain.invoice_status import InvoiceStatus
from dayrig.domain.job_status import JobStatus
from dayrig.domain.limits import MAX_AMOUNT_MINOR
from dayrig.domain.payments import PaymentMethod, PaymentStatus
from dayrig.models.estimate import Estimate
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.payment import Payment
from dayrig.services.invoices.lifecycle import update_status

# The 70 days from here include daylight saving changes in both hemispheres.
FIRST_INSTANT = datetime(2026, 2, 1, tzinfo=UTC)
NOW = FIRST_INSTANT + timedelta(days=70)

time_zones = st.sampled_from(["UTC", "America/Los_Angeles", "America/Santiago", "Asia/Kolkata", "Pacific/Auckland"])
dates = st.dates(FIRST_INSTANT.date(), NOW.date())
periods = st.lists(dates, min_size=2, max_size=2).map(sorted) | st.just([date(2026, 3, 1), date(2026, 3, 31)])
instants = st.integers(0, 70 * 48).map(lambda half_hours: FIRST_INSTANT + timedelta(minutes=30 * half_hours))
amounts = st.integers(1, 1000) | st.integers(1, MAX_AMOUNT_MINOR)


@st.composite
def draw_payment(draw):
    created_at, later_instant = sorted([draw(instants), draw(instants)])
    is_refunded = draw(st.booleans())
    return Payment(
        amount_minor=draw(amounts),
        method=PaymentMethod.CASH,
        created_at=created_at,
        refunded_at=later_instant if is_refunded else None,
        status=PaymentStatus.REFUNDED if is_refunded else PaymentStatus.SUCCEEDED,
    )


@st.composite
def draw_invoice(draw):
    invoice = Invoice(
        status=InvoiceStatus.DRAFT,
        total_minor=draw(amounts),
        tax_minor=draw(amounts),
        due_date=NOW.date() - timedelta(days=30 * draw(st.integers(0, 3)) + draw(st.integers(-2, 2))),
        issued_at=draw(st.none() | instants),
        voided_at=draw(st.sampled_from([None, None, NOW])),
        payments=draw(st.lists(draw_payment(), max_size=3)),
    )
    update_status(invoice)
    return invoice


@st.composite
def draw_estimate(draw, author_id):
    sent_at = draw(st.none() | instants)
    status = draw(st.sampled_from(EstimateStatus)) if sent_at else EstimateStatus.DRAFT
    return Estimate(author_id=author_id, sent_at=sent_at, status=status, valid_until=NOW.date())


@st.composite
def draw_job(draw, assignee_ids):
    completed_at = draw(st.none() | instants)
    status = JobStatus.COMPLETED if completed_at else JobStatus.SCHEDULED
    return Job(title="Job", assignee_id=draw(st.sampled_from(assignee_ids)), completed_at=completed_at, status=status)


def insert_records(session, business, customer_id, records):
    for number, record in enumerate(records):
        record.business_id, record.customer_id = business.id, customer_id
        record.currency, record.tax_rate_pct = business.currency, business.tax_rate_pct
        if not isinstance(record, Job):
            record.number = number
        for payment in record.payments if isinstance(record, Invoice) else []:
            payment.business_id = business.id
    session.add_all(records)
    session.flush()
