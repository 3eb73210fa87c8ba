from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from awwab.records.models import SyncedRecord, create_revision_index


class SosOutcome(StrEnum):
    COMPLETED = "completed"
    ABANDONED = "abandoned"


class Tool(StrEnum):
    BOX = "box"
    SURF = "surf"
    GROUNDING = "grounding"
    DISTANCE = "distance"


class SosSession(SyncedRecord):
    __tablename__ = "sos_sessions"
    __table_args__ = (create_revision_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    steps_completed: Mapped[int]
    outcome: Mapped[SosOutcome]
    tz: Mapped[str | None]
    urge_eased: Mapped[bool | None]


class ToolSession(SyncedRecord):
    __tablename__ = "tool_sessions"
    __table_args__ = (create_revision_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    tool: Mapped[Tool]
    duration_sec: Mapped[int]
    at: Mapped[datetime]
    intensity_before: Mapped[int | None]
    intensity_after: Mapped[int | None]
