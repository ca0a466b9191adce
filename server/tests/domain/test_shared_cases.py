"""The app's Jest suite runs the same cases against its own implementation."""

import json
from decimal import Decimal
from pathlib import Path

import pytest

from dayrig.domain.job_status import JobStatus, can_transition_job
from dayrig.domain.totals import PricedLine, Totals, calculate_totals

CASES = json.loads((Path(__file__).parents[3] / "test-cases/domain.json").read_text())


@pytest.mark.parametrize("case", CASES["totals"], ids=lambda case: case["name"])
def test_totals_match_case(case):
    lines = [PricedLine(Decimal(qty), price, taxable) for qty, price, taxable in case["lines"]]
    expected = case["expected"]

    totals = calculate_totals(lines, case["discountMinor"], Decimal(case["taxRatePct"]))

    assert totals == Totals(expected["subtotalMinor"], expected["taxMinor"], expected["totalMinor"])


@pytest.mark.parametrize("from_status", JobStatus)
def test_job_transitions_match_case(from_status):
    allowed_statuses = [status for status in JobStatus if can_transition_job(from_status, status)]

    assert allowed_statuses == CASES["jobTransitions"][from_status]
