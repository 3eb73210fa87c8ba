from datetime import timedelta
from uuid import UUID

from awwab.community.models import Post
from awwab.core.clock import get_current_time
from awwab.core.database import db
from tests.support.accounts import create_premium_account
from tests.support.community import (
    CRISIS_TEXT,
    create_partners,
    create_post,
    list_cases,
    list_feed_ids,
    report_from_new_accounts,
    report_partner,
    report_post,
    request_partnership,
    resolve_first_case,
    resolve_report,
    send_encouragement,
)
from tests.support.concurrency import run_concurrently
from tests.support.sync import put_check_in


def test_case_groups_reasons_and_account_ages_with_the_content(create_account, moderator, post_id):
    report_post(create_account(created_at=get_current_time() - timedelta(days=40)), post_id, "explicit")
    report_post(create_account(), post_id, "spam")

    [case] = list_cases(moderator)

    assert (case["alias"], case["post"]["text"]) == ("LoudCrow", "Reported text")
    assert [(report["reason"], report["reporterAccountAgeDays"]) for report in case["reports"]] == [
        ("explicit", 40),
        ("spam", 0),
    ]


def report_from_new_partner(account):
    reporter = create_premium_account()
    request_partnership(account)
    request_partnership(reporter)
    send_encouragement(account)
    report_partner(reporter)


def test_reports_from_two_partners_form_one_case(author, moderator):
    for _ in range(2):
        report_from_new_partner(author)

    [case] = list_cases(moderator)

    assert (len(case["reports"]), case["sentEncouragementCount"]) == (2, 2)


def test_partner_case_omits_the_journal_and_the_user_id(author, moderator):
    put_check_in(author, journal="sentinel journal")
    report_from_new_partner(author)

    [case] = list_cases(moderator)

    assert "sentinel" not in str(case)
    assert str(author.id) not in str(case)


def test_post_with_self_harm_risk_is_on_the_first_page(author, moderator, post_id):
    report_from_new_accounts(post_id, 3)
    crisis_post_id = create_post(author, CRISIS_TEXT)

    first_page = moderator.client.get("/moderation/reports?limit=1").json
    second_page = moderator.client.get(f"/moderation/reports?limit=1&cursor={first_page['nextCursor']}").json

    assert [page["items"][0]["post"]["id"] for page in (first_page, second_page)] == [crisis_post_id, post_id]


def test_dismissed_post_is_hidden_again_only_by_three_new_reporters(account, moderator, post_id):
    earlier_reporters = report_from_new_accounts(post_id, 3)
    resolve_first_case(moderator, "dismiss")

    for reporter in earlier_reporters:
        report_post(reporter, post_id)
    report_from_new_accounts(post_id, 2)
    assert list_feed_ids(account) == [post_id]

    report_from_new_accounts(post_id, 1)
    assert list_feed_ids(account) == []


def test_late_report_does_not_reopen_a_post_that_a_moderator_hid(account, moderator, post_id):
    report_from_new_accounts(post_id, 1)
    resolve_first_case(moderator, "hide")

    report_from_new_accounts(post_id, 1)

    assert list_feed_ids(account) == list_cases(moderator) == []


def test_only_one_of_two_simultaneous_resolutions_is_applied_and_recorded(moderator, post_id):
    report_from_new_accounts(post_id, 1)
    report_id = list_cases(moderator)[0]["id"]

    statuses = run_concurrently(
        lambda action: resolve_report(moderator, report_id, action).status_code, ["hide"] * 2
    )

    [action] = moderator.client.get("/moderation/actions").json["items"]
    assert sorted(statuses) == [204, 409]
    assert (action["action"], action["alias"], action["moderatorAlias"]) == ("hide", "LoudCrow", "Reviewer")


def test_partner_report_has_nothing_to_hide(moderator):
    report_partner(create_partners()[0])

    assert resolve_first_case(moderator, "hide").status_code == 422


def test_deleted_post_keeps_its_text_only_until_the_review(author, moderator, post_id):
    report_from_new_accounts(post_id, 1)
    author.client.delete(f"/posts/{post_id}")
    assert list_cases(moderator)[0]["post"]["text"] == "Reported text"

    resolve_first_case(moderator, "dismiss")

    assert (db.session.get(Post, UUID(post_id)).text, list_feed_ids(author)) == ("", [])


def test_moderator_cannot_review_a_report_about_themselves(moderator):
    reported_moderator = create_premium_account(role="moderator")
    report_from_new_accounts(create_post(reported_moderator), 1)

    assert list_cases(reported_moderator) == []
    assert resolve_report(reported_moderator, list_cases(moderator)[0]["id"], "dismiss").status_code == 404
