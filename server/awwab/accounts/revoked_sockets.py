"""A revocation reaches other processes through Redis. Polling covers the messages that an outage loses."""

import time

from flask import Flask
from sqlalchemy import ARRAY, Text, exists, func, literal, select

from awwab.accounts.models import SocketConnection
from awwab.core.database import db
from awwab.core.logs import log_exception
from awwab.core.sockets import socketio

POLL_INTERVAL_SECONDS = 10


def close_revoked_sockets() -> None:
    """Closes each socket of this process whose SocketConnection has been deleted."""
    sids = [sid for sid, _transport_id in socketio.server.manager.get_participants("/", None)]
    if not sids:
        return
    local_sid = func.unnest(literal(sids, ARRAY(Text))).column_valued()
    revoked_sids = select(local_sid).where(~exists().where(SocketConnection.sid == local_sid))
    for sid in db.session.scalars(revoked_sids).all():
        socketio.server.disconnect(sid, namespace="/", ignore_queue=True)


def start_revocation_monitor(app: Flask) -> None:
    socketio.start_background_task(_poll_revocations, app)


def _poll_revocations(app: Flask) -> None:
    while True:
        time.sleep(POLL_INTERVAL_SECONDS)
        try:
            with app.app_context():
                close_revoked_sockets()
        except Exception as error:
            log_exception("close_revoked_sockets failed", error)
