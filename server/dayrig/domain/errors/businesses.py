from dayrig.domain.errors.base import InvalidInputError


class NumberTooLowError(InvalidInputError):
    code = "number_too_low"
    message = "The next number can only be raised, and {number} is below {minimum}."
