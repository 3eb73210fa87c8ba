from uuid import UUID

from sqlalchemy import bindparam, select, update

from awwab.accounts.locking import lock_user_row
from awwab.accounts.models import User
from awwab.community.models import Post
from awwab.community.posts import erase_deleted_text, hide_post, lock_post
from awwab.community.report_models import Report, ReportStatus
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import ConflictError, NotFoundError, UnprocessableError
from awwab.moderation.bans import apply_ban
from awwab.moderation.models import ModerationAction, ModerationActionType
from awwab.moderation.queue import CASE_KEY, TARGET_USER_ID

CASE_BY_REPORT_ID = (
    select(Report.post_id, CASE_KEY.label("key"), TARGET_USER_ID.label("user_id"))
    .outerjoin(Post, Post.id == Report.post_id)
    .where(Report.id == bindparam("report_id"), TARGET_USER_ID.is_distinct_from(bindparam("moderator_id")))
)
OPEN_REPORT_UPDATE = (
    update(Report)
    .where(bindparam("case_key", type_=Report.id.type) == CASE_KEY, Report.status == ReportStatus.OPEN)
    .values(status=bindparam("new_status"))
    .returning(Report.id)
    .execution_options(synchronize_session=False)
)


def resolve_case(moderator: User, report_id: UUID, action: ModerationActionType) -> None:
    """Applies `action` to the target of `report_id` and closes every open report about that target."""
    case = db.session.execute(
        CASE_BY_REPORT_ID, {"report_id": report_id, "moderator_id": moderator.id}
    ).first()
    if case is None:
        raise NotFoundError(f"Report {report_id} does not exist")
    if action == ModerationActionType.HIDE and case.post_id is None:
        raise UnprocessableError("action_requires_post", f"Report {report_id} has no post to hide")

    # Every transaction locks a user before that user's posts, which prevents deadlocks.
    target_user = lock_user_row(case.user_id) if case.user_id else None
    post = lock_post(case.post_id) if case.post_id else None

    _close_reports(case.key, report_id, action)
    if post:
        _apply_to_post(post, action)
    now = get_current_time()
    if target_user and action == ModerationActionType.BAN:
        apply_ban(target_user, now)
    db.session.add(
        ModerationAction(
            action=action,
            moderator_id=moderator.id,
            target_user_id=case.user_id,
            report_id=report_id,
            created_at=now,
        )
    )
    db.session.commit()


def _close_reports(case_key: UUID, report_id: UUID, action: ModerationActionType) -> None:
    status = ReportStatus.DISMISSED if action == ModerationActionType.DISMISS else ReportStatus.ACTIONED
    closed_ids = db.session.scalars(OPEN_REPORT_UPDATE, {"case_key": case_key, "new_status": status}).all()
    if report_id not in closed_ids:
        raise ConflictError("report_already_resolved", f"Report {report_id} is not open")


def _apply_to_post(post: Post, action: ModerationActionType) -> None:
    if action == ModerationActionType.DISMISS:
        post.hidden = False
    else:
        hide_post(post)
    erase_deleted_text(post)
