from dayrig.domain.errors.base import ConflictError


class BookingAnsweredError(ConflictError):
    code = "booking_answered"
    message = "Booking request {booking_id} is already {status}."


class BookingCustomerAmbiguousError(ConflictError):
    code = "booking_customer_ambiguous"
    message = "Booking request {booking_id} matches {match_count} customers. Set customerId or createCustomer."


class BookingSlugTakenError(ConflictError):
    code = "booking_slug_taken"
    message = "slug {slug!r} belongs to another business."
    field = "slug"
