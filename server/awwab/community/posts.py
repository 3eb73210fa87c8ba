from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select

from awwab.accounts.models import User
from awwab.community.live_events import emit_post_removal
from awwab.community.models import Post
from awwab.community.report_models import Report, ReportStatus
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import NotFoundError

HAS_OPEN_REPORTS = select(
    exists().where(Report.post_id == bindparam("post_id"), Report.status == ReportStatus.OPEN)
)


def delete_own_post(author: User, post_id: UUID) -> None:
    post = lock_post(post_id, Post.user_id == author.id)
    if post.deleted_at is None:
        post.deleted_at = get_current_time()
        erase_deleted_text(post)
        emit_post_removal([post.id])
    db.session.commit()


def lock_post(post_id: UUID, *conditions: ColumnElement[bool]) -> Post:
    statement = select(Post).where(Post.id == post_id, *conditions).with_for_update(key_share=True)
    post = db.session.scalar(statement.execution_options(populate_existing=True))
    if post is None:
        raise NotFoundError(f"Post {post_id} does not exist")
    return post


def has_open_reports(post: Post) -> bool:
    return db.session.scalars(HAS_OPEN_REPORTS, {"post_id": post.id}).one()


def erase_deleted_text(post: Post) -> None:
    """Keeps the text while a report is open, so that deleting a post does not evade its review."""
    if post.deleted_at is not None and not has_open_reports(post):
        post.text = ""


def hide_post(post: Post) -> None:
    if not post.hidden:
        post.hidden = True
        emit_post_removal([post.id])
