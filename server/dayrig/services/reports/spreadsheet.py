from collections.abc import Iterator
from functools import partial

from dayrig.domain.money import to_major_units
from dayrig.domain.reports.aging import INVOICE_AGE_LABELS
from dayrig.models.business import Business
from dayrig.schemas.report import ReportSummary
from dayrig.services.exports.csv_files import CsvRow


def generate_report_rows(business: Business, summary: ReportSummary) -> Iterator[CsvRow]:
    """Yield one table with a row for each figure, which a spreadsheet can filter and pivot."""
    currency, today = business.currency, business.today
    to_amount = partial(to_major_units, currency=currency)
    dates = (summary.from_date, summary.to_date)
    previous_dates = (summary.previous_from_date, summary.previous_to_date)

    yield "Report", "Detail", "From", "To", f"Amount ({currency})", "Count"
    yield "Revenue, tax included", "Total", *dates, to_amount(summary.revenue_minor), None
    yield "Revenue, tax included", "Period before", *previous_dates, to_amount(summary.previous_revenue_minor), None
    for bucket in summary.revenue_buckets:
        amount = to_amount(bucket.revenue_minor)
        yield f"Revenue by {summary.interval}", None, bucket.from_date, bucket.to_date, amount, None
    for group in summary.outstanding_by_age:
        amount = to_amount(group.balance_minor)
        yield "Outstanding", INVOICE_AGE_LABELS[group.age], today, today, amount, group.invoice_count
    yield "Invoiced", "Total", *dates, to_amount(summary.invoiced_minor), summary.issued_invoice_count
    yield "Invoiced", "Tax", *dates, to_amount(summary.tax_invoiced_minor), None
    yield "Estimates", "Sent", *dates, None, summary.sent_estimate_count
    yield "Estimates", "Approved", *dates, None, summary.approved_estimate_count
    for technician in summary.jobs_by_technician:
        yield "Jobs completed", technician.name, *dates, None, technician.job_count
