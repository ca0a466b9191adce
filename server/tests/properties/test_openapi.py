"""Sends valid and invalid requests generated from the OpenAPI schema, as an admin and with ids of real records."""

import pytest
import requests
import schemathesis
from hypothesis import given, strategies
from schemathesis import GenerationMode

from tests.access.operations import OPENAPI, OPERATIONS, PATH_ID_PATTERN, build_value
from tests.access.records import RECORD_NAMES, Records
from tests.properties.configuration import PROPERTY_SETTINGS
from tests.properties.preconditions import prepare_operation

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
SCHEMA.config.generation.update(with_security_parameters=False)


def replace_ids(value, records, name=None):
    """Replace each string in an id field of `value` with the id of a real record."""
    if isinstance(value, dict):
        return {key: replace_ids(item, records, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, records, name) for item in value]
    is_id = isinstance(value, str) and name in RECORD_NAMES and name.endswith(("Id", "Ids"))
    return records.get_id(name) if is_id else value


def send_case(client, case):
    arguments = case.as_transport_kwargs(base_url="http://testserver")
    request = requests.Request(**arguments).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    return client.request(request.method, request.url, headers=headers, content=request.body)


class OperationTester:
    """Sends cases to one operation, and restores its precondition after each success."""

    def __init__(self, admin_client, operation):
        self.admin_client, self.operation = admin_client, operation
        self.records = Records(admin_client)
        self.precondition = None

    def get_precondition(self):
        self.precondition = self.precondition or prepare_operation(self.admin_client, self.operation)
        return self.precondition

    def build_valid_body(self):
        return build_value(None, self.operation.json_schema, self.records.get_id) | self.get_precondition().fields

    def send(self, case):
        precondition = self.get_precondition()
        for name in PATH_ID_PATTERN.findall(self.operation.path):
            case.path_parameters["id"] = precondition.record["id"] if precondition.record else self.records.get_id(name)
        response = send_case(precondition.client, case)
        if response.is_success:
            self.precondition = None
        return response


@pytest.mark.parametrize("operation", [operation for operation in OPERATIONS if operation.json_schema], ids=str)
def test_valid_body_succeeds(admin_client, operation):
    """Otherwise the generated fields would reach only a refusal. The operation then needs an entry in `PREPARERS`."""
    tester = OperationTester(admin_client, operation)
    case = SCHEMA[operation.path][operation.method].Case(body=tester.build_valid_body(), media_type="application/json")

    response = tester.send(case)

    assert response.is_success, response.text


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_no_request_causes_server_error(admin_client, operation):
    tester = OperationTester(admin_client, operation)
    schema_operation = SCHEMA[operation.path][operation.method]

    @PROPERTY_SETTINGS
    @given(
        schema_operation.as_strategy() | schema_operation.as_strategy(generation_mode=GenerationMode.NEGATIVE),
        strategies.data(),
    )
    def check_case(case, data):
        case.query = replace_ids(case.query, tester.records)
        case.body = replace_ids(case.body, tester.records)
        if operation.json_schema and isinstance(case.body, dict) and not data.draw(strategies.booleans()):
            # Generated text is never a valid time zone or password, so one generated field goes into a valid body.
            names = [name for name in case.body if name not in tester.get_precondition().fields]
            name = data.draw(strategies.sampled_from(names)) if names else None
            case.body = tester.build_valid_body() | ({name: case.body[name]} if names else {})
            case.headers.clear()

        assert tester.send(case).status_code < 500

    check_case()
