from collections.abc import Iterable
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO
from socketio import RedisManager, Server

from awwab.core.database import run_after_commit
from awwab.core.logs import log_exception
from awwab.core.schemas import ResponseSchema
from awwab.core.settings import REDIS_TIMEOUT_OPTIONS, Settings

MAX_MESSAGE_BYTES = 64 * 1024


class SocketExtension(SocketIO):
    # Flask-SocketIO's type stubs omit this attribute.
    server: Server


socketio = SocketExtension()


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(event: str, payload: ResponseSchema, user_ids: Iterable[UUID]) -> None:
    """Emits to every socket of `user_ids` if the open transaction commits. `payload` crosses Redis."""
    data = payload.model_dump(mode="json")
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty recipient list as a broadcast.
    if rooms:
        run_after_commit(lambda: socketio.server.emit(event, data, to=rooms))


def _handle_socket_error(error: BaseException) -> bool:
    log_exception("Unhandled error in a socket handler", error)
    # This replaces the handler's result, and any other result of `connect` accepts the connection.
    return False


def _limit_buffered_message_size() -> None:
    """Engine.IO checks a message's size after buffering it and does not expose simple-websocket's limit."""
    engine = socketio.server.eio
    websocket_class = engine._async["websocket"]

    def create_websocket(*arguments: object) -> object:
        websocket = websocket_class(*arguments)
        websocket.server_args["max_message_size"] = MAX_MESSAGE_BYTES
        return websocket

    engine._async = engine._async | {"websocket": create_websocket}


def _decline_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Android offers permessage-deflate, which keeps about 300 KB of zlib state for each socket."""

    def call_without_extensions(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return call_without_extensions


def register_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=settings.socket_async_mode,
        client_manager=RedisManager(settings.redis_url, redis_options=REDIS_TIMEOUT_OPTIONS)
        if settings.redis_url
        else None,
        transports=["websocket"],
        cors_allowed_origins=[settings.public_url] if settings.checks_socket_origin else "*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    _limit_buffered_message_size()
    app.wsgi_app = _decline_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]
    socketio.on_error_default(_handle_socket_error)
