from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, Integer, Select, bindparam, func, select, true, tuple_

from awwab.accounts.models import User
from awwab.community.models import IS_POST_PUBLISHED, Post, Reaction, ReactionKind
from awwab.community.schemas import FeedPage, FeedPost
from awwab.community.visibility import FEED_DAY_RADIUS, PUBLIC_ALIAS, build_audience_condition
from awwab.core.database import db
from awwab.core.pagination import PageQuery, decode_cursor, split_page
from awwab.streaks.current_streak import read_streak_days

FIRST_PAGE_SORT_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))


def _build_page_statement() -> Select[*tuple[Any, ...]]:
    """Merges one page from each day bucket; a range over the buckets would sort all their posts."""
    viewer_id, row_limit = bindparam("viewer_id", type_=User.id.type), bindparam("row_limit", type_=Integer)
    day = bindparam("day", type_=Integer)
    buckets = select(
        func.generate_series(day - FEED_DAY_RADIUS, day + FEED_DAY_RADIUS).label("day")
    ).subquery()
    cursor = tuple_(
        bindparam("cursor_time", type_=Post.created_at.type), bindparam("cursor_id", type_=Post.id.type)
    )
    bucket_page = (
        select(Post.id, Post.user_id, Post.day_bucket, Post.text, Post.created_at)
        .where(
            Post.day_bucket == buckets.c.day,
            tuple_(Post.created_at, Post.id) < cursor,
            IS_POST_PUBLISHED,
            build_audience_condition(
                viewer_id, bindparam("viewer_sex"), bindparam("is_same_sex", type_=Boolean)
            ),
        )
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(row_limit)
        .lateral()
    )
    page = (
        select(bucket_page)
        .select_from(buckets.join(bucket_page, true()))
        .order_by(bucket_page.c.created_at.desc(), bucket_page.c.id.desc())
        .limit(row_limit)
        .subquery()
    )
    reactions = (
        select(
            *(func.count().filter(Reaction.kind == kind).label(f"{kind}_count") for kind in ReactionKind),
            func.max(Reaction.kind).filter(Reaction.user_id == viewer_id).label("own_reaction"),
        )
        .where(Reaction.post_id == page.c.id)
        .lateral()
    )
    alias = select(PUBLIC_ALIAS).where(User.id == page.c.user_id).label("alias")
    return (
        select(page, reactions, alias, page.c.user_id.is_not_distinct_from(viewer_id).label("is_own"))
        .select_from(page.join(reactions, true()))
        .order_by(page.c.created_at.desc(), page.c.id.desc())
    )


PAGE_STATEMENT = _build_page_statement()


def compute_day_bucket(user: User) -> int:
    return read_streak_days(user.id)


def read_feed_page(viewer: User, page: PageQuery) -> FeedPage:
    cursor_time, cursor_id = decode_cursor(page.cursor) if page.cursor else FIRST_PAGE_SORT_KEY
    parameters = {
        "viewer_id": viewer.id,
        "viewer_sex": viewer.sex,
        "is_same_sex": viewer.is_feed_same_sex,
        "day": compute_day_bucket(viewer),
        "cursor_time": cursor_time,
        "cursor_id": cursor_id,
        "row_limit": page.limit + 1,
    }
    rows = db.session.execute(PAGE_STATEMENT, parameters).mappings().all()
    posts, next_cursor = split_page(rows, page, lambda row: (row["created_at"], row["id"]))
    return FeedPage(items=[FeedPost(**post) for post in posts], next_cursor=next_cursor)
