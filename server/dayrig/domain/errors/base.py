class DomainError(Exception):
    """A refusal with a stable `code`. Keyword arguments fill `message` and reach the client as `details`."""

    code: str
    message: str
    # Path of the request field at fault, in the API's camelCase.
    field: str | None = None

    def __init__(self, *, field: str | None = None, **details: object) -> None:
        super().__init__(self.message.format(**details))
        self.field = field or self.field
        self.details = details


class InvalidInputError(DomainError):
    """The request is well formed, but a value breaks a rule."""


class ConflictError(DomainError):
    """The record's current state does not allow the request."""


class UnavailableError(DomainError):
    """An outside service that the request needs did not answer."""


class UnauthenticatedError(DomainError):
    code = "unauthenticated"
    message = "The bearer token is missing, expired or revoked."


class ForbiddenError(DomainError):
    code = "forbidden"
    message = "Role {role} lacks permission {permission}."


class NotFoundError(DomainError):
    code = "not_found"
    message = "The requested {resource} does not exist."


class PayloadTooLargeError(DomainError):
    code = "payload_too_large"
    message = "The request body exceeds the limit of {limit_mib} MiB."


class RateLimitedError(DomainError):
    code = "rate_limited"
    message = "The limit of {max_hits} requests in {window_seconds} seconds is reached."
