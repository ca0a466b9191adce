import pytest

from tests.concurrency import run_concurrently
from tests.factories import create_customer
from tests.imports.uploads import import_customers, list_contacts, list_customers, list_row_reports, post_import

HEADER = "Name,Phone,Email,Address\n"
MIXED_FILE = HEADER + (
    "Ada Quinn,2025550171,,5 Kiln Row\n"
    "Ada Quinn,2025550171,ada@example.com,8 Weir Lane\n"
    "Ada Quinn,2025550172,,\n"
    "Birch Spa,,spa@example.com,\n"
    "Cedar Inn,ask at desk,,\n"
)


def test_dry_run_counts_and_stores_nothing(admin_client):
    result = import_customers(admin_client, MIXED_FILE, dryRun=True)

    assert (result["addedCount"], result["mergedCount"], result["warningCount"]) == (4, 1, 1)
    assert list_customers(admin_client) == []


def test_postal_code_column_before_the_city_keeps_that_order(admin_client):
    import_customers(admin_client, "Name;Straße;PLZ;Ort\nAda Quinn;Ringweg 2;10117;Berlin\n")

    assert list_contacts(admin_client) == [("Ada Quinn", None, None, ["Ringweg 2, 10117 Berlin"])]


def test_second_import_adds_nothing(admin_client):
    import_customers(admin_client, MIXED_FILE)
    expected_customers = list_customers(admin_client)

    result = import_customers(admin_client, MIXED_FILE)

    assert (result["addedCount"], result["matchedCount"]) == (0, 5)
    assert list_customers(admin_client) == expected_customers


def test_concurrent_imports_add_each_customer_once(admin_client):
    run_concurrently(*[lambda: import_customers(admin_client, MIXED_FILE)] * 3)

    assert len(list_customers(admin_client)) == 4


def test_import_sends_no_message(admin_client, providers, drain_outbox):
    import_customers(admin_client, MIXED_FILE)

    drain_outbox()

    assert providers.email_sender.messages + providers.sms_sender.messages == []


def test_rows_of_one_customer_are_merged(admin_client):
    import_customers(admin_client, HEADER + "Ada,2025550171,,5 Kiln Row\nADA,,ada@example.com,8 Weir Lane\n")

    assert list_contacts(admin_client) == [("Ada", "+12025550171", "ada@example.com", ["5 Kiln Row", "8 Weir Lane"])]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("Other,(202) 555-0143,,9 New Road", "same_phone"),
        ("Other,,BAKERY@example.com,", "same_email"),
        ("maple street bakery,,,", "same_name"),
    ],
)
def test_matched_customer_is_unchanged(admin_client, row, expected_cause):
    create_customer(admin_client)
    expected_customers = list_customers(admin_client)

    result = import_customers(admin_client, HEADER + row)

    assert list_row_reports(result) == [(2, "matched", expected_cause)]
    assert list_customers(admin_client) == expected_customers


def test_same_name_with_another_phone_is_another_customer(admin_client):
    create_customer(admin_client, name="Ada Quinn")

    assert import_customers(admin_client, HEADER + "Ada Quinn,2025550171,,")["addedCount"] == 1


def test_unusable_values_are_reported_and_kept_in_notes(admin_client):
    result = import_customers(admin_client, HEADER + "Cedar Inn,ask at desk,none yet,")

    assert list_row_reports(result) == [(2, "warning", "invalid_phone"), (2, "warning", "invalid_email")]
    assert list_customers(admin_client)[0]["notes"] == "Phone: ask at desk\nE-mail: none yet"


def test_phone_extension_is_kept_in_notes(admin_client):
    import_customers(admin_client, HEADER + "Cedar Inn,202-555-0171 x12,,")

    (customer,) = list_customers(admin_client)
    assert (customer["phone"], customer["notes"]) == ("+12025550171", "Phone: 202-555-0171 x12")


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [(",2025550171,no", "missing_name"), ("x" * 201 + ",,no", "value_too_long"), ("Old Mill,,yes", "inactive")],
    ids=lambda value: value[:15],
)
def test_unusable_row_is_skipped_alone(admin_client, row, expected_cause):
    result = import_customers(admin_client, f"Name,Phone,Archived\n{row}\nAda,,no")

    assert (result["addedCount"], list_row_reports(result)) == (1, [(2, "skipped", expected_cause)])


def test_null_character_is_dropped(admin_client):
    import_customers(admin_client, HEADER + "Ada\x00 Quinn,2025550171,ada@example.com,5 Kiln Row")

    assert list_customers(admin_client)[0]["name"] == "Ada Quinn"


@pytest.mark.parametrize("query", ["birch", "weir", "555-0172"])
def test_imported_customer_is_searchable(admin_client, query):
    import_customers(admin_client, MIXED_FILE)

    assert len(admin_client.get_json(f"/customers?query={query}")["items"]) == 1


def test_technician_cannot_import(technician_client):
    assert post_import(technician_client, MIXED_FILE).status_code == 403
