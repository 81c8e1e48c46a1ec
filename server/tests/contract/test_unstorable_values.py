"""Puts values that PostgreSQL or Python cannot hold into every field of the OpenAPI description."""

import json
import re
from urllib.parse import quote
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_snake

from throughline.app import create_api

DESCRIPTION = create_api().openapi()
OPERATIONS = [
    (method, path, operation)
    for path, path_item in DESCRIPTION["paths"].items()
    for method, operation in path_item.items()
]

# Each entry maps a JSON schema type or format to the invalid value for it.
INVALID_VALUES = {
    "NUL": {"string": "a\x00b"},
    "lone surrogate": {"string": "a\ud800b"},
    "huge number": {"integer": 10**30, "number": 10**30},
    "huge negative number": {"integer": -(10**30), "number": -1e308},
    "huge exponent": {"number": "1e999999999"},
    "tiny exponent": {"number": "1e-999999999"},
    "year 9999": {"date": "9999-12-31", "date-time": "9999-12-31T23:59:59-12:00"},
}
VALID_VALUES = {
    "date": "2030-03-10",
    "date-time": "2030-03-10T10:00:00Z",
    "email": "person@acme.example",
    "string": "Valid text",
    "integer": 5,
    "number": 5,
    "boolean": True,
}


def resolve_schema(schema):
    """Follows a reference, and takes the first alternative, which is never null."""
    if "$ref" in schema:
        return DESCRIPTION["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def select_value(values, schema):
    return values.get(schema.get("format"), values.get(schema["type"]))


def build_valid_value(schema, name, resource_ids):
    schema = resolve_schema(schema)
    if schema["type"] == "object":
        return {
            key: build_valid_value(field, key, resource_ids)
            for key, field in schema["properties"].items()
            if key in schema.get("required", []) or key == "confidence"
        }
    if schema["type"] == "array":
        return [build_valid_value(schema["items"], name, resource_ids)]
    if schema.get("format") == "uuid":
        return resource_ids.get(to_snake(name), str(uuid4()))
    return schema["enum"][0] if "enum" in schema else select_value(VALID_VALUES, schema)


def generate_invalid_values(schema, name, invalid_values, resource_ids):
    """Yields a field's name, and a value of `schema` in which only that field is invalid."""
    schema = resolve_schema(schema)
    if schema["type"] == "object":
        valid_object = build_valid_value(schema, name, resource_ids)
        for key, field in schema["properties"].items():
            for leaf, value in generate_invalid_values(field, key, invalid_values, resource_ids):
                yield leaf, valid_object | {key: value}
    elif schema["type"] == "array":
        items = generate_invalid_values(schema["items"], name, invalid_values, resource_ids)
        yield from ((leaf, [value]) for leaf, value in items)
    elif (value := select_value(invalid_values, schema)) is not None:
        yield name, value


def build_path(path, values):
    return re.sub(r"\{(\w+)\}", lambda match: quote(values[match[1]]), path)


def is_field_refused(response, name):
    return response.status_code == 422 and any(
        name in error["field"].split(".") for error in response.json()["fields"]
    )


@pytest.mark.parametrize("kind", INVALID_VALUES)
def test_every_body_field_refuses_the_value(org, resource_ids, kind):
    results = {}
    for method, path, operation in OPERATIONS:
        content = operation.get("requestBody", {}).get("content", {}).get("application/json")
        if content is None:
            continue
        bodies = generate_invalid_values(content["schema"], "", INVALID_VALUES[kind], resource_ids)
        for index, (name, body) in enumerate(bodies):
            response = org.manager.request(
                method,
                build_path(path, resource_ids | {"provider": "google"}),
                content=json.dumps(body),
                headers={"Content-Type": "application/json"},
            )
            results[method, path, name, index] = is_field_refused(response, name)

    assert results
    assert [field for field, is_refused in results.items() if not is_refused] == []


@pytest.mark.parametrize("kind", ["NUL", "huge number", "huge negative number"])
def test_every_path_and_query_parameter_refuses_the_value(org, resource_ids, kind):
    results = {}
    for method, path, operation in OPERATIONS:
        for parameter in operation.get("parameters", []):
            name = parameter["name"]
            value = select_value(INVALID_VALUES[kind], resolve_schema(parameter["schema"]))
            if value is None:
                continue
            values = {"path": resource_ids | {"provider": "google"}, "query": {}}
            values[parameter["in"]][name] = value
            url = build_path(path, values["path"])
            response = org.manager.request(method, url, params=values["query"])
            results[method, path, name] = is_field_refused(response, name)

    assert results
    assert [field for field, is_refused in results.items() if not is_refused] == []
