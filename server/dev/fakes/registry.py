from dayrig.providers.file_storage import LocalFileStorage
from dayrig.providers.registry import Providers
from dayrig.settings import Settings
from dev.fakes.senders import FakeEmailSender, FakePushSender, FakeSmsSender


def create_fake_providers(settings: Settings) -> Providers:
    return Providers(
        email_sender=FakeEmailSender(),
        file_storage=LocalFileStorage(settings.storage_directory),
        sms_sender=FakeSmsSender(),
        push_sender=FakePushSender(),
    )
