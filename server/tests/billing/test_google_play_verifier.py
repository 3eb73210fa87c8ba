from datetime import UTC, datetime, timedelta
from threading import Event

import pytest

from awwab.billing.receipt_verifier import (
    InvalidReceiptError,
    Store,
    StoreNotification,
    StoreUnavailableError,
)
from tests.billing.mock_stores import NOTIFICATION_TOKEN, encode_google_notification
from tests.billing.periods import count_days_until


@pytest.mark.parametrize("state_name", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_entitled_state_grants_access_until_the_expiry_time(google_play, google_play_verifier, state_name):
    state = google_play_verifier.verify_receipt(google_play.put_purchase(state=state_name, days=12))

    assert count_days_until(state.expires_at) == 12


@pytest.mark.parametrize("state_name", ["PAUSED", "ON_HOLD", "EXPIRED", "UNSPECIFIED"])
def test_other_state_grants_nothing_despite_a_future_expiry_time(
    google_play, google_play_verifier, state_name
):
    state = google_play_verifier.verify_receipt(google_play.put_purchase(state=state_name, days=12))

    assert state.expires_at <= state.fetched_at


@pytest.mark.parametrize("state_name", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_purchase_is_rejected(google_play, google_play_verifier, state_name):
    with pytest.raises(InvalidReceiptError):
        google_play_verifier.verify_receipt(google_play.put_purchase(state=state_name))


@pytest.mark.parametrize(("phase", "is_trial"), [("freeTrial", True), ("basePrice", False)])
def test_empty_free_trial_object_marks_a_trial(google_play, google_play_verifier, phase, is_trial):
    token = google_play.put_purchase(line_item={"offerPhase": {phase: {}}})

    assert google_play_verifier.verify_receipt(token).is_trial is is_trial


def test_omitted_auto_renew_flag_means_cancelled(google_play, google_play_verifier):
    token = google_play.put_purchase(state="CANCELED", line_item={"autoRenewingPlan": {}})

    assert google_play_verifier.verify_receipt(token).will_renew is False


def test_purchase_of_another_product_is_rejected(google_play, google_play_verifier):
    with pytest.raises(InvalidReceiptError):
        google_play_verifier.verify_receipt(google_play.put_purchase(line_item={"productId": "awwab.other"}))


def test_unknown_token_is_rejected(google_play_verifier):
    with pytest.raises(InvalidReceiptError):
        google_play_verifier.verify_receipt("unknown")


@pytest.mark.parametrize("receipt", ["", "..", "a/b", "a?b", "a#b", "a\n", "a" * 3000])
def test_malformed_token_is_rejected_without_a_request(google_play, google_play_verifier, receipt):
    with pytest.raises(InvalidReceiptError):
        google_play_verifier.verify_receipt(receipt)

    assert google_play.request_paths == []


@pytest.mark.parametrize("status", [401, 403, 429, 503])
def test_api_failure_is_retryable_and_omits_the_token(google_play, google_play_verifier, status):
    token = google_play.put_purchase()
    google_play_verifier.verify_receipt(token)
    google_play.failure_status = status

    with pytest.raises(StoreUnavailableError) as raised:
        google_play_verifier.verify_receipt(token)

    assert token not in str(raised.value)


def test_timeout_is_retryable(request, monkeypatch, google_play):
    monkeypatch.setattr("awwab.billing.google_play.client.STORE_TIMEOUT_SECONDS", 0.05)
    test_finished = Event()
    request.addfinalizer(test_finished.set)
    google_play.app.before_request(lambda: {"isLate": test_finished.wait()})

    with pytest.raises(StoreUnavailableError, match="Timeout"):
        request.getfixturevalue("google_play_verifier").verify_receipt(google_play.put_purchase())


@pytest.mark.parametrize(("elapsed_minutes", "token_request_count"), [(30, 1), (60, 2)])
def test_access_token_is_reused_until_it_expires(
    google_play, google_play_verifier, time_machine, elapsed_minutes, token_request_count
):
    token = google_play.put_purchase()
    google_play_verifier.verify_receipt(token)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=elapsed_minutes))

    google_play_verifier.verify_receipt(token)

    assert google_play.request_paths.count("/token") == token_request_count


@pytest.mark.parametrize(
    ("kind", "state_name"), [("testNotification", "ACTIVE"), ("subscriptionNotification", "PENDING")]
)
def test_notification_without_a_paid_purchase_has_no_state(
    google_play, google_play_verifier, kind, state_name
):
    payload = encode_google_notification(google_play.put_purchase(state=state_name), kind)
    notification = StoreNotification(Store.GOOGLE_PLAY, payload, NOTIFICATION_TOKEN)

    assert google_play_verifier.verify_notification(notification) is None
