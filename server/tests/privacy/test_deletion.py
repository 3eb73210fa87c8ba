from datetime import timedelta
from unittest.mock import patch

import pytest

from awwab.accounts.models import User
from awwab.core.database import db
from awwab.core.tasks import get_celery
from awwab.privacy.deletion import purge_account, sweep_deleted_accounts
from tests.privacy.journeys import dump_database, request_email_code
from tests.support.community import (
    create_post,
    create_premium_account,
    get_partnership,
    list_feed_ids,
    report_from_new_accounts,
    resolve_first_case,
)


def delete_and_purge(account):
    assert account.client.delete("/me").status_code == 204


def delete_without_broker(account):
    with patch.object(purge_account, "apply_async", side_effect=ConnectionError):
        assert account.client.delete("/me").status_code == 204


@pytest.fixture(params=[delete_without_broker, delete_and_purge])
def delete_account(request):
    return request.param


def test_session_token_reports_the_deletion(account, delete_account):
    delete_account(account)

    response = account.client.get("/me")

    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_device_token_reports_the_deletion(account, client, delete_account):
    delete_account(account)

    response = client.post("/auth/device", json={"deviceToken": account.device_token})

    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_recovery_code_stops_working(account, client, delete_account):
    recovery_code = account.client.post("/me/recovery-code").json
    delete_account(account)

    assert client.post("/auth/recovery", json=recovery_code).status_code == 401


def test_sockets_close(account, connect_socket, delete_account):
    socket = connect_socket(account.token)

    delete_account(account)

    assert not socket.is_connected()


def test_same_email_starts_onboarding_afresh(owner, client, mail_sender, delete_account):
    delete_account(owner)

    credentials = request_email_code(client, mail_sender)
    session = client.post("/auth/email", json=credentials | {"birthYear": 1995}).json

    assert session["userId"] != str(owner.id)
    assert not session["isOnboarded"]


def test_partnership_ends(owner, partner, delete_account):
    delete_account(owner)

    assert get_partnership(partner)["partner"] is None


def test_post_stays_without_an_alias(account, delete_account):
    author = create_premium_account()
    create_post(author)

    delete_account(author)

    assert [post["alias"] for post in account.client.get("/feed").json["items"]] == [None]


def test_hidden_post_stays_hidden(account, delete_account):
    author = create_premium_account()
    report_from_new_accounts(create_post(author), 3)

    delete_account(author)

    assert list_feed_ids(account) == []


@pytest.mark.parametrize("action", ["hide", "dismiss", "ban"])
def test_reports_stay_actionable_without_author_or_reporters(create_account, delete_account, action):
    author = create_premium_account()
    for account in (*report_from_new_accounts(create_post(author), 3), author):
        delete_account(account)

    assert resolve_first_case(create_account(role="moderator"), action).status_code == 204


def test_purge_leaves_no_row_with_the_user_id(owner):
    assert str(owner.id) in dump_database()

    delete_and_purge(owner)

    assert str(owner.id) not in dump_database()


def test_sweep_purges_an_account_whose_task_was_lost(owner):
    delete_without_broker(owner)
    assert str(owner.id) in dump_database()

    sweep_deleted_accounts()

    assert str(owner.id) not in dump_database()


def test_sweep_runs_at_least_daily(app):
    assert get_celery(app).conf.beat_schedule[sweep_deleted_accounts.name]["schedule"] <= timedelta(days=1)


def test_purge_ignores_an_account_that_is_not_deleted(account):
    purge_account(str(account.id))

    assert db.session.get(User, account.id, populate_existing=True) is not None
