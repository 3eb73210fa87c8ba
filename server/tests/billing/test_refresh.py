from datetime import timedelta

import pytest

from awwab.billing.refresh import refresh_due_subscriptions
from awwab.core.clock import get_current_time
from awwab.core.tasks import get_celery
from tests.billing.api_calls import read_statuses, submit_receipt

pytestmark = pytest.mark.usefixtures("store_verifier")


@pytest.fixture
def run_refresh(time_machine):
    def run(after_days):
        time_machine.move_to(get_current_time() + timedelta(days=after_days))
        refresh_due_subscriptions.run()

    return run


def test_beat_schedules_the_refresh(app):
    assert refresh_due_subscriptions.name in get_celery(app).conf.beat_schedule


def test_refresh_finds_a_renewal_without_a_notification(account, app_store, run_refresh):
    submit_receipt(account, app_store.sign_receipt())
    app_store.renew_subscription(days=60)

    run_refresh(after_days=31)

    assert read_statuses(account) == ["active"]


@pytest.mark.parametrize(
    ("initial_state", "later_state", "expected_status"),
    [("ACTIVE", "EXPIRED", "expired"), ("ON_HOLD", "ACTIVE", "active")],
)
def test_refresh_finds_a_refund_or_a_recovered_payment(
    account, google_play, run_refresh, initial_state, later_state, expected_status
):
    token = google_play.put_purchase(state=initial_state)
    submit_receipt(account, token, "google_play")
    google_play.put_purchase(token, state=later_state)

    run_refresh(after_days=8)

    assert read_statuses(account) == [expected_status]


def test_refresh_retries_a_failed_acknowledgement(account, google_play, run_refresh):
    token = google_play.put_purchase()
    google_play.is_acknowledgement_failing = True
    assert submit_receipt(account, token, "google_play").json["status"] == "active"
    google_play.is_acknowledgement_failing = False

    run_refresh(after_days=0)

    assert google_play.is_acknowledged(token)


@pytest.mark.parametrize("after_days", [1, 91])
def test_refresh_skips_a_subscription_that_is_not_due(account, app_store, run_refresh, after_days):
    submit_receipt(account, app_store.sign_receipt())
    app_store.request_paths.clear()

    run_refresh(after_days)

    assert app_store.request_paths == []


def test_one_unreachable_store_does_not_stop_the_refresh(create_account, app_store, google_play, run_refresh):
    ios_account, android_account = create_account(), create_account()
    token = google_play.put_purchase()
    submit_receipt(ios_account, app_store.sign_receipt())
    submit_receipt(android_account, token, "google_play")
    app_store.failure_status = 500
    google_play.put_purchase(token, state="EXPIRED")

    run_refresh(after_days=8)

    assert read_statuses(ios_account, android_account) == ["active", "expired"]
