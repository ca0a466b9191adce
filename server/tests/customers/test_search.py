import pytest

from tests.factories import create_customer
from tests.responses import get_error


def search_names(client, **params):
    return [customer["name"] for customer in client.get("/customers", params=params).json()["items"]]


@pytest.mark.parametrize(
    "query",
    ["JOSE", "álva", "obrien jos", "(202) 555-0177", "+1 202 555 0177", "0177", "jose@example", "lodz", "Birch Court"],
)
def test_search_ignores_case_accents_and_punctuation(admin_client, query):
    create_customer(admin_client)
    create_customer(
        admin_client,
        name="José Álvarez-O'Brien",
        phone="202.555.0177",
        email="jose@example.com",
        addresses=[{"line": "4 Birch Court, Łódź"}],
    )

    assert search_names(admin_client, query=query) == ["José Álvarez-O'Brien"]


def test_search_does_not_treat_percent_as_wildcard(admin_client):
    create_customer(admin_client, name="Maple")

    assert search_names(admin_client, query="M%e") == []


def test_search_omits_removed_address(admin_client):
    customer = create_customer(admin_client, name="Pat", addresses=[{"line": "4 Birch Court"}])
    admin_client.put_json(f"/customers/{customer['id']}", name="Pat", addresses=[])

    assert search_names(admin_client, query="birch") == []


def test_pages_list_each_customer_once_in_name_order(admin_client):
    for name in ("Zed", "émile", "Abe", "Abe", "Fay"):
        create_customer(admin_client, name=name)

    first_page = admin_client.get_json("/customers?limit=1")
    later_names = search_names(admin_client, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["name"], *later_names] == ["Abe", "Abe", "émile", "Fay", "Zed"]


@pytest.mark.parametrize("cursor", ["???", "MTIz", "WzFd", "é"])
def test_malformed_cursor_is_refused(admin_client, cursor):
    assert get_error(admin_client.get("/customers", params={"cursor": cursor})) == (422, "invalid_cursor")
