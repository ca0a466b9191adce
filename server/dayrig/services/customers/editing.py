from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.customer_search import build_search_text, build_sort_name
from dayrig.domain.errors.base import NotFoundError
from dayrig.domain.phone import normalize_phone
from dayrig.domain.search import has_same_words
from dayrig.models.customer import Address, Customer
from dayrig.models.member import Member
from dayrig.schemas.customer import AddressInput, CustomerInput
from dayrig.services.records import lock_record
from dayrig.services.visibility import select_visible_customers


def get_address(customer: Customer, address_id: UUID) -> Address:
    for address in customer.all_addresses:
        if address.id == address_id:
            return address
    raise NotFoundError(resource=Address.__name__)


def update_search_columns(customer: Customer, country: str) -> None:
    """Call after any change to the name, phone, e-mail or addresses of `customer`."""
    address_lines = [address.line for address in customer.addresses]
    customer.search_text = build_search_text(customer.name, customer.phone, customer.email, address_lines, country)
    customer.sort_name = build_sort_name(customer.name)


def clear_outdated_pin(address: Address, new_line: str) -> None:
    if not has_same_words(new_line, address.line):
        address.lat = address.lng = None


def replace_addresses(customer: Customer, address_inputs: list[AddressInput]) -> None:
    for address in customer.all_addresses:
        address.archived = True
    for position, address_input in enumerate(address_inputs):
        if address_input.id:
            address = get_address(customer, address_input.id)
            clear_outdated_pin(address, address_input.line)
        else:
            address = Address(business_id=customer.business_id)
            customer.all_addresses.append(address)
        address.line = address_input.line
        address.access_notes = address_input.access_notes
        address.position = position
        address.archived = False


def apply_customer_input(customer: Customer, customer_input: CustomerInput, country: str) -> None:
    customer.name = customer_input.name
    customer.phone = customer_input.phone and normalize_phone(customer_input.phone, country)
    customer.email = customer_input.email
    customer.notes = customer_input.notes
    customer.messages_opted_out = customer_input.messages_opted_out
    replace_addresses(customer, customer_input.addresses)
    update_search_columns(customer, country)


def create_customer(session: Session, member: Member, customer_input: CustomerInput) -> Customer:
    customer = Customer(business_id=member.business_id)
    apply_customer_input(customer, customer_input, member.business.country)
    session.add(customer)
    session.flush()
    return customer


def update_customer(session: Session, member: Member, customer_id: UUID, customer_input: CustomerInput) -> Customer:
    customer = lock_record(session, select_visible_customers(member), customer_id)
    apply_customer_input(customer, customer_input, member.business.country)
    session.flush()
    return customer
