import pytest

from awwab.core.openapi import build_openapi_document


@pytest.fixture(scope="module")
def document(migrated_app):
    return build_openapi_document(migrated_app)


def list_operations(document):
    return [operation for operations in document["paths"].values() for operation in operations.values()]


def test_properties_and_parameters_are_camel_case(document):
    schemas = document["components"]["schemas"].values()
    names = [name for schema in schemas for name in schema.get("properties", ())]
    names += [
        parameter["name"] for operation in list_operations(document) for parameter in operation["parameters"]
    ]

    assert [name for name in names if "_" in name] == []


def test_operation_ids_are_unique(document):
    operation_ids = [operation["operationId"] for operation in list_operations(document)]

    assert len(set(operation_ids)) == len(operation_ids)


def test_operation_declares_whether_it_needs_a_session(document):
    assert document["paths"]["/health"]["get"]["security"] == []
    assert document["paths"]["/me"]["get"]["security"] == [{"sessionToken": []}]
