"""Puts the server in the state in which an operation succeeds."""

import re
from dataclasses import dataclass, field
from uuid import uuid4

from sqlalchemy import delete

from dayrig.models.rate_limit_hit import RateLimitHit
from dayrig.runtime import get_providers
from dayrig.services.background import drain_outbox
from dev.api_client import ApiClient
from dev.fakes.payment_gateway import SUCCESS_CARD
from tests import factories
from tests.bookings.factories import create_booking
from tests.factories import PASSWORD
from tests.invoices.factories import create_completed_job
from tests.payments.factories import connect_payment_account

START = "2031-03-03T15:00:00Z"


@dataclass(frozen=True)
class Precondition:
    """`fields` holds the body values that no generator can guess, such as a password or the current version."""

    client: ApiClient
    record: dict | None = None
    fields: dict = field(default_factory=dict)


def create_scheduled_job(client, **fields):
    return factories.create_job(client, assigneeId=client.get_member_id(), start=START, confirmOverlap=True, **fields)


def reset_rate_limits(client):
    with client.api_app.state.session_factory.begin() as session:
        session.execute(delete(RateLimitHit))


def receive_latest_email(client):
    session_factory = client.api_app.state.session_factory
    drain_outbox(session_factory)
    with session_factory() as session:
        return get_providers(session).email_sender.messages[-1]


def create_invitation_code(client, email):
    client.post_json("/invitations", email=email, role="technician")
    return re.search(r"app: (\S+)", receive_latest_email(client).body)[1]


def prepare_sign_in(client):
    return Precondition(client, fields={"email": client.get_json("/me")["user"]["email"], "password": PASSWORD})


def prepare_invitation(client):
    return Precondition(client, fields={"code": create_invitation_code(client, f"{uuid4().hex}@example.com")})


def prepare_join(client):
    return Precondition(client, fields=prepare_invitation(client).fields | {"name": "Sam Staff"})


def prepare_invited_user(client):
    email = f"{uuid4().hex}@example.com"
    user_client = factories.create_user_client(client.api_app, email)
    return Precondition(user_client, fields={"code": create_invitation_code(client, email)})


def prepare_new_user(client):
    return Precondition(factories.create_user_client(client.api_app))


def prepare_password_confirmation(client):
    return Precondition(factories.create_user_client(client.api_app), fields={"password": PASSWORD})


def prepare_business_deletion(client):
    return Precondition(factories.create_admin_client(client.api_app), fields={"password": PASSWORD})


def prepare_open_estimate(client):
    line_items = [factories.build_line(), factories.build_line() | {"optional": True}]
    estimate = factories.create_sent_estimate(client, lineItems=line_items)
    return Precondition(client, estimate, {"version": estimate["version"]})


def prepare_deposit_payment(client):
    return Precondition(client, factories.create_approved_estimate(client, depositPct="25"))


def prepare_deposit_charge(client):
    estimate = prepare_deposit_payment(connect_payment_account(client)).record
    return Precondition(client, estimate, {"version": estimate["version"], "source": SUCCESS_CARD.source})


def prepare_invoice_charge(client):
    invoice = factories.create_sent_invoice(connect_payment_account(client))
    return Precondition(client, invoice, {"version": invoice["version"], "source": SUCCESS_CARD.source})


def prepare_scheduled_job(client):
    return Precondition(client, create_scheduled_job(client))


def prepare_recurrence(client):
    return Precondition(client, create_scheduled_job(client), {"confirmOverlap": True})


def prepare_recurring_job(client):
    return Precondition(client, create_scheduled_job(client, recurrence={"frequency": "weekly"}))


def prepare_paused_recurrence(client):
    job = prepare_recurring_job(client).record
    return Precondition(client, client.post_json(f"/jobs/{job['id']}/recurrence/pause"))


def prepare_day_move(client):
    create_scheduled_job(client)
    return Precondition(client, fields={"confirmOverlap": True})


def prepare_quick_sale(client):
    fields = {"customerId": factories.create_customer(client)["id"], "lineItems": [factories.build_line()]}
    return Precondition(client, fields=fields)


def prepare_booking(client):
    reset_rate_limits(client)
    return Precondition(client, create_booking(client, serviceText=uuid4().hex))


PREPARERS = {
    "POST /auth/sign-up": lambda client: Precondition(client, fields={"email": f"{uuid4().hex}@example.com"}),
    "POST /auth/sign-in": prepare_sign_in,
    "POST /auth/join/preview": prepare_invitation,
    "POST /auth/join": prepare_join,
    "POST /me/join": prepare_invited_user,
    "POST /auth/password-change": prepare_password_confirmation,
    "POST /me/delete": prepare_password_confirmation,
    "POST /business": prepare_new_user,
    "POST /business/delete": prepare_business_deletion,
    "PUT /accounting/connection": lambda client: Precondition(client, fields={"realmId": "realm_test"}),
    "POST /bookings/{id}/accept": prepare_booking,
    "POST /bookings/{id}/decline": prepare_booking,
    "POST /estimates/{id}/quote": prepare_open_estimate,
    "POST /estimates/{id}/approve": prepare_open_estimate,
    "POST /estimates/{id}/deposit-payments": prepare_deposit_payment,
    "POST /estimates/{id}/deposit-charges": prepare_deposit_charge,
    "POST /invoices/{id}/charges": prepare_invoice_charge,
    "POST /jobs/{id}/checkout": lambda client: Precondition(client, create_completed_job(client)),
    "POST /jobs/{id}/on-my-way": prepare_scheduled_job,
    "PUT /jobs/{id}/recurrence": prepare_recurrence,
    "POST /jobs/{id}/recurrence/pause": prepare_recurring_job,
    "POST /jobs/{id}/recurrence/end": prepare_recurring_job,
    "POST /jobs/{id}/recurrence/resume": prepare_paused_recurrence,
    "POST /schedule/move-day": prepare_day_move,
    "POST /quick-sales": prepare_quick_sale,
}


def prepare_operation(client, operation):
    return PREPARERS.get(str(operation).replace("/api/v1", ""), Precondition)(client)
