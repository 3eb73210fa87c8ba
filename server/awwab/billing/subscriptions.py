from sqlalchemy import bindparam, select

from awwab.billing.bans import propagate_ban
from awwab.billing.entitlements import publish_entitlement
from awwab.billing.models import Subscription
from awwab.billing.ownership import Claim, find_existing_user, resolve_owner_id
from awwab.billing.receipt_verifier import Store, SubscriptionState
from awwab.core.advisory_locks import acquire_advisory_lock
from awwab.core.database import db

LOCKED_SUBSCRIPTION = (
    select(Subscription)
    .filter_by(store=bindparam("store"), store_key=bindparam("store_key"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def save_subscription(state: SubscriptionState, claim: Claim | None = None) -> Subscription | None:
    """Writes `state` without committing. Returns None for an unknown subscription that has no owner."""
    stored = _lock_subscription(state.store, state.store_key)
    replaced = _lock_subscription(state.store, state.replaced_key) if state.replaced_key else None
    previous = stored or replaced
    previous_owner_id = previous.user_id if previous else None
    owner = find_existing_user(resolve_owner_id(state, previous, claim))
    if previous is None and owner is None:
        return None

    subscription = stored or Subscription(
        store=state.store, store_key=state.store_key, is_banned=bool(replaced and replaced.is_banned)
    )
    # Of two concurrent store reads, the older can reach the lock last.
    if stored is None or state.fetched_at >= stored.fetched_at:
        _copy_state(state, subscription)
    if replaced:
        replaced.is_replaced = True
    db.session.add(subscription)
    if owner and owner.id != subscription.user_id:
        subscription.user_id = owner.id
        propagate_ban(subscription, owner)

    for user_id in filter(None, {previous_owner_id, subscription.user_id}):
        publish_entitlement(user_id)
    return subscription


def _lock_subscription(store: Store, store_key: str) -> Subscription | None:
    acquire_advisory_lock(f"subscription:{store}:{store_key}")
    return db.session.scalar(LOCKED_SUBSCRIPTION, {"store": store, "store_key": store_key})


def _copy_state(state: SubscriptionState, subscription: Subscription) -> None:
    subscription.purchaser_id = state.purchaser_id if find_existing_user(state.purchaser_id) else None
    subscription.product_id = state.product_id
    subscription.expires_at = state.expires_at
    subscription.fetched_at = state.fetched_at
    subscription.is_trial = state.is_trial
    subscription.is_in_grace_period = state.is_in_grace_period
    subscription.will_renew = state.will_renew
    subscription.needs_acknowledgement = state.needs_acknowledgement
