class ProviderError(Exception):
    """An outside service did not complete a call."""


class ProviderUnavailableError(ProviderError):
    """The service was unreachable or timed out. The call may have taken effect, and may be retried."""


class ProviderRejectedError(ProviderError):
    """The service refused the call. It had no effect, and a retry would be refused too."""
