import json
import subprocess
from contextlib import ExitStack
from signal import SIGCONT

import psutil
from redis import Redis

from dev.loopback.model_server import ModelServer
from dev.loopback.processes import (
    SERVER_DIRECTORY,
    TIMEOUT_SECONDS,
    ServerProcess,
    build_module_command,
    get_redis_url,
    reserve_port,
    start_gunicorn,
    start_redis,
    wait_until,
)
from dev.loopback.production_environment import create_production_environment
from tests.cluster.support.postgres_server import start_postgres
from tests.cluster.support.upstream_servers import StallableReply, start_mailbox

MAIL_TIMEOUT_SECONDS = 5
MODEL_TIMEOUT_SECONDS = 8


def build_celery_command(*arguments):
    return build_module_command("celery", "--app=awwab.worker", "--quiet", *arguments)


def kill_child_processes(server):
    """Kills the workers of gunicorn or Celery, and leaves the parent to replace them."""
    for child in psutil.Process(server.process.pid).children():
        child.kill()


def read_log_entries(server):
    *complete_lines, _partial_line = server.log_path.read_text().split("\n")
    return [json.loads(line) for line in complete_lines]


class Cluster(ExitStack):
    """Two API servers, a Celery worker and beat from the production entry points, and what they depend on."""

    def start(self, directory):
        enter = self.enter_context
        self.postgres = enter(start_postgres())
        self.redis = enter(start_redis(directory))
        self.mailbox = enter(start_mailbox())
        self.model = enter(ModelServer())
        self.model.chunks = self.reply = StallableReply()
        self.environment = create_production_environment(directory, enter(reserve_port())) | {
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": get_redis_url(self.redis),
            "MAIL_PORT": str(self.mailbox.port),
            "MAIL_SECURITY": "none",
            "MAIL_TIMEOUT_SECONDS": str(MAIL_TIMEOUT_SECONDS),
            "COMPANION_BASE_URL": self.model.url,
            "COMPANION_TIMEOUT_SECONDS": str(MODEL_TIMEOUT_SECONDS),
        }
        self.run_flask_command("db", "upgrade")
        self.run_flask_command("load-sources")
        self.first_api = enter(start_gunicorn(directory / "first-api.log", environment=self.environment))
        self.second_api = enter(start_gunicorn(directory / "second-api.log", environment=self.environment))
        worker_command = build_celery_command("worker", "--concurrency=1")
        self.worker = enter(
            ServerProcess(worker_command, directory / "worker.log", environment=self.environment)
        )
        self._beat_state_path = directory / "beat-state"
        beat_command = build_celery_command("beat", f"--schedule={self._beat_state_path}")
        self.beat = enter(ServerProcess(beat_command, directory / "beat.log", environment=self.environment))
        self.application_servers = (self.first_api, self.second_api, self.worker, self.beat)

    def run_flask_command(self, *arguments):
        command = build_module_command("flask", "--app=awwab.worker", *arguments)
        subprocess.run(
            command, cwd=SERVER_DIRECTORY, env=self.environment, timeout=TIMEOUT_SECONDS, check=True
        )

    def connect_to_redis(self):
        return Redis.from_url(get_redis_url(self.redis), socket_timeout=TIMEOUT_SECONDS)

    def restart_beat_without_state(self):
        self.beat.stop()
        for path in self._beat_state_path.parent.glob(f"{self._beat_state_path.name}*"):
            path.unlink()
        self.beat.start()

    def clear_faults(self):
        """Starts what a test has stopped. It restarts nothing else, so recovery is up to the product."""
        self.mailbox.is_responding.set()
        self.reply.is_responding.set()
        self.postgres.ensure_running()
        self.redis.process.send_signal(SIGCONT)
        for server in (self.redis, self.first_api, self.second_api):
            # `returncode` is set only for a process whose exit a test has waited for.
            if server.process.returncode is not None:
                server.start()
            server.wait_for_port()

    def wait_for_subscriptions(self):
        """A server subscribes to Redis once it has accepted a socket, and again after an outage."""
        with self.connect_to_redis() as redis:
            wait_until(lambda: redis.pubsub_numsub("socketio")[0][1] >= 2, "both API servers have subscribed")
