"""A loopback server that replays the responses of OpenAI-compatible model servers."""

import json
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

DONE = b"data: [DONE]\n\n"
PING = b":\n\n"


def build_event(payload):
    return f"data: {json.dumps(payload, ensure_ascii=False)}\n\n".encode()


def build_delta(**delta):
    return build_event({"choices": [{"index": 0, "delta": delta, "finish_reason": None}]})


def build_finish(reason="stop"):
    return build_event({"choices": [{"index": 0, "delta": {}, "finish_reason": reason}]})


def build_stream(*contents):
    return [*(build_delta(content=content) for content in contents), build_finish(), DONE]


class ModelRequestHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"

    def do_POST(self):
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

    def log_message(self, *_arguments):
        pass


class ModelServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.status = 200
        self.chunks = build_stream("Salam.")
        self.requests = []
        self.stopped = threading.Event()
        threading.Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()

    def server_close(self):
        self.stopped.set()
        self.shutdown()
        super().server_close()
