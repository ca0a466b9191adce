from dayrig.domain.errors.base import ConflictError, InvalidInputError


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"
    message = "phone must be a valid national number of {country} or an international number, without an extension."
    field = "phone"


class CustomerHasOpenInvoicesError(ConflictError):
    code = "customer_has_open_invoices"
    message = "Customer {customer_id} has {invoice_count} invoices that are open or hold a deposit."


class CustomerDeletedError(ConflictError):
    code = "customer_deleted"
    message = "Customer {customer_id} is deleted."
