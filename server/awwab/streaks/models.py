from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from awwab.core.encryption import Encrypted
from awwab.records.models import SyncedRecord, create_revision_index


class Streak(SyncedRecord):
    """Every streak but the first has the id of the relapse that started it."""

    __tablename__ = "streaks"
    __table_args__ = (
        create_revision_index(),
        Index(None, "user_id", "start_at"),
        Index("uq_streaks_open", "user_id", unique=True, postgresql_where=text("end_at IS NULL")),
        Index("uq_streaks_first", "user_id", unique=True, postgresql_where=text("is_first")),
        Index("ix_streaks_awards_pending", "user_id", postgresql_where=text("NOT has_final_awards")),
        CheckConstraint("end_at >= start_at", name="interval"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
    end_note: Mapped[str | None] = mapped_column(Encrypted)
    is_first: Mapped[bool] = mapped_column(default=False)
    # True once the streak has ended and every award that it reached has been granted.
    has_final_awards: Mapped[bool] = mapped_column(default=False)


class MilestoneAward(SyncedRecord):
    __tablename__ = "milestone_awards"
    __table_args__ = (create_revision_index(), UniqueConstraint("user_id", "streak_id", "days"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    streak_id: Mapped[UUID]
    days: Mapped[int]
    earned_at: Mapped[datetime]
