"""Mocks of both stores' server APIs. Each checks the credentials that the real API requires."""

import json
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from flask import Flask, abort, request

from tests.billing.signing_chain import get_epoch_milliseconds

APP_ID = "app.awwab.test"
NOTIFICATION_TOKEN = "5f0c9a1e7b3d4c28a6e1f09b7d2c8e43"
GOOGLE_PURCHASES_PATH = f"/androidpublisher/v3/applications/{APP_ID}/purchases"


class MockStore:
    def __init__(self):
        self.failure_status = None
        self.request_paths = []
        self.app = Flask(__name__)
        self.app.before_request(self._record_request)

    def _record_request(self):
        self.request_paths.append(request.path)
        if self.failure_status:
            abort(self.failure_status)


class MockAppStore(MockStore):
    """Holds one subscription."""

    def __init__(self, chain, api_public_key):
        super().__init__()
        self.chain = chain
        self.api_public_key = jwt.Key.load(api_public_key, "ES256")
        self.status = 1
        self.renewal_info = {"autoRenewStatus": 1}
        self.transaction = {
            "originalTransactionId": str(uuid4().int)[:16],
            "bundleId": APP_ID,
            "productId": "awwab.premium.monthly",
            "environment": "Production",
            "purchaseDate": get_epoch_milliseconds(days=-1),
            "expiresDate": get_epoch_milliseconds(days=30),
        }
        self.app.get("/<environment>/inApps/v1/subscriptions/<transaction_id>")(self._get_statuses)

    def sign_receipt(self, **overrides):
        return self.chain.sign_payload(self.transaction | overrides)

    def sign_notification(self, notification_type):
        data = {"signedTransactionInfo": self.sign_receipt()}
        return self.chain.sign_payload({"notificationType": notification_type, "data": data})

    def renew_subscription(self, days):
        self.transaction.pop("offerDiscountType", None)
        self.transaction["purchaseDate"] = get_epoch_milliseconds(days=0)
        self.transaction["expiresDate"] = get_epoch_milliseconds(days)

    def _get_statuses(self, environment, transaction_id):
        claims = jwt.decode(
            request.authorization.token, self.api_public_key, ["ES256"], audience="appstoreconnect-v1"
        )
        expected = (APP_ID, self.transaction["environment"], self.transaction["originalTransactionId"])
        if (claims["bid"], environment, transaction_id) != expected:
            abort(404)
        status = {
            "originalTransactionId": transaction_id,
            "status": self.status,
            "signedTransactionInfo": self.sign_receipt(),
            "signedRenewalInfo": self.chain.sign_payload(self.renewal_info),
        }
        return {"data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [status]}]}


class MockGooglePlay(MockStore):
    def __init__(self, account_public_key):
        super().__init__()
        self.account_public_key = jwt.Key.load(account_public_key, "RS256")
        self.purchases = {}
        self.is_acknowledgement_failing = False
        self.app.post("/token")(self._issue_access_token)
        self.app.get(f"{GOOGLE_PURCHASES_PATH}/subscriptionsv2/tokens/<token>")(self._get_purchase)
        self.app.post(
            f"{GOOGLE_PURCHASES_PATH}/subscriptions/awwab.premium.monthly/tokens/<token>:acknowledge"
        )(self._acknowledge_purchase)

    def put_purchase(self, token=None, state="ACTIVE", days=30, line_item=None, **fields):
        token = token or f"{uuid4().hex}.AO-J1_x"
        default_line_item = {
            "productId": "awwab.premium.monthly",
            "expiryTime": (datetime.now(UTC) + timedelta(days=days)).strftime("%Y-%m-%dT%H:%M:%S.%f123Z"),
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        self.purchases[token] = {
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            **self.purchases.get(token, {}),
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [default_line_item | (line_item or {})],
            **fields,
        }
        return token

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def _issue_access_token(self):
        claims = jwt.decode(
            request.form["assertion"], self.account_public_key, ["RS256"], audience=request.url
        )
        expected = (
            "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "https://www.googleapis.com/auth/androidpublisher",
        )
        if (request.form["grant_type"], claims["scope"]) != expected:
            abort(400)
        return {"access_token": "access-token", "expires_in": 3600, "token_type": "Bearer"}

    def _get_purchase(self, token):
        if request.authorization.token != "access-token":
            abort(401)
        return self.purchases.get(token) or abort(400)

    def _acknowledge_purchase(self, token):
        if self.is_acknowledgement_failing:
            abort(503)
        self._get_purchase(token)["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return "", 204


def encode_google_notification(token, kind="subscriptionNotification"):
    return b64encode(json.dumps({"packageName": APP_ID, kind: {"purchaseToken": token}}).encode()).decode()
