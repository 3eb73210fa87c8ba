from awwab.billing.entitlements import read_entitlement
from awwab.billing.models import Subscription
from awwab.billing.ownership import Claim
from awwab.billing.receipt_verifier import (
    ReceiptVerifier,
    Store,
    StoreNotification,
    StoreUnavailableError,
    SubscriptionState,
)
from awwab.billing.schemas import Entitlement
from awwab.billing.subscriptions import save_subscription
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.dependency import Dependency
from awwab.core.errors import ConflictError
from awwab.core.logs import logger

current_receipt_verifier = Dependency[ReceiptVerifier]("receipt_verifier")


def redeem_receipt(store: Store, receipt: str, claim: Claim) -> Entitlement:
    # Returns the connection to the pool for the duration of the store request.
    db.session.commit()
    state = current_receipt_verifier.get().verify_receipt(store, receipt)
    subscription = apply_state(state, claim)
    is_owner = subscription is not None and subscription.user_id == claim.user_id
    # An expired transaction is accepted from anyone: left unfinished, it blocks new purchases in StoreKit.
    if not is_owner and state.expires_at > get_current_time():
        raise ConflictError(
            "subscription_in_use", "Another account owns the subscription; set isRestore to move it"
        )
    return read_entitlement(claim.user_id)


def process_notification(notification: StoreNotification) -> None:
    state = current_receipt_verifier.get().verify_notification(notification)
    if state:
        apply_state(state)


def apply_state(state: SubscriptionState, claim: Claim | None = None) -> Subscription | None:
    """Commits `state` before acknowledging it, so that Google Play refunds an unstored purchase."""
    subscription = save_subscription(state, claim)
    db.session.commit()
    if subscription and subscription.user_id and subscription.needs_acknowledgement:
        _acknowledge_purchase(state, subscription)
    return subscription


def _acknowledge_purchase(state: SubscriptionState, subscription: Subscription) -> None:
    try:
        current_receipt_verifier.get().acknowledge_purchase(state)
    except StoreUnavailableError as error:
        logger.warning("Acknowledgement is deferred to refresh_due_subscriptions: %s", error)
        return
    subscription.needs_acknowledgement = False
    db.session.commit()
