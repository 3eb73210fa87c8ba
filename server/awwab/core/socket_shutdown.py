from collections.abc import Iterator
from contextlib import contextmanager, suppress
from socket import SHUT_RD

from awwab.core.sockets import socketio

# One entry for each event that this process is handling.
_busy_sids: list[str] = []


@contextmanager
def mark_socket_busy(sid: str) -> Iterator[None]:
    _busy_sids.append(sid)
    try:
        yield
    finally:
        _busy_sids.remove(sid)


def has_busy_sockets() -> bool:
    return bool(_busy_sids)


def close_idle_sockets() -> None:
    """Closes the transport, after which a client reconnects at once; a Socket.IO disconnect stops it."""
    server = socketio.server
    busy_transport_ids = {server.manager.eio_sid_from_sid(sid, "/") for sid in _busy_sids}
    for transport_id in server.eio.sockets.keys() - busy_transport_ids:
        socketio.start_background_task(_close_transport, transport_id)


def _close_transport(transport_id: str) -> None:
    connection = socketio.server.environ.get(transport_id, {}).get("gunicorn.socket")
    # Waits until the queued packets are written.
    socketio.server.eio.disconnect(transport_id)
    if connection:
        # Stops waiting for the closing handshake, which a suspended phone never answers.
        with suppress(OSError):
            connection.shutdown(SHUT_RD)
