"""A loopback server that replays the responses of OpenAI-compatible model servers."""

import json
import threading
from collections.abc import Iterable
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from dev.loopback.processes import HOST

DONE = b"data: [DONE]\n\n"
PING = b":\n\n"


def build_event(payload: object) -> bytes:
    return f"data: {json.dumps(payload, ensure_ascii=False)}\n\n".encode()


def build_delta(**delta: object) -> bytes:
    return build_event({"choices": [{"index": 0, "delta": delta, "finish_reason": None}]})


def build_finish(reason: str = "stop") -> bytes:
    return build_event({"choices": [{"index": 0, "delta": {}, "finish_reason": reason}]})


def build_stream(*contents: str) -> list[bytes]:
    return [*(build_delta(content=content) for content in contents), build_finish(), DONE]


class ModelRequestHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    server: "ModelServer"

    def do_POST(self) -> None:
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        self.send_response(self.server.status)
        self.send_header("Transfer-Encoding", "chunked")
        self.send_header("Connection", "close")
        self.end_headers()
        with suppress(ConnectionError):
            for chunk in self.server.chunks:
                self.wfile.write(b"%x\r\n%b\r\n" % (len(chunk), chunk))
            self.wfile.write(b"0\r\n\r\n")

    def log_message(self, format: str, *args: object) -> None:
        pass


class ModelServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self) -> None:
        super().__init__((HOST, 0), ModelRequestHandler)
        self.url = f"http://{HOST}:{self.server_port}"
        self.status = 200
        self.chunks: Iterable[bytes] = build_stream("Salam.")
        self.requests: list[dict[str, object]] = []
        self.stopped = threading.Event()
        threading.Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()

    def server_close(self) -> None:
        self.stopped.set()
        self.shutdown()
        super().server_close()
