import re
from datetime import timedelta

import pytest
import time_machine

from tests.factories import create_user_client

EMAIL = "dana@example.com"
NEW_PASSWORD = "a new password"


@pytest.fixture
def user_client(app):
    return create_user_client(app, EMAIL)


@pytest.fixture
def reset_url(user_client, anonymous_client, providers, drain_outbox):
    anonymous_client.post_json("/auth/password-reset", email=EMAIL)
    drain_outbox()
    return re.search(r"http\S+", providers.email_sender.messages[0].body)[0]


def test_reset_link_sets_new_password(anonymous_client, reset_url):
    anonymous_client.post(reset_url, data={"password": NEW_PASSWORD})

    assert anonymous_client.post("/auth/sign-in", json={"email": EMAIL, "password": NEW_PASSWORD}).status_code == 200


def test_reset_revokes_sessions(anonymous_client, user_client, reset_url):
    anonymous_client.post(reset_url, data={"password": NEW_PASSWORD})

    assert user_client.get("/me").status_code == 401


def test_reset_link_works_once(anonymous_client, reset_url):
    anonymous_client.post(reset_url, data={"password": NEW_PASSWORD})

    assert anonymous_client.post(reset_url, data={"password": "another password"}).status_code == 404


def test_reset_link_expires(anonymous_client, reset_url):
    with time_machine.travel(timedelta(minutes=61)):
        assert anonymous_client.get(reset_url).status_code == 404


def test_short_password_shows_form_with_error(anonymous_client, reset_url):
    assert "Use 8 to 200 characters." in anonymous_client.post(reset_url, data={"password": "short"}).text


def test_unknown_email_gets_no_message(anonymous_client, providers, drain_outbox):
    anonymous_client.post_json("/auth/password-reset", email="nobody@example.com")
    drain_outbox()

    assert providers.email_sender.messages == []
