"""Partner matching reads reports and a ban ends a partnership, so these models are below both packages."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from awwab.core.clock import get_current_time
from awwab.core.database import Base


class ReportTargetType(StrEnum):
    POST = "post"
    USER = "user"


class ReportReason(StrEnum):
    SPAM = "spam"
    EXPLICIT = "explicit"
    HARASSMENT = "harassment"
    SELF_HARM = "self_harm"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(Base):
    """Stays actionable after the deletion of the reporter's or the reported user's account."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "post_id"),
        UniqueConstraint("reporter_id", "reported_user_id"),
        Index("ix_reports_open", "created_at", postgresql_where=text("status = 'open'")),
        CheckConstraint("(target_type = 'post') = (post_id IS NOT NULL)", name="target"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Filed by crisis detection. It has no reporter and does not count towards hiding the post.
    is_automatic: Mapped[bool] = mapped_column(default=False)
    target_type: Mapped[ReportTargetType]
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    reported_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
