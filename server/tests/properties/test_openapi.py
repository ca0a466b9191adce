"""Sends valid and invalid requests generated from the OpenAPI schema, as an admin and with ids of real records."""

import pytest
import requests
import schemathesis
from hypothesis import given, strategies
from schemathesis import GenerationMode

from tests.access.operations import OPENAPI, OPERATIONS, PATH_ID_PATTERN, build_value
from tests.access.records import RECORD_NAMES, Records
from tests.properties.configuration import PROPERTY_SETTINGS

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


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_no_request_causes_server_error(admin_client, operation):
    records = Records(admin_client)
    path_ids = {"id": records.get_id(name) for name in PATH_ID_PATTERN.findall(operation.path)}  # noqa: B035
    schema_operation = SCHEMA[operation.path][operation.method]

    @PROPERTY_SETTINGS
    @given(
        schema_operation.as_strategy() | schema_operation.as_strategy(generation_mode=GenerationMode.NEGATIVE),
        strategies.data(),
    )
    def check_case(case, data):
        case.path_parameters = case.path_parameters | path_ids
        case.query = replace_ids(case.query, records)
        case.body = replace_ids(case.body, records)
        if operation.json_schema and isinstance(case.body, dict) and case.body and data.draw(strategies.booleans()):
            # Generated text is never a valid time zone or currency, so one generated field goes into a valid body.
            name = data.draw(strategies.sampled_from(list(case.body)))
            case.body = build_value(None, operation.json_schema, records.get_id) | {name: case.body[name]}

        assert send_case(admin_client, case).status_code < 500

    check_case()
