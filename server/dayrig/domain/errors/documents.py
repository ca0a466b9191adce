from dayrig.domain.errors.base import ConflictError, InvalidInputError


class DiscountTooLargeError(InvalidInputError):
    code = "discount_too_large"
    message = "discountMinor {discount_minor} exceeds the sum of line totals, {gross_minor}."
    field = "discountMinor"


class TotalTooLargeError(InvalidInputError):
    code = "total_too_large"
    message = "The total {total_minor} exceeds the limit of {limit_minor} minor units."
    field = "lineItems"


class LineItemsRequiredError(InvalidInputError):
    code = "line_items_required"
    message = "lineItems must hold at least one item that is not optional on a document that is sent."
    field = "lineItems"


class StaleVersionError(ConflictError):
    code = "stale_version"
    message = "version {version} is not the current version, {current_version}."


class CustomerLockedError(ConflictError):
    code = "customer_locked"
    message = "customerId cannot change on a document that was sent or belongs to a job."
    field = "customerId"


class DocumentNotDeletableError(ConflictError):
    code = "document_not_deletable"
    message = "Document {document_id} was sent or has payments or card attempts, so it cannot be deleted."


class ValidUntilPassedError(InvalidInputError):
    code = "valid_until_passed"
    message = "validUntil {valid_until} is before today, {today}."
    field = "validUntil"


class EstimateNotOpenError(ConflictError):
    code = "estimate_not_open"
    message = "Estimate {estimate_id} has status {status} and cannot be answered."


class EstimateSupersededError(ConflictError):
    code = "estimate_superseded"
    message = "Estimate {estimate_id} has a newer revision, {latest_revision_id}."


class UnknownOptionalLineError(InvalidInputError):
    code = "unknown_optional_line"
    message = "selectedLineIndexes holds an index that is not that of an optional line of estimate {estimate_id}."
    field = "selectedLineIndexes"


class OneCustomerRequiredError(InvalidInputError):
    code = "one_customer_required"
    message = "Exactly one of customerId and newCustomer must be set."
    field = "customerId"


class JobNotCompletedError(ConflictError):
    code = "job_not_completed"
    message = "Job {job_id} has status {status}; only a completed job can be checked out."


class InvoiceClosedError(ConflictError):
    code = "invoice_closed"
    message = "Invoice {invoice_id} has status {status}."


class InvoiceHasPaymentsError(ConflictError):
    code = "invoice_has_payments"
    message = "Invoice {invoice_id} has paidMinor {paid_minor}; refund its payments first."


class TotalBelowPaidError(ConflictError):
    code = "total_below_paid"
    message = "totalMinor {total_minor} is below paidMinor {paid_minor}."
    field = "lineItems"


class AmountExceedsBalanceError(InvalidInputError):
    code = "amount_exceeds_balance"
    message = "amountMinor {amount_minor} exceeds the balance, {balance_minor}."
    field = "amountMinor"
