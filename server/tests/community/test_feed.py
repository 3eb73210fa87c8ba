import pytest
from sqlalchemy import update

from awwab.community.models import Post
from awwab.core.clock import get_current_time
from awwab.core.database import db
from tests.support.accounts import create_premium_account
from tests.support.community import create_post, list_feed_ids, react_to_post

pytestmark = pytest.mark.usefixtures("app")


def set_same_sex_feed(account, is_enabled):
    account.client.patch("/community/settings", json={"isFeedSameSex": is_enabled})


def test_viewer_on_day_20_sees_only_buckets_17_to_23(create_account):
    for day in range(15, 26):
        create_post(create_premium_account(streak_days=day + 0.5))

    items = create_account(streak_days=20.9).client.get("/feed").json["items"]

    assert [post["dayBucket"] for post in items] == [23, 22, 21, 20, 19, 18, 17]


def test_pages_return_each_post_once_when_timestamps_are_equal(account):
    authors = [create_premium_account(streak_days=day) for day in range(3)]
    post_ids = [create_post(author) for author in authors * 3]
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
        react_to_post(account, create_post(create_premium_account()))

    with record_queries() as full_page_statements:
        list_feed_ids(account)

    assert len(full_page_statements) == len(empty_page_statements)


def test_feed_carries_no_user_id(account):
    author = create_premium_account()
    create_post(author)

    assert str(author.id) not in account.client.get("/feed").text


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
