import time
from collections.abc import Sequence

import click
from cryptography.fernet import InvalidToken
from flask.cli import AppGroup
from psycopg.errors import LockNotAvailable
from sqlalchemy import LargeBinary, RowMapping, Table, bindparam, select, tuple_, type_coerce, update
from sqlalchemy.exc import OperationalError

from awwab.core.database import Base, db
from awwab.core.encryption import Encrypted, column_cipher

BATCH_SIZE = 200
LOCK_RETRY_SECONDS = 0.05

encryption_commands = AppGroup("encryption", help="Manage the encryption of database columns.")


@encryption_commands.command("rotate")
def rotate_key() -> None:
    """Encrypt every value again under the first of ENCRYPTION_KEYS, while the server keeps running."""
    for table in filter(list_encrypted_column_names, Base.metadata.sorted_tables):
        try:
            click.echo(f"{table.name}: {_rotate_table(table)} rows")
        except InvalidToken:
            db.session.rollback()
            raise click.ClickException(
                f"No key in ENCRYPTION_KEYS decrypts a value in {table.name}; add its key and run this again"
            ) from None
    click.echo("Every value is now encrypted under the first key.")


def list_encrypted_column_names(table: Table) -> list[str]:
    return [column.name for column in table.columns if isinstance(column.type, Encrypted)]


def _rotate_table(table: Table) -> int:
    names = list_encrypted_column_names(table)
    statement = (
        update(table)
        .where(*(column == bindparam(f"key_{column.name}") for column in table.primary_key))
        .values({name: bindparam(f"token_{name}", type_=LargeBinary) for name in names})
    )
    cipher = column_cipher.get()
    row_count = 0
    last_row = None
    while rows := _lock_next_batch(table, last_row):
        parameters = [
            {f"key_{column.name}": row[column.name] for column in table.primary_key}
            | {f"token_{name}": row[name] and cipher.rotate(row[name]) for name in names}
            for row in rows
        ]
        db.session.execute(statement, parameters)
        db.session.commit()
        row_count += len(rows)
        last_row = rows[-1]
    return row_count


def _lock_next_batch(table: Table, last_row: RowMapping | None) -> Sequence[RowMapping]:
    tokens = [
        type_coerce(table.c[name], LargeBinary).label(name) for name in list_encrypted_column_names(table)
    ]
    statement = select(*table.primary_key, *tokens).order_by(*table.primary_key).limit(BATCH_SIZE)
    if last_row is not None:
        last_key = tuple(last_row[column.name] for column in table.primary_key)
        statement = statement.where(tuple_(*table.primary_key) > last_key)
    # Waiting for one row while holding others could deadlock with a request.
    statement = statement.with_for_update(key_share=True, nowait=True)
    while True:
        try:
            return db.session.execute(statement).mappings().all()
        except OperationalError as error:
            if not isinstance(error.orig, LockNotAvailable):
                raise
            db.session.rollback()
            time.sleep(LOCK_RETRY_SECONDS)
