"""Creates and drops databases for the dev server, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import ArgumentError, DBAPIError

from awwab.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from awwab.core.environment import ConfigurationError

DEFAULT_DATABASE_URL = "postgresql:///awwab_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[Connection]:
    try:
        engine = create_engine(
            parse_database_url(database_url).set(database="postgres"),
            isolation_level="AUTOCOMMIT",
            poolclass=NullPool,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
    except (ArgumentError, ValueError):
        raise ConfigurationError(
            "DATABASE_URL is malformed; expected postgresql://user:password@host/name"
        ) from None
    try:
        with engine.connect() as connection:
            yield connection
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise ConfigurationError(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL ({cause})") from None


def create_database_if_missing(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        name = parse_database_url(database_url).database
        if not name:
            raise ConfigurationError("DATABASE_URL has no database name")
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            connection.exec_driver_sql(
                f"CREATE DATABASE {connection.dialect.identifier_preparer.quote(name)}"
            )


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yields the URL of an empty database on DATABASE_URL's server, and drops it afterwards."""
    server_url = get_database_url()
    name = f"{name_prefix}_{uuid4().hex}"
    with _connect_to_server(server_url) as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
    try:
        yield parse_database_url(server_url).set(database=name).render_as_string(hide_password=False)
    finally:
        with _connect_to_server(server_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
