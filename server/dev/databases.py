"""Creates and drops databases for the dev server, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from psycopg import ProgrammingError
from psycopg.sql import Identifier
from sqlalchemy import URL, NullPool, create_engine
from sqlalchemy.exc import DBAPIError

from awwab.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from awwab.core.environment import ConfigurationError

DEFAULT_DATABASE_URL = "postgresql:///awwab_dev"
MAINTENANCE_DATABASE = "postgres"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_missing(database_url: str) -> None:
    url = _parse_url(database_url)
    if not url.database:
        raise ConfigurationError("DATABASE_URL has no database name")
    try:
        # A role that was given its own database may have no access to MAINTENANCE_DATABASE.
        _execute_statement(url, "SELECT 1")
    except ConfigurationError:
        _create_database(url)


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yields the URL of an empty database on DATABASE_URL's server, and drops it afterwards."""
    url = _parse_url(get_database_url()).set(database=f"{name_prefix}_{uuid4().hex}")
    _create_database(url)
    try:
        yield url.render_as_string(hide_password=False)
    finally:
        _execute_statement(
            url.set(database=MAINTENANCE_DATABASE), f"DROP DATABASE {_quote_name(url)} WITH (FORCE)"
        )


def _parse_url(database_url: str) -> URL:
    try:
        return parse_database_url(database_url)
    except ProgrammingError:
        raise ConfigurationError(
            "DATABASE_URL is malformed; expected postgresql://user:password@host/name"
        ) from None


def _create_database(url: URL) -> None:
    # The default template has the cluster's encoding, which is SQL_ASCII under the C locale.
    statement = f"CREATE DATABASE {_quote_name(url)} ENCODING 'UTF8' TEMPLATE template0"
    _execute_statement(url.set(database=MAINTENANCE_DATABASE), statement)


def _quote_name(url: URL) -> str:
    return Identifier(str(url.database)).as_string()


def _execute_statement(url: URL, statement: str) -> None:
    engine = create_engine(
        url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        with engine.connect() as connection:
            connection.exec_driver_sql(statement)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise ConfigurationError(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL ({cause})") from None
