from apiflask import APIFlask
from flask import Response

from awwab.core import health
from awwab.core.database import register_database
from awwab.core.encryption import register_encryption
from awwab.core.error_handlers import register_error_handlers
from awwab.core.json_request import JsonProvider, JsonRequest
from awwab.core.openapi import register_openapi
from awwab.core.rate_limits import register_rate_limits
from awwab.core.settings import Settings
from awwab.core.sockets import register_sockets
from awwab.core.tasks import register_tasks

MAX_REQUEST_BYTES = 512 * 1024


def _forbid_caching(response: Response) -> Response:
    # A phone's HTTP cache would keep decrypted responses on disk.
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def register_core(app: APIFlask, settings: Settings) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.request_class = JsonRequest
    app.json = JsonProvider(app)
    app.after_request(_forbid_caching)
    register_openapi(app)
    register_error_handlers(app)
    register_database(app, settings.database_url)
    register_encryption(app, settings.encryption_keys)
    register_rate_limits(app, settings)
    register_sockets(app, settings)
    register_tasks(app, settings)
    app.register_blueprint(health.blueprint)
