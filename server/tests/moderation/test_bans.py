from uuid import uuid4

import pytest

from awwab.core.clock import get_current_time
from tests.support.accounts import create_premium_account
from tests.support.community import (
    create_post,
    get_partnership,
    list_feed_ids,
    react_to_post,
    report_from_new_accounts,
    report_post,
    request_partnership,
    resolve_first_case,
    send_encouragement,
    send_post,
)
from tests.support.sync import pull_changes, put_check_in, put_relapse


@pytest.fixture
def ban_author(moderator, post_id):
    report_from_new_accounts(post_id, 1)
    return lambda: resolve_first_case(moderator, "ban")


def list_bans(moderator):
    return moderator.client.get("/moderation/bans").json["items"]


def lift_ban(moderator):
    [ban] = list_bans(moderator)
    moderator.client.delete(f"/moderation/bans/{ban['id']}")


def test_ban_hides_every_post_even_after_the_account_is_purged(account, author, ban_author):
    create_post(author)

    ban_author()
    author.client.delete("/me")

    assert list_feed_ids(account) == []


def test_ban_ends_the_partnership(author, ban_author):
    partner = create_premium_account()
    request_partnership(partner)
    request_partnership(author)

    ban_author()

    assert get_partnership(partner)["status"] == get_partnership(author)["status"] == "ended"


def test_ban_refuses_every_social_action(author, ban_author):
    other_post_id = create_post(create_premium_account())

    ban_author()

    responses = [
        author.client.get("/feed"),
        send_post(author),
        react_to_post(author, other_post_id),
        report_post(author, other_post_id),
        author.client.post("/partnership"),
        send_encouragement(author),
    ]
    assert {(response.status_code, response.json["code"]) for response in responses} == {(403, "banned")}


def test_ban_stops_live_posts_on_an_open_socket(author, ban_author, connect_socket):
    socket = connect_socket(author.token)
    ban_author()

    create_post(create_premium_account())

    assert socket.get_payloads("feed:new") == []


def test_ban_removes_the_posts_from_open_feeds(account, author, ban_author, connect_socket, post_id):
    other_post_id = create_post(author)
    socket = connect_socket(account.token)

    ban_author()

    assert socket.get_payloads("feed:remove") == [{"postIds": [post_id]}, {"postIds": [other_post_id]}]


def test_banned_user_can_log_an_sos_session(author, ban_author):
    ban_author()

    session = {"startedAt": get_current_time().isoformat(), "stepsCompleted": 5, "outcome": "completed"}
    author.client.put(f"/sos-sessions/{uuid4()}", json=session)

    assert len(pull_changes(author)["sosSessions"]) == 1


def test_banned_user_keeps_their_journal(author, ban_author):
    ban_author()

    put_check_in(author, journal="Still here")

    assert [check_in["journal"] for check_in in pull_changes(author)["checkIns"]] == ["Still here"]


def test_banned_user_can_log_a_relapse(author, ban_author):
    ban_author()

    put_relapse(author, uuid4(), get_current_time().isoformat())

    assert len(pull_changes(author)["streaks"]) == 2


def test_banned_user_can_export_their_data(author, ban_author):
    put_check_in(author, journal="Still here")

    ban_author()

    assert author.client.get("/me/export").json["checkIns"][0]["journal"] == "Still here"


def test_banned_user_can_delete_their_account(author, ban_author):
    ban_author()

    author.client.delete("/me")

    assert author.client.get("/me").json["code"] == "account_deleted"


def test_lifting_a_ban_restores_access_and_all_but_the_reported_post(author, ban_author, moderator):
    other_post_id = create_post(author)
    ban_author()

    lift_ban(moderator)

    assert list_feed_ids(author) == [other_post_id]


def test_lifted_ban_moves_from_the_ban_list_to_the_audit_log(ban_author, moderator):
    ban_author()

    lift_ban(moderator)

    assert list_bans(moderator) == []
    assert moderator.client.get("/moderation/actions").json["items"][0]["action"] == "lift_ban"


def test_ban_moves_with_a_restored_subscription(account, author, ban_author):
    ban_author()

    receipt = {"store": "app_store", "receipt": f"dev:active:yearly-{author.id}", "isRestore": True}
    account.client.post("/billing/receipts", json=receipt)

    assert account.client.get("/feed").json["code"] == "banned"
