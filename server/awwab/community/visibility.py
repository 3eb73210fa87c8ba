"""The conditions that feed pages, live events, reactions and partner matching share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, exists, not_, or_

from awwab.accounts.models import User
from awwab.community.models import Block, Post

FEED_DAY_RADIUS = 3

PUBLIC_ALIAS = case((User.deleted_at.is_(None), User.alias)).label("alias")

UserId = UUID | SQLColumnExpression[Any]


def build_unblocked_condition(first_user_id: UserId, second_user_id: UserId) -> ColumnElement[bool]:
    """True unless either user has blocked the other."""
    return and_(
        *(
            ~exists()
            .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
            .correlate_except(Block)
            for blocker_id, blocked_id in ((first_user_id, second_user_id), (second_user_id, first_user_id))
        )
    )


def build_audience_condition(
    viewer_id: UserId, viewer_sex: SQLColumnExpression[Any], is_feed_same_sex: SQLColumnExpression[bool]
) -> ColumnElement[bool]:
    """True for a Post that neither a block nor a same-sex setting hides from the viewer."""
    return and_(
        or_(Post.author_sex == viewer_sex, and_(~Post.is_same_sex_only, not_(is_feed_same_sex))),
        build_unblocked_condition(viewer_id, Post.user_id),
    )


IS_USER_IN_AUDIENCE = build_audience_condition(User.id, User.sex, User.is_feed_same_sex)
