from sqlalchemy.orm import Session

from dayrig.domain.phone import normalize_phone
from dayrig.domain.search import is_same_name
from dayrig.models.customer import Customer
from dayrig.models.member import Member
from dayrig.schemas.customer import CustomerInput
from dayrig.services.customers.editing import create_customer, update_search_columns
from dayrig.services.visibility import select_visible_customers


def find_matching_customer(session: Session, member: Member, customer_input: CustomerInput) -> Customer | None:
    """Return the oldest customer with the phone number and the name of `customer_input`."""
    # A match would drop these values.
    has_other_details = customer_input.addresses or customer_input.notes or customer_input.messages_opted_out
    if not customer_input.phone or has_other_details:
        return None
    phone = normalize_phone(customer_input.phone, member.business.country)
    # A hidden customer must not match, because a job for them would reveal them to a technician.
    statement = select_visible_customers(member).where(Customer.phone == phone)
    if customer_input.email:
        # A different address means another person on a shared phone, who must get their own messages.
        statement = statement.where(Customer.email.is_(None) | (Customer.email == customer_input.email))
    customers = session.scalars(statement.order_by(Customer.created_at)).all()
    return next((customer for customer in customers if is_same_name(customer.name, customer_input.name)), None)


def match_or_create_customer(session: Session, member: Member, customer_input: CustomerInput) -> Customer:
    """A matched customer gains `customer_input.email` if they have none, and is otherwise unchanged."""
    customer = find_matching_customer(session, member, customer_input)
    if customer is None:
        return create_customer(session, member, customer_input)
    customer.email = customer.email or customer_input.email
    update_search_columns(customer, member.business.country)
    return customer
