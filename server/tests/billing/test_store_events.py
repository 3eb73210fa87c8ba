from dataclasses import replace
from datetime import timedelta

import pytest

from awwab.billing.purchases import apply_state
from tests.billing.api_calls import (
    fetch_entitlement,
    post_app_store_notification,
    post_google_play_notification,
    read_statuses,
    submit_receipt,
)
from tests.billing.periods import count_days_until
from tests.billing.signing_chain import SigningChain, get_epoch_milliseconds

pytestmark = pytest.mark.usefixtures("store_verifier")


@pytest.mark.parametrize("store", ["app_store", "google_play"])
@pytest.mark.parametrize("receipt", ["dev:trial:1", "dev:active:1"])
def test_production_verifier_rejects_dev_receipts(account, store, receipt):
    response = submit_receipt(account, receipt, store)

    assert (response.status_code, response.json["code"]) == (422, "invalid_receipt")


def test_unreachable_store_leaves_the_entitlement_unchanged(account, app_store):
    entitlement = submit_receipt(account, app_store.sign_receipt()).json
    app_store.renew_subscription(days=60)
    app_store.failure_status = 500

    response = submit_receipt(account, app_store.sign_receipt())

    assert (response.status_code, response.json["code"]) == (503, "store_unavailable")
    assert fetch_entitlement(account) == entitlement


def test_renewal_converts_a_trial(account, app_store, client):
    app_store.transaction["offerDiscountType"] = "FREE_TRIAL"
    submit_receipt(account, app_store.sign_receipt())
    app_store.renew_subscription(days=44)

    post_app_store_notification(client, app_store.sign_notification("DID_RENEW"))

    entitlement = fetch_entitlement(account)
    assert (entitlement["status"], count_days_until(entitlement["periodEnd"])) == ("active", 44)


def test_cancellation_keeps_access_until_the_period_end(account, app_store, client):
    entitlement = submit_receipt(account, app_store.sign_receipt()).json
    app_store.renewal_info["autoRenewStatus"] = 0

    post_app_store_notification(client, app_store.sign_notification("DID_CHANGE_RENEWAL_STATUS"))

    assert fetch_entitlement(account) == entitlement | {"willRenew": False}


def test_failed_payment_leaves_the_entitlement_unchanged(account, app_store, client):
    entitlement = submit_receipt(account, app_store.sign_receipt()).json
    app_store.status = 3

    post_app_store_notification(client, app_store.sign_notification("DID_FAIL_TO_RENEW"))

    assert fetch_entitlement(account) == entitlement


@pytest.mark.parametrize(
    "order", [("REFUND",), ("REFUND", "DID_RENEW"), ("DID_RENEW", "REFUND", "REFUND", "DID_RENEW")]
)
def test_refund_ends_access_in_any_delivery_order(account, app_store, client, order):
    submit_receipt(account, app_store.sign_receipt())
    payloads = {"DID_RENEW": app_store.sign_notification("DID_RENEW")}
    app_store.transaction["revocationDate"] = get_epoch_milliseconds(days=0)
    payloads["REFUND"] = app_store.sign_notification("REFUND")

    for notification_type in order:
        assert post_app_store_notification(client, payloads[notification_type]).status_code == 204

    assert read_statuses(account) == ["expired"]


def test_older_store_read_does_not_overwrite_a_newer_one(account, app_store, app_store_verifier):
    older_state = app_store_verifier.verify_receipt(app_store.sign_receipt())
    entitlement = submit_receipt(account, app_store.sign_receipt()).json

    apply_state(replace(older_state, expires_at=older_state.expires_at - timedelta(days=40)))

    assert fetch_entitlement(account) == entitlement


def test_forged_app_store_notification_gets_422(app_store, client):
    app_store.chain = SigningChain()

    assert post_app_store_notification(client, app_store.sign_notification("DID_RENEW")).status_code == 422


def test_google_play_notification_with_a_wrong_token_gets_422(google_play, client):
    assert post_google_play_notification(client, google_play.put_purchase(), token="خطأ").status_code == 422


def test_stored_google_play_purchase_is_acknowledged_once(account, google_play):
    token = google_play.put_purchase()

    for _ in range(2):
        submit_receipt(account, token, "google_play")

    assert sum(path.endswith(":acknowledge") for path in google_play.request_paths) == 1


def test_pending_purchase_paid_while_the_app_is_closed_is_completed(account, google_play, client):
    token = google_play.put_purchase(
        externalAccountIdentifiers={"obfuscatedExternalAccountId": str(account.id)}
    )

    post_google_play_notification(client, token)

    assert (read_statuses(account), google_play.is_acknowledged(token)) == (["active"], True)


def test_purchase_without_an_owner_is_not_acknowledged(google_play, client):
    token = google_play.put_purchase()

    response = post_google_play_notification(client, token)

    assert (response.status_code, google_play.is_acknowledged(token)) == (204, False)


def test_voided_purchase_ends_access(account, google_play, client):
    token = google_play.put_purchase()
    submit_receipt(account, token, "google_play")
    google_play.put_purchase(token, state="EXPIRED")

    post_google_play_notification(client, token, kind="voidedPurchaseNotification")

    assert read_statuses(account) == ["expired"]


def test_resubscription_in_google_play_keeps_its_owner(account, google_play, client):
    expired_token = google_play.put_purchase(state="EXPIRED", days=-1)
    submit_receipt(account, expired_token, "google_play")
    token = google_play.put_purchase(outOfAppPurchaseContext={"expiredPurchaseToken": expired_token})

    post_google_play_notification(client, token)

    assert read_statuses(account) == ["active"]


def test_replaced_purchase_token_cannot_entitle_a_second_account(create_account, google_play):
    owner, other_account = create_account(), create_account()
    replaced_token = google_play.put_purchase()
    submit_receipt(owner, replaced_token, "google_play")
    submit_receipt(owner, google_play.put_purchase(linkedPurchaseToken=replaced_token), "google_play")

    submit_receipt(other_account, replaced_token, "google_play", isRestore=True)

    assert read_statuses(owner, other_account) == ["active", "free"]
