"""From finished work to an issued invoice, with its payment and receipt, in one transaction."""

from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.documents import JobNotCompletedError, LineItemsRequiredError, OneCustomerRequiredError
from dayrig.domain.job_status import JobStatus
from dayrig.models.customer import Customer
from dayrig.models.invoice import Invoice
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.checkout import CheckoutInput, QuickSaleInput
from dayrig.schemas.pricing import PricingInput
from dayrig.services.customers.matching import match_or_create_customer
from dayrig.services.customers.queries import get_customer
from dayrig.services.invoices.editing import create_job_draft
from dayrig.services.invoices.lifecycle import issue_if_draft
from dayrig.services.invoices.queries import lock_invoice
from dayrig.services.invoices.sending import issue_and_send_invoice
from dayrig.services.jobs.queries import lock_job
from dayrig.services.payments.recording import add_manual_payment, prepare_for_payment
from dayrig.services.pricing import apply_pricing, derive_title

QUICK_SALE_DURATION_MIN = 15


def check_out_invoice(session: Session, member: Member, invoice: Invoice, checkout: CheckoutInput) -> Invoice:
    issue_if_draft(session, invoice)
    if checkout.payment:
        prepare_for_payment(session, invoice, checkout.payment.amount_minor)
        add_manual_payment(session, member, invoice, checkout.payment)
    if checkout.channel:
        issue_and_send_invoice(session, invoice, checkout.channel)
    return invoice


def check_out_job(session: Session, member: Member, job_id: UUID, checkout: CheckoutInput) -> Invoice:
    job = lock_job(session, member, job_id)
    if job.status is not JobStatus.COMPLETED:
        raise JobNotCompletedError(job_id=job.id, status=job.status)
    invoice = lock_invoice(session, member, job.invoice_id) if job.invoice_id else create_job_draft(session, job)
    return check_out_invoice(session, member, invoice, checkout)


def create_completed_job(session: Session, member: Member, customer: Customer, pricing: PricingInput) -> Job:
    if not pricing.line_items:
        raise LineItemsRequiredError()
    business, now = member.business, get_utc_now()
    job = Job(
        business=business,
        currency=business.currency,
        tax_rate_pct=business.tax_rate_pct,
        customer=customer,
        address=customer.default_address,
        assignee=member,
        status=JobStatus.COMPLETED,
        start=now,
        duration_min=QUICK_SALE_DURATION_MIN,
        started_at=now,
        completed_at=now,
    )
    apply_pricing(session, job, pricing)
    job.title = derive_title(job)
    session.add(job)
    session.flush()
    return job


def get_or_create_customer(session: Session, member: Member, sale: QuickSaleInput) -> Customer:
    if sale.customer_id and not sale.new_customer:
        return get_customer(session, member, sale.customer_id)
    if sale.new_customer and not sale.customer_id:
        return match_or_create_customer(session, member, sale.new_customer)
    raise OneCustomerRequiredError()


def create_quick_sale(session: Session, member: Member, sale: QuickSaleInput) -> Invoice:
    job = create_completed_job(session, member, get_or_create_customer(session, member, sale), sale)
    return check_out_invoice(session, member, create_job_draft(session, job), sale)
