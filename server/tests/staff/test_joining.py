import pytest

from dayrig.domain.invitations import normalize_invitation_code
from dayrig.services.staff.joining import CODE_ATTEMPT_LIMIT
from tests.concurrency import run_concurrently
from tests.factories import BUSINESS_PROFILE, PASSWORD, create_user_client
from tests.responses import get_error


def join_business(client, code, **fields):
    return client.post("/auth/join", json={"code": code, "password": PASSWORD, "name": "Sam Staff"} | fields)


@pytest.fixture
def invited_user(app, invitation):
    return create_user_client(app, invitation["email"])


@pytest.mark.parametrize("text", ["01AB-CDEF-GH23", "01abcdefgh23", " oiab cdef–gh23 ", "OL-AB-CD-EF-GH-23"])
def test_code_ignores_case_separators_and_lookalike_letters(text):
    assert normalize_invitation_code(text) == "01AB-CDEF-GH23"


def test_preview_describes_invitation(anonymous_client, code):
    assert anonymous_client.post_json("/auth/join/preview", code=code.lower().replace("-", " ")) == {
        "businessName": "Example Plumbing",
        "logoUrl": None,
        "inviterName": "Dana Owner",
        "email": "sam@example.com",
        "role": "technician",
        "hasAccount": False,
    }


def test_new_user_joins_with_invited_role(anonymous_client, code):
    anonymous_client.set_token(join_business(anonymous_client, code).json()["token"])

    account = anonymous_client.get_json("/me")

    assert (account["business"]["name"], account["member"]["role"]) == ("Example Plumbing", "technician")


def test_new_user_needs_name(anonymous_client, code):
    assert get_error(join_business(anonymous_client, code, name=None)) == (422, "name_required")


def test_existing_user_joins_with_own_password(anonymous_client, invited_user, code):
    join_business(anonymous_client, code, name=None)

    assert invited_user.get_json("/me")["member"]["role"] == "technician"


def test_code_does_not_replace_existing_password(anonymous_client, invited_user, code):
    assert get_error(join_business(anonymous_client, code, password="wrong password")) == (422, "incorrect_password")


def test_signed_in_user_joins_under_another_address(app, code):
    assert create_user_client(app).post_json("/me/join", code=code)["member"]["role"] == "technician"


def test_member_of_another_business_cannot_join(anonymous_client, invited_user, code):
    invited_user.post_json("/business", **BUSINESS_PROFILE)

    assert get_error(join_business(anonymous_client, code)) == (409, "already_member")


def test_member_of_deleted_business_can_join(anonymous_client, invited_user, code):
    invited_user.post_json("/business", **BUSINESS_PROFILE)
    invited_user.post_json("/business/delete", password=PASSWORD)

    assert join_business(anonymous_client, code).status_code == 201


def test_code_of_deleted_business_is_refused(admin_client, anonymous_client, code):
    admin_client.post_json("/business/delete", password=PASSWORD)

    assert get_error(join_business(anonymous_client, code)) == (404, "invalid_invitation_code")


def test_code_admits_one_of_two_concurrent_users(app, code):
    first_user, second_user = create_user_client(app), create_user_client(app)

    responses = run_concurrently(
        lambda: first_user.post("/me/join", json={"code": code}),
        lambda: second_user.post("/me/join", json={"code": code}),
    )

    assert sorted(response.status_code for response in responses) == [201, 404]


def test_code_attempts_are_throttled(anonymous_client, code):
    for _ in range(CODE_ATTEMPT_LIMIT.max_hits):
        anonymous_client.post("/auth/join/preview", json={"code": "wrong"})

    assert get_error(join_business(anonymous_client, code)) == (429, "rate_limited")
