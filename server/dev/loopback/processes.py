"""Starts the servers that the cluster tests and the benchmarks run against."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from signal import SIGKILL, Signals
from typing import Self, TypeVar

T = TypeVar("T")

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05
LOG_TAIL_LENGTH = 5000


def wait_until(get_result: Callable[[], T], description: str) -> T:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited TIMEOUT_SECONDS={TIMEOUT_SECONDS} until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@contextmanager
def reserve_port() -> Iterator[int]:
    """Binds without listening, so that the kernel assigns the port to no other program during a restart."""
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind(("", 0))
        yield reservation.getsockname()[1]


@dataclass
class ServerProcess:
    """A restartable process group. Entering starts it, without waiting; `wait_for_port` waits."""

    command: Sequence[str]
    log_path: Path
    port: int = 0
    environment: Mapping[str, str] | None = None
    directory: Path = SERVER_DIRECTORY
    user: str | None = None
    stop_signal: Signals = SIGKILL
    process: subprocess.Popen[bytes] = field(init=False)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop()

    @property
    def is_running(self) -> bool:
        return self.process.poll() is None

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                process_group=0,
            )

    def stop(self) -> None:
        if self.is_running:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, self.stop_signal)
        self.process.wait(TIMEOUT_SECONDS)

    def wait_for_port(self) -> None:
        wait_until(self._accepts_connections, f"{self.log_path.stem} listens on port {self.port}")

    def _accepts_connections(self) -> bool:
        if not self.is_running:
            raise RuntimeError(
                f"{self.log_path.stem} has exited:\n{self.log_path.read_text()[-LOG_TAIL_LENGTH:]}"
            )
        with socket.socket() as connection:
            return connection.connect_ex((HOST, self.port)) == 0


def build_module_command(module: str, *arguments: str) -> list[str]:
    return [sys.executable, "-m", module, *arguments]


@contextmanager
def start_gunicorn(
    log_path: Path, *arguments: str, environment: Mapping[str, str] | None = None
) -> Iterator[ServerProcess]:
    """Starts one worker, configured by gunicorn.conf.py. Connections queue until it has booted."""
    with reserve_port() as port:
        command = build_module_command("gunicorn", f"--bind={HOST}:{port}", "--workers=1", *arguments)
        with ServerProcess(command, log_path, port, environment) as server:
            server.wait_for_port()
            yield server


@contextmanager
def start_redis(directory: Path) -> Iterator[ServerProcess]:
    """Redis stores nothing on disk, so a restart loses every queued task."""
    with reserve_port() as port:
        command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
        with ServerProcess(command, directory / f"redis-{port}.log", port, directory=directory) as server:
            server.wait_for_port()
            yield server


def get_redis_url(server: ServerProcess) -> str:
    return f"redis://{HOST}:{server.port}"
