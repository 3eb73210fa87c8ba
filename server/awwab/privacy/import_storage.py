from collections.abc import Mapping, Sequence

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, any_, delete, insert, literal, select

from awwab.accounts.models import User
from awwab.core.database import db
from awwab.records.models import SyncedRecord, Tombstone


def insert_records(user: User, model: type[SyncedRecord], rows: Sequence[Mapping[str, object]]) -> int:
    """Inserts `rows`, also those that the user once deleted, and returns their count."""
    if not rows:
        return 0
    # One revision for each record, because a pull limits its pages by revision.
    owned_rows = [
        {**row, "user_id": user.id, "revision": revision}
        for revision, row in enumerate(rows, start=user.revision + 1)
    ]
    user.revision += len(rows)
    record_ids = literal([str(row["id"]) for row in rows], ARRAY(Text))
    db.session.execute(
        delete(Tombstone)
        .filter_by(user_id=user.id, table_name=model.__tablename__)
        .where(Tombstone.id == any_(record_ids))
    )
    db.session.connection().execute(insert(model), owned_rows)
    return len(rows)


def insert_missing_records(user: User, model: type[SyncedRecord], records: Sequence[BaseModel]) -> int:
    stored_ids = set(db.session.scalars(select(model.__table__.c.id).where(model.user_id == user.id)))
    rows = [record.model_dump() for record in records]
    return insert_records(user, model, [row for row in rows if row["id"] not in stored_ids])
