import re
from time import perf_counter
from uuid import uuid4

from flask import Flask, Response, g, request

from awwab.core.logs import current_request_id, log_fields

REQUEST_ID_HEADER = "X-Request-Id"
# The hexadecimal and UUID formats that proxies generate. Any other value could be a user's text.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-fA-F-]{16,64}")


def _start_request() -> None:
    received_id = request.headers.get(REQUEST_ID_HEADER, "")
    current_request_id.set(received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else uuid4().hex)
    g.started_at = perf_counter()


def _log_request(response: Response) -> Response:
    """Omits the address, the user and the URL's parameters: with the route, they would reveal a relapse."""
    response.headers[REQUEST_ID_HEADER] = str(current_request_id.get())
    log_fields(
        "request",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((perf_counter() - g.started_at) * 1000, 1),
    )
    return response


def register_request_logs(app: Flask) -> None:
    """Call it before any other `before_request` function is registered, since those can end the request."""
    app.before_request(_start_request)
    app.after_request(_log_request)
