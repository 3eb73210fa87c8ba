from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from awwab.core.clock import get_current_time
from awwab.core.database import Base


def create_revision_index() -> Index:
    return Index(None, "user_id", "revision")


class SyncedRecord(Base):
    """A row that devices pull. `revision` is its user's revision at the row's last change."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    revision: Mapped[int] = mapped_column(BigInteger)


class Tombstone(SyncedRecord):
    """Tells devices of a deletion, and stops a replayed write from restoring the record."""

    __tablename__ = "tombstones"
    __table_args__ = (create_revision_index(),)

    table_name: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime] = mapped_column(default=get_current_time)


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
