from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Row, Select, bindparam, case, func, select
from sqlalchemy.orm import Bundle, aliased

from awwab.accounts.models import User
from awwab.community.models import Post
from awwab.community.report_models import Report, ReportReason, ReportStatus
from awwab.community.visibility import PUBLIC_ALIAS
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.moderation.schemas import CaseReport, ModerationCase, ModerationQueuePage, QueueQuery, ReportedPost
from awwab.partners.models import Encouragement

ENCOURAGEMENT_COUNT_PERIOD = timedelta(days=30)

# A report about a purged user has neither target, and forms a case by itself.
CASE_KEY = func.coalesce(Report.post_id, Report.reported_user_id, Report.id)
TARGET_USER_ID = func.coalesce(Post.user_id, Report.reported_user_id)
# Orders cases by detected self-harm risk, reported self-harm risk, hidden posts, then age.
CASE_KEY_PAGE = (
    select(CASE_KEY)
    .outerjoin(Post, Post.id == Report.post_id)
    .where(Report.status == ReportStatus.OPEN, TARGET_USER_ID.is_distinct_from(bindparam("moderator_id")))
    .group_by(CASE_KEY)
    .order_by(
        func.max(Report.created_at).filter(Report.is_automatic).desc().nulls_last(),
        func.bool_or(Report.reason == ReportReason.SELF_HARM).desc(),
        func.bool_or(Post.hidden.is_(True)).desc(),
        func.min(Report.created_at),
        CASE_KEY,
    )
    .offset(bindparam("row_offset", type_=Integer))
    .limit(bindparam("row_limit", type_=Integer))
)

ReportRow = Row[*tuple[Any, ...]]


def read_queue_page(moderator: User, query: QueueQuery) -> ModerationQueuePage:
    offset = int(query.cursor)
    parameters = {"moderator_id": moderator.id, "row_offset": offset, "row_limit": query.limit + 1}
    case_keys = db.session.scalars(CASE_KEY_PAGE, parameters).all()
    page_keys = case_keys[: query.limit]
    rows_by_case = _load_open_reports(page_keys)
    return ModerationQueuePage(
        items=[_build_case(rows_by_case[key]) for key in page_keys if key in rows_by_case],
        next_cursor=str(offset + query.limit) if len(case_keys) > query.limit else None,
    )


def _load_open_reports(case_keys: Sequence[UUID | None]) -> dict[UUID | None, list[ReportRow]]:
    parameters = {"case_keys": case_keys, "period_start": get_current_time() - ENCOURAGEMENT_COUNT_PERIOD}
    rows_by_case: dict[UUID | None, list[ReportRow]] = defaultdict(list)
    for row in db.session.execute(_build_open_reports_select(), parameters):
        rows_by_case[row.case_key].append(row)
    return rows_by_case


@cache
def _build_open_reports_select() -> Select[*tuple[Any, ...]]:
    reporter = aliased(User)
    reporter_age = select(Report.created_at - reporter.created_at).where(
        reporter.id == Report.reporter_id, reporter.deleted_at.is_(None)
    )
    encouragement_count = select(func.count()).where(
        Encouragement.from_id == Report.reported_user_id,
        Encouragement.at > bindparam("period_start"),
    )
    return (
        select(
            Bundle(
                "report", Report.id, Report.target_type, Report.reason, Report.is_automatic, Report.created_at
            ),
            Bundle(
                "post", Post.id, Post.text, Post.day_bucket, Post.hidden, Post.created_at, Post.deleted_at
            ),
            CASE_KEY.label("case_key"),
            PUBLIC_ALIAS,
            User.banned_at,
            reporter_age.label("reporter_age"),
            case((Report.post_id.is_(None), encouragement_count.scalar_subquery())).label(
                "encouragement_count"
            ),
        )
        .select_from(Report)
        .outerjoin(Post, Post.id == Report.post_id)
        .outerjoin(User, User.id == TARGET_USER_ID)
        .where(Report.status == ReportStatus.OPEN, CASE_KEY.in_(bindparam("case_keys")))
        .order_by(Report.created_at)
    )


def _build_case(rows: list[ReportRow]) -> ModerationCase:
    oldest = rows[0]
    return ModerationCase(
        id=oldest.report.id,
        target_type=oldest.report.target_type,
        alias=oldest.alias,
        is_banned=oldest.banned_at is not None,
        is_crisis=any(row.report.reason == ReportReason.SELF_HARM for row in rows),
        post=ReportedPost(**oldest.post._asdict()) if oldest.post.id else None,
        sent_encouragement_count=oldest.encouragement_count,
        reports=[_build_case_report(row.report, row.reporter_age) for row in rows],
    )


def _build_case_report(report: ReportRow, reporter_age: timedelta | None) -> CaseReport:
    return CaseReport(
        id=report.id,
        reason=report.reason,
        is_automatic=report.is_automatic,
        reporter_account_age_days=None if reporter_age is None else reporter_age.days,
        created_at=report.created_at,
    )
