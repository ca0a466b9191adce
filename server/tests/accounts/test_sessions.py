from datetime import timedelta

import jwt
import time_machine

from tests.factories import PASSWORD, create_user_client
from tests.responses import get_error, list_error_fields

EMAIL = "dana@example.com"


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def test_new_account_has_no_business(app):
    assert create_user_client(app).get_json("/me")["business"] is None


def test_sign_up_refuses_taken_email_in_any_case(app, anonymous_client):
    create_user_client(app, EMAIL)

    response = anonymous_client.post("/auth/sign-up", json={"email": EMAIL.upper(), "password": PASSWORD, "name": "D"})

    assert get_error(response) == (409, "email_taken")


def test_sign_up_names_each_invalid_field(anonymous_client):
    response = anonymous_client.post("/auth/sign-up", json={"email": "dana", "password": "short", "name": " "})

    assert list_error_fields(response) == ["email", "password", "name"]


def test_sign_in_ignores_email_case_and_padding(app, anonymous_client):
    create_user_client(app, EMAIL)

    assert sign_in(anonymous_client, " Dana@Example.com ").status_code == 200


def test_sign_in_does_not_reveal_whether_account_exists(app, anonymous_client):
    create_user_client(app, EMAIL)

    wrong_password = sign_in(anonymous_client, password="incorrect")
    unknown_email = sign_in(anonymous_client, email="nobody@example.com")

    assert get_error(wrong_password) == get_error(unknown_email) == (401, "invalid_credentials")


def test_sign_in_is_throttled_after_ten_failures(app, anonymous_client):
    create_user_client(app, EMAIL)
    for _ in range(10):
        sign_in(anonymous_client, password="incorrect")

    assert get_error(sign_in(anonymous_client)) == (429, "rate_limited")


def test_sign_in_throttle_ends_with_its_window(app, anonymous_client):
    create_user_client(app, EMAIL)
    for _ in range(10):
        sign_in(anonymous_client, password="incorrect")

    with time_machine.travel(timedelta(minutes=16)):
        assert sign_in(anonymous_client).status_code == 200


def test_sign_out_revokes_token(admin_client):
    admin_client.post_json("/auth/sign-out")

    assert get_error(admin_client.get("/me")) == (401, "unauthenticated")


def test_expired_token_is_refused(admin_client):
    with time_machine.travel(timedelta(days=181)):
        assert admin_client.get("/me").status_code == 401


def test_token_with_another_signature_is_refused(admin_client):
    claims = jwt.decode(admin_client.headers["Authorization"].split()[1], options={"verify_signature": False})
    admin_client.set_token(jwt.encode(claims, jwt.Key.load("another-secret-key-of-sufficient-length", "HS256")))

    assert admin_client.get("/me").status_code == 401


def test_password_change_revokes_only_other_sessions(app, anonymous_client):
    client = create_user_client(app, EMAIL)
    anonymous_client.set_token(sign_in(anonymous_client).json()["token"])

    client.post_json("/auth/password-change", password=PASSWORD, newPassword="a new password")

    assert (client.get("/me").status_code, anonymous_client.get("/me").status_code) == (200, 401)


def test_password_change_needs_current_password(admin_client):
    response = admin_client.post(
        "/auth/password-change", json={"password": "incorrect", "newPassword": "a new password"}
    )

    assert get_error(response) == (422, "incorrect_password")
