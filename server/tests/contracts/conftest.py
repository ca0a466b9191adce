"""Runs the contract of each provider interface against the factory in `CONTRACT_*`, or else against the fake."""

from uuid import UUID, uuid4

import pytest
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

from dayrig.providers.registry import OPTIONAL_PROVIDER_INTERFACES, load_provider
from dev.configuration import create_dev_settings
from dev.fakes.payment_gateway import DECLINE_CARD, SUCCESS_CARD
from dev.fakes.registry import create_fake_providers


class ContractSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="CONTRACT_")

    sms_sender_factory: str | None = None
    push_sender_factory: str | None = None
    payment_gateway_factory: str | None = None
    accounting_sync_factory: str | None = None

    phone: str = "+12025550143"
    push_token: str = "device-token"
    business_id: UUID = Field(default_factory=uuid4)
    account_id: str = "acct_contract"
    success_source: str = SUCCESS_CARD.source
    decline_source: str = DECLINE_CARD.source
    realm_id: str = "realm_contract"


@pytest.fixture
def contract():
    return ContractSettings()


@pytest.fixture
def create_provider(contract):
    def create_named_provider(name):
        setting_name = f"{name}_factory"
        settings = create_dev_settings().model_copy(update={setting_name: getattr(contract, setting_name)})
        provider = load_provider(settings, setting_name, OPTIONAL_PROVIDER_INTERFACES[name])
        return provider or getattr(create_fake_providers(settings), name)

    return create_named_provider
