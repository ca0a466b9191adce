import re
from datetime import timedelta

import time_machine

from dayrig.providers.errors import ProviderRejectedError
from dayrig.services.staff.invitations import INVITATION_EMAIL_LIMIT
from tests.database_search import list_tables_containing
from tests.responses import get_error


def list_statuses(client):
    return [item["status"] for item in client.get_json("/invitations")["items"]]


def is_code_valid(client, code):
    return client.post("/auth/join/preview", json={"code": code}).is_success


def test_emailed_link_opens_app_with_code(anonymous_client, providers, code):
    link = re.search(r"http\S+", providers.email_sender.messages[0].body)[0]

    assert f'href="dayrig://join?code={code}"' in anonymous_client.get(link).text


def test_code_is_not_stored(session_factory, code):
    assert list_tables_containing(session_factory, code, code.replace("-", "")) == []


def test_resend_replaces_code(admin_client, invitation, code, receive_code):
    admin_client.post_json(f"/invitations/{invitation['id']}/resend")

    assert (is_code_valid(admin_client, code), is_code_valid(admin_client, receive_code())) == (False, True)


def test_resend_before_delivery_sends_one_email(admin_client, providers, drain_outbox, invitation):
    admin_client.post_json(f"/invitations/{invitation['id']}/resend")
    drain_outbox()

    assert len(providers.email_sender.messages) == 1


def test_code_expires(admin_client, code):
    with time_machine.travel(timedelta(days=7, minutes=1)):
        assert (is_code_valid(admin_client, code), list_statuses(admin_client)) == (False, ["expired"])


def test_resend_renews_expired_invitation(admin_client, invitation, receive_code):
    with time_machine.travel(timedelta(days=8)):
        admin_client.post_json(f"/invitations/{invitation['id']}/resend")

        assert is_code_valid(admin_client, receive_code())


def test_revoked_code_is_refused(admin_client, invitation, code):
    admin_client.delete(f"/invitations/{invitation['id']}")

    assert not is_code_valid(admin_client, code)


def test_failed_email_is_visible(admin_client, providers, drain_outbox, invitation):
    providers.email_sender.error = ProviderRejectedError()
    drain_outbox()

    assert list_statuses(admin_client) == ["failed"]


def test_second_invitation_to_same_address_is_refused(admin_client, invitation):
    response = admin_client.post("/invitations", json={"email": invitation["email"].upper(), "role": "admin"})

    assert get_error(response) == (409, "already_invited")


def test_current_member_cannot_be_invited(admin_client, technician_client):
    email = technician_client.get_json("/me")["user"]["email"]

    response = admin_client.post("/invitations", json={"email": email, "role": "admin"})

    assert get_error(response) == (409, "already_on_staff")


def test_dispatcher_cannot_invite(dispatcher_client):
    assert dispatcher_client.post("/invitations", json={"email": "a@example.com", "role": "admin"}).status_code == 403


def test_invitation_emails_are_throttled(admin_client, invitation):
    path = f"/invitations/{invitation['id']}/resend"

    responses = [admin_client.post(path) for _ in range(INVITATION_EMAIL_LIMIT.max_hits)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]
