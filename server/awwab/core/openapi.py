"""Adjusts APIFlask's document so that the client generated from it has plain names."""

import json
import re
from typing import Any

from apiflask import APIFlask
from flask import Flask
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from awwab.core.public_routes import is_public_view

JsonObject = dict[str, Any]

SCHEMA_PREFIX = "#/components/schemas/"
SECURITY_SCHEME = "sessionToken"
ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {"type": "object", "additionalProperties": {"type": "array", "items": {"type": "string"}}},
    },
}


def register_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        HTTP_ERROR_SCHEMA=ERROR_SCHEMA,
        VALIDATION_ERROR_SCHEMA=ERROR_SCHEMA,
        SECURITY_SCHEMES={SECURITY_SCHEME: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        SOCKET_EVENT_SCHEMAS={},
    )


def document_socket_event(app: Flask, event: str, schema: type[BaseModel]) -> None:
    """Adds the payload `schema` to the document's components and `event` to its `x-socket-events`."""
    app.config["SOCKET_EVENT_SCHEMAS"][event] = schema


def build_openapi_document(app: APIFlask) -> JsonObject:
    # APIFlask names a nested model once for each parent, as "Parent.Child".
    document: JsonObject = json.loads(re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(app.spec)))
    schemas: JsonObject = {}
    for name, schema in document["components"]["schemas"].items():
        _add_schema(schemas, name.rpartition(".")[2], schema)
    document["x-socket-events"] = {
        event: _add_model(schemas, model) for event, model in app.config["SOCKET_EVENT_SCHEMAS"].items()
    }
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    _describe_operations(app, document["paths"])
    document["paths"] = {
        re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path): operations
        for path, operations in sorted(document["paths"].items())
    }
    return document


def _add_schema(schemas: JsonObject, name: str, schema: JsonObject) -> None:
    if schema == {"type": "object", "title": name}:
        raise ValueError(f"APIFlask suppressed an error in {name}.model_json_schema()")
    if schemas.setdefault(name, schema) != schema:
        raise ValueError(f"Two different schemas are named {name}; rename one of the classes")


def _add_model(schemas: JsonObject, model: type[BaseModel]) -> JsonObject:
    schema = model.model_json_schema(ref_template=SCHEMA_PREFIX + "{model}")
    for name, definition in schema.pop("$defs", {}).items():
        _add_schema(schemas, name, definition)
    _add_schema(schemas, model.__name__, schema)
    return {"$ref": SCHEMA_PREFIX + model.__name__}


def _describe_operations(app: Flask, paths: JsonObject) -> None:
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        operations = paths.get(re.sub(r"<(?:[^<:]+:)?(\w+)>", r"{\1}", rule.rule), {})
        for method in operations.keys() & {method.lower() for method in rule.methods or ()}:
            operation = operations[method]
            operation.setdefault("operationId", to_camel(view.__name__))
            operation["security"] = [] if is_public_view(view) else [{SECURITY_SCHEME: []}]
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            for parameter in operation["parameters"]:
                if parameter["in"] == "path":
                    parameter["name"] = to_camel(parameter["name"])
