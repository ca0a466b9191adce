from dayrig.domain.errors.base import UnavailableError


class ProviderUnreachableError(UnavailableError):
    code = "provider_unreachable"
    message = "The {interface} provider did not answer. Nothing was changed."
