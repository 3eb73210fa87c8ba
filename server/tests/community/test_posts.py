from uuid import UUID, uuid4

import pytest

from awwab.community.models import Post
from awwab.community.publishing import MAX_POSTS_PER_HOUR
from awwab.core.clock import get_current_time
from awwab.core.database import db
from tests.support.accounts import create_premium_account
from tests.support.community import CRISIS_TEXT, create_post, list_feed_ids, send_post
from tests.support.concurrency import run_concurrently


@pytest.fixture
def author(app):
    return create_premium_account()


def test_free_user_cannot_post(account):
    assert send_post(account).status_code == 402


def test_length_limit_counts_code_points(author):
    assert send_post(author, "🌙" * 500).status_code == 201
    assert send_post(author, "🌙" * 501).json["code"] == "post_too_long"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        (" \u200b\n", "post_empty"),
        ("read example.org", "post_contains_link"),
        ("ring 07700 900789", "post_contains_phone_number"),
        ("write to user@example.org", "post_contains_email"),
        ("find @quiet_example", "post_contains_handle"),
    ],
)
def test_rejection_names_its_cause(author, text, expected_code):
    response = send_post(author, text)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_simultaneous_retries_publish_one_post(author):
    post_id = str(uuid4())

    statuses = run_concurrently(lambda _: send_post(author, post_id=post_id).status_code, range(5))

    assert (statuses, list_feed_ids(author)) == ([201] * 5, [post_id])


def test_simultaneous_posts_cannot_exceed_the_hourly_limit(author):
    statuses = run_concurrently(lambda _: send_post(author).status_code, range(MAX_POSTS_PER_HOUR + 2))

    assert sorted(statuses) == [201] * MAX_POSTS_PER_HOUR + [429] * 2


def test_retry_succeeds_at_the_hourly_limit(author):
    post_ids = [create_post(author) for _ in range(MAX_POSTS_PER_HOUR)]

    assert send_post(author, post_id=post_ids[-1]).status_code == 201


def test_id_of_another_users_post_is_refused(author):
    assert send_post(create_premium_account(), post_id=create_post(author)).status_code == 409


def test_only_the_author_can_delete_a_post(author, account):
    assert account.client.delete(f"/posts/{create_post(author)}").status_code == 404


def test_deletion_erases_the_text(author):
    post_id = create_post(author)

    author.client.delete(f"/posts/{post_id}")

    assert db.session.get(Post, UUID(post_id)).text == ""


def test_retry_does_not_restore_a_deleted_post(author):
    post_id = create_post(author)
    author.client.delete(f"/posts/{post_id}")

    send_post(author, post_id=post_id)

    assert list_feed_ids(author) == []


@pytest.mark.parametrize(("text", "expected"), [(CRISIS_TEXT, True), ("A calm evening.", False)])
def test_published_post_reports_self_harm_risk(author, text, expected):
    assert send_post(author, text).json["isCrisis"] is expected


@pytest.mark.parametrize("suffix", [", call me on 07700 900789", ". So tired." * 50])
def test_invalid_post_still_reports_self_harm_risk(author, suffix):
    response = send_post(author, CRISIS_TEXT + suffix)

    assert (response.status_code, "crisis" in response.json["fields"]) == (422, True)


@pytest.mark.parametrize(("is_banned", "expected_status"), [(False, 402), (True, 403)])
def test_user_who_cannot_post_is_still_told_of_self_harm_risk(create_account, is_banned, expected_status):
    response = send_post(create_account(banned_at=get_current_time() if is_banned else None), CRISIS_TEXT)

    assert (response.status_code, "crisis" in response.json["fields"]) == (expected_status, True)
