from uuid import uuid4

import jwt
import pytest

from awwab.billing.app_store.verifier import AppStoreVerifier
from awwab.billing.receipt_verifier import (
    InvalidReceiptError,
    Store,
    StoreNotification,
    StoreUnavailableError,
)
from tests.billing.periods import count_days_until
from tests.billing.signing_chain import SigningChain, get_epoch_milliseconds


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_signed_transaction_grants_access_until_its_expiry(app_store, app_store_verifier, environment):
    app_store.transaction["environment"] = environment

    state = app_store_verifier.verify_receipt(app_store.sign_receipt())

    assert (count_days_until(state.expires_at), state.is_trial, state.will_renew) == (30, False, True)


@pytest.mark.parametrize(("discount_type", "is_trial"), [("FREE_TRIAL", True), ("PAY_UP_FRONT", False)])
def test_only_a_free_offer_is_a_trial(app_store, app_store_verifier, discount_type, is_trial):
    app_store.transaction |= {"offerType": 1, "offerDiscountType": discount_type}

    assert app_store_verifier.verify_receipt(app_store.sign_receipt()).is_trial is is_trial


def test_account_token_identifies_the_purchaser(app_store, app_store_verifier):
    user_id = uuid4()
    app_store.transaction["appAccountToken"] = str(user_id).upper()

    assert app_store_verifier.verify_receipt(app_store.sign_receipt()).purchaser_id == user_id


def test_grace_period_extends_access(app_store, app_store_verifier):
    app_store.status = 4
    app_store.transaction["expiresDate"] = get_epoch_milliseconds(days=-1)
    app_store.renewal_info["gracePeriodExpiresDate"] = get_epoch_milliseconds(days=15)

    state = app_store_verifier.verify_receipt(app_store.sign_receipt())

    assert (count_days_until(state.expires_at), state.is_in_grace_period) == (15, True)


@pytest.mark.parametrize(
    "change", [{"revocationDate": get_epoch_milliseconds(days=-1)}, {"isUpgraded": True}]
)
def test_receipt_signed_before_its_revocation_grants_nothing(app_store, app_store_verifier, change):
    receipt = app_store.sign_receipt()
    app_store.transaction |= change

    state = app_store_verifier.verify_receipt(receipt)

    assert state.expires_at < state.fetched_at


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"productId": "awwab.other"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
        {"signedDate": None},
        {"signedDate": get_epoch_milliseconds(days=1000)},
        {"signedDate": get_epoch_milliseconds(days=-1000)},
    ],
)
def test_transaction_with_an_unacceptable_field_is_rejected(app_store, app_store_verifier, overrides):
    with pytest.raises(InvalidReceiptError):
        app_store_verifier.verify_receipt(app_store.sign_receipt(**overrides))


def test_default_fingerprint_rejects_a_generated_root(app_store, app_store_settings, app_store_client):
    with pytest.raises(InvalidReceiptError, match="pinned fingerprint"):
        AppStoreVerifier(app_store_settings, app_store_client).verify_receipt(app_store.sign_receipt())


@pytest.mark.parametrize("foreign_certificate_count", [0, 1, 2, 3])
def test_signature_from_another_chain_is_rejected(app_store, app_store_verifier, foreign_certificate_count):
    foreign_chain = SigningChain()
    x5c = foreign_chain.x5c[:foreign_certificate_count] + app_store.chain.x5c[foreign_certificate_count:]

    with pytest.raises(InvalidReceiptError):
        app_store_verifier.verify_receipt(foreign_chain.sign_payload(app_store.transaction, x5c))


@pytest.mark.parametrize("omitted_oid", ["leaf_oid", "intermediate_oid"])
def test_chain_without_an_apple_extension_is_rejected(
    app_store, app_store_settings, app_store_client, omitted_oid
):
    app_store.chain = SigningChain(**{omitted_oid: None})
    verifier = AppStoreVerifier(app_store_settings, app_store_client, app_store.chain.root_fingerprint)

    with pytest.raises(InvalidReceiptError, match="ExtensionNotFound"):
        verifier.verify_receipt(app_store.sign_receipt())


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))])
def test_algorithm_other_than_es256_is_rejected(app_store, app_store_verifier, algorithm, key):
    claims = app_store.transaction | {"signedDate": get_epoch_milliseconds(days=0)}

    with pytest.raises(InvalidReceiptError):
        app_store_verifier.verify_receipt(jwt.encode(claims, key, algorithm, {"x5c": app_store.chain.x5c}))


@pytest.mark.parametrize("x5c", [["AAAA"], ["AAAA"] * 3, ["أ"] * 3, [1, 2, 3], "abc"])
def test_malformed_certificate_list_is_rejected(app_store, app_store_verifier, x5c):
    with pytest.raises(InvalidReceiptError):
        app_store_verifier.verify_receipt(app_store.chain.sign_payload(app_store.transaction, x5c))


@pytest.mark.parametrize("receipt", ["", "..", "a.b.c", "e30.e30.", "إيصال"])
def test_text_that_is_not_a_jws_is_rejected(app_store_verifier, receipt):
    with pytest.raises(InvalidReceiptError):
        app_store_verifier.verify_receipt(receipt)


@pytest.mark.parametrize("status", [401, 404, 429, 500])
def test_api_failure_is_retryable(app_store, app_store_verifier, status):
    app_store.failure_status = status

    with pytest.raises(StoreUnavailableError):
        app_store_verifier.verify_receipt(app_store.sign_receipt())


def test_api_response_older_than_the_receipt_is_retryable(app_store, app_store_verifier):
    with pytest.raises(StoreUnavailableError):
        app_store_verifier.verify_receipt(app_store.sign_receipt(purchaseDate=get_epoch_milliseconds(days=0)))


def test_notification_without_a_transaction_has_no_state(app_store, app_store_verifier):
    payload = app_store.chain.sign_payload({"notificationType": "TEST", "data": {"environment": "Sandbox"}})

    assert app_store_verifier.verify_notification(StoreNotification(Store.APP_STORE, payload)) is None


def test_authentic_notification_with_a_forged_transaction_is_rejected(app_store, app_store_verifier):
    data = {"signedTransactionInfo": SigningChain().sign_payload(app_store.transaction)}
    payload = app_store.chain.sign_payload({"notificationType": "DID_RENEW", "data": data})

    with pytest.raises(InvalidReceiptError):
        app_store_verifier.verify_notification(StoreNotification(Store.APP_STORE, payload))
