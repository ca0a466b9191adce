from dataclasses import replace
from uuid import uuid4

import pytest

from dayrig.domain.payments import ChargeStatus
from dayrig.providers.errors import ProviderRejectedError
from dayrig.providers.payment_gateway import CardFormOptions, Charge, ChargeRequest


@pytest.fixture
def gateway(create_provider):
    return create_provider("payment_gateway")


@pytest.fixture
def charge_request(contract):
    return ChargeRequest(uuid4(), uuid4(), 4_000, "USD", contract.success_source)


@pytest.fixture
def charge(gateway, contract, charge_request):
    return gateway.create_charge(contract.account_id, charge_request)


def test_own_account_is_verified(gateway, contract):
    gateway.verify_account(contract.account_id, contract.business_id)


def test_unknown_account_is_rejected(gateway, contract):
    with pytest.raises(ProviderRejectedError):
        gateway.verify_account("unknown", contract.business_id)


def test_card_form_is_on_https_or_this_server(gateway, contract):
    options = CardFormOptions("dark", "Pay $40.00", "#166A4C", "#FFFFFF")

    assert gateway.build_card_form_url(contract.account_id, options).startswith(("https://", "/"))


def test_successful_charge_repeats_values_of_request(contract, charge_request, charge):
    assert charge == Charge(
        contract.account_id, charge_request.idempotency_key, charge.processor_ref, ChargeStatus.SUCCEEDED, 4_000, "USD"
    )


def test_decline_is_failed_charge(gateway, contract, charge_request):
    declined = gateway.create_charge(contract.account_id, replace(charge_request, source=contract.decline_source))

    assert declined.status is ChargeStatus.FAILED


def test_repeated_idempotency_key_returns_first_charge(gateway, contract, charge_request, charge):
    assert gateway.create_charge(contract.account_id, charge_request) == charge


def test_new_idempotency_key_makes_new_charge(gateway, contract, charge_request, charge):
    second = gateway.create_charge(contract.account_id, replace(charge_request, idempotency_key=uuid4()))

    assert second.processor_ref != charge.processor_ref


def test_charge_is_found_by_idempotency_key(gateway, contract, charge):
    assert gateway.get_charge(contract.account_id, charge.idempotency_key) == charge


def test_unused_idempotency_key_has_no_charge(gateway, contract):
    assert gateway.get_charge(contract.account_id, uuid4()) is None


def test_refund_can_be_repeated(gateway, contract, charge):
    gateway.refund_charge(contract.account_id, charge.processor_ref)
    gateway.refund_charge(contract.account_id, charge.processor_ref)


def test_unsigned_event_is_rejected(gateway):
    with pytest.raises(ProviderRejectedError):
        gateway.parse_event(b'{"type": "paymentConfirmed"}', {})
