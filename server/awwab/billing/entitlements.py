from uuid import UUID

from sqlalchemy import bindparam, select

from awwab.billing.models import Subscription
from awwab.billing.schemas import Entitlement, EntitlementStatus
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.sockets import emit_after_commit

ENTITLEMENT_EVENT = "entitlement:update"

LATEST_SUBSCRIPTION = (
    select(Subscription)
    .filter_by(user_id=bindparam("user_id"), is_replaced=False)
    .order_by(Subscription.expires_at.desc())
    .limit(1)
)


def read_entitlement(user_id: UUID) -> Entitlement:
    """Derives the entitlement from the user's longest-lasting subscription, so expiry needs no write."""
    subscription = db.session.scalar(LATEST_SUBSCRIPTION, {"user_id": user_id})
    if subscription is None:
        return Entitlement(status=EntitlementStatus.FREE)
    return Entitlement(
        status=_compute_status(subscription),
        trial_ends_at=subscription.expires_at if subscription.is_trial else None,
        period_end=subscription.expires_at,
        store=subscription.store,
        product_id=subscription.product_id,
        will_renew=subscription.will_renew,
        is_in_grace_period=subscription.is_in_grace_period,
    )


def publish_entitlement(user_id: UUID) -> None:
    emit_after_commit(ENTITLEMENT_EVENT, read_entitlement(user_id), [user_id])


def _compute_status(subscription: Subscription) -> EntitlementStatus:
    if subscription.expires_at <= get_current_time():
        return EntitlementStatus.EXPIRED
    return EntitlementStatus.TRIAL if subscription.is_trial else EntitlementStatus.ACTIVE
