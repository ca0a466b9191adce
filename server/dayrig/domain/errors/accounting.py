from dayrig.domain.errors.base import ConflictError, InvalidInputError


class AccountingDisabledError(ConflictError):
    code = "accounting_disabled"
    message = "The server has no accounting provider, or the business has no accountingRealmId."


class AccountingRealmRejectedError(InvalidInputError):
    code = "accounting_realm_rejected"
    message = "The accounting service does not accept realmId for this business."
    field = "realmId"


class InvoiceNotIssuedError(ConflictError):
    code = "invoice_not_issued"
    message = "Invoice {invoice_id} was never issued, so it does not sync."
