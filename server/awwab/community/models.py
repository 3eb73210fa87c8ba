from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awwab.accounts.enums import Sex
from awwab.core.clock import get_current_time
from awwab.core.database import Base


class ReactionKind(StrEnum):
    DUA = "dua"
    WITH_YOU = "with_you"


class Post(Base):
    """Outlives its author's account, so it copies each author attribute that limits its audience."""

    __tablename__ = "posts"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    author_sex: Mapped[Sex]
    is_same_sex_only: Mapped[bool] = mapped_column(default=False)
    is_author_banned: Mapped[bool] = mapped_column(default=False)
    day_bucket: Mapped[int]
    text: Mapped[str]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The row stays, so that a replayed request cannot publish the post again.
    deleted_at: Mapped[datetime | None]


IS_POST_PUBLISHED = ~Post.hidden & ~Post.is_author_banned & Post.deleted_at.is_(None)

Index("ix_posts_feed", Post.day_bucket, Post.created_at, Post.id, postgresql_where=IS_POST_PUBLISHED)


class Reaction(Base):
    __tablename__ = "reactions"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    kind: Mapped[ReactionKind]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("blocker_id", "blocked_id"),
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
    )

    # Responses identify a block by this id, because they never carry another user's id.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
