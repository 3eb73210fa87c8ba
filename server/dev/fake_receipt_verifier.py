import re
from dataclasses import replace
from datetime import datetime, timedelta

from awwab.billing.receipt_verifier import InvalidReceiptError, Store, StoreNotification, SubscriptionState
from awwab.core.clock import get_current_time

RECEIPT_PATTERN = re.compile(r"dev:(?P<kind>trial|active|expired):(?P<store_key>[!-~]{1,200})")
DURATIONS = {"trial": timedelta(days=14), "active": timedelta(days=30), "expired": timedelta(days=-1)}
YEARLY_DURATION = timedelta(days=365)


class FakeReceiptVerifier:
    """Accepts `dev:trial:<id>`, `dev:active:<id>` and `dev:expired:<id>` as receipts and notifications.

    An id that starts with `yearly` selects the yearly product.
    """

    def __init__(self) -> None:
        self._first_seen_at: dict[str, datetime] = {}
        self._states: dict[tuple[Store, str], SubscriptionState] = {}

    def verify_receipt(self, store: Store, receipt: str) -> SubscriptionState:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt does not match RECEIPT_PATTERN")
        kind, store_key = match["kind"], match["store_key"]
        is_yearly = store_key.startswith("yearly")
        duration = YEARLY_DURATION if is_yearly and kind == "active" else DURATIONS[kind]
        now = get_current_time()
        state = SubscriptionState(
            store=store,
            store_key=store_key,
            product_id="awwab.premium.yearly" if is_yearly else "awwab.premium.monthly",
            # As in a store, a replayed receipt does not extend its period.
            expires_at=self._first_seen_at.setdefault(receipt, now) + duration,
            fetched_at=now,
            is_trial=kind == "trial",
            will_renew=kind != "expired",
        )
        self._states[store, store_key] = state
        return state

    def verify_notification(self, notification: StoreNotification) -> SubscriptionState | None:
        return self.verify_receipt(notification.store, notification.payload)

    def fetch_state(self, store: Store, store_key: str) -> SubscriptionState:
        if (store, store_key) not in self._states:
            raise InvalidReceiptError(f"store_key {store_key!r} was not verified by this process")
        return replace(self._states[store, store_key], fetched_at=get_current_time())

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Dev receipts never need acknowledgement."""
