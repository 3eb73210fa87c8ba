import pytest
from sqlalchemy import update

from awwab.community.models import Post
from awwab.core.clock import get_current_time
from awwab.core.database import db
from tests.support.community import create_post, create_premium_account, list_feed_ids

pytestmark = pytest.mark.usefixtures("app")


def set_same_sex_feed(account, is_enabled):
    account.client.patch("/community/settings", json={"isFeedSameSex": is_enabled})


def test_viewer_on_day_20_sees_only_buckets_17_to_23(create_account):
    for day in range(15, 26):
        create_post(create_premium_account(streak_days=day + 0.5))

    items = create_account(streak_days=20.9).client.get("/feed").json["items"]

    assert [post["dayBucket"] for post in items] == [23, 22, 21, 20, 19, 18, 17]


def test_pages_return_each_post_once_when_timestamps_are_equal(account):
    post_ids = [
        create_post(author) for day in range(3) for author in [create_premium_account(streak_days=day)] * 3
    ]
    db.session.execute(update(Post).values(created_at=get_current_time()))
    db.session.commit()

    pages = [account.client.get("/feed?limit=4").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(account.client.get("/feed", query_string={"limit": 4, "cursor": cursor}).json)

    assert [post["id"] for page in pages for post in page["items"]] == sorted(post_ids, reverse=True)


def test_query_count_does_not_depend_on_post_count(account, record_queries):
    with record_queries() as empty_page_statements:
        list_feed_ids(account)
    for _ in range(5):
        account.client.put(f"/posts/{create_post(create_premium_account())}/reaction", json={"kind": "dua"})

    with record_queries() as full_page_statements:
        list_feed_ids(account)

    assert len(full_page_statements) == len(empty_page_statements)


def test_feed_carries_no_user_id(account):
    author = create_premium_account()
    create_post(author)

    assert str(author.id) not in account.client.get("/feed").text


def test_post_of_deleted_account_has_no_alias(account):
    author = create_premium_account()
    create_post(author)
    author.user.deleted_at = get_current_time()
    db.session.commit()

    assert account.client.get("/feed").json["items"][0]["alias"] is None


def test_block_hides_posts_in_both_directions():
    blocker, blocked = create_premium_account(), create_premium_account()
    blocker_post_id, blocked_post_id = create_post(blocker), create_post(blocked)

    blocker.client.post(f"/posts/{blocked_post_id}/block")

    assert (list_feed_ids(blocker), list_feed_ids(blocked)) == ([blocker_post_id], [blocked_post_id])


def test_removing_a_block_restores_the_posts(account):
    post_id = create_post(create_premium_account(alias="StillRiver"))
    account.client.post(f"/posts/{post_id}/block")
    [block] = account.client.get("/blocks").json["items"]

    account.client.delete(f"/blocks/{block['id']}")

    assert (block["alias"], list_feed_ids(account)) == ("StillRiver", [post_id])


def test_blocked_user_cannot_remove_the_block(account):
    author = create_premium_account()
    account.client.post(f"/posts/{create_post(author)}/block")
    [block] = account.client.get("/blocks").json["items"]

    assert author.client.delete(f"/blocks/{block['id']}").status_code == 404


def test_same_sex_setting_limits_the_feed_and_earlier_posts():
    woman, other_woman = create_premium_account(sex="woman"), create_premium_account(sex="woman")
    man = create_premium_account()
    own_id, other_woman_id, man_id = create_post(woman), create_post(other_woman), create_post(man)

    set_same_sex_feed(woman, True)

    assert (list_feed_ids(woman), list_feed_ids(man)) == ([other_woman_id, own_id], [man_id, other_woman_id])


def test_disabling_the_same_sex_setting_keeps_earlier_posts_restricted(account):
    woman = create_premium_account(sex="woman", is_feed_same_sex=True)
    create_post(woman)

    set_same_sex_feed(woman, False)

    assert list_feed_ids(account) == []


@pytest.mark.parametrize(
    ("kinds", "expected"),
    [
        (["dua", "dua"], (1, 0, "dua")),
        (["dua", "with_you"], (0, 1, "with_you")),
        (["dua", None], (0, 0, None)),
    ],
)
def test_free_user_has_at_most_one_reaction_per_post(account, kinds, expected):
    path = f"/posts/{create_post(create_premium_account())}/reaction"
    for kind in kinds:
        account.client.open(path, method="PUT" if kind else "DELETE", json={"kind": kind})

    [post] = account.client.get("/feed").json["items"]

    assert (post["duaCount"], post["withYouCount"], post["ownReaction"]) == expected


def test_user_outside_the_audience_cannot_react(account):
    post_id = create_post(create_premium_account(sex="woman", is_feed_same_sex=True))

    assert account.client.put(f"/posts/{post_id}/reaction", json={"kind": "dua"}).status_code == 404
