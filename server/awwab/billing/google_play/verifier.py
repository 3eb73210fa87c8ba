import re
from base64 import b64decode
from hmac import compare_digest

from awwab.billing.google_play.client import GooglePlayClient
from awwab.billing.google_play.payloads import DeveloperNotification
from awwab.billing.receipt_verifier import (
    PRODUCT_IDS,
    InvalidReceiptError,
    Store,
    StoreNotification,
    SubscriptionState,
)
from awwab.billing.settings import GooglePlaySettings
from awwab.core.clock import get_current_time

# The token becomes a URL path segment, so separators and dot segments are excluded.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,2047}", re.ASCII)
ENTITLED_STATES = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}
UNPAID_STATES = {"PENDING", "PENDING_PURCHASE_CANCELED"}


class GooglePlayVerifier:
    def __init__(self, settings: GooglePlaySettings, client: GooglePlayClient) -> None:
        self._notification_token = settings.notification_token.get_secret_value()
        self._client = client

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt does not match PURCHASE_TOKEN_PATTERN")
        return self.fetch_state(receipt)

    def verify_notification(self, notification: StoreNotification) -> SubscriptionState | None:
        if not compare_digest(notification.token.encode(), self._notification_token.encode()):
            raise InvalidReceiptError("token does not match GOOGLE_PLAY_NOTIFICATION_TOKEN")
        try:
            message = DeveloperNotification.model_validate_json(b64decode(notification.payload))
        except ValueError as error:
            raise InvalidReceiptError("message.data is not a base64 DeveloperNotification") from error

        event = message.subscription_notification or message.voided_purchase_notification
        try:
            return self.verify_receipt(event.purchase_token) if event else None
        except InvalidReceiptError:
            # Pub/Sub redelivers after any error status, and an unpaid or unknown token would fail again.
            return None

    def fetch_state(self, store_key: str) -> SubscriptionState:
        fetched_at = get_current_time()
        purchase = self._client.fetch_purchase(store_key)
        state_name = purchase.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
        items_by_expiry = {
            item.expiry_time: item
            for item in purchase.line_items
            if item.expiry_time and item.product_id in PRODUCT_IDS
        }
        if state_name in UNPAID_STATES or not items_by_expiry:
            raise InvalidReceiptError(f"purchase in state {state_name} has no paid item in PRODUCT_IDS")

        expiry_time = max(items_by_expiry)
        item = items_by_expiry[expiry_time]
        return SubscriptionState(
            store=Store.GOOGLE_PLAY,
            store_key=store_key,
            product_id=item.product_id,
            expires_at=expiry_time if state_name in ENTITLED_STATES else min(expiry_time, fetched_at),
            fetched_at=fetched_at,
            is_trial="freeTrial" in item.offer_phase,
            is_in_grace_period=state_name == "IN_GRACE_PERIOD",
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            needs_acknowledgement=state_name in ENTITLED_STATES
            and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
            purchaser_id=purchase.external_account_identifiers.obfuscated_external_account_id,
            replaced_key=purchase.linked_purchase_token
            or purchase.out_of_app_purchase_context.expired_purchase_token,
        )

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        self._client.acknowledge_purchase(state.product_id, state.store_key)
