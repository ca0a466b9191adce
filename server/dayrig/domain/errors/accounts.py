from dayrig.domain.errors.base import ConflictError, ForbiddenError, InvalidInputError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"
    message = "email and password do not match an account."


class IncorrectPasswordError(InvalidInputError):
    code = "incorrect_password"
    message = "password does not match the signed-in account."
    field = "password"


class EmailTakenError(ConflictError):
    code = "email_taken"
    message = "An account with this email already exists."
    field = "email"


class BusinessRequiredError(ForbiddenError):
    code = "business_required"
    message = "The account is not an active member of a business."


class BusinessDeletedError(ForbiddenError):
    code = "business_deleted"
    message = "The account's business is deleted."


class AlreadyMemberError(ConflictError):
    code = "already_member"
    message = "The account is already an active member of a business."


class CurrencyLockedError(ConflictError):
    code = "currency_locked"
    message = "currency is locked to {currency} because a document has been sent."
    field = "currency"
