from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from sqlalchemy import exc

from awwab.core.errors import ApiError
from awwab.core.logs import log_exception

ERROR_CODES_BY_STATUS = {
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    422: "validation_failed",
    429: "rate_limited",
}


def _build_response(
    status_code: int, code: str, message: str | None, fields: dict[str, list[str]] | None = None
) -> Response:
    response = jsonify(code=code, message=message, **({"fields": fields} if fields else {}))
    response.status_code = status_code
    return response


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(error.status_code, error.code, error.message, error.fields)


def _handle_http_error(error: HTTPError) -> Response:
    # APIFlask groups validation messages by location: {"json": {"mood": ["..."]}}.
    locations = error.detail.values() if error.detail else ()
    fields = {name: messages for location in locations for name, messages in location.items()}
    code = ERROR_CODES_BY_STATUS.get(error.status_code, "bad_request")
    response = _build_response(error.status_code, code, error.message, fields)
    response.headers.update(error.headers)
    return response


def _handle_database_outage(error: Exception) -> Response:
    log_exception(f"The database failed in {request.endpoint}", error)
    return _build_response(503, "service_unavailable", "The database is unavailable; retry the request")


def _handle_unexpected_error(error: Exception) -> Response:
    log_exception(f"Unhandled error in {request.endpoint}", error)
    return _build_response(500, "internal_error", "Internal Server Error")


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)
    app.register_error_handler(Exception, _handle_unexpected_error)
