from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from awwab.core.errors import ServiceUnavailableError, UnprocessableError

PRODUCT_IDS = frozenset({"awwab.premium.monthly", "awwab.premium.yearly"})


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class InvalidReceiptError(UnprocessableError):
    """The receipt or notification is forged, unpaid, or for another app or product."""

    def __init__(self, message: str) -> None:
        super().__init__("invalid_receipt", message)


class StoreUnavailableError(ServiceUnavailableError):
    """The store gave no usable response; the same request may succeed later."""

    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message)


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """One subscription as its store reported it at `fetched_at`."""

    store: Store
    # Derived from the original transaction id or the purchase token, so renewals share it.
    store_key: str
    product_id: str
    # The end of access: extended by a grace period, shortened by a refund.
    expires_at: datetime
    fetched_at: datetime
    is_trial: bool = False
    is_in_grace_period: bool = False
    will_renew: bool = True
    needs_acknowledgement: bool = False
    # The user id that the app attached to the purchase.
    purchaser_id: UUID | None = None
    # The `store_key` that this subscription supersedes after a plan change or a resubscription.
    replaced_key: str | None = None


@dataclass(frozen=True)
class StoreNotification:
    store: Store
    payload: str
    # The secret in the push URL. Only Google Play needs it, since its payload is unsigned.
    token: str = ""


class ReceiptVerifier(Protocol):
    """Each method raises `InvalidReceiptError` or `StoreUnavailableError` on failure."""

    def verify_receipt(self, store: Store, receipt: str) -> SubscriptionState: ...

    def verify_notification(self, notification: StoreNotification) -> SubscriptionState | None:
        """Returns None for an authentic notification that concerns no paid subscription."""

    def fetch_state(self, store: Store, store_key: str) -> SubscriptionState: ...

    def acknowledge_purchase(self, state: SubscriptionState) -> None: ...
