"""Builds a valid request for any operation of the app's OpenAPI schema."""

import re
from dataclasses import dataclass

from dayrig.app import create_app
from dev.configuration import create_dev_settings
from dev.fakes.registry import create_fake_providers
from tests.factories import BUSINESS_PROFILE, PASSWORD, STROKES, encode_image

ROUTE_TABLE_APP = create_app(create_dev_settings(), create_fake_providers(create_dev_settings()))
OPENAPI = ROUTE_TABLE_APP.openapi()
PATH_ID_PATTERN = re.compile(r"([\w-]+)/\{id\}")

VALUES_BY_NAME = BUSINESS_PROFILE | {
    "password": PASSWORD,
    "strokes": STROKES,
    "qty": "1",
    "slug": "sample-slug",
    "toDate": "2031-03-04",
    "query": "Maple",
}
VALUES_BY_FORMAT = {"date": "2031-03-03", "date-time": "2031-03-03T15:00:00Z", "email": "sample@example.com"}
VALUES_BY_TYPE = {"string": "sample text", "integer": 1, "number": 1, "boolean": False}


def resolve_schema(schema):
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    variants = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(variants[0]) if variants else schema


def is_id_schema(schema):
    schema = resolve_schema(schema)
    return resolve_schema(schema.get("items", schema)).get("format") == "uuid"


def list_id_fields(schema):
    """Return the id fields of an object, and those of the objects that it requires."""
    schema = resolve_schema(schema)
    schema = resolve_schema(schema.get("items", schema))
    properties = schema.get("properties", {})
    nested_fields = [field for name in schema.get("required", []) for field in list_id_fields(properties[name])]
    return [name for name in properties if is_id_schema(properties[name])] + nested_fields


def build_value(name, schema, get_id, extra_field=None):
    schema = resolve_schema(schema)
    if name in VALUES_BY_NAME:
        return VALUES_BY_NAME[name]
    if schema["type"] == "array":
        return [build_value(name, schema["items"], get_id)]
    if schema["type"] == "object":
        names = {*schema.get("required", []), extra_field} & schema["properties"].keys()
        return {field: build_value(field, schema["properties"][field], get_id) for field in names}
    if is_id_schema(schema):
        return get_id(name)
    if "enum" in schema or "const" in schema:
        return schema.get("const") or schema["enum"][0]
    return VALUES_BY_FORMAT.get(schema.get("format"), VALUES_BY_TYPE[schema["type"]])


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    @property
    def definition(self):
        return OPENAPI["paths"][self.path][self.method]

    @property
    def body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    @property
    def json_schema(self):
        content = self.body_content.get("application/json")
        return content and resolve_schema(content["schema"])

    def list_id_names(self):
        """Return the path's collections and the body's fields that hold a record id."""
        return PATH_ID_PATTERN.findall(self.path) + (list_id_fields(self.json_schema) if self.json_schema else [])

    def build_parameters(self, location, get_id):
        return {
            parameter["name"]: build_value(parameter["name"], parameter["schema"], get_id)
            for parameter in self.definition.get("parameters", [])
            if (parameter["required"] or parameter["name"] == "query")
            and parameter["in"] == location
            and parameter["name"] != "id"
        }

    def send(self, client, get_id, extra_field=None):
        """Send the required fields and `extra_field`, with each id taken from `get_id(name)`."""
        path = PATH_ID_PATTERN.sub(lambda match: f"{match[1]}/{get_id(match[1])}", self.path)
        return client.request(
            self.method,
            "http://testserver" + path.format(**self.build_parameters("path", get_id)),
            params=self.build_parameters("query", get_id),
            json=self.json_schema and build_value(None, self.json_schema, get_id, extra_field),
            files={"file": encode_image()} if "multipart/form-data" in self.body_content else None,
        )


OPERATIONS = [Operation(method, path) for path, methods in OPENAPI["paths"].items() for method in methods]
