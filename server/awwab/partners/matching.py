from awwab.accounts.locking import lock_user
from awwab.accounts.models import User
from awwab.billing.access import Feature, has_feature_access, require_feature_access
from awwab.community.access import require_unbanned
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.notifications.delivery import NotificationBody, notify_user
from awwab.partners.candidates import find_best_request
from awwab.partners.models import OpenPartnership, Partnership, PartnershipStatus
from awwab.partners.partnerships import (
    close_open_partnership,
    emit_partnership_update,
    find_open_partnership,
    lock_matching_pool,
)


def request_match(user: User) -> Partnership:
    """Matches `user` or stores a pending request. A repeated call keeps the request or partnership."""
    require_feature_access(user.id, Feature.PARTNER_MATCHING)
    lock_user(user)
    require_unbanned(user)
    lock_matching_pool(user)
    partnership = find_open_partnership(user.id)
    if partnership and partnership.is_expired(get_current_time()):
        close_open_partnership(user)
        partnership = None
    if partnership is None or partnership.status == PartnershipStatus.PENDING:
        partnership = _match_or_store_request(user, partnership)
    db.session.commit()
    return partnership


def retry_match(user: User) -> Partnership | None:
    """Returns the open partnership after another attempt to match a pending request.

    Two waiting users become compatible when a block is removed or a subscription is renewed.
    """
    partnership = find_open_partnership(user.id)
    if _is_pending_request(partnership) and has_feature_access(user.id, Feature.PARTNER_MATCHING):
        lock_matching_pool(user)
        # Another user can have matched the request before the lock was acquired.
        partnership = find_open_partnership(user.id)
        if _is_pending_request(partnership):
            partnership = _match_or_store_request(user, partnership)
        db.session.commit()
    return partnership


def _create_request(user: User) -> Partnership:
    request = Partnership(user_a_id=user.id)
    db.session.add(request)
    db.session.flush()
    db.session.add(OpenPartnership(user_id=user.id, partnership_id=request.id))
    emit_partnership_update(request)
    return request


def _is_pending_request(request: Partnership | None) -> bool:
    return bool(
        request and request.status == PartnershipStatus.PENDING and not request.is_expired(get_current_time())
    )


def _match_or_store_request(user: User, own_request: Partnership | None) -> Partnership:
    now = get_current_time()
    partnership = find_best_request(user, now)
    if partnership is None:
        return own_request or _create_request(user)
    if own_request:
        close_open_partnership(user)
    partnership.user_b_id = user.id
    partnership.status = PartnershipStatus.ACTIVE
    partnership.matched_at = now
    db.session.add(OpenPartnership(user_id=user.id, partnership_id=partnership.id))
    emit_partnership_update(partnership)
    db.session.commit()
    for user_id in partnership.get_user_ids():
        notify_user(user_id, NotificationBody.MATCH_FOUND)
    return partnership
