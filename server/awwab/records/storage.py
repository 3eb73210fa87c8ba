"""Operations on any synced table. Each runs inside a revision that the caller has started."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Delete, Row, bindparam, delete, select
from sqlalchemy.dialects.postgresql import Insert, insert

from awwab.accounts.models import User
from awwab.core.database import db
from awwab.core.errors import NotFoundError
from awwab.records.models import SyncedRecord, Tombstone

RecordId = UUID | str

TOMBSTONE_KEY = (
    Tombstone.user_id == bindparam("user_id"),
    Tombstone.table_name == bindparam("table_name"),
    Tombstone.id == bindparam("id"),
)
TOMBSTONE_SELECT = select(Tombstone.deleted_at).where(*TOMBSTONE_KEY)
TOMBSTONE_DELETE = delete(Tombstone).where(*TOMBSTONE_KEY)


@cache
def _build_upsert(model: type[SyncedRecord]) -> Insert:
    statement = insert(model)
    return statement.on_conflict_do_update(
        index_elements=list(statement.table.primary_key),
        set_={column.name: column for column in statement.excluded if not column.primary_key},
    )


@cache
def _build_delete(model: type[SyncedRecord]) -> Delete:
    statement = delete(model).filter_by(user_id=bindparam("user_id"), id=bindparam("record_id"))
    return statement.execution_options(synchronize_session="fetch")


def _build_tombstone_key(user: User, model: type[SyncedRecord], record_id: RecordId) -> dict[str, object]:
    return {"user_id": user.id, "table_name": model.__tablename__, "id": str(record_id)}


def upsert_record(user: User, model: type[SyncedRecord], record_id: RecordId, /, **columns: object) -> None:
    """Inserts the record or replaces all of its columns."""
    row = {**columns, "user_id": user.id, "id": record_id, "revision": user.revision}
    db.session.connection().execute(_build_upsert(model), row)


def delete_record(user: User, model: type[SyncedRecord], record_id: RecordId) -> None:
    db.session.execute(_build_delete(model), {"user_id": user.id, "record_id": record_id})
    add_tombstone(user, model, record_id)


def add_tombstone(user: User, model: type[SyncedRecord], record_id: RecordId) -> None:
    upsert_record(user, Tombstone, str(record_id), table_name=model.__tablename__)


def find_tombstone(user: User, model: type[SyncedRecord], record_id: RecordId) -> Row[datetime] | None:
    return (
        db.session.connection()
        .execute(TOMBSTONE_SELECT, _build_tombstone_key(user, model, record_id))
        .first()
    )


def remove_tombstone(user: User, model: type[SyncedRecord], record_id: RecordId) -> None:
    db.session.connection().execute(TOMBSTONE_DELETE, _build_tombstone_key(user, model, record_id))


def require_tombstone(user: User, model: type[SyncedRecord], record_id: RecordId) -> None:
    """For a missing record: a second deletion succeeds, while an id that the user never had is a 404."""
    if find_tombstone(user, model, record_id) is None:
        raise NotFoundError(f"No record has id {record_id}")
