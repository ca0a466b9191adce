import pytest

from dayrig.providers.registry import OPTIONAL_PROVIDER_INTERFACES, load_providers
from dev.fakes.senders import FakeSmsSender


def create_sms_sender(settings):
    return FakeSmsSender()


def create_plain_object(settings):
    return object()


@pytest.mark.parametrize("name", OPTIONAL_PROVIDER_INTERFACES)
def test_unset_factory_disables_provider(settings, name):
    assert getattr(load_providers(settings), name) is None


def test_factory_supplies_provider(settings):
    providers = load_providers(settings.model_copy(update={"sms_sender_factory": f"{__name__}:create_sms_sender"}))

    assert isinstance(providers.sms_sender, FakeSmsSender)


@pytest.mark.parametrize("name", OPTIONAL_PROVIDER_INTERFACES)
@pytest.mark.parametrize(
    "factory_path", ["missing:create", f"{__name__}:missing", "not a path", f"{__name__}:create_plain_object"]
)
def test_wrong_factory_is_refused_by_setting_name(settings, name, factory_path):
    with pytest.raises(ValueError, match=f"{name.upper()}_FACTORY={factory_path}"):
        load_providers(settings.model_copy(update={f"{name}_factory": factory_path}))
