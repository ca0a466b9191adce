"""The public forms are not in the OpenAPI file, so each is sent with arbitrary text in some of its fields."""

import json
import re
from uuid import uuid4

import pytest
from hypothesis import given, strategies

from dayrig.schemas.booking import BookingForm
from dayrig.schemas.estimate import ApprovalForm
from dayrig.schemas.payment import WebChargeForm
from dev.fakes.payment_gateway import SUCCESS_CARD
from tests.bookings.factories import BOOKING_FORM, get_booking_url
from tests.factories import (
    PASSWORD,
    STROKES,
    create_approved_estimate,
    create_sent_estimate,
    create_sent_invoice,
    create_user_client,
)
from tests.payments.factories import connect_payment_account
from tests.properties.configuration import PROPERTY_SETTINGS
from tests.properties.preconditions import receive_latest_email, reset_rate_limits

FIELD_VALUES = strategies.one_of(
    strategies.sampled_from(["\x00", "", "a\r\nb", "NaN", "1e999", "9" * 5000, "[" * 5000, "0001-01-01", "9999-12-31"]),
    strategies.text(),
    strategies.integers().map(str),
)


def build_blank_form(model):
    return {field.alias or name: "" for name, field in model.model_fields.items()}


def prepare_booking(client):
    return get_booking_url(client), build_blank_form(BookingForm) | BOOKING_FORM


def prepare_approval(client):
    estimate = create_sent_estimate(client)
    form = {"signerName": "Pat", "strokes": json.dumps(STROKES), "version": estimate["version"]}
    return f"{estimate['publicUrl']}/approve", build_blank_form(ApprovalForm) | form


def prepare_decline(client):
    return f"{create_sent_estimate(client)['publicUrl']}/decline", {"reason": ""}


def prepare_charge(client, url):
    page_values = dict(re.findall(r'name="(\w+)" value="([^"]*)"', client.get(url).text))
    return f"{url}/pay", build_blank_form(WebChargeForm) | page_values | {"source": SUCCESS_CARD.source}


def prepare_payment(client):
    return prepare_charge(client, create_sent_invoice(client)["publicUrl"])


def prepare_deposit(client):
    return prepare_charge(client, create_approved_estimate(client, depositPct="25")["publicUrl"])


def prepare_password_reset(client):
    email = f"{uuid4().hex}@example.com"
    create_user_client(client.api_app, email).post_json("/auth/password-reset", email=email)
    return re.search(r"http\S+", receive_latest_email(client).body)[0], {"password": PASSWORD}


def prepare_report_sign_in(client):
    return "http://testserver/reports/sign-in", {"email": client.get_json("/me")["user"]["email"], "password": PASSWORD}


@pytest.mark.parametrize(
    "prepare_form",
    [
        prepare_booking,
        prepare_approval,
        prepare_decline,
        prepare_payment,
        prepare_deposit,
        prepare_password_reset,
        prepare_report_sign_in,
    ],
)
def test_no_form_causes_server_error(admin_client, prepare_form):
    connect_payment_account(admin_client)

    @PROPERTY_SETTINGS
    @given(strategies.data())
    def check_form(data):
        reset_rate_limits(admin_client)
        url, form = prepare_form(admin_client)
        changes = data.draw(strategies.dictionaries(strategies.sampled_from(sorted(form)), FIELD_VALUES, max_size=2))
        valid_values = {name: value for name, value in form.items() if value}

        assert admin_client.post(url, data=valid_values | changes).status_code < 500

    check_form()
