"""A business's connection to the payment gateway, and its other ways to be paid."""

from sqlalchemy.orm import Session

from dayrig.domain.errors.payments import CardPaymentsDisabledError, PaymentAccountRejectedError
from dayrig.domain.errors.providers import ProviderUnreachableError
from dayrig.models.business import Business
from dayrig.providers.errors import ProviderRejectedError, ProviderUnavailableError
from dayrig.providers.payment_gateway import CardFormOptions, PaymentGateway
from dayrig.runtime import get_providers
from dayrig.schemas.payment import CardForm, CardFormQuery, PaymentSettingsInput

APP_BUTTON_COLOR = "#D4A843"
APP_BUTTON_TEXT_COLOR = "#0F2A42"


def get_gateway(session: Session) -> PaymentGateway:
    gateway = get_providers(session).payment_gateway
    if gateway is None:
        raise CardPaymentsDisabledError()
    return gateway


def get_payment_account_id(session: Session, business: Business) -> str:
    if get_providers(session).payment_gateway is None or business.payment_account_id is None:
        raise CardPaymentsDisabledError()
    return business.payment_account_id


def build_card_form_url(session: Session, business: Business, options: CardFormOptions) -> str | None:
    gateway, account_id = get_providers(session).payment_gateway, business.payment_account_id
    return gateway.build_card_form_url(account_id, options) if gateway and account_id else None


def describe_card_form(session: Session, business: Business, query: CardFormQuery) -> CardForm:
    options = CardFormOptions(query.color_scheme, query.button_label, APP_BUTTON_COLOR, APP_BUTTON_TEXT_COLOR)
    return CardForm(url=build_card_form_url(session, business, options))


def verify_payment_account(session: Session, business: Business, account_id: str) -> None:
    try:
        get_gateway(session).verify_account(account_id, business.id)
    except ProviderRejectedError as error:
        raise PaymentAccountRejectedError() from error
    except ProviderUnavailableError as error:
        raise ProviderUnreachableError(interface="PaymentGateway") from error


def update_payment_settings(session: Session, business: Business, settings: PaymentSettingsInput) -> Business:
    if settings.payment_account_id and settings.payment_account_id != business.payment_account_id:
        verify_payment_account(session, business, settings.payment_account_id)
    business.payment_account_id = settings.payment_account_id
    business.payment_instructions = settings.payment_instructions
    business.payment_link = str(settings.payment_link) if settings.payment_link else None
    return business
