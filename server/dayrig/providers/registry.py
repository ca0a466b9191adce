from dataclasses import dataclass
from pkgutil import resolve_name
from typing import Any

from dayrig.providers.accounting_sync import AccountingSync
from dayrig.providers.email_sender import EmailSender, SmtpEmailSender
from dayrig.providers.file_storage import FileStorage, LocalFileStorage
from dayrig.providers.payment_gateway import PaymentGateway
from dayrig.providers.push_sender import PushSender
from dayrig.providers.sms_sender import SmsSender
from dayrig.settings import Settings


@dataclass
class Providers:
    """The outside services of one process. `None` disables a capability."""

    email_sender: EmailSender
    file_storage: FileStorage
    sms_sender: SmsSender | None = None
    push_sender: PushSender | None = None
    payment_gateway: PaymentGateway | None = None
    accounting_sync: AccountingSync | None = None


OPTIONAL_PROVIDER_INTERFACES: dict[str, type] = {
    "sms_sender": SmsSender,
    "push_sender": PushSender,
    "payment_gateway": PaymentGateway,
    "accounting_sync": AccountingSync,
}


def load_provider(settings: Settings, setting_name: str, interface: type) -> object | None:
    factory_path = getattr(settings, setting_name)
    if factory_path is None:
        return None
    try:
        factory = resolve_name(factory_path)
    except (ImportError, AttributeError, ValueError) as error:
        raise ValueError(f"{setting_name.upper()}={factory_path} cannot be imported: {error}") from error
    provider: object = factory(settings)
    if not isinstance(provider, interface):
        raise ValueError(f"{setting_name.upper()}={factory_path} did not return a {interface.__name__}.")
    return provider


def load_providers(settings: Settings) -> Providers:
    optional_providers: dict[str, Any] = {
        name: load_provider(settings, f"{name}_factory", interface)
        for name, interface in OPTIONAL_PROVIDER_INTERFACES.items()
    }
    return Providers(SmtpEmailSender(settings), LocalFileStorage(settings.storage_directory), **optional_providers)
