from datetime import datetime, timedelta
from functools import cache

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, select, union_all

from awwab.accounts.models import User
from awwab.billing.access import build_premium_condition
from awwab.community.models import Post
from awwab.community.report_models import Report
from awwab.community.visibility import UserId, build_unblocked_condition
from awwab.core.database import db
from awwab.partners.models import REQUEST_LIFETIME, Partnership, PartnershipStatus
from awwab.partners.partnerships import build_membership_condition, build_partner_id_column
from awwab.streaks.current_streak import find_streak_start
from awwab.streaks.models import Streak

PREFERRED_STREAK_DIFFERENCE = timedelta(days=30)


def find_best_request(user: User, now: datetime) -> Partnership | None:
    streak_start = find_streak_start(user.id) or now
    parameters = {
        "user_id": user.id,
        "sex": user.sex,
        "min_created_at": now - REQUEST_LIFETIME,
        "min_streak_start": streak_start - PREFERRED_STREAK_DIFFERENCE,
        "max_streak_start": streak_start + PREFERRED_STREAK_DIFFERENCE,
    }
    return db.session.scalar(_build_best_request_select(), parameters)


@cache
def _build_best_request_select() -> Select[Partnership]:
    user_id = bindparam("user_id", type_=User.id.type)
    has_similar_streak = Streak.start_at.between(bindparam("min_streak_start"), bindparam("max_streak_start"))
    is_eligible = and_(
        build_premium_condition(User.id),
        build_unblocked_condition(user_id, User.id),
        ~_build_shared_history_condition(user_id),
    )
    return (
        select(Partnership)
        .join(User, User.id == Partnership.user_a_id)
        .join(Streak, (Streak.user_id == User.id) & Streak.end_at.is_(None))
        .where(
            Partnership.status == PartnershipStatus.PENDING,
            Partnership.created_at > bindparam("min_created_at"),
            User.id != user_id,
            User.sex == bindparam("sex"),
            User.banned_at.is_(None),
            User.deleted_at.is_(None),
            # IS TRUE stops the planner from trying each subquery as a join, which outlasts the query.
            is_eligible.is_(True),
        )
        .order_by(has_similar_streak.desc(), User.last_active_at.desc(), Partnership.created_at)
        .limit(1)
    )


def _build_shared_history_condition(user_id: UserId) -> ColumnElement[bool]:
    """True for a User who was the partner of `user_id`, reported them or was reported by them."""
    related_users = union_all(
        select(build_partner_id_column(user_id).label("id")).where(build_membership_condition(user_id)),
        # Only a partner can file a report about a user, so the first query covers those reports.
        select(Post.user_id).join(Report).where(Report.reporter_id == user_id),
        select(Report.reporter_id).join(Post).where(Post.user_id == user_id),
    ).subquery()
    return exists().where(related_users.c.id == User.id)
