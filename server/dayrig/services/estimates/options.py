"""The customer's choice among an estimate's optional lines."""

from collections.abc import Collection
from dataclasses import asdict

from dayrig.domain.errors.documents import UnknownOptionalLineError
from dayrig.domain.totals import calculate_deposit
from dayrig.models.estimate import Estimate
from dayrig.models.line_item import LineItem
from dayrig.schemas.estimate import EstimateQuote, SelectionInput
from dayrig.services.documents import check_version
from dayrig.services.pricing import calculate_record_totals, update_totals


def check_selection(estimate: Estimate, selection: SelectionInput) -> None:
    check_version(estimate, selection.version)
    optional_indexes = {line.position for line in estimate.line_items if line.optional}
    if not optional_indexes.issuperset(selection.selected_line_indexes):
        raise UnknownOptionalLineError(estimate_id=estimate.id)


def is_selected(line: LineItem, selected_line_indexes: Collection[int]) -> bool:
    return line.optional and line.position in selected_line_indexes


def build_quote(estimate: Estimate, selected_line_indexes: Collection[int]) -> EstimateQuote:
    """Price `estimate` with the optional lines at `selected_line_indexes`, without changing it."""
    lines = [line for line in estimate.line_items if not line.optional or is_selected(line, selected_line_indexes)]
    totals = calculate_record_totals(estimate, lines)
    return EstimateQuote(
        selected_line_indexes=[line.position for line in lines if line.optional],
        deposit_minor=calculate_deposit(totals.total_minor, estimate.deposit_minor, estimate.deposit_pct),
        **asdict(totals),
    )


def quote_selection(estimate: Estimate, selection: SelectionInput) -> EstimateQuote:
    check_selection(estimate, selection)
    return build_quote(estimate, selection.selected_line_indexes)


def apply_selection(estimate: Estimate, selected_line_indexes: Collection[int]) -> None:
    for line in estimate.line_items:
        line.selected = is_selected(line, selected_line_indexes)
    update_totals(estimate)
