from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from awwab.accounts.models import User
from awwab.community.models import Block
from awwab.community.posts import lock_post
from awwab.community.schemas import BlockPage, BlockResponse
from awwab.community.visibility import PUBLIC_ALIAS
from awwab.core.database import db
from awwab.core.errors import NotFoundError, UnprocessableError
from awwab.core.pagination import PageQuery, limit_to_page, split_page


def create_block(blocker: User, post_id: UUID) -> None:
    """Leaves a partnership with the author intact: ending it would reveal the partner's alias."""
    author_id = lock_post(post_id).user_id
    if author_id == blocker.id:
        raise UnprocessableError("own_post", f"Post {post_id} belongs to the current user")
    if author_id is not None:
        db.session.execute(
            insert(Block).values(blocker_id=blocker.id, blocked_id=author_id).on_conflict_do_nothing()
        )
    db.session.commit()


def read_block_page(blocker: User, page: PageQuery) -> BlockPage:
    statement = (
        select(Block.id, Block.created_at, PUBLIC_ALIAS)
        .join(User, User.id == Block.blocked_id)
        .where(Block.blocker_id == blocker.id)
    )
    rows = db.session.execute(limit_to_page(statement, page, Block.created_at, Block.id)).all()
    blocks, next_cursor = split_page(rows, page, lambda row: (row.created_at, row.id))
    return BlockPage(items=[BlockResponse.model_validate(block) for block in blocks], next_cursor=next_cursor)


def remove_block(blocker: User, block_id: UUID) -> None:
    statement = delete(Block).filter_by(id=block_id, blocker_id=blocker.id)
    if db.session.scalar(statement.returning(Block.id)) is None:
        raise NotFoundError(f"Block {block_id} does not exist")
    db.session.commit()
