from dayrig.domain.clock import to_local_date
from dayrig.models.invoice import Invoice
from dayrig.models.line_item import LineItem
from dayrig.models.payment import Payment
from dayrig.providers.accounting_sync import AccountingInvoice, AccountingLine, AccountingPayment


def build_line_payload(line: LineItem) -> AccountingLine:
    return AccountingLine(
        description=line.description,
        qty=line.qty,
        unit_price_minor=line.unit_price_minor,
        total_minor=line.total_minor,
        taxable=line.taxable,
        service_date=line.service_date,
    )


def build_invoice_payload(invoice: Invoice) -> AccountingInvoice:
    return AccountingInvoice(
        id=invoice.id,
        number=invoice.number,
        customer_id=invoice.customer_id,
        customer_name=invoice.customer.name,
        issue_date=to_local_date(invoice.issued_at or invoice.created_at, invoice.business.time_zone),
        due_date=invoice.due_date,
        currency=invoice.currency,
        lines=tuple(map(build_line_payload, invoice.line_items)),
        discount_minor=invoice.discount_minor,
        tax_rate_pct=invoice.tax_rate_pct,
        tax_minor=invoice.tax_minor,
        total_minor=invoice.total_minor,
    )


def build_payment_payload(payment: Payment, invoice_accounting_id: str) -> AccountingPayment:
    return AccountingPayment(
        id=payment.id,
        invoice_id=payment.invoice_id,
        invoice_accounting_id=invoice_accounting_id,
        amount_minor=payment.amount_minor,
        currency=payment.invoice.currency,
        method=payment.method,
        payment_date=to_local_date(payment.created_at, payment.invoice.business.time_zone),
    )
