"""Generated from the route table, so a new route is covered without a new test."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.access.operations import OPERATIONS, ROUTE_TABLE_APP
from tests.access.records import RECORD_NAMES, Records
from tests.factories import create_admin_client, create_job

ANONYMOUS_PATH_PREFIXES = (
    "/api/v1/auth/sign-up",
    "/api/v1/auth/sign-in",
    "/api/v1/auth/password-reset",
    "/api/v1/auth/join",
    "/join/{token}",
    "/book/{slug}",
    "/reports/sign-",
    "/e/{token}",
    "/i/{token}",
    "/r/{token}",
    "/reset-password/{token}",
    "/logos/",
    "/health",
    "/openapi.json",
)
PROTECTED_ROUTES = [
    (method, route.path)
    for route in iter_route_contexts(ROUTE_TABLE_APP.routes)
    for method in sorted(route.methods or ())
    if not route.path.startswith(ANONYMOUS_PATH_PREFIXES)
]
ID_CASES = [(operation, id_name) for operation in OPERATIONS for id_name in operation.list_id_names()]
# Writes that name no record. Every other one must refuse a technician.
TECHNICIAN_WRITE_PREFIXES = ("/api/v1/auth/", "/api/v1/me/", "/api/v1/notifications/read")
OFFICE_WRITES = [
    operation
    for operation in OPERATIONS
    if operation.method != "get"
    and not operation.list_id_names()
    and not operation.path.startswith(TECHNICIAN_WRITE_PREFIXES)
]
LIST_OPERATIONS = [operation for operation in OPERATIONS if operation.method == "get" and "{id}" not in operation.path]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_refuses_anonymous_caller(anonymous_client, method, path):
    url = "http://testserver" + re.sub(r"\{\w+\}", str(uuid4()), path)

    response = anonymous_client.request(method, url, follow_redirects=False)

    assert (response.status_code, response.headers.get("location")) in [(401, None), (303, "/reports/sign-in")]


@pytest.mark.parametrize(("operation", "id_name"), ID_CASES, ids=str)
def test_route_finds_own_id(admin_client, operation, id_name):
    response = operation.send(admin_client, Records(admin_client).get_id, id_name)

    assert response.status_code != 404


@pytest.mark.parametrize(("operation", "id_name"), ID_CASES, ids=str)
def test_route_refuses_id_of_another_business(app, admin_client, operation, id_name):
    own_records, foreign_records = Records(admin_client), Records(create_admin_client(app))

    def get_id(name):
        return (foreign_records if name == id_name else own_records).get_id(name)

    assert operation.send(admin_client, get_id, id_name).status_code == 404


def find_leaks(client, hidden_records):
    """Return each list operation that shows `client` one of `hidden_records`, with the record's name."""
    hidden_ids = {name: hidden_records.get_id(name) for name in RECORD_NAMES}
    responses = {str(operation): operation.send(client, get_id=None).text for operation in LIST_OPERATIONS}
    return [
        (operation, name) for operation in responses for name in hidden_ids if hidden_ids[name] in responses[operation]
    ]


def test_every_list_request_is_valid(admin_client):
    assert [str(operation) for operation in LIST_OPERATIONS if operation.send(admin_client, get_id=None).is_error] == []


def test_no_list_shows_a_record_of_another_business(app, admin_client):
    assert find_leaks(admin_client, Records(create_admin_client(app))) == []


@pytest.mark.parametrize(("operation", "id_name"), ID_CASES, ids=str)
def test_route_refuses_technician_outside_their_jobs(admin_client, technician_client, operation, id_name):
    create_job(admin_client, assigneeId=technician_client.get_member_id())

    response = operation.send(technician_client, Records(admin_client).get_id, id_name)

    assert response.status_code in (403, 404)


@pytest.mark.parametrize("operation", OFFICE_WRITES, ids=str)
def test_office_write_refuses_technician(technician_client, operation):
    assert operation.send(technician_client, get_id=None).json()["code"] in ("forbidden", "already_member")


def test_lists_show_technician_only_the_catalog_outside_their_jobs(admin_client, technician_client):
    create_job(admin_client, assigneeId=technician_client.get_member_id())

    assert find_leaks(technician_client, Records(admin_client)) == [("GET /api/v1/catalog-items", "catalog-items")]
