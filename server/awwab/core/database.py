import re
from collections.abc import Callable, Mapping
from datetime import datetime
from enum import StrEnum
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, event
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, registry

from awwab.core.logs import log_exception
from awwab.core.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
CONNECT_TIMEOUT_SECONDS = 5
# Shorter than the app's request timeout, so that an overloaded worker answers 503.
POOL_TIMEOUT_SECONDS = 10
# Without these, a connection to a host that has disappeared blocks for the kernel's 15 minutes or more.
TCP_TIMEOUT_OPTIONS = {"keepalives_idle": 10, "keepalives_interval": 5, "tcp_user_timeout": 20_000}
CALLBACKS_KEY = "after_commit_callbacks"
IS_COMMITTED_KEY = "is_committed"
NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_get_enum_values),
        },
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str) -> URL:
    """Accepts any libpq connection string, and a URL that names a SQLAlchemy driver."""
    connection_string = re.sub(r"^postgres(ql)?\+\w+:", "postgresql:", database_url.strip())
    options = {name: str(value) for name, value in conninfo_to_dict(connection_string).items()}
    return URL.create(
        "postgresql+psycopg",
        username=options.pop("user", None),
        password=options.pop("password", None),
        database=options.pop("dbname", None),
        # psycopg otherwise returns bytes from a cluster that was created with the C locale.
        query=options | {"client_encoding": "utf8"},
    )


def register_database(app: Flask, settings: Settings) -> None:
    # The idle timeout releases the row locks of a worker that has frozen or lost its network.
    timeout = f"{settings.database_timeout_seconds}s"
    options = (
        f"-c timezone=UTC -c statement_timeout={timeout} -c idle_in_transaction_session_timeout={timeout}"
    )
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_size": 10,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": options,
            **TCP_TIMEOUT_OPTIONS,
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)


def set_columns(row: Base, columns: Mapping[str, object]) -> None:
    for name, value in columns.items():
        setattr(row, name, value)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Runs `callback` if the open transaction commits. It cannot query, and its failure is only logged."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _mark_committed(session: Session) -> None:
    session.info[IS_COMMITTED_KEY] = not session.in_nested_transaction()


# This event follows the release of the connection, so a slow callback cannot exhaust the pool.
@event.listens_for(Session, "after_transaction_end")
def _run_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    callbacks = session.info.pop(CALLBACKS_KEY, ())
    if not session.info.pop(IS_COMMITTED_KEY, False):
        return
    for callback in callbacks:
        try:
            callback()
        except Exception as error:
            log_exception("An after-commit callback failed", error)
