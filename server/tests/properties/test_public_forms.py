"""The public forms are not in the OpenAPI file, so each is sent with arbitrary text in some of its fields."""

import json
import re

import pytest
from hypothesis import given, strategies
from sqlalchemy import delete

from dayrig.models.rate_limit_hit import RateLimitHit
from dayrig.schemas.booking import BookingForm
from dayrig.schemas.estimate import ApprovalForm
from dayrig.schemas.payment import WebChargeForm
from tests.bookings.factories import BOOKING_FORM, get_booking_url
from tests.factories import PASSWORD, STROKES, create_sent_estimate, create_sent_invoice
from tests.payments.factories import connect_payment_account
from tests.properties.configuration import PROPERTY_SETTINGS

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


def prepare_payment(client):
    url = create_sent_invoice(client)["publicUrl"]
    page_values = dict(re.findall(r'name="(\w+)" value="([^"]*)"', client.get(url).text))
    return f"{url}/pay", build_blank_form(WebChargeForm) | page_values


def prepare_report_sign_in(client):
    return "http://testserver/reports/sign-in", {"email": client.get_json("/me")["user"]["email"], "password": PASSWORD}


@pytest.mark.parametrize(
    "prepare_form", [prepare_booking, prepare_approval, prepare_decline, prepare_payment, prepare_report_sign_in]
)
def test_no_form_causes_server_error(admin_client, session_factory, prepare_form):
    connect_payment_account(admin_client)

    @PROPERTY_SETTINGS
    @given(strategies.data())
    def check_form(data):
        with session_factory.begin() as session:
            session.execute(delete(RateLimitHit))
        url, form = prepare_form(admin_client)
        changes = data.draw(strategies.dictionaries(strategies.sampled_from(sorted(form)), FIELD_VALUES, max_size=2))
        valid_values = {name: value for name, value in form.items() if value}

        assert admin_client.post(url, data=valid_values | changes).status_code < 500

    check_form()
