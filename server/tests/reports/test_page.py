import pytest

from dev.api_client import ApiClient
from tests.exports.downloads import download_csv
from tests.factories import PASSWORD, create_customer, create_sent_invoice, record_cash_payment

REPORTS_URL = "http://testserver/reports"


def sign_in(browser, app_client, password=PASSWORD):
    form = {"email": app_client.get_json("/me")["user"]["email"], "password": password}
    return browser.post(f"{REPORTS_URL}/sign-in", data=form, follow_redirects=False)


@pytest.fixture
def browser(app, admin_client):
    client = ApiClient(app)
    sign_in(client, admin_client)
    return client


def test_visitor_is_sent_to_sign_in(anonymous_client):
    assert anonymous_client.get(REPORTS_URL).url.path == "/reports/sign-in"


def test_wrong_password_keeps_email(anonymous_client, admin_client):
    response = sign_in(anonymous_client, admin_client, password="incorrect")

    assert response.status_code == 401
    assert f'value="{admin_client.get_json("/me")["user"]["email"]}"' in response.text


def test_dispatcher_gets_no_cookie(anonymous_client, dispatcher_client):
    response = sign_in(anonymous_client, dispatcher_client)

    assert "Only admins can see reports." in response.text
    assert "Set-Cookie" not in response.headers


def test_cookie_is_hidden_from_scripts_and_other_sites(anonymous_client, admin_client):
    attributes = sign_in(anonymous_client, admin_client).headers["Set-Cookie"].split("; ")[1:]

    assert attributes == ["HttpOnly", "Path=/reports", "SameSite=lax"]


def test_api_ignores_cookie(browser):
    assert (
        browser.get("/me", headers={"Cookie": f"dayrig_reports={browser.cookies['dayrig_reports']}"}).status_code == 401
    )


def test_page_does_not_contain_token(browser):
    assert browser.cookies["dayrig_reports"] not in browser.get(REPORTS_URL).text


def test_page_may_not_be_framed(browser):
    assert "frame-ancestors 'none'" in browser.get(REPORTS_URL).headers["Content-Security-Policy"]


def test_figures_follow_a_payment(browser, admin_client):
    record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=4_050)

    assert "$40.50" in browser.get(f"{REPORTS_URL}/figures").text


def test_customer_name_stays_text(browser, admin_client):
    create_sent_invoice(admin_client, customerId=create_customer(admin_client, name="<b>Bold</b>")["id"])

    assert "&lt;b&gt;Bold&lt;/b&gt;" in browser.get(REPORTS_URL).text


def test_reversed_range_is_kept_beside_its_error(browser):
    page = browser.get(f"{REPORTS_URL}?fromDate=2026-03-02&toDate=2026-03-01").text

    assert 'value="2026-03-02"' in page
    assert "Choose an end date on or after the start date." in page


def test_download_covers_chosen_range(browser):
    rows = download_csv(browser, f"{REPORTS_URL}/summary.csv?fromDate=2026-03-01&toDate=2026-03-31")

    assert (rows[0]["From"], rows[0]["To"]) == ("2026-03-01", "2026-03-31")


def test_sign_out_revokes_session(browser):
    headers = {"Cookie": f"dayrig_reports={browser.cookies['dayrig_reports']}"}

    browser.post(f"{REPORTS_URL}/sign-out")

    assert browser.get(f"{REPORTS_URL}/figures", headers=headers).status_code == 401


def test_sign_out_leaves_phone_signed_in(browser, admin_client):
    browser.post(f"{REPORTS_URL}/sign-out")

    assert admin_client.get("/me").status_code == 200
