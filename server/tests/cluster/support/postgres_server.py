import os
import secrets
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from signal import SIGQUIT
from tempfile import TemporaryDirectory

import psycopg

from dev.loopback.processes import HOST, ServerProcess, reserve_port, wait_until

TRANSACTION_SAMPLE_COUNT = 30


def find_postgres_program(name):
    # Debian keeps the server's programs off PATH.
    debian_directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    program = shutil.which(name, path=os.pathsep.join([*map(str, debian_directories), os.environ["PATH"]]))
    if program is None:
        raise FileNotFoundError(f"{name} is not on PATH; add PostgreSQL's bin directory to it")
    return program


class PostgresServer:
    def __init__(self, server, password):
        self._server = server
        self.url = f"postgresql://awwab:{password}@{HOST}:{server.port}/postgres"

    def execute(self, statement, *parameters):
        """Returns the first column of each row."""
        with psycopg.connect(self.url, autocommit=True) as connection:
            cursor = connection.execute(statement, parameters)
            return [row[0] for row in cursor] if cursor.description else []

    @contextmanager
    def lock_table(self, name):
        """Blocks every write to the table, which stops a transaction at a known statement."""
        with psycopg.connect(self.url) as connection:
            connection.execute(f"LOCK TABLE {name} IN EXCLUSIVE MODE")
            try:
                yield
            finally:
                connection.close()

    def wait_for_blocked_statement(self):
        wait_until(lambda: self.execute("SELECT 1 FROM pg_locks WHERE NOT granted"), "a statement is blocked")

    def has_lasting_transaction(self):
        """Ignores the brief transactions of polling and of closing sockets, which few samples include."""
        statement = "SELECT xact_start FROM pg_stat_activity WHERE state = 'idle in transaction'"
        return bool(
            set.intersection(*(set(self.execute(statement)) for _ in range(TRANSACTION_SAMPLE_COUNT)))
        )

    def crash(self):
        self._server.stop()

    def ensure_running(self):
        if not self._server.is_running:
            self._server.start()
        self._server.wait_for_port()
        wait_until(self._answers_queries, "PostgreSQL has finished recovery")

    def _answers_queries(self):
        try:
            return self.execute("SELECT 1")
        except psycopg.OperationalError:
            return False


@contextmanager
def start_postgres():
    """Creates a PostgreSQL cluster that the tests can crash without affecting DATABASE_URL's server."""
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    password = secrets.token_hex()
    with TemporaryDirectory(prefix="awwab-postgres-") as name, reserve_port() as port:
        directory = Path(name)
        (directory / "password").write_text(password)
        for path in (directory, directory / "password") if user else ():
            shutil.chown(path, user)
        options = [
            "--username=awwab",
            "--pwfile=password",
            "--auth=password",
            "--encoding=UTF8",
            "--no-locale",
        ]
        initdb = [find_postgres_program("initdb"), *options, "--no-sync", "data"]
        subprocess.run(initdb, cwd=directory, user=user, check=True)
        command = [find_postgres_program("postgres"), "-D", "data", "-h", HOST, "-p", str(port), "-k", ""]
        # SIGQUIT skips the shutdown checkpoint, so the next start replays the write-ahead log.
        with ServerProcess(
            command, directory / "postgres.log", port, directory=directory, user=user, stop_signal=SIGQUIT
        ) as server:
            postgres = PostgresServer(server, password)
            postgres.ensure_running()
            yield postgres
