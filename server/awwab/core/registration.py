from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from awwab.core.database import register_database
from awwab.core.encryption import register_encryption
from awwab.core.error_handlers import register_error_handlers
from awwab.core.health import register_health
from awwab.core.json_request import JsonProvider, JsonRequest
from awwab.core.openapi import register_openapi
from awwab.core.rate_limits import register_rate_limits
from awwab.core.request_bodies import register_request_bodies
from awwab.core.request_logs import register_request_logs
from awwab.core.settings import Settings
from awwab.core.sockets import register_sockets
from awwab.core.tasks import register_tasks


def _forbid_caching(response: Response) -> Response:
    # A phone's HTTP cache would keep decrypted responses on disk.
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def register_core(app: APIFlask, settings: Settings) -> None:
    app.request_class = JsonRequest
    app.json = JsonProvider(app)
    app.after_request(_forbid_caching)
    register_request_logs(app)
    register_request_bodies(app)
    register_openapi(app)
    register_error_handlers(app)
    register_database(app, settings)
    register_encryption(app, settings.encryption_keys)
    register_rate_limits(app, settings)
    register_sockets(app, settings)
    register_tasks(app, settings)
    register_health(app, settings)
    # Assigning to this method is how Flask applies middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
