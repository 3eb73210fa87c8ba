"""Recipients are queried for each event, so a ban, block or relapse applies to open sockets."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from awwab.accounts.models import DeviceSession, SocketConnection, User
from awwab.community.models import Post
from awwab.community.schemas import FeedPost, FeedRemoval
from awwab.community.visibility import FEED_DAY_RADIUS, IS_USER_IN_AUDIENCE
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.sockets import emit_after_commit
from awwab.streaks.models import Streak

NEW_POST_EVENT = "feed:new"
REMOVAL_EVENT = "feed:remove"
SECONDS_PER_DAY = timedelta(days=1).total_seconds()

NOW = bindparam("now", type_=Streak.start_at.type)
STREAK_DAYS = func.floor(func.extract("epoch", NOW - Streak.start_at) / SECONDS_PER_DAY)
CONNECTED_VIEWER_IDS = (
    select(User.id)
    .distinct()
    .join(Streak, (Streak.user_id == User.id) & Streak.end_at.is_(None))
    .join(Post, func.abs(Post.day_bucket - STREAK_DAYS) <= FEED_DAY_RADIUS)
    .where(
        Post.id.in_(bindparam("post_ids")),
        User.id.in_(
            select(DeviceSession.user_id).join(SocketConnection).where(SocketConnection.expires_at > NOW)
        ),
        User.banned_at.is_(None),
        IS_USER_IN_AUDIENCE,
    )
)


def emit_new_post(post: Post, author: User) -> None:
    payload = FeedPost(
        id=post.id,
        alias=author.alias,
        day_bucket=post.day_bucket,
        text=post.text,
        created_at=post.created_at,
        is_own=False,
        dua_count=0,
        with_you_count=0,
        own_reaction=None,
    )
    viewer_ids = _list_connected_viewer_ids([post.id])
    emit_after_commit(NEW_POST_EVENT, payload, viewer_ids - {author.id})
    emit_after_commit(NEW_POST_EVENT, payload.model_copy(update={"is_own": True}), [author.id])


def emit_post_removal(post_ids: Sequence[UUID]) -> None:
    viewer_ids = _list_connected_viewer_ids(post_ids)
    emit_after_commit(REMOVAL_EVENT, FeedRemoval(post_ids=list(post_ids)), viewer_ids)


def _list_connected_viewer_ids(post_ids: Sequence[UUID]) -> set[UUID]:
    return set(db.session.scalars(CONNECTED_VIEWER_IDS, {"post_ids": post_ids, "now": get_current_time()}))
