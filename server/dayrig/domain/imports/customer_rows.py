from dataclasses import dataclass, field

from dayrig.domain.imports.addresses import ImportedAddress, group_address_columns, read_address
from dayrig.domain.imports.cells import parse_boolean
from dayrig.domain.imports.columns import Column, ColumnMapping
from dayrig.domain.imports.contacts import parse_email, parse_phone, search_phone, split_cells
from dayrig.domain.imports.headers import ImportField
from dayrig.domain.imports.outcomes import RowCause, RowError, check_length
from dayrig.domain.imports.tables import SourceRow

# The limits of `CustomerInput`: an imported customer must remain editable.
MAX_NAME_LENGTH = 200
MAX_ADDRESS_LENGTH = 500
MAX_ADDRESS_COUNT = 200
MAX_NOTES_LENGTH = 10_000

PERSON_NAME_FIELDS = (ImportField.FIRST_NAME, ImportField.MIDDLE_NAME, ImportField.LAST_NAME)


@dataclass(slots=True)
class ImportedCustomer:
    name: str
    phone: str | None = None
    email: str | None = None
    addresses: list[ImportedAddress] = field(default_factory=list)
    note_lines: list[str] = field(default_factory=list)
    messages_opted_out: bool = False
    warnings: list[tuple[RowCause, str]] = field(default_factory=list)

    @property
    def notes(self) -> str:
        return "\n".join(dict.fromkeys(self.note_lines))

    def add_phone(self, phone: str) -> None:
        self.phone = self.phone or phone
        if phone != self.phone:
            self.note_lines.append(f"Other phone: {phone}")

    def add_email(self, email: str) -> None:
        self.email = self.email or email
        if email != self.email:
            self.note_lines.append(f"Other e-mail: {email}")

    def check_limits(self) -> None:
        if len(self.addresses) > MAX_ADDRESS_COUNT:
            raise RowError(RowCause.TOO_MANY_ADDRESSES, self.addresses[-1].line)
        check_length(self.name, MAX_NAME_LENGTH)
        check_length(self.notes, MAX_NOTES_LENGTH)
        for address in self.addresses:
            check_length(address.line, MAX_ADDRESS_LENGTH)
            check_length(address.access_notes, MAX_NOTES_LENGTH)


def merge_customers(first: ImportedCustomer, second: ImportedCustomer) -> ImportedCustomer:
    known_lines = {address.line.casefold() for address in first.addresses}
    merged = ImportedCustomer(
        name=first.name,
        phone=first.phone,
        email=first.email,
        addresses=first.addresses + [item for item in second.addresses if item.line.casefold() not in known_lines],
        note_lines=list(dict.fromkeys(first.note_lines + second.note_lines)),
        messages_opted_out=first.messages_opted_out or second.messages_opted_out,
    )
    if second.phone:
        merged.add_phone(second.phone)
    if second.email:
        merged.add_email(second.email)
    merged.check_limits()
    return merged


class CustomerRowReader:
    """Whatever a mapped column holds and no customer field can store is kept in the notes."""

    def __init__(self, columns: list[Column], country: str) -> None:
        self._mapping = ColumnMapping(columns)
        self._address_mappings = group_address_columns(columns)
        self._country = country

    def read_name(self, row: SourceRow) -> str:
        return (
            self._mapping.get_value(row, ImportField.NAME)
            or self._read_person_name(row)
            or self._mapping.get_value(row, ImportField.COMPANY, ImportField.CONTACT_NAME)
        )

    def read_customer(self, row: SourceRow) -> ImportedCustomer:
        customer = ImportedCustomer(self.read_name(row), note_lines=self._mapping.list_values(row, ImportField.NOTES))
        if not customer.name:
            raise RowError(RowCause.MISSING_NAME, row.values[0])
        self._mapping.check_active(row)
        customer.messages_opted_out = bool(parse_boolean(self._mapping.get_value(row, ImportField.MESSAGES_OPTED_OUT)))
        self._add_other_names(customer, row)
        self._add_phones(customer, row)
        self._add_emails(customer, row)
        addresses = (read_address(row, mapping, self._country) for mapping in self._address_mappings)
        customer.addresses = list(dict.fromkeys(filter(None, addresses)))
        if not customer.addresses:
            customer.note_lines += self._mapping.list_values(row, ImportField.ACCESS_NOTES)
        customer.check_limits()
        return customer

    def _read_person_name(self, row: SourceRow) -> str:
        return " ".join(word for value in self._mapping.list_values(row, *PERSON_NAME_FIELDS) for word in value.split())

    def _add_other_names(self, customer: ImportedCustomer, row: SourceRow) -> None:
        names = {
            "Company": self._mapping.get_value(row, ImportField.COMPANY),
            "Contact": self._mapping.get_value(row, ImportField.CONTACT_NAME) or self._read_person_name(row),
        }
        customer.note_lines += [f"{label}: {name}" for label, name in names.items() if name not in customer.name]

    def _add_phones(self, customer: ImportedCustomer, row: SourceRow) -> None:
        # A mobile number comes first, because the stored number receives texts.
        for text in split_cells(self._mapping.list_values(row, ImportField.MOBILE_PHONE, ImportField.PHONE)):
            phone = parse_phone(text, self._country)
            if phone is None:
                customer.note_lines.append(f"Phone: {text}")
                phone = search_phone(text, self._country)
            if phone:
                customer.add_phone(phone)
            else:
                customer.warnings.append((RowCause.INVALID_PHONE, text))

    def _add_emails(self, customer: ImportedCustomer, row: SourceRow) -> None:
        for text in split_cells(self._mapping.list_values(row, ImportField.EMAIL)):
            if email := parse_email(text):
                customer.add_email(email)
            else:
                customer.note_lines.append(f"E-mail: {text}")
                customer.warnings.append((RowCause.INVALID_EMAIL, text))
