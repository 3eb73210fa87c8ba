"""Derives changes from openapi.json that each put one boundary value into a valid request."""

from dataclasses import replace
from functools import partial, reduce

BOUNDARY_TEXTS = [
    *("", " ", "a\x00b", "\ud800", "٣²", "a" * 3000, "9" * 40, "-1", "Mars/Olympus", "Europe"),
    *("9999-12-31", "0001-01-01", "9999-12-31T23:59:59-14:00", "0001-01-01T00:00:00+14:00"),
    *("1970-01-01T00:00:00Z", "00000000-0000-0000-0000-000000000000"),
]
BOUNDARY_NUMBERS = [-1, 0, 2**31, 2**63, 10**90, 1e308, float("nan"), float("inf")]
DEEPLY_NESTED = reduce(lambda inner, _: [inner], range(400), [])
BOUNDARY_VALUES = [*BOUNDARY_TEXTS, *BOUNDARY_NUMBERS, None, True, {"\ud800\x00": 1}, DEEPLY_NESTED]


def generate_changes(document, operation):
    """Yields functions that take valid `Arguments` and return changed ones."""
    for parameter in operation["parameters"]:
        for text in BOUNDARY_TEXTS:
            yield partial(_replace_parameter, parameter["in"], parameter["name"], text)
    if content := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        for keys in _list_key_paths(document, content["schema"]):
            for value in BOUNDARY_VALUES:
                yield partial(_replace_in_body, keys, value)


def _list_key_paths(document, schema):
    key_paths = [()]
    for variant in schema.get("anyOf", [schema]):
        schemas = document["components"]["schemas"]
        resolved = schemas[variant["$ref"].rpartition("/")[2]] if "$ref" in variant else variant
        children = {0: resolved["items"]} if "items" in resolved else resolved.get("properties", {})
        key_paths += [
            (key, *keys) for key, child in children.items() for keys in _list_key_paths(document, child)
        ]
    return key_paths


def _replace_parameter(location, name, text, arguments):
    if location == "path":
        return replace(arguments, path_parameter=text)
    if location == "query":
        return replace(arguments, query={**arguments.query, name: text})
    return replace(arguments, headers={name: text})


def _replace_in_body(keys, value, arguments):
    return replace(arguments, body=_replace_nested(arguments.body, keys, value))


def _replace_nested(container, keys, value):
    if not keys:
        return value
    key, *other_keys = keys
    if key == 0:
        return [_replace_nested(None, other_keys, value)]
    properties = container or {}
    return {**properties, key: _replace_nested(properties.get(key), other_keys, value)}
