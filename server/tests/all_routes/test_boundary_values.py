import pytest

from awwab.core.database import db
from awwab.core.openapi import build_openapi_document
from awwab.core.rate_limits import limiter
from benchmarks.areas import AREAS, create_dataset
from benchmarks.dataset import DatasetSize
from dev.premium import grant_premium
from tests.all_routes.boundary_values import BOUNDARY_VALUES, generate_changes

SIZE = DatasetSize(user_count=400, history_days=3, list_length=2)


def list_server_errors(document, case, dataset, send_request):
    method, path = case.operation.split()
    operation = document["paths"].get(path, {}).get(method.lower(), {"parameters": []})
    errors, arguments = [], None
    for change in generate_changes(document, operation):
        arguments = arguments or case.prepare(dataset)
        db.session.commit()
        limiter.reset()
        status_code = send_request(case.operation, change(arguments)).status_code
        if status_code >= 500:
            errors.append(f"{case.operation} {change.args!a:.120}")
        # An accepted request has consumed the rows that were prepared for it.
        if status_code < 300:
            arguments = None
    return errors


@pytest.mark.parametrize("area", AREAS, ids=lambda area: area.cases[0].operation)
def test_no_boundary_value_causes_a_server_error(app, area, send_request):
    document, dataset = build_openapi_document(app), create_dataset(SIZE)

    errors = [
        error for case in area.cases for error in list_server_errors(document, case, dataset, send_request)
    ]

    assert errors == []


@pytest.mark.parametrize("field", ["text", "id"])
def test_chat_message_with_a_boundary_value_is_answered_or_called_invalid(
    account, connect_socket, monkeypatch, field
):
    monkeypatch.setattr("awwab.companion.events.DELTA_INTERVAL_SECONDS", 0)
    grant_premium(account.id)
    socket = connect_socket(account.token)

    for value in BOUNDARY_VALUES:
        socket.emit("chat:send", {"text": "Salam", field: value})
        final_event = socket.get_received()[-1]
        assert final_event["name"] == "chat:done" or final_event["args"][0]["code"] == "invalid_message"
