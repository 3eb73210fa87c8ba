from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, synonym

from awwab.core.clock import get_current_time
from awwab.core.encryption import Encrypted
from awwab.records.models import SyncedRecord, create_revision_index


class Plan(SyncedRecord):
    """An if-then plan: when `trigger` happens, the user does `action`."""

    __tablename__ = "plans"
    __table_args__ = (create_revision_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    trigger: Mapped[str] = mapped_column(Encrypted)
    action: Mapped[str] = mapped_column(Encrypted)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class LessonCompletion(SyncedRecord):
    __tablename__ = "lesson_completions"

    id: Mapped[str] = mapped_column(primary_key=True)
    lesson_id: Mapped[str] = synonym("id")
    completed_at: Mapped[datetime]
