"""A Socket.IO client without threads, so that one process can hold thousands of sockets."""

import json
from typing import Any

from websocket import create_connection

from dev.loopback.processes import HOST, TIMEOUT_SECONDS

# Engine.IO packet types; the second digit is a Socket.IO packet type.
CLOSE, PING, PONG, CONNECT, DISCONNECT, EVENT = "1", "2", "3", "40", "41", "42"
# Android's WebSocket client sends this header.
COMPRESSION_OFFER = "Sec-WebSocket-Extensions: permessage-deflate"

MAX_PING_COUNT = 3

Event = tuple[str, dict[str, Any]]


class SocketClosedError(Exception):
    pass


class LoopbackSocket:
    def __init__(self, port: int, session_token: str) -> None:
        self.websocket = create_connection(
            f"ws://{HOST}:{port}/socket.io/?EIO=4&transport=websocket",
            timeout=TIMEOUT_SECONDS,
            header=[COMPRESSION_OFFER],
            suppress_origin=True,
            http_no_proxy=[HOST],
            skip_utf8_validation=True,
        )
        self.receive_packet()
        self.websocket.send(CONNECT + json.dumps({"token": session_token}))
        while (packet := self.receive_packet()).startswith(EVENT):
            pass
        if not packet.startswith(CONNECT):
            raise ConnectionRefusedError(packet)

    def close(self) -> None:
        self.websocket.shutdown()  # type: ignore[no-untyped-call]

    def emit(self, event: str, payload: object) -> None:
        self.websocket.send(EVENT + json.dumps([event, payload], default=str))

    def receive_packet(self) -> str:
        packet = str(self.websocket.recv())
        if packet in ("", CLOSE, DISCONNECT):
            self.close()
            raise SocketClosedError("disconnected" if packet == DISCONNECT else "transport closed")
        if packet == PING:
            self.websocket.send(PONG)
        return packet

    def receive_until(self, *event_names: str) -> list[Event]:
        """Returns the events up to and including the first that has one of `event_names`."""
        events: list[Event] = []
        ping_count = 0
        while not events or events[-1][0] not in event_names:
            packet = self.receive_packet()
            if packet.startswith(EVENT):
                events.append(tuple(json.loads(packet.removeprefix(EVENT))))
            # Pings reset the read timeout.
            elif (ping_count := ping_count + 1) > MAX_PING_COUNT:
                raise TimeoutError(f"Expected one of {event_names}; received {events}")
        return events
