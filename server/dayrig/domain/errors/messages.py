from dayrig.domain.errors.base import ConflictError, InvalidInputError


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


class RuleNotAutomaticError(InvalidInputError):
    code = "rule_not_automatic"
    message = "enabled must stay true, because event {event} is sent only on a member's request."
    field = "enabled"


class InvalidLeadTimeError(InvalidInputError):
    code = "invalid_lead_time"
    message = "leadMinutes {lead_minutes} is outside the range of leadMinutesOptions for event {event}."
    field = "leadMinutes"


class MessageNotFailedError(ConflictError):
    code = "message_not_failed"
    message = "Message {message_id} has status {status}; only a failed message can be resent."


class MessageOutdatedError(ConflictError):
    code = "message_outdated"
    message = "Message {message_id} has expired, or its record has changed since it was queued."
