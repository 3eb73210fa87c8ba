"""The mail and model servers. Clearing `is_responding` stalls either."""

import asyncio
import re
import threading
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.loopback.model_server import build_stream
from dev.loopback.processes import HOST, POLL_INTERVAL_SECONDS, reserve_port

REPLY_SENTINEL = "lighthouse"
# Long enough that its deltas take about a second.
REPLY = " ".join([f"Picture a {REPLY_SENTINEL}.", *["It is ok to go at a slow pace."] * 25])


class StallableReply:
    def __init__(self):
        self.is_responding = threading.Event()

    def __iter__(self):
        first_chunk, *other_chunks = build_stream(REPLY[:10], REPLY[10:])
        yield first_chunk
        self.is_responding.wait()
        yield from other_chunks


class StallableMailbox:
    def __init__(self, port):
        self.port = port
        self.is_responding = threading.Event()
        self.codes_by_recipient = {}

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.codes_by_recipient[envelope.rcpt_tos[0]] = re.search(
            r"code is (\d+)", envelope.content.decode()
        )[1]
        while not self.is_responding.is_set():
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        return "250 OK"


@contextmanager
def start_mailbox():
    with reserve_port() as port:
        controller = Controller(StallableMailbox(port), hostname=HOST, port=port, server_hostname="localhost")
        controller.start()
        try:
            yield controller.handler
        finally:
            controller.stop()
