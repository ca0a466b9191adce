from functools import partial
from typing import Any
from urllib.parse import urlencode

from babel import dates
from sqlalchemy.orm import Session

from dayrig.domain.formatting import format_money, get_locale
from dayrig.domain.reports.aging import INVOICE_AGE_LABELS
from dayrig.domain.reports.periods import ReportPreset
from dayrig.models.member import Member
from dayrig.schemas.report import ReportPageQuery
from dayrig.services.reports.chart import build_chart_axes
from dayrig.services.reports.outstanding import list_outstanding_invoices
from dayrig.services.reports.summary import build_summary


def build_query_string(query: ReportPageQuery, **changes: object) -> str:
    """Encode `query` with `changes`. The invoice list returns to its first page unless `changes` has a `cursor`."""
    changed_query = query.model_copy(update={"cursor": None, **changes})
    return urlencode(changed_query.model_dump(by_alias=True, exclude_defaults=True))


def build_page_context(session: Session, member: Member, query: ReportPageQuery) -> dict[str, Any]:
    """Return the variables of the templates in `pages/reports/`."""
    business = member.business
    summary = build_summary(session, member, query)
    return {
        "member": member,
        "query": query,
        "summary": summary,
        "axes": build_chart_axes(business, summary),
        "invoices": list_outstanding_invoices(session, member, query),
        "presets": list(ReportPreset),
        "age_labels": INVOICE_AGE_LABELS,
        "build_query_string": partial(build_query_string, query),
        "format_amount": partial(format_money, currency=business.currency, country=business.country),
        "format_period": partial(dates.format_interval, skeleton="yMMMd", locale=get_locale(business.country)),
    }
