"""gunicorn reads this file when it is started in this directory.

The arbiter must not import the application, so do not pass `--preload`: psycopg and ssl have to be
imported after gevent has patched the worker.
"""

import resource
import time

from gunicorn.arbiter import Arbiter
from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.workers.base import Worker

from awwab.core.logs import configure_json_logs

OPEN_FILE_LIMIT = 10_240
SHUTDOWN_POLL_SECONDS = 0.5


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        configure_json_logs()


wsgi_app = "awwab.wsgi:app"
worker_class = "gevent"
# Sockets and HTTP connections share this limit.
worker_connections = 10_000
keepalive = 5
# Exceeds the largest COMPANION_TIMEOUT_SECONDS, so that a reply in progress can finish.
graceful_timeout = 130
logger_class = JsonLogger
control_socket_disable = True


def on_starting(_arbiter: Arbiter) -> None:
    # The usual soft limit of 1,024 files would stop a worker at a tenth of `worker_connections`.
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    limit = OPEN_FILE_LIMIT if hard_limit == resource.RLIM_INFINITY else min(OPEN_FILE_LIMIT, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, limit), hard_limit))


def post_worker_init(worker: Worker) -> None:
    import gevent

    from awwab.core.socket_shutdown import close_idle_sockets

    # gunicorn waits for open connections after SIGTERM, and has no hook for that signal.
    def close_sockets_on_shutdown() -> None:
        while True:
            time.sleep(SHUTDOWN_POLL_SECONDS)
            if not worker.alive:
                close_idle_sockets()

    gevent.spawn(close_sockets_on_shutdown)


def worker_exit(_arbiter: Arbiter, worker: Worker) -> None:
    """Lets a reply be stored when its socket has already closed, since gunicorn no longer waits for it."""
    # The arbiter also calls this hook, with its own copy of `worker`, which never boots.
    if worker.booted:
        from awwab.core.socket_shutdown import has_busy_sockets

        while has_busy_sockets():
            time.sleep(SHUTDOWN_POLL_SECONDS)
