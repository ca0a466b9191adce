from sqlalchemy.orm import Session

from dayrig.domain.phone import normalize_phone
from dayrig.domain.search import has_same_words
from dayrig.models.customer import Customer
from dayrig.models.member import Member
from dayrig.schemas.customer import CustomerInput
from dayrig.services.customers.editing import create_customer, update_search_columns
from dayrig.services.visibility import select_visible_customers


def find_customer_by_phone(session: Session, member: Member, customer_input: CustomerInput) -> Customer | None:
    """Of several matches, return the one with the same name, or else the oldest."""
    if not customer_input.phone:
        return None
    phone = normalize_phone(customer_input.phone, member.business.country)
    # A hidden customer must not match, because a job for them would reveal them to a technician.
    statement = select_visible_customers(member).where(Customer.phone == phone)
    if customer_input.email:
        # A different address means another person on a shared phone, who must get their own messages.
        statement = statement.where(Customer.email.is_(None) | (Customer.email == customer_input.email))
    customers = session.scalars(statement.order_by(Customer.created_at)).all()
    namesakes = [customer for customer in customers if has_same_words(customer.name, customer_input.name)]
    return next(iter(namesakes or customers), None)


def match_or_create_customer(session: Session, member: Member, customer_input: CustomerInput) -> Customer:
    """A matched customer gains `customer_input.email` if they have none, and is otherwise unchanged."""
    customer = find_customer_by_phone(session, member, customer_input)
    if customer is None:
        return create_customer(session, member, customer_input)
    customer.email = customer.email or customer_input.email
    update_search_columns(customer, member.business.country)
    return customer
