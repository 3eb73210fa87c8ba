import pytest

from tests.support.accounts import create_premium_account
from tests.support.community import block_author, create_post


def test_live_post_equals_the_feed_item(account, connect_socket):
    socket = connect_socket(account.token)

    create_post(create_premium_account())

    assert socket.get_payloads("feed:new") == account.client.get("/feed").json["items"] != []


@pytest.mark.parametrize(("viewer_days", "expected_count"), [(16.9, 0), (17.1, 1), (23.9, 1), (24.1, 0)])
def test_live_post_reaches_only_viewers_within_three_days(
    create_account, connect_socket, viewer_days, expected_count
):
    socket = connect_socket(create_account(streak_days=viewer_days).token)

    create_post(create_premium_account(streak_days=20))

    assert len(socket.get_payloads("feed:new")) == expected_count


def test_block_applies_in_both_directions_to_open_sockets(connect_socket):
    blocker, blocked = create_premium_account(), create_premium_account()
    earlier_post_id = create_post(blocked)
    sockets = [connect_socket(blocker.token), connect_socket(blocked.token)]
    block_author(blocker, earlier_post_id)

    create_post(blocker)
    create_post(blocked)

    for socket in sockets:
        assert [post["isOwn"] for post in socket.get_payloads("feed:new")] == [True]


@pytest.mark.parametrize("is_author_restricted", [True, False])
def test_same_sex_setting_of_either_user_stops_the_event(
    create_account, connect_socket, is_author_restricted
):
    socket = connect_socket(create_account(is_feed_same_sex=not is_author_restricted).token)

    create_post(create_premium_account(sex="woman", is_feed_same_sex=is_author_restricted))

    assert socket.get_received() == []


def test_deleted_post_is_removed_from_open_feeds(account, connect_socket):
    author = create_premium_account()
    post_id = create_post(author)
    socket = connect_socket(account.token)

    author.client.delete(f"/posts/{post_id}")

    assert socket.get_payloads("feed:remove") == [{"postIds": [post_id]}]
