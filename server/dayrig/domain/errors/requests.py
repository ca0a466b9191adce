from dayrig.domain.errors.base import InvalidInputError


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"
    message = "cursor is not a nextCursor value of this list."
    field = "cursor"


class IdempotencyKeyReusedError(InvalidInputError):
    code = "idempotency_key_reused"
    message = "Idempotency-Key was already used for a different request."


class InvalidImageError(InvalidInputError):
    code = "invalid_image"
    message = "file is not a complete JPEG or PNG image."
    field = "file"


class ImageTooLargeError(InvalidInputError):
    code = "image_too_large"
    message = "file exceeds the limit of {limit_megapixels} megapixels."
    field = "file"


class ImageSideTooLongError(InvalidImageError):
    message = "The width or height of file exceeds the limit of {limit_pixels} pixels."
