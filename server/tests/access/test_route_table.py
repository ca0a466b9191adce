"""Generated from the route table, so a new route is covered without a new test."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.access.operations import OPERATIONS, ROUTE_TABLE_APP
from tests.access.records import RECORD_NAMES, Records
from tests.factories import create_admin_client

ANONYMOUS_PATH_PREFIXES = (
    "/api/v1/auth/sign-up",
    "/api/v1/auth/sign-in",
    "/api/v1/auth/password-reset",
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
LIST_OPERATIONS = [operation for operation in OPERATIONS if operation.method == "get" and "{id}" not in operation.path]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_refuses_anonymous_caller(anonymous_client, method, path):
    url = "http://testserver" + re.sub(r"\{\w+\}", str(uuid4()), path)

    assert anonymous_client.request(method, url).status_code == 401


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


@pytest.mark.parametrize("operation", LIST_OPERATIONS, ids=str)
def test_list_holds_no_id_of_another_business(app, admin_client, operation):
    foreign_records = Records(create_admin_client(app))
    foreign_ids = [foreign_records.get_id(name) for name in RECORD_NAMES]

    response = operation.send(admin_client, Records(admin_client).get_id).raise_for_status()

    assert [record_id for record_id in foreign_ids if record_id in response.text] == []
