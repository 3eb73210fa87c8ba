from awwab.billing.entitlements import read_entitlement
from tests.billing.mock_stores import NOTIFICATION_TOKEN, encode_google_notification


def submit_receipt(account, receipt, store="app_store", **fields):
    return account.client.post("/billing/receipts", json={"store": store, "receipt": receipt, **fields})


def fetch_entitlement(account):
    return account.client.get("/entitlement").json


def read_statuses(*accounts):
    """Reads the database directly, because session tokens expire when a test advances the clock."""
    return [read_entitlement(account.id).status for account in accounts]


def post_app_store_notification(client, signed_payload):
    return client.post("/billing/notifications/app-store", json={"signedPayload": signed_payload})


def post_google_play_notification(
    client, purchase_token, kind="subscriptionNotification", token=NOTIFICATION_TOKEN
):
    body = {"message": {"data": encode_google_notification(purchase_token, kind)}}
    return client.post("/billing/notifications/google-play", query_string={"token": token}, json=body)
