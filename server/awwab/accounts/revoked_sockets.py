"""A revocation reaches other processes through Redis. Polling covers the messages that an outage loses."""

import time

from flask import Flask
from sqlalchemy import ARRAY, Text, bindparam, exists, func, select

from awwab.accounts.models import SocketConnection
from awwab.core.database import db
from awwab.core.logs import log_exception
from awwab.core.sockets import socketio

POLL_INTERVAL_SECONDS = 10
BATCH_SIZE = 250

LOCAL_SID = func.unnest(bindparam("sids", type_=ARRAY(Text))).column_valued()
REVOKED_SIDS = select(LOCAL_SID).where(~exists().where(SocketConnection.sid == LOCAL_SID))


def close_revoked_sockets() -> None:
    """Closes each socket of this process whose SocketConnection has been deleted."""
    sids = [sid for sid, _transport_id in socketio.server.manager.get_participants("/", None)]
    # Other requests run between the batches.
    for start in range(0, len(sids), BATCH_SIZE):
        for sid in db.session.scalars(REVOKED_SIDS, {"sids": sids[start : start + BATCH_SIZE]}).all():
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
