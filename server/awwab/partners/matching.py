from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, union_all

from awwab.accounts.models import User
from awwab.billing.access import Feature, build_premium_condition, has_feature_access, require_feature_access
from awwab.community.access import lock_user, require_unbanned
from awwab.community.models import Post
from awwab.community.report_models import Report
from awwab.community.visibility import build_unblocked_condition
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.notifications.delivery import NotificationBody, notify_user
from awwab.partners.models import REQUEST_LIFETIME, OpenPartnership, Partnership, PartnershipStatus
from awwab.partners.partnerships import (
    build_membership_condition,
    build_partner_id_column,
    close_open_partnership,
    emit_partnership_update,
    find_open_partnership,
    lock_matching_pool,
)
from awwab.streaks.current_streak import find_streak_start
from awwab.streaks.models import Streak

PREFERRED_STREAK_DIFFERENCE = timedelta(days=30)


def request_match(user: User) -> None:
    """Matches `user` or stores a pending request. A repeated call keeps the request or partnership."""
    require_feature_access(user.id, Feature.PARTNER_MATCHING)
    lock_user(user)
    require_unbanned(user)
    lock_matching_pool(user)
    partnership = find_open_partnership(user.id)
    if partnership is None or partnership.is_expired(get_current_time()):
        close_open_partnership(user)
        _create_request(user)
    _match_pending_request(user)


def retry_match(user: User) -> None:
    """Two waiting users become compatible when a block is removed or a subscription is renewed."""
    if _has_pending_request(user) and has_feature_access(user.id, Feature.PARTNER_MATCHING):
        lock_matching_pool(user)
        _match_pending_request(user)


def _create_request(user: User) -> None:
    request = Partnership(user_a_id=user.id)
    db.session.add(request)
    db.session.flush()
    db.session.add(OpenPartnership(user_id=user.id, partnership_id=request.id))
    emit_partnership_update(request)


def _has_pending_request(user: User) -> bool:
    request = find_open_partnership(user.id)
    return bool(
        request and request.status == PartnershipStatus.PENDING and not request.is_expired(get_current_time())
    )


def _match_pending_request(user: User) -> None:
    now = get_current_time()
    partnership = _find_best_request(user, now) if _has_pending_request(user) else None
    if partnership is None:
        db.session.commit()
        return
    close_open_partnership(user)
    partnership.user_b_id = user.id
    partnership.status = PartnershipStatus.ACTIVE
    partnership.matched_at = now
    db.session.add(OpenPartnership(user_id=user.id, partnership_id=partnership.id))
    emit_partnership_update(partnership)
    db.session.commit()
    for user_id in partnership.get_user_ids():
        notify_user(user_id, NotificationBody.MATCH_FOUND)


def _find_best_request(user: User, now: datetime) -> Partnership | None:
    streak_start = find_streak_start(user.id) or now
    has_similar_streak = Streak.start_at.between(
        streak_start - PREFERRED_STREAK_DIFFERENCE, streak_start + PREFERRED_STREAK_DIFFERENCE
    )
    return db.session.scalar(
        select(Partnership)
        .join(User, User.id == Partnership.user_a_id)
        .join(Streak, (Streak.user_id == User.id) & Streak.end_at.is_(None))
        .where(
            Partnership.status == PartnershipStatus.PENDING,
            Partnership.created_at > now - REQUEST_LIFETIME,
            User.id != user.id,
            User.sex == user.sex,
            User.banned_at.is_(None),
            User.deleted_at.is_(None),
            build_premium_condition(User.id),
            build_unblocked_condition(user.id, User.id),
            ~_build_shared_history_condition(user.id),
        )
        .order_by(has_similar_streak.desc(), User.last_active_at.desc(), Partnership.created_at)
        .limit(1)
    )


def _build_shared_history_condition(user_id: UUID) -> ColumnElement[bool]:
    """True for a User who was the partner of `user_id`, reported them or was reported by them."""
    related_users = union_all(
        select(build_partner_id_column(user_id).label("id")).where(build_membership_condition(user_id)),
        # Only a partner can file a report about a user, so the first query covers those reports.
        select(Post.user_id).join(Report).where(Report.reporter_id == user_id),
        select(Report.reporter_id).join(Post).where(Post.user_id == user_id),
    ).subquery()
    return exists().where(related_users.c.id == User.id)
