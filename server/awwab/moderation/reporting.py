from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select

from awwab.accounts.locking import lock_user
from awwab.accounts.models import User
from awwab.community.hourly_limits import enforce_hourly_limit
from awwab.community.models import Post
from awwab.community.posts import has_open_reports, hide_post, lock_post
from awwab.community.report_models import Report, ReportReason, ReportStatus, ReportTargetType
from awwab.core.database import db
from awwab.core.errors import NotFoundError, UnprocessableError
from awwab.partners.models import Partnership, PartnershipStatus
from awwab.partners.partnerships import build_membership_condition, close_open_partnership

REPORT_COUNT_TO_HIDE = 3
MAX_POST_REPORTS_PER_HOUR = 10


def file_post_report(reporter: User, post_id: UUID, reason: ReportReason) -> None:
    lock_user(reporter)
    post = lock_post(post_id, Post.deleted_at.is_(None))
    if post.user_id == reporter.id:
        raise UnprocessableError("own_post", f"Post {post_id} belongs to the current user")
    if not _has_reported(reporter, Report.post_id == post.id):
        enforce_hourly_limit(MAX_POST_REPORTS_PER_HOUR, Report.created_at, Report.reporter_id == reporter.id)
        # Reopening a post that a moderator hid would let a later dismissal restore it.
        is_reviewed = post.hidden and not has_open_reports(post)
        db.session.add(
            Report(
                reporter_id=reporter.id,
                target_type=ReportTargetType.POST,
                post_id=post.id,
                reason=reason,
                status=ReportStatus.ACTIONED if is_reviewed else ReportStatus.OPEN,
            )
        )
        if _count_open_user_reports(post) >= REPORT_COUNT_TO_HIDE:
            hide_post(post)
    db.session.commit()


def file_partner_report(reporter: User, partnership_id: UUID | None, reason: ReportReason) -> None:
    """Ends the partnership if it is active. The limit on match requests also limits these reports."""
    lock_user(reporter)
    partnership = _get_matched_partnership(reporter, partnership_id)
    partner_id = partnership.get_partner_id(reporter.id)
    if not _has_reported(reporter, Report.reported_user_id == partner_id):
        db.session.add(
            Report(
                reporter_id=reporter.id,
                target_type=ReportTargetType.USER,
                reported_user_id=partner_id,
                reason=reason,
            )
        )
    if partnership.status == PartnershipStatus.ACTIVE:
        close_open_partnership(reporter)
    db.session.commit()


def _has_reported(reporter: User, has_target: ColumnElement[bool]) -> bool:
    return db.session.scalars(select(exists().where(Report.reporter_id == reporter.id, has_target))).one()


def _count_open_user_reports(post: Post) -> int:
    statement = select(func.count(Report.id)).filter_by(
        post_id=post.id, status=ReportStatus.OPEN, is_automatic=False
    )
    return db.session.scalars(statement).one()


def _get_matched_partnership(user: User, partnership_id: UUID | None) -> Partnership:
    statement = select(Partnership).where(
        build_membership_condition(user.id), Partnership.matched_at.is_not(None)
    )
    if partnership_id is not None:
        statement = statement.filter_by(id=partnership_id)
    partnership = db.session.scalar(statement.order_by(Partnership.matched_at.desc()).limit(1))
    if partnership is None:
        raise NotFoundError("The user has no such active or ended partnership")
    return partnership
