from collections.abc import Mapping
from datetime import timedelta

import httpx
import jwt

from awwab.billing.app_store.payloads import StatusResponse, SubscriptionStatus
from awwab.billing.receipt_verifier import StoreUnavailableError
from awwab.billing.settings import AppStoreSettings
from awwab.billing.store_http import STORE_TIMEOUT_SECONDS, parse_response, send_request
from awwab.core.clock import get_current_time

API_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
TOKEN_LIFETIME = timedelta(minutes=5)


class AppStoreClient:
    """The App Store Server API."""

    def __init__(self, settings: AppStoreSettings, api_urls: Mapping[str, str] = API_URLS) -> None:
        self._settings = settings
        self._api_urls = api_urls
        self._private_key = jwt.Key.load(settings.private_key_file.read_text(), "ES256")
        self._http = httpx.Client(timeout=STORE_TIMEOUT_SECONDS)

    def fetch_status(self, environment: str, original_transaction_id: str) -> SubscriptionStatus:
        request = self._http.build_request(
            "GET",
            f"{self._api_urls[environment]}/inApps/v1/subscriptions/{original_transaction_id}",
            headers={"Authorization": f"Bearer {self._create_token()}"},
        )
        for group in parse_response(send_request(self._http, request), StatusResponse).data:
            for status in group.last_transactions:
                if status.original_transaction_id == original_transaction_id:
                    return status
        raise StoreUnavailableError("StatusResponse omits the requested originalTransactionId")

    def _create_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._settings.issuer_id,
            "bid": self._settings.bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._settings.key_id})
