from datetime import date, datetime
from itertools import pairwise

from sqlalchemy import func, select
from sqlalchemy.orm import QueryableAttribute, Session

from dayrig.domain.clock import ONE_DAY, get_day_start
from dayrig.domain.reports.periods import Period, ReportInterval, list_bucket_boundaries, measure_period
from dayrig.models.business import Business
from dayrig.models.payment import Payment
from dayrig.schemas.report import RevenueBucket


def sum_payments(
    session: Session, business: Business, time_column: QueryableAttribute[datetime | None], boundaries: list[date]
) -> list[int]:
    """Sum the payments whose `time_column` lies between each pair of consecutive `boundaries`."""
    instants = [get_day_start(day, business.time_zone) for day in boundaries]
    bucket_index = (func.width_bucket(time_column, instants) - 1).label("bucket_index")
    rows = session.execute(
        select(bucket_index, func.sum(Payment.amount_minor))
        .where(Payment.business_id == business.id, time_column >= instants[0], time_column < instants[-1])
        .group_by("bucket_index")
    )
    totals = [0] * (len(boundaries) - 1)
    for index, total_minor in rows:
        totals[index] = int(total_minor)
    return totals


def sum_revenue(session: Session, business: Business, boundaries: list[date]) -> list[int]:
    received = sum_payments(session, business, Payment.created_at, boundaries)
    refunded = sum_payments(session, business, Payment.refunded_at, boundaries)
    return [received_minor - refunded_minor for received_minor, refunded_minor in zip(received, refunded, strict=True)]


def list_revenue_buckets(
    session: Session, business: Business, period: Period, interval: ReportInterval
) -> list[RevenueBucket]:
    boundaries = list_bucket_boundaries(period, interval)
    period_length = measure_period(period)
    revenues = sum_revenue(session, business, boundaries)
    previous_revenues = sum_revenue(session, business, [day - period_length for day in boundaries])
    return [
        RevenueBucket(
            from_date=start_date,
            to_date=end_date - ONE_DAY,
            revenue_minor=revenues[index],
            previous_revenue_minor=previous_revenues[index],
        )
        for index, (start_date, end_date) in enumerate(pairwise(boundaries))
    ]
