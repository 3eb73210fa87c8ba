from contextlib import closing

from websocket import ABNF, create_connection

from awwab.core.database import db
from awwab.core.sockets import MAX_MESSAGE_BYTES
from benchmarks.applications import create_gevent_api_app
from benchmarks.gunicorn_server import HOST, start_gunicorn

MESSAGE_TOO_BIG = 1009


def test_oversized_message_is_refused_before_its_last_frame(app):
    with start_gunicorn(create_gevent_api_app, db.engine.url.render_as_string(hide_password=False)) as port:
        url = f"ws://{HOST}:{port}/socket.io/?EIO=4&transport=websocket"
        with closing(create_connection(url, timeout=60)) as websocket:
            websocket.recv()

            websocket.send_frame(ABNF.create_frame("a" * (MAX_MESSAGE_BYTES + 1), ABNF.OPCODE_TEXT, fin=0))
            frame = websocket.recv_frame()

    assert (frame.opcode, int.from_bytes(frame.data[:2])) == (ABNF.OPCODE_CLOSE, MESSAGE_TOO_BIG)
