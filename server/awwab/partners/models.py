from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from awwab.core.clock import get_current_time
from awwab.core.database import Base

REQUEST_LIFETIME = timedelta(days=7)


class PartnershipStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    ENDED = "ended"


class EncouragementPreset(StrEnum):
    MADE_DUA = "made_dua"
    KEEP_GOING = "keep_going"
    WITH_YOU = "with_you"
    WELL_DONE = "well_done"
    BEGIN_AGAIN = "begin_again"
    THANK_YOU = "thank_you"
    SUPPORT_REQUEST = "support_request"


class Partnership(Base):
    """A pending partnership is the request of `user_a_id`; a match sets `user_b_id`."""

    __tablename__ = "partnerships"
    __table_args__ = (
        Index("ix_partnerships_pending", "created_at", postgresql_where=text("status = 'pending'")),
        CheckConstraint("(status = 'pending') = (user_b_id IS NULL)", name="pending_has_one_user"),
        CheckConstraint("user_a_id <> user_b_id", name="distinct_users"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    user_b_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[PartnershipStatus] = mapped_column(default=PartnershipStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    matched_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    @property
    def expires_at(self) -> datetime | None:
        return self.created_at + REQUEST_LIFETIME if self.status == PartnershipStatus.PENDING else None

    def is_expired(self, now: datetime) -> bool:
        return self.expires_at is not None and self.expires_at <= now

    def get_user_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.user_a_id, self.user_b_id) if user_id is not None]

    def get_partner_id(self, user_id: UUID) -> UUID:
        return next(partner_id for partner_id in self.get_user_ids() if partner_id != user_id)


class OpenPartnership(Base):
    """Its primary key limits a user to one pending or active partnership, on either side of it."""

    __tablename__ = "open_partnerships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    partnership_id: Mapped[UUID] = mapped_column(
        ForeignKey("partnerships.id", ondelete="CASCADE"), index=True
    )


class Encouragement(Base):
    __tablename__ = "encouragements"
    __table_args__ = (Index(None, "partnership_id", "at"),)

    from_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    partnership_id: Mapped[UUID] = mapped_column(ForeignKey("partnerships.id", ondelete="CASCADE"))
    preset_key: Mapped[EncouragementPreset]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
