from dayrig.providers.file_storage import LocalFileStorage
from dayrig.providers.registry import Providers
from dayrig.settings import Settings
from dev.fakes.accounting_sync import FakeAccountingSync
from dev.fakes.payment_gateway import FakePaymentGateway
from dev.fakes.senders import FakeEmailSender, FakePushSender, FakeSmsSender


def create_fake_providers(settings: Settings, webhook_url: str | None = None) -> Providers:
    return Providers(
        email_sender=FakeEmailSender(),
        file_storage=LocalFileStorage(settings.storage_directory),
        sms_sender=FakeSmsSender(),
        push_sender=FakePushSender(),
        payment_gateway=FakePaymentGateway(webhook_url),
        accounting_sync=FakeAccountingSync(),
    )
