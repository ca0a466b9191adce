"""Decides whether a row describes a customer that exists, or one that an earlier row described."""

from collections.abc import Iterable
from dataclasses import dataclass

from dayrig.domain.imports.customer_rows import ImportedCustomer, merge_customers
from dayrig.domain.imports.outcomes import RowCause

MatchKey = tuple[RowCause, str]


@dataclass(frozen=True)
class CustomerMatch:
    cause: RowCause
    name: str


def list_match_keys(customer: ImportedCustomer) -> list[MatchKey]:
    """Return the keys of `customer`, most reliable first."""
    keys = [
        (RowCause.SAME_PHONE, customer.phone),
        (RowCause.SAME_EMAIL, customer.email),
        (RowCause.SAME_NAME, customer.name.casefold()),
    ]
    return [(cause, value) for cause, value in keys if value]


def is_same_customer(cause: RowCause, first: ImportedCustomer, second: ImportedCustomer) -> bool:
    """A shared name identifies a customer only while no phone number or e-mail address contradicts it."""
    contact_pairs = ((first.phone, second.phone), (first.email, second.email))
    return cause is not RowCause.SAME_NAME or not any(left and right and left != right for left, right in contact_pairs)


class ExistingCustomers:
    def __init__(self, customers: Iterable[ImportedCustomer]) -> None:
        self._customers: dict[MatchKey, ImportedCustomer] = {}
        for customer in customers:
            for key in list_match_keys(customer):
                self._customers.setdefault(key, customer)

    def find_match(self, customer: ImportedCustomer) -> CustomerMatch | None:
        for cause, value in list_match_keys(customer):
            existing = self._customers.get((cause, value))
            if existing and is_same_customer(cause, existing, customer):
                return CustomerMatch(cause, existing.name)
        return None


class NewCustomers:
    """Rows merge only under one name, so two tenants who share a manager's phone number stay apart."""

    def __init__(self) -> None:
        self.customers: list[ImportedCustomer] = []
        self._indexes: dict[tuple[str, MatchKey], int] = {}

    def add_or_merge(self, customer: ImportedCustomer) -> RowCause | None:
        """Return the cause if `customer` was merged into an earlier one."""
        name, keys = customer.name.casefold(), list_match_keys(customer)
        for cause, value in keys:
            index = self._indexes.get((name, (cause, value)))
            if index is not None and is_same_customer(cause, self.customers[index], customer):
                self.customers[index] = merge_customers(self.customers[index], customer)
                self._register_keys(index)
                return cause
        self.customers.append(customer)
        self._register_keys(len(self.customers) - 1)
        return None

    def _register_keys(self, index: int) -> None:
        customer = self.customers[index]
        for key in list_match_keys(customer):
            self._indexes.setdefault((customer.name.casefold(), key), index)
