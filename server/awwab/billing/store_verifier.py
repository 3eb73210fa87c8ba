from awwab.billing.app_store.client import AppStoreClient
from awwab.billing.app_store.verifier import AppStoreVerifier
from awwab.billing.google_play.client import GooglePlayClient
from awwab.billing.google_play.verifier import GooglePlayVerifier
from awwab.billing.receipt_verifier import ReceiptVerifier, Store, StoreNotification, SubscriptionState
from awwab.billing.settings import AppStoreSettings, GooglePlaySettings
from awwab.core.environment import read_environment


class StoreReceiptVerifier:
    """Dispatches each call to the verifier of its store."""

    def __init__(self, app_store: AppStoreVerifier, google_play: GooglePlayVerifier) -> None:
        self._app_store = app_store
        self._google_play = google_play

    def verify_receipt(self, store: Store, receipt: str) -> SubscriptionState:
        return self._get_verifier(store).verify_receipt(receipt)

    def verify_notification(self, notification: StoreNotification) -> SubscriptionState | None:
        return self._get_verifier(notification.store).verify_notification(notification)

    def fetch_state(self, store: Store, store_key: str) -> SubscriptionState:
        return self._get_verifier(store).fetch_state(store_key)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        self._google_play.acknowledge_purchase(state)

    def _get_verifier(self, store: Store) -> AppStoreVerifier | GooglePlayVerifier:
        return self._app_store if store is Store.APP_STORE else self._google_play


def create_receipt_verifier() -> ReceiptVerifier:
    app_store_settings = read_environment(AppStoreSettings)
    google_play_settings = read_environment(GooglePlaySettings)
    return StoreReceiptVerifier(
        AppStoreVerifier(app_store_settings, AppStoreClient(app_store_settings)),
        GooglePlayVerifier(google_play_settings, GooglePlayClient(google_play_settings)),
    )
