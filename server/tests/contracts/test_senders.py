from contextlib import suppress

import pytest

from dayrig.providers.errors import ProviderRejectedError

BODIES = {"plain": "On the way", "unicode": "Łódź 測試 مثال 👍", "long": "Long message. " * 70}


@pytest.mark.parametrize("body", BODIES.values(), ids=BODIES)
def test_sms_sender_accepts_body(create_provider, contract, body):
    create_provider("sms_sender").send(contract.phone, body)


def test_unassigned_phone_number_causes_no_error_other_than_rejection(create_provider):
    with suppress(ProviderRejectedError):
        create_provider("sms_sender").send("+10000000000", "On the way")


@pytest.mark.parametrize("body", BODIES.values(), ids=BODIES)
def test_push_sender_accepts_body(create_provider, contract, body):
    create_provider("push_sender").send(contract.push_token, "New job", body, {"targetType": "job", "targetId": "1"})


def test_unknown_push_token_causes_no_error_other_than_rejection(create_provider):
    with suppress(ProviderRejectedError):
        create_provider("push_sender").send("unknown-token", "New job", "Leak repair", {})
