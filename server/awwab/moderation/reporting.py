from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from awwab.accounts.locking import lock_user
from awwab.accounts.models import User
from awwab.community.hourly_limits import build_hourly_count, enforce_hourly_limit
from awwab.community.models import Post
from awwab.community.posts import has_open_reports, hide_post, lock_post
from awwab.community.report_models import Report, ReportReason, ReportStatus, ReportTargetType
from awwab.core.database import db
from awwab.core.errors import NotFoundError, UnprocessableError
from awwab.partners.models import Partnership, PartnershipStatus
from awwab.partners.partnerships import USER_ID, build_membership_condition, close_open_partnership

REPORT_COUNT_TO_HIDE = 3
MAX_POST_REPORTS_PER_HOUR = 10

IS_OWN_REPORT = Report.reporter_id == USER_ID
HAS_REPORTED_POST = select(exists().where(IS_OWN_REPORT, Report.post_id == bindparam("post_id")))
HAS_REPORTED_PARTNER = select(
    exists().where(IS_OWN_REPORT, Report.reported_user_id == bindparam("partner_id"))
)
HOURLY_REPORT_COUNT = build_hourly_count(Report.created_at, IS_OWN_REPORT)
OPEN_USER_REPORT_COUNT = select(func.count(Report.id)).filter_by(
    post_id=bindparam("post_id"), status=ReportStatus.OPEN, is_automatic=False
)
LATEST_MATCHED_PARTNERSHIP = (
    select(Partnership)
    .where(build_membership_condition(USER_ID), Partnership.matched_at.is_not(None))
    .order_by(Partnership.matched_at.desc())
    .limit(1)
)


def file_post_report(reporter: User, post_id: UUID, reason: ReportReason) -> None:
    lock_user(reporter)
    post = lock_post(post_id, Post.deleted_at.is_(None))
    if post.user_id == reporter.id:
        raise UnprocessableError("own_post", f"Post {post_id} belongs to the current user")
    if not db.session.scalar(HAS_REPORTED_POST, {"user_id": reporter.id, "post_id": post.id}):
        enforce_hourly_limit(MAX_POST_REPORTS_PER_HOUR, HOURLY_REPORT_COUNT, user_id=reporter.id)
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
    if not db.session.scalar(HAS_REPORTED_PARTNER, {"user_id": reporter.id, "partner_id": partner_id}):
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


def _count_open_user_reports(post: Post) -> int:
    return db.session.scalars(OPEN_USER_REPORT_COUNT, {"post_id": post.id}).one()


def _get_matched_partnership(user: User, partnership_id: UUID | None) -> Partnership:
    statement = LATEST_MATCHED_PARTNERSHIP
    if partnership_id is not None:
        statement = statement.filter_by(id=partnership_id)
    partnership = db.session.scalar(statement, {"user_id": user.id})
    if partnership is None:
        raise NotFoundError("The user has no such active or ended partnership")
    return partnership
