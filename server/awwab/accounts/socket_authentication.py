from collections.abc import Callable
from datetime import timedelta
from functools import partial
from threading import BoundedSemaphore
from uuid import uuid4

from flask import request, session
from flask_socketio import disconnect, join_room
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.exc import SQLAlchemyError

from awwab.accounts.authentication import authenticate_token, get_current_user
from awwab.accounts.models import DeviceSession, SocketConnection, User
from awwab.accounts.session_tokens import InvalidSessionError, SessionClaims
from awwab.core.clock import get_current_time
from awwab.core.database import db, run_after_commit
from awwab.core.errors import UnauthorizedError
from awwab.core.logs import current_request_id, log_fields
from awwab.core.socket_shutdown import mark_socket_busy
from awwab.core.sockets import get_user_room, socketio

# Bounds the rows that a stopped process leaves behind. An app that is still open reconnects.
MAX_SOCKET_LIFETIME = timedelta(hours=2)
# When a proxy or a worker restarts, thousands of sockets would queue for the pool ahead of HTTP requests.
MAX_CONCURRENT_CONNECTION_CHANGES = 4

_connection_change_limit = BoundedSemaphore(MAX_CONCURRENT_CONNECTION_CHANGES)


def get_socket_id() -> str:
    # Flask-SocketIO adds `sid` to the request object, whose type does not declare it.
    sid: str = vars(request)["sid"]
    return sid


def register_socket_event(
    event: str,
    handler: Callable[[User, object], None],
    outage_handler: Callable[[object], None] | None = None,
) -> None:
    """Calls `handler(user, payload)` after a new session check, because a socket outlives its token.

    Calls `outage_handler(payload)` instead when the database cannot answer that check.
    """

    def handle_event(payload: object = None, *_extra_arguments: object) -> None:
        current_request_id.set(uuid4().hex)
        log_fields("socket_event", event=event)
        with mark_socket_busy(get_socket_id()):
            dispatch_event(payload)

    def dispatch_event(payload: object) -> None:
        try:
            authenticate_token(session.get("token", ""))
        except UnauthorizedError:
            disconnect()
            return
        except SQLAlchemyError:
            if outage_handler:
                outage_handler(payload)
            raise
        handler(get_current_user(), payload)

    socketio.on_event(event, handle_event)


def close_sockets_after_commit(condition: ColumnElement[bool]) -> None:
    """Closes each SocketConnection that matches `condition`, in whichever process holds it."""
    for sid in db.session.scalars(delete(SocketConnection).where(condition).returning(SocketConnection.sid)):
        run_after_commit(partial(socketio.server.disconnect, sid, namespace="/"))


def _accept_connection(auth: object = None) -> None:
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        with _connection_change_limit:
            claims = authenticate_token(token)
            _store_connection(claims)
    except UnauthorizedError as error:
        raise ConnectionRefusedError(error.code, {"code": error.code}) from None
    session["token"] = token
    join_room(get_user_room(claims.user_id))


def _store_connection(claims: SessionClaims) -> None:
    # The share lock makes a concurrent revocation wait, so that it finds this socket.
    active_session = select(DeviceSession.id).filter_by(id=claims.session_id, revoked_at=None)
    if db.session.scalar(active_session.with_for_update(read=True)) is None:
        raise InvalidSessionError
    expires_at = min(claims.expires_at, get_current_time() + MAX_SOCKET_LIFETIME)
    db.session.add(SocketConnection(sid=get_socket_id(), session_id=claims.session_id, expires_at=expires_at))
    db.session.commit()


def _delete_connection(reason: str) -> None:
    # A server disconnect can run inside an after-commit callback, which cannot query.
    if reason != socketio.reason.SERVER_DISCONNECT:
        with _connection_change_limit:
            db.session.execute(delete(SocketConnection).filter_by(sid=get_socket_id()))
            db.session.commit()


def register_socket_authentication() -> None:
    socketio.on_event("connect", _accept_connection)
    socketio.on_event("disconnect", _delete_connection)
