from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from awwab.accounts.models import User
from awwab.community.models import IS_POST_PUBLISHED, Post, Reaction, ReactionKind
from awwab.community.visibility import IS_USER_IN_AUDIENCE
from awwab.core.database import db
from awwab.core.errors import NotFoundError


def set_reaction(user: User, post_id: UUID, kind: ReactionKind) -> None:
    visible_post_id = db.session.scalar(
        select(Post.id)
        .join(User, User.id == user.id)
        .where(Post.id == post_id, IS_POST_PUBLISHED, IS_USER_IN_AUDIENCE)
    )
    if visible_post_id is None:
        raise NotFoundError(f"Post {post_id} does not exist")
    db.session.execute(
        insert(Reaction)
        .values(post_id=post_id, user_id=user.id, kind=kind)
        .on_conflict_do_update(index_elements=[Reaction.post_id, Reaction.user_id], set_={"kind": kind})
    )
    db.session.commit()


def remove_reaction(user: User, post_id: UUID) -> None:
    db.session.execute(delete(Reaction).filter_by(post_id=post_id, user_id=user.id))
    db.session.commit()
