import json

import pytest

from tests.imports.uploads import import_customers, list_contacts, list_customers, post_import
from tests.responses import get_error

ADA = ("Ada Quinn", "+12025550171", "ada@example.com", ["5 Kiln Row, Salem, OR 97301"])
ADA_CELLS = 'Ada Quinn,202-555-0171,ada@example.com,"5 Kiln Row, Salem, OR 97301"'

LAYOUTS = {
    "plain": f"Client,Telephone,E-mail address,Job site\n{ADA_CELLS}",
    "camel case": f"fullName,cellPhone,emailAddress,serviceAddress\n{ADA_CELLS}",
    "german": f"Kunde,Telefon,E-Mail,Anschrift\n{ADA_CELLS}",
    "unknown words": f"Who,Ring,Write,Where\n{ADA_CELLS}",
    "vague words": f"Customer,Contact 1,Contact 2,Where\n{ADA_CELLS}",
    "no header": ADA_CELLS,
    "split": (
        "Account no,POSTCODE,SURNAME,FORENAME,Fax,Mob,Mail,Town,Province,Site address\n"
        "1001,97301,Quinn,Ada,2025550199,2025550171,Ada@Example.com,Salem,OR,5 Kiln Row"
    ),
    "labelled": (
        "Given name,Family name,Phone 1 type,Phone 1 value,Email 1 value,Address 1 street,Address 1 city,"
        "Address 1 full\n"
        'Ada,Quinn,Home,Tel: 202.555.0171,Ada <ada@example.com>,5 Kiln Row,Salem,"5 Kiln Row\nSalem, OR 97301"'
    ),
}


@pytest.mark.parametrize("content", LAYOUTS.values(), ids=LAYOUTS)
def test_layout_needs_no_mapping(admin_client, content):
    import_customers(admin_client, content)

    assert list_contacts(admin_client) == [ADA]


def test_service_address_comes_before_billing_address(admin_client):
    import_customers(
        admin_client,
        "Name,Billing street,Service street,Billing city,Service city\nAda,PO Box 7,5 Bend Road,Salem,Bend",
    )

    assert list_contacts(admin_client)[0][3] == ["5 Bend Road, Bend", "PO Box 7, Salem"]


def test_mobile_number_is_stored_and_landline_is_kept_in_notes(admin_client):
    import_customers(admin_client, "Name,Home phone,Cell\nAda,2025550171,2025550172")

    (customer,) = list_customers(admin_client)
    assert (customer["phone"], customer["notes"]) == ("+12025550172", "Other phone: +12025550171")


def test_company_names_a_row_without_a_person(admin_client):
    import_customers(admin_client, "First,Last,Business?,Organisation\n,,yes,Birch Spa")

    assert list_customers(admin_client)[0]["name"] == "Birch Spa"


def test_dry_run_shows_guesses_and_samples(admin_client):
    result = import_customers(admin_client, "Name,Colour\nAda,Teal", dryRun=True)

    assert result["columns"] == [
        {"header": "Name", "field": "name", "samples": ["Ada"]},
        {"header": "Colour", "field": "ignore", "samples": ["Teal"]},
    ]


def test_mapping_overrides_guesses(admin_client):
    import_customers(admin_client, "Name,Colour\nAda,Teal", columnMapping=json.dumps(["notes", "name"]))

    (customer,) = list_customers(admin_client)
    assert (customer["name"], customer["notes"]) == ("Teal", "Ada")


@pytest.mark.parametrize("mapping", ["{", '["name"]', '["name", "price"]', '["name", "colour"]'])
def test_invalid_mapping_is_refused(admin_client, mapping):
    response = post_import(admin_client, "Name,Colour\nAda,Teal", columnMapping=mapping)

    assert get_error(response) == (422, "import_invalid_mapping")


def test_dry_run_names_missing_field(admin_client):
    assert import_customers(admin_client, "Phone\n2025550171", dryRun=True)["missingFields"] == ["name"]


def test_import_without_name_column_is_refused(admin_client):
    assert get_error(post_import(admin_client, "Phone\n2025550171")) == (422, "import_missing_column")
