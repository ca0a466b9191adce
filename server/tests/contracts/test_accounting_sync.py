import secrets
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from dayrig.domain.clock import get_local_today
from dayrig.domain.payments import PaymentMethod
from dayrig.providers.accounting_sync import AccountingInvoice, AccountingLine, AccountingPayment
from dayrig.providers.errors import ProviderRejectedError

TODAY = get_local_today("UTC")


@pytest.fixture
def accounting(create_provider):
    return create_provider("accounting_sync")


@pytest.fixture
def invoice():
    return AccountingInvoice(
        id=uuid4(),
        number=secrets.randbelow(10**9),
        customer_id=uuid4(),
        customer_name="Contract Test",
        issue_date=TODAY,
        due_date=TODAY,
        currency="USD",
        lines=(AccountingLine("Leak repair", Decimal(1), 10_000, 10_000, taxable=True, service_date=None),),
        discount_minor=0,
        tax_rate_pct=Decimal(10),
        tax_minor=1_000,
        total_minor=11_000,
    )


@pytest.fixture
def accounting_id(accounting, contract, invoice):
    return accounting.push_invoice(contract.realm_id, invoice)


@pytest.fixture
def payment(invoice, accounting_id):
    return AccountingPayment(uuid4(), invoice.id, accounting_id, 11_000, "USD", PaymentMethod.CASH, TODAY)


def test_own_realm_is_verified(accounting, contract):
    accounting.verify_realm(contract.realm_id, contract.business_id)


def test_unknown_realm_is_rejected(accounting, contract):
    with pytest.raises(ProviderRejectedError):
        accounting.verify_realm("unknown", contract.business_id)


def test_edited_invoice_keeps_its_accounting_id(accounting, contract, invoice, accounting_id):
    edited = replace(invoice, due_date=TODAY + timedelta(days=7))

    assert accounting.push_invoice(contract.realm_id, edited) == accounting_id


def test_other_invoice_gets_other_accounting_id(accounting, contract, invoice, accounting_id):
    other = replace(invoice, id=uuid4(), number=invoice.number + 1)

    assert accounting.push_invoice(contract.realm_id, other) != accounting_id


def test_sync_of_paid_invoice_can_be_repeated(accounting, contract, invoice, payment):
    for _ in range(2):
        accounting.push_invoice(contract.realm_id, invoice)
        accounting.push_payment(contract.realm_id, payment)


def test_sync_of_refunded_and_voided_invoice_can_be_repeated(accounting, contract, invoice, payment):
    for _ in range(2):
        accounting_id = accounting.push_invoice(contract.realm_id, invoice)
        accounting.push_payment(contract.realm_id, payment)
        accounting.push_refund(contract.realm_id, payment, TODAY)
        accounting.void_invoice(contract.realm_id, accounting_id)
