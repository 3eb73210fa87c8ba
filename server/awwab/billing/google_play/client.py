from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import httpx
import jwt

from awwab.billing.google_play.payloads import SubscriptionPurchase, TokenResponse
from awwab.billing.receipt_verifier import InvalidReceiptError
from awwab.billing.settings import GooglePlaySettings, ServiceAccount
from awwab.billing.store_http import STORE_TIMEOUT_SECONDS, parse_response, require_success, send_request
from awwab.core.clock import get_current_time

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class GooglePlayClient:
    """The purchases resource of the Google Play Developer API."""

    def __init__(self, settings: GooglePlaySettings, api_url: str = API_URL) -> None:
        self._account = ServiceAccount.model_validate_json(settings.service_account_file.read_bytes())
        self._private_key = jwt.Key.load(self._account.private_key.get_secret_value(), "RS256")
        self._http = httpx.Client(
            base_url=f"{api_url}/androidpublisher/v3/applications/{settings.package_name}/purchases",
            timeout=STORE_TIMEOUT_SECONDS,
        )
        self._access_token = ""
        self._access_token_expires_at = datetime.min.replace(tzinfo=UTC)

    def fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        response = self._call_api("GET", f"/subscriptionsv2/tokens/{purchase_token}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(
                f"Google Play returned status {response.status_code} for purchase_token"
            )
        return parse_response(response, SubscriptionPurchase)

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        path = f"/subscriptions/{product_id}/tokens/{purchase_token}:acknowledge"
        require_success(self._call_api("POST", path, body={}))

    def _call_api(self, method: str, path: str, body: dict[str, str] | None = None) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self._get_access_token()}"}
        return send_request(self._http, self._http.build_request(method, path, headers=headers, json=body))

    def _get_access_token(self) -> str:
        now = get_current_time()
        if now >= self._access_token_expires_at:
            token = self._request_access_token(now)
            self._access_token = token.access_token
            self._access_token_expires_at = now + timedelta(seconds=token.expires_in) - TOKEN_EXPIRY_MARGIN
        return self._access_token

    def _request_access_token(self, now: datetime) -> TokenResponse:
        claims = {
            "iss": self._account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": self._account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._private_key, "RS256")
        request = self._http.build_request(
            "POST", self._account.token_uri, data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        )
        return parse_response(send_request(self._http, request), TokenResponse)
