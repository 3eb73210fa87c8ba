import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from awwab.core.clock import get_current_time
from awwab.core.database import Base
from awwab.core.encryption import Encrypted


class ChatRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "user_id", "created_at", "id"), Index(None, "user_id", "reply_to_id"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[ChatRole]
    text: Mapped[str] = mapped_column(Encrypted)
    # Both reveal what the conversation was about.
    citations: Mapped[list[dict[str, str]]] = mapped_column(Encrypted, default=list)
    is_crisis_guidance: Mapped[bool] = mapped_column(Encrypted, default=False)
    reply_to_id: Mapped[UUID | None]
    awaits_reply: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)


class UsageCounter(Base):
    __tablename__ = "usage_counters"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    chat_count: Mapped[int]
    # Fixed by the day's first message, so that a later change of time zone does not move it.
    resets_at: Mapped[dt.datetime]


class ChatReservation(Base):
    """One attempt at a reply. It counts toward the daily limit until it is deleted or expires."""

    __tablename__ = "chat_reservations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Not a foreign key: clearing the history must not release the reservation.
    message_id: Mapped[UUID]
    usage_date: Mapped[dt.date]
    expires_at: Mapped[dt.datetime]
