import phonenumbers
from phonenumbers import PhoneNumberFormat

from dayrig.domain.errors.customers import InvalidPhoneError


def normalize_phone(text: str, country: str) -> str:
    """Return the E.164 form of `text`, reading a national number as one of `country`."""
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError(country=country) from error
    # E.164 cannot hold an extension, so accepting one would drop it silently.
    if number.extension or not phonenumbers.is_valid_number(number):
        raise InvalidPhoneError(country=country)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_phone(e164_number: str, country: str) -> str:
    number = phonenumbers.parse(e164_number)
    is_domestic = number.country_code == phonenumbers.country_code_for_region(country)
    return phonenumbers.format_number(
        number, PhoneNumberFormat.NATIONAL if is_domestic else PhoneNumberFormat.INTERNATIONAL
    )
