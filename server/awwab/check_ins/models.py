from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from awwab.core.encryption import Encrypted
from awwab.records.models import SyncedRecord, create_revision_index


class CheckIn(SyncedRecord):
    __tablename__ = "check_ins"
    __table_args__ = (
        create_revision_index(),
        UniqueConstraint("user_id", "local_date"),
        CheckConstraint("mood BETWEEN 1 AND 5", name="mood"),
        CheckConstraint("urge BETWEEN 0 AND 10", name="urge"),
        CheckConstraint("prayers_kept BETWEEN 0 AND 5", name="prayers_kept"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    local_date: Mapped[date]
    tz: Mapped[str]
    mood: Mapped[int]
    urge: Mapped[int]
    triggers: Mapped[list[str]] = mapped_column(Encrypted)
    prayers_kept: Mapped[int]
    prayers_excused: Mapped[bool] = mapped_column(default=False)
    journal: Mapped[str | None] = mapped_column(Encrypted)
    updated_at: Mapped[datetime]
    # The ids that other devices gave this date's check-in. Deletion leaves a tombstone for each.
    merged_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
