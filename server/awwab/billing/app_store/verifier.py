from datetime import datetime

from awwab.billing.app_store.client import AppStoreClient
from awwab.billing.app_store.payloads import (
    BILLING_GRACE_PERIOD_STATUS,
    Notification,
    RenewalInfo,
    Transaction,
)
from awwab.billing.app_store.signed_data import APPLE_ROOT_CA_G3_SHA256, decode_signed_data
from awwab.billing.receipt_verifier import (
    PRODUCT_IDS,
    InvalidReceiptError,
    Store,
    StoreNotification,
    StoreUnavailableError,
    SubscriptionState,
)
from awwab.billing.settings import AppStoreSettings
from awwab.core.clock import get_current_time


class AppStoreVerifier:
    """A signed transaction stays valid after its refund, so it only identifies the subscription.

    The state always comes from the App Store Server API.
    """

    def __init__(
        self,
        settings: AppStoreSettings,
        client: AppStoreClient,
        root_fingerprint: str = APPLE_ROOT_CA_G3_SHA256,
    ) -> None:
        self._bundle_id = settings.bundle_id
        self._client = client
        self._root_fingerprint = root_fingerprint

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        transaction = self._decode_transaction(receipt)
        # Transaction ids are unique only within an environment.
        store_key = f"{transaction.environment}:{transaction.original_transaction_id}"
        return self.fetch_state(store_key, min_purchase_date=transaction.purchase_date)

    def verify_notification(self, notification: StoreNotification) -> SubscriptionState | None:
        data = decode_signed_data(notification.payload, Notification, self._root_fingerprint).data
        if data is None or data.signed_transaction_info is None:
            return None
        return self.verify_receipt(data.signed_transaction_info)

    def fetch_state(self, store_key: str, min_purchase_date: datetime | None = None) -> SubscriptionState:
        fetched_at = get_current_time()
        environment, original_transaction_id = store_key.split(":")
        status = self._client.fetch_status(environment, original_transaction_id)
        transaction = self._decode_transaction(status.signed_transaction_info)
        if min_purchase_date and transaction.purchase_date < min_purchase_date:
            raise StoreUnavailableError(f"latest purchaseDate precedes min_purchase_date={min_purchase_date}")

        renewal = decode_signed_data(status.signed_renewal_info, RenewalInfo, self._root_fingerprint)
        is_in_grace_period = status.status == BILLING_GRACE_PERIOD_STATUS
        grace_period_end = renewal.grace_period_expires_date if is_in_grace_period else None
        return SubscriptionState(
            store=Store.APP_STORE,
            store_key=store_key,
            product_id=transaction.product_id,
            expires_at=_compute_access_end(transaction, grace_period_end),
            fetched_at=fetched_at,
            is_trial=transaction.offer_discount_type == "FREE_TRIAL",
            is_in_grace_period=is_in_grace_period,
            will_renew=renewal.auto_renew_status,
            purchaser_id=transaction.app_account_token or None,
        )

    def _decode_transaction(self, jws: str) -> Transaction:
        transaction = decode_signed_data(jws, Transaction, self._root_fingerprint)
        if transaction.bundle_id != self._bundle_id:
            raise InvalidReceiptError(f"bundleId is {transaction.bundle_id!r}; expected {self._bundle_id!r}")
        if transaction.product_id not in PRODUCT_IDS:
            raise InvalidReceiptError(f"productId {transaction.product_id!r} is not in PRODUCT_IDS")
        return transaction


def _compute_access_end(transaction: Transaction, grace_period_end: datetime | None) -> datetime:
    if transaction.revocation_date:
        return min(transaction.revocation_date, transaction.expires_date)
    if transaction.is_upgraded:
        return transaction.purchase_date
    return grace_period_end or transaction.expires_date
