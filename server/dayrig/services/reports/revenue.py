from datetime import date, datetime
from itertools import pairwise

from sqlalchemy import ARRAY, DateTime, Select, bindparam, func, select, union_all
from sqlalchemy.orm import QueryableAttribute, Session

from dayrig.domain.clock import ONE_DAY, get_day_start
from dayrig.domain.reports.periods import Period, ReportInterval, list_bucket_boundaries, measure_period
from dayrig.models.business import Business
from dayrig.models.payment import Payment
from dayrig.schemas.report import RevenueBucket
from dayrig.services.reports.ranges import BUSINESS_ID, is_within_range


def select_bucket_totals(time_column: QueryableAttribute[datetime | None], sign: int) -> Select[int, int]:
    bucket_index = func.width_bucket(time_column, bindparam("instants", type_=ARRAY(DateTime(timezone=True)))) - 1
    return (
        select(bucket_index.label("bucket_index"), sign * func.sum(Payment.amount_minor))
        .where(Payment.business_id == BUSINESS_ID, is_within_range(time_column))
        .group_by("bucket_index")
    )


REVENUE_STATEMENT = union_all(
    select_bucket_totals(Payment.created_at, 1), select_bucket_totals(Payment.refunded_at, -1)
)


def sum_revenue(session: Session, business: Business, boundaries: list[date]) -> list[int]:
    """Sum payments minus refunds between each pair of consecutive `boundaries`."""
    instants = [get_day_start(day, business.time_zone) for day in boundaries]
    parameters = {"business_id": business.id, "instants": instants, "start": instants[0], "end": instants[-1]}
    totals = [0] * (len(boundaries) - 1)
    for index, total_minor in session.execute(REVENUE_STATEMENT, parameters):
        totals[index] += int(total_minor)
    return totals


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
