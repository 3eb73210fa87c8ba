from uuid import UUID

from sqlalchemy import bindparam, select

from awwab.accounts.locking import lock_user
from awwab.accounts.models import User
from awwab.billing.access import Feature, require_feature_access
from awwab.community.access import require_unbanned
from awwab.community.feed import compute_day_bucket
from awwab.community.hourly_limits import build_hourly_count, enforce_hourly_limit
from awwab.community.live_events import emit_new_post
from awwab.community.models import Post
from awwab.community.post_filter import find_contact_kind
from awwab.community.report_models import Report, ReportReason, ReportTargetType
from awwab.community.schemas import MAX_POST_LENGTH, PublishedPost
from awwab.companion.crisis import detect_crisis
from awwab.core.database import db
from awwab.core.errors import ApiError, ConflictError, UnprocessableError
from awwab.core.visible_text import has_visible_character

MAX_POSTS_PER_HOUR = 10

POST_BY_ID = select(Post).filter_by(id=bindparam("post_id"))
HOURLY_POST_COUNT = build_hourly_count(Post.created_at, Post.user_id == bindparam("user_id"))


def publish_post(author: User, post_id: UUID, text: str) -> PublishedPost:
    """Any rejection of a `text` that expresses self-harm risk has the key `crisis` in its `fields`."""
    is_crisis = detect_crisis(text)
    try:
        lock_user(author)
        require_unbanned(author)
        post = _find_replayed_post(author, post_id) or _create_post(author, post_id, text, is_crisis)
    except ApiError as error:
        if is_crisis:
            error.fields = {**(error.fields or {}), "crisis": ["text expresses self-harm risk"]}
        raise
    db.session.commit()
    return PublishedPost(
        id=post.id,
        day_bucket=post.day_bucket,
        text=post.text,
        created_at=post.created_at,
        is_crisis=is_crisis,
    )


def _find_replayed_post(author: User, post_id: UUID) -> Post | None:
    post = db.session.scalar(POST_BY_ID, {"post_id": post_id})
    if post is not None and post.user_id != author.id:
        raise ConflictError("post_id_in_use", f"id {post_id} belongs to another post")
    return post


def _create_post(author: User, post_id: UUID, text: str, is_crisis: bool) -> Post:
    require_feature_access(author.id, Feature.COMMUNITY_POSTING)
    _validate_text(text)
    enforce_hourly_limit(MAX_POSTS_PER_HOUR, HOURLY_POST_COUNT, user_id=author.id)
    post = Post(
        id=post_id,
        user_id=author.id,
        author_sex=author.sex,
        is_same_sex_only=author.is_feed_same_sex,
        day_bucket=compute_day_bucket(author),
        text=text,
    )
    db.session.add(post)
    db.session.flush()
    if is_crisis:
        db.session.add(
            Report(
                is_automatic=True,
                target_type=ReportTargetType.POST,
                post_id=post.id,
                reason=ReportReason.SELF_HARM,
            )
        )
    emit_new_post(post, author)
    return post


def _validate_text(text: str) -> None:
    if not has_visible_character(text):
        raise _create_text_error("post_empty", "text has no visible character")
    if len(text) > MAX_POST_LENGTH:
        raise _create_text_error(
            "post_too_long", f"text has {len(text)} characters; the limit is {MAX_POST_LENGTH}"
        )
    if kind := find_contact_kind(text):
        raise _create_text_error(f"post_contains_{kind}", f"text contains contact details of the kind {kind}")


def _create_text_error(code: str, message: str) -> UnprocessableError:
    return UnprocessableError(code, message, {"text": [message]})
