import re

import pytest

from tests.concurrency import run_concurrently
from tests.factories import (
    build_line,
    build_update,
    create_approved_estimate,
    create_estimate,
    create_sent_estimate,
    submit_approval,
)


@pytest.fixture
def estimate(admin_client):
    return create_sent_estimate(admin_client)


def get_status(client, estimate):
    return client.get_json(f"/estimates/{estimate['id']}")["status"]


def test_signed_approval_approves_estimate(admin_client, anonymous_client, estimate):
    submit_approval(anonymous_client, estimate)

    assert get_status(admin_client, estimate) == "approved"


def test_signed_approval_creates_unscheduled_job(admin_client, anonymous_client, estimate):
    submit_approval(anonymous_client, estimate)

    assert [job["status"] for job in admin_client.get_json("/jobs")["items"]] == ["unscheduled"]


def test_job_copies_discount_and_tax_rate(admin_client):
    estimate = create_approved_estimate(
        admin_client, lineItems=[build_line(4_500, "3", taxable=True)], discountMinor=6_000, taxRatePct="21"
    )

    job = admin_client.get_json(f"/jobs/{estimate['jobId']}")

    assert (job["discountMinor"], job["taxRatePct"], job["totalMinor"]) == (6_000, "21", 9_075)


def test_signature_stores_signed_version_and_total(admin_client):
    signature = create_approved_estimate(admin_client)["signature"]

    assert (signature["signedVersion"], signature["signedTotalMinor"]) == (1, 10_000)


def test_concurrent_approvals_create_one_job(admin_client, anonymous_client, estimate):
    run_concurrently(*[lambda: submit_approval(anonymous_client, estimate)] * 4)

    assert len(admin_client.get_json("/jobs")["items"]) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"signerName": " "},
        {"strokes": "[]"},
        {"strokes": "[[[5,5]]]"},
        {"strokes": "[[[0,0],[5,1001]]]"},
        {"strokes": "{"},
    ],
    ids=str,
)
def test_incomplete_approval_is_refused(admin_client, anonymous_client, estimate, fields):
    response = submit_approval(anonymous_client, estimate, **fields)

    assert (response.status_code, get_status(admin_client, estimate)) == (422, "sent")


def test_missing_name_is_reported_beside_its_field(anonymous_client, estimate):
    assert "Enter your name." in submit_approval(anonymous_client, estimate, signerName="").text


def test_refused_approval_keeps_typed_name(anonymous_client, estimate):
    assert 'value="Pat Customer"' in submit_approval(anonymous_client, estimate, strokes="[]").text


def test_stale_approval_is_refused_with_new_figures(admin_client, anonymous_client, estimate):
    admin_client.put_json(f"/estimates/{estimate['id']}", **build_update(estimate, 25_000))

    response = submit_approval(anonymous_client, estimate)

    assert response.status_code == 409
    assert "Approve $250.00" in response.text


def test_link_scanner_changes_nothing(admin_client, anonymous_client, estimate):
    page = anonymous_client.get(estimate["publicUrl"]).text

    for path in re.findall(r'(?:href|action|url|src)="(/[^"]+)"', page):
        anonymous_client.head(f"http://testserver{path}")
        anonymous_client.get(f"http://testserver{path}")
    anonymous_client.post(f"{estimate['publicUrl']}/approve")

    assert get_status(admin_client, estimate) == "sent"


def test_staff_preview_is_not_a_view(admin_client, estimate):
    admin_client.get_json(f"/estimates/{estimate['id']}/printable")

    assert get_status(admin_client, estimate) == "sent"


def test_page_script_marks_estimate_viewed(admin_client, anonymous_client, estimate):
    anonymous_client.post(f"{estimate['publicUrl']}/viewed")

    assert get_status(admin_client, estimate) == "viewed"


def test_view_does_not_revert_approval(admin_client, anonymous_client):
    estimate = create_approved_estimate(admin_client)

    anonymous_client.post(f"{estimate['publicUrl']}/viewed")

    assert get_status(admin_client, estimate) == "approved"


def test_decline_stores_reason(admin_client, anonymous_client, estimate):
    anonymous_client.post(f"{estimate['publicUrl']}/decline", data={"reason": "Too expensive"})

    declined = admin_client.get_json(f"/estimates/{estimate['id']}")
    assert (declined["status"], declined["declineReason"]) == ("declined", "Too expensive")


def test_approved_estimate_cannot_be_declined(admin_client, anonymous_client):
    estimate = create_approved_estimate(admin_client)

    anonymous_client.post(f"{estimate['publicUrl']}/decline")

    assert get_status(admin_client, estimate) == "approved"


def test_draft_has_no_public_page(admin_client, anonymous_client):
    assert anonymous_client.get(create_estimate(admin_client)["publicUrl"]).status_code == 404


def test_page_escapes_user_text(admin_client, anonymous_client):
    estimate = create_sent_estimate(admin_client, lineItems=[build_line(description="<script>alert(1)</script>")])

    assert "&lt;script&gt;alert(1)" in anonymous_client.get(estimate["publicUrl"]).text


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("cache-control", "no-store"),
        ("x-robots-tag", "noindex"),
        ("referrer-policy", "no-referrer"),
        ("content-security-policy", "default-src 'none'"),
        ("content-security-policy", "frame-ancestors 'none'"),
    ],
)
def test_page_sends_privacy_header(anonymous_client, estimate, header, expected):
    assert expected in anonymous_client.get(estimate["publicUrl"]).headers[header]
