from datetime import timedelta
from uuid import uuid4

import pytest

from awwab.billing.access import Feature, has_feature_access, require_feature_access
from awwab.billing.entitlements import read_entitlement
from awwab.core.errors import ApiError
from dev.premium import grant_premium
from tests.billing.api_calls import fetch_entitlement, read_statuses, submit_receipt
from tests.billing.periods import count_days_until


def test_new_account_is_free(account):
    expected = {"status": "free", "trialEndsAt": None, "periodEnd": None}

    assert fetch_entitlement(account).items() >= expected.items()


def test_trial_receipt_starts_a_14_day_trial(account):
    entitlement = submit_receipt(account, f"dev:trial:{uuid4()}").json

    assert (entitlement["status"], count_days_until(entitlement["trialEndsAt"])) == ("trial", 14)


def test_replayed_receipt_changes_nothing(account):
    first_response = submit_receipt(account, "dev:active:1")

    assert submit_receipt(account, "dev:active:1").json == first_response.json == fetch_entitlement(account)


@pytest.mark.parametrize(("seconds_after_end", "expected_status"), [(-1, "trial"), (0, "expired")])
def test_entitlement_expires_on_read_at_its_period_end(
    account, time_machine, seconds_after_end, expected_status
):
    grant_premium(account.id, "trial")

    time_machine.move_to(
        read_entitlement(account.id).period_end + timedelta(seconds=seconds_after_end), tick=False
    )

    assert read_statuses(account) == [expected_status]


def test_expired_subscription_does_not_hide_an_active_one(account):
    submit_receipt(account, "dev:active:1")

    assert submit_receipt(account, "dev:expired:2", store="google_play").json["status"] == "active"


@pytest.mark.parametrize(
    ("receipt", "store"),
    [("forged", "app_store"), (" ", "app_store"), ("a\x00", "app_store"), ("dev:active:2", "other")],
)
def test_rejected_receipt_leaves_the_entitlement_unchanged(account, receipt, store):
    entitlement = submit_receipt(account, "dev:trial:1").json

    assert submit_receipt(account, receipt, store).status_code == 422
    assert fetch_entitlement(account) == entitlement


def test_purchase_reaches_the_accounts_other_devices(account, connect_socket):
    socket = connect_socket(account.token)

    entitlement = submit_receipt(account, "dev:active:1").json

    assert socket.get_payloads("entitlement:update") == [entitlement]


@pytest.mark.parametrize("feature", Feature)
@pytest.mark.parametrize(("kind", "has_access"), [("trial", True), ("active", True), ("expired", False)])
def test_feature_needs_a_current_subscription(account, feature, kind, has_access):
    grant_premium(account.id, kind)

    assert has_feature_access(account.id, feature) is has_access


@pytest.mark.parametrize("feature", Feature)
def test_free_account_gets_402(account, feature):
    with pytest.raises(ApiError) as raised:
        require_feature_access(account.id, feature)

    assert (raised.value.status_code, raised.value.code) == (402, "premium_required")
