from dayrig.domain.errors.base import ConflictError, InvalidInputError, RateLimitedError, UnauthenticatedError


class CardPaymentsDisabledError(ConflictError):
    code = "card_payments_disabled"
    message = "The server has no payment gateway, or the business has no paymentAccountId."


class PaymentAccountRejectedError(InvalidInputError):
    code = "payment_account_rejected"
    message = "The payment gateway does not accept paymentAccountId for this business."
    field = "paymentAccountId"


class PaymentPendingError(ConflictError):
    code = "payment_pending"
    message = "Invoice {invoice_id} has pending card attempt {attempt_id} of amountMinor {amount_minor}."


class StaleAmountError(ConflictError):
    code = "stale_amount"
    message = "amountMinor {amount_minor} is not the amount due, {due_minor}."


class TooManyDeclinesError(RateLimitedError):
    code = "too_many_declines"
    message = "Invoice {invoice_id} has reached its limit of declined web payments."


class InvalidEventSignatureError(UnauthenticatedError):
    code = "invalid_event_signature"
    message = "The event does not carry the payment gateway's signature."


class ChargeMismatchError(InvalidInputError):
    code = "charge_mismatch"
    message = "The account, amount or currency of the charge differs from that of attempt {attempt_id}."


class PaymentAlreadyRefundedError(ConflictError):
    code = "payment_already_refunded"
    message = "Payment {payment_id} is already refunded."


class RefundRejectedError(ConflictError):
    code = "refund_rejected"
    message = "The payment gateway refused to refund payment {payment_id}."


class DepositTooLargeError(InvalidInputError):
    code = "deposit_too_large"
    message = "depositMinor {deposit_minor} exceeds the total of the required lines, {total_minor}."
    field = "depositMinor"


class DepositNotDueError(ConflictError):
    code = "deposit_not_due"
    message = "Estimate {estimate_id} has no deposit due."
