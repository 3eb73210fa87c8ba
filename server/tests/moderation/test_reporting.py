from awwab.moderation.reporting import MAX_POST_REPORTS_PER_HOUR
from tests.support.accounts import create_premium_account
from tests.support.community import (
    CRISIS_TEXT,
    create_partners,
    create_post,
    get_partnership,
    list_cases,
    list_feed_ids,
    report_from_new_accounts,
    report_partner,
    report_post,
    request_partnership,
)
from tests.support.concurrency import run_concurrently


def test_third_reporter_hides_the_post_from_everyone(account, author, moderator, post_id):
    report_from_new_accounts(post_id, 2)
    assert list_feed_ids(account) == [post_id]

    report_from_new_accounts(post_id, 1)

    assert list_feed_ids(account) == list_feed_ids(author) == []
    assert [case["post"]["id"] for case in list_cases(moderator)] == [post_id]


def test_three_reports_from_one_user_count_once(account, moderator, post_id):
    run_concurrently(lambda reason: report_post(account, post_id, reason), ["spam", "explicit", "other"])

    assert list_feed_ids(account) == [post_id]
    assert len(list_cases(moderator)[0]["reports"]) == 1


def test_three_simultaneous_reports_hide_the_post(account, create_account, post_id):
    run_concurrently(lambda reporter: report_post(reporter, post_id), [create_account() for _ in range(3)])

    assert list_feed_ids(account) == []


def test_automatic_report_does_not_count_towards_hiding(account, author):
    post_id = create_post(author, CRISIS_TEXT)

    report_from_new_accounts(post_id, 2)

    assert list_feed_ids(account) == [post_id]


def test_author_cannot_report_their_own_post(author, post_id):
    assert report_post(author, post_id).status_code == 422


def test_reports_are_rate_limited(account, post_id):
    for _ in range(MAX_POST_REPORTS_PER_HOUR):
        report_post(account, create_post(create_premium_account()))

    assert report_post(account, post_id).status_code == 429


def test_reporting_a_partner_ends_the_partnership(moderator):
    reporter, reported = create_partners()

    report_partner(reporter)

    assert get_partnership(reported)["partner"] is None
    assert [case["targetType"] for case in list_cases(moderator)] == ["user"]


def test_former_partner_can_be_reported_without_ending_the_current_partnership(app):
    reporter, former_partner = create_partners()
    [former] = former_partner.client.delete("/partnership").json["formerPartnerships"]
    request_partnership(reporter)
    request_partnership(create_premium_account())

    report_partner(reporter, partnershipId=former["id"])

    overview = get_partnership(reporter)
    assert (overview["status"], overview["formerPartnerships"][0]["isReported"]) == ("active", True)


def test_user_cannot_report_another_users_partnership(account):
    partnership_id = get_partnership(create_partners()[0])["id"]

    response = report_partner(account, partnershipId=partnership_id)

    assert response.status_code == 404
