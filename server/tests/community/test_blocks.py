import pytest

from tests.support.accounts import create_premium_account
from tests.support.community import block_author, create_post, list_blocks, list_feed_ids

pytestmark = pytest.mark.usefixtures("app")


def test_block_hides_posts_in_both_directions():
    blocker, blocked = create_premium_account(), create_premium_account()
    blocker_post_id, blocked_post_id = create_post(blocker), create_post(blocked)

    block_author(blocker, blocked_post_id)

    assert (list_feed_ids(blocker), list_feed_ids(blocked)) == ([blocker_post_id], [blocked_post_id])


def test_block_is_listed_by_the_authors_alias(account):
    block_author(account, create_post(create_premium_account(alias="StillRiver")))

    assert [block["alias"] for block in list_blocks(account)] == ["StillRiver"]


def test_removing_a_block_restores_the_posts(account):
    post_id = create_post(create_premium_account())
    block_author(account, post_id)
    [block] = list_blocks(account)

    account.client.delete(f"/blocks/{block['id']}")

    assert list_feed_ids(account) == [post_id]


def test_blocked_user_cannot_remove_the_block(account):
    author = create_premium_account()
    block_author(account, create_post(author))
    [block] = list_blocks(account)

    assert author.client.delete(f"/blocks/{block['id']}").status_code == 404
