import pytest
from sqlalchemy import select

from awwab.billing.bans import banned_subscription_restored, set_subscription_ban
from awwab.billing.models import Subscription
from awwab.core.clock import get_current_time
from awwab.core.database import db
from tests.billing.api_calls import post_app_store_notification, read_statuses, submit_receipt
from tests.billing.signing_chain import get_epoch_milliseconds
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("store_verifier")


@pytest.fixture
def purchaser(store_verifier, create_account, app_store):
    purchaser = create_account()
    app_store.transaction["appAccountToken"] = str(purchaser.id)
    submit_receipt(purchaser, app_store.sign_receipt())
    return purchaser


@pytest.fixture
def banned_user_ids():
    user_ids = []
    with banned_subscription_restored.connected_to(lambda user: user_ids.append(user.id)):
        yield user_ids


def commit_ban(account, is_banned=True):
    set_subscription_ban(account.id, is_banned)
    db.session.commit()


def test_receipt_of_another_account_gets_409(purchaser, account, app_store):
    response = submit_receipt(account, app_store.sign_receipt())

    assert (response.status_code, response.json["code"]) == (409, "subscription_in_use")
    assert read_statuses(purchaser, account) == ["active", "free"]


def test_interrupted_purchase_goes_to_its_purchaser_whoever_submits_it(create_account, app_store):
    purchaser, next_account = create_account(), create_account()
    app_store.transaction["appAccountToken"] = str(purchaser.id)

    submit_receipt(next_account, app_store.sign_receipt())

    assert read_statuses(purchaser, next_account) == ["active", "free"]


def test_restore_moves_the_subscription(purchaser, account, app_store):
    submit_receipt(account, app_store.sign_receipt(), isRestore=True)

    assert read_statuses(purchaser, account) == ["free", "active"]


def test_restore_notifies_the_previous_owner(purchaser, account, app_store, connect_socket):
    socket = connect_socket(purchaser.token)

    submit_receipt(account, app_store.sign_receipt(), isRestore=True)

    assert [payload["status"] for payload in socket.get_payloads("entitlement:update")] == ["free"]


def test_renewal_after_a_lapse_stays_with_the_restoring_account(purchaser, account, app_store, client):
    submit_receipt(account, app_store.sign_receipt(), isRestore=True)
    app_store.transaction["expiresDate"] = get_epoch_milliseconds(days=-1)
    post_app_store_notification(client, app_store.sign_notification("DID_FAIL_TO_RENEW"))
    app_store.renew_subscription(days=30)

    submit_receipt(purchaser, app_store.sign_receipt())

    assert read_statuses(purchaser, account) == ["free", "active"]


def test_new_purchase_after_expiry_goes_to_its_purchaser(purchaser, account, app_store, client):
    app_store.transaction["expiresDate"] = get_epoch_milliseconds(days=-1)
    post_app_store_notification(client, app_store.sign_notification("EXPIRED"))
    app_store.transaction["appAccountToken"] = str(account.id)
    app_store.renew_subscription(days=30)

    post_app_store_notification(client, app_store.sign_notification("SUBSCRIBED"))

    assert read_statuses(purchaser, account) == ["free", "active"]


def test_expired_receipt_of_another_account_is_accepted_and_grants_nothing(purchaser, account, app_store):
    app_store.transaction["expiresDate"] = get_epoch_milliseconds(days=-1)

    response = submit_receipt(account, app_store.sign_receipt(), isRestore=True)

    assert (response.status_code, response.json["status"]) == (200, "free")


@pytest.mark.parametrize("is_restore", [False, True])
def test_simultaneous_submissions_entitle_one_account(create_account, app_store, is_restore):
    accounts = [create_account() for _ in range(6)]
    receipt = app_store.sign_receipt()

    responses = run_concurrently(lambda buyer: submit_receipt(buyer, receipt, isRestore=is_restore), accounts)

    assert {response.status_code for response in responses} <= {200, 409}
    assert read_statuses(*accounts).count("active") == 1


def test_ban_moves_with_the_subscription(purchaser, account, app_store, banned_user_ids):
    commit_ban(purchaser)

    submit_receipt(account, app_store.sign_receipt(), isRestore=True)

    assert banned_user_ids == [account.id]


def test_ban_outlives_the_banned_account(purchaser, account, app_store, banned_user_ids):
    commit_ban(purchaser)
    purchaser.client.delete("/me")

    submit_receipt(account, app_store.sign_receipt(), isRestore=True)

    assert banned_user_ids == [account.id]


def test_subscription_bought_during_a_ban_carries_it(create_account, account, app_store, banned_user_ids):
    submit_receipt(create_account(banned_at=get_current_time()), app_store.sign_receipt())

    submit_receipt(account, app_store.sign_receipt(), isRestore=True)

    assert banned_user_ids == [account.id]


def test_lifted_ban_does_not_move(purchaser, account, app_store, banned_user_ids):
    commit_ban(purchaser)
    commit_ban(purchaser, is_banned=False)

    submit_receipt(account, app_store.sign_receipt(), isRestore=True)

    assert banned_user_ids == []


def test_renewal_does_not_recreate_a_deleted_accounts_subscription(purchaser, app_store, client):
    purchaser.client.delete("/me")

    post_app_store_notification(client, app_store.sign_notification("DID_RENEW"))

    assert db.session.scalars(select(Subscription)).all() == []
