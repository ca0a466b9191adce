import pytest

from tests.factories import create_admin_client
from tests.imports.uploads import encode_workbook, import_catalog, list_catalog, list_row_reports, post_import

PRICE_LIST = 'SKU,Service,Our cost,Rate,Taxed\n11,Hedge trim,20,62.5,N\n12,Patio build,900,"$2,400.00",Y\n'


def import_price(client, price, **form):
    return import_catalog(client, f'Item,Price\nHedge trim,"{price}"\n', **form)


def test_price_is_not_confused_with_cost(admin_client):
    import_catalog(admin_client, PRICE_LIST)

    assert list_catalog(admin_client) == [("Hedge trim", 6_250, False), ("Patio build", 240_000, True)]


def test_second_import_adds_nothing(admin_client):
    import_catalog(admin_client, PRICE_LIST)

    result = import_catalog(admin_client, PRICE_LIST.upper())

    assert (result["addedCount"], result["matchedCount"]) == (0, 2)


@pytest.mark.parametrize(
    ("price", "expected_minor"),
    [
        ("0", 0),
        ("12,5", 1_250),
        (".99", 99),
        ("\uff16\uff12\uff0e\uff15", 6_250),
        ("1.234,50", 123_450),
        ("1 234,50", 123_450),
        ("1'234.50", 123_450),
        ("1,234,567", 123_456_700),
        ("USD 80", 8_000),
        ("$95/hr", 9_500),
    ],
)
def test_price_with_one_reading_is_imported(admin_client, price, expected_minor):
    assert import_price(admin_client, price)["preview"][0]["unitPriceMinor"] == expected_minor


@pytest.mark.parametrize(
    ("price", "expected_cause"),
    [
        ("1,250", "ambiguous_price"),
        ("1.250", "ambiguous_price"),
        ("€40", "other_currency"),
        ("", "missing_price"),
        ("-5", "invalid_price"),
        ("–5", "invalid_price"),
        ("(5.00)", "invalid_price"),
        ("40-60", "invalid_price"),
        ("0.125", "invalid_price"),
        ("9" * 20, "invalid_price"),
        ("on request", "invalid_price"),
    ],
)
def test_unsafe_price_is_reported_and_not_guessed(admin_client, price, expected_cause):
    result = import_price(admin_client, price)

    assert [(report["row"], report["cause"], report["value"]) for report in result["rows"]] == [
        (2, expected_cause, price)
    ]
    assert list_catalog(admin_client) == []


@pytest.mark.parametrize(("decimal_separator", "expected_minor"), [(".", 125_000), (",", 125)])
def test_decimal_separator_resolves_ambiguous_price(admin_client, decimal_separator, expected_minor):
    result = import_price(admin_client, "1,250", decimalSeparator=decimal_separator)

    assert result["preview"][0]["unitPriceMinor"] == expected_minor


def test_other_prices_resolve_ambiguous_price(app):
    client = create_admin_client(app, currency="EUR", country="DE")

    import_catalog(client, "Artikel;Preis\nHecke;62,50 €\nTerrasse;2.400 €\n")

    assert list_catalog(client) == [("Hecke", 6_250, True), ("Terrasse", 240_000, True)]


def test_currency_without_decimals_keeps_its_amount(app):
    result = import_price(create_admin_client(app, currency="JPY", country="JP"), "¥5000")

    assert result["preview"][0]["unitPriceMinor"] == 5_000


def test_workbook_float_is_read_as_displayed(admin_client):
    import_catalog(admin_client, encode_workbook([["Item", "Price", "Taxable"], ["Washer", 0.1 + 0.2, False]]))

    assert list_catalog(admin_client) == [("Washer", 30, False)]


def test_two_unknown_number_columns_leave_price_missing(admin_client):
    result = import_catalog(admin_client, "Item,Summer,Winter\nHedge trim,60,45\n", dryRun=True)

    assert result["missingFields"] == ["price"]


def test_repeated_name_is_skipped(admin_client):
    result = import_catalog(admin_client, "Item,Price\nHedge trim,60\nHedge trim,75\n")

    assert list_row_reports(result) == [(3, "skipped", "duplicate_name")]


def test_dispatcher_cannot_import_catalog(dispatcher_client):
    assert post_import(dispatcher_client, PRICE_LIST, "catalog").status_code == 403
