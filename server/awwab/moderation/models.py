from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from awwab.core.clock import get_current_time
from awwab.core.database import Base


class ModerationActionType(StrEnum):
    HIDE = "hide"
    DISMISS = "dismiss"
    BAN = "ban"
    LIFT_BAN = "lift_ban"


class ModerationAction(Base):
    """The audit log. The `ban` row whose `created_at` equals its user's `banned_at` is the ban in force."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    action: Mapped[ModerationActionType]
    # Also None for a ban that moved with a restored subscription.
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    target_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id", ondelete="SET NULL"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
