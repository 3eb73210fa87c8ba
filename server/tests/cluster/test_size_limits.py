from contextlib import closing
from http.client import HTTPConnection

import pytest
from websocket import ABNF

from awwab.core.request_bodies import MAX_REQUEST_BYTES
from awwab.core.sockets import MAX_MESSAGE_BYTES
from dev.loopback.processes import HOST, TIMEOUT_SECONDS

MESSAGE_TOO_BIG = 1009
JSON_REQUEST = ("PATCH", "/me", "application/json")
UPLOAD_REQUEST = ("POST", "/me/import", "multipart/form-data; boundary=boundary")


def send_headers(device, method, path, content_type, headers):
    """Leaves the body unsent, so a server that tried to buffer it would never answer."""
    connection = HTTPConnection(HOST, device.server.port, timeout=TIMEOUT_SECONDS)
    connection.putrequest(method, path)
    all_headers = {"Authorization": f"Bearer {device.session_token}", "Content-Type": content_type} | headers
    for name, value in all_headers.items():
        connection.putheader(name, value)
    connection.endheaders()
    return closing(connection)


@pytest.mark.parametrize("route", [JSON_REQUEST, UPLOAD_REQUEST], ids=["json", "upload"])
def test_oversized_content_length_is_refused_before_the_body(device, route):
    with send_headers(device, *route, {"Content-Length": 10**10}) as connection:
        assert connection.getresponse().status == 413


def test_oversized_chunked_body_is_refused_before_its_end(device):
    with send_headers(device, *JSON_REQUEST, {"Transfer-Encoding": "chunked"}) as connection:
        connection.send(b"%x\r\n" % 10**10 + b" " * (MAX_REQUEST_BYTES + 16 * 1024))

        assert connection.getresponse().status == 413


@pytest.mark.parametrize("route", [JSON_REQUEST, UPLOAD_REQUEST], ids=["json", "upload"])
def test_request_waiting_for_its_body_holds_no_transaction(cluster, device, route):
    with send_headers(device, *route, {"Content-Length": 1000}):
        # The worker handles connections in order, so the first is waiting when this one is answered.
        device.pull_changes()

        assert not cluster.postgres.has_lasting_transaction()


def test_oversized_socket_message_is_refused_before_its_last_frame(device):
    websocket = device.open_socket().websocket

    websocket.send_frame(ABNF.create_frame("a" * (MAX_MESSAGE_BYTES + 1), ABNF.OPCODE_TEXT, fin=0))
    frame = websocket.recv_frame()

    assert (frame.opcode, int.from_bytes(frame.data[:2])) == (ABNF.OPCODE_CLOSE, MESSAGE_TOO_BIG)


def test_socket_compression_is_declined(device):
    assert "sec-websocket-extensions" not in device.open_socket().websocket.getheaders()
