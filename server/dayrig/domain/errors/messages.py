from dayrig.domain.errors.base import InvalidInputError


class UnknownPlaceholderError(InvalidInputError):
    code = "unknown_placeholder"
    message = "Placeholder {placeholder!r} is not available for event {event}."


class CustomerPhoneMissingError(InvalidInputError):
    code = "customer_phone_missing"
    message = "channel is sms, but customer {customer_id} has no phone."
    field = "channel"


class CustomerEmailMissingError(InvalidInputError):
    code = "customer_email_missing"
    message = "channel is email, but customer {customer_id} has no email."
    field = "channel"
