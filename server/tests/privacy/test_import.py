import json
from datetime import date, timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from awwab.accounts.sign_up import create_user
from awwab.sync.changes import REVISIONS_PER_PAGE
from tests.privacy.journeys import (
    SENTINELS,
    VERSION_1_PATH,
    export_account,
    import_export,
    select_journey,
    upload_file,
)
from tests.support.accounts import sign_in
from tests.support.sync import CHECK_IN_PATH, format_time_ago, pull_changes, put_check_in


@pytest.fixture
def export(owner):
    return export_account(owner)


def repeat_check_in(export, day_count):
    dates = (date(2020, 1, 1) + timedelta(days=index) for index in range(day_count))
    check_ins = [export["checkIns"][0] | {"id": str(uuid4()), "localDate": str(day)} for day in dates]
    return export | {"checkIns": check_ins}


def test_file_of_format_version_1_imports_whole(create_account, time_machine):
    expected = json.loads(VERSION_1_PATH.read_bytes())
    time_machine.move_to(expected["exportedAt"])
    account = create_account()

    assert upload_file(account, VERSION_1_PATH.read_bytes()).status_code == 200

    assert select_journey(export_account(account)) == select_journey(expected)


def test_new_account_gets_the_whole_journey(export, account):
    import_export(account, export)

    assert select_journey(export_account(account)) == select_journey(export)


def test_same_account_is_unchanged(export, owner):
    summary = import_export(owner, export)

    assert set(summary.values()) == {0}
    assert select_journey(export_account(owner)) == select_journey(export)


@pytest.mark.parametrize("streak_days", [10, 100])
def test_second_import_into_a_used_account_changes_nothing(export, create_account, streak_days):
    account = create_account(streak_days=streak_days)
    put_check_in(account, journal="Written in the new account")
    pull_changes(account)
    import_export(account, export)
    expected = select_journey(export_account(account))

    summary = import_export(account, export)

    assert set(summary.values()) == {0}
    assert select_journey(export_account(account)) == expected


def test_relapses_of_both_accounts_are_kept(export, create_account):
    account = create_account(streak_days=10)
    account.client.put(f"/relapses/{uuid4()}", json={"occurredAt": format_time_ago(days=5), "note": "Own"})

    import_export(account, export)

    streaks = export_account(account)["streaks"]
    assert [streak["endNote"] for streak in streaks] == ["Own", SENTINELS["note"], None]


def test_device_learns_that_its_first_streak_was_replaced(export, account):
    before = pull_changes(account)

    import_export(account, export)

    assert pull_changes(account, before["revision"])["deletedIds"] == [before["streaks"][0]["id"]]


def test_both_journals_of_one_date_are_kept(export, account):
    put_check_in(account, journal="Own text")

    import_export(account, export)

    assert export_account(account)["checkIns"][0]["journal"] == f"Own text\n\n{SENTINELS['journal']}"


def test_deleted_check_in_returns_to_every_device(export, owner):
    revision = pull_changes(owner)["revision"]
    owner.client.delete(CHECK_IN_PATH)

    import_export(owner, export)

    changes = pull_changes(owner, revision)
    assert (changes["checkIns"], changes["deletedIds"]) == (export["checkIns"], [])


def test_onboarded_user_keeps_their_answers_and_gains_the_missing_ones(export, create_account):
    account = create_account(alias="New Alias", sex="woman")

    import_export(account, export)

    profile = account.client.get("/me").json
    assert (profile["alias"], profile["sex"], profile["whyText"]) == ("New Alias", "woman", SENTINELS["why"])


@pytest.mark.parametrize("is_file_restrictive", [True, False])
def test_more_private_community_settings_win(export, account, is_file_restrictive):
    restrictive_settings = {"isFeedSameSex": True, "sharesPrayerCounts": False}
    if is_file_restrictive:
        export["communitySettings"] = restrictive_settings
    else:
        account.client.patch("/community/settings", json=restrictive_settings)

    import_export(account, export)

    assert account.client.get("/community/settings").json == restrictive_settings


def test_import_completes_a_missing_onboarding(app, export):
    account = sign_in(app, create_user(1995))

    import_export(account, export)

    assert account.client.get("/me").json["city"] == SENTINELS["city"]


def test_file_cannot_set_a_role_an_entitlement_or_a_shared_record(export, account):
    export["profile"]["role"] = "moderator"

    import_export(account, export)

    result = export_account(account)
    assert (result["profile"]["role"], result["entitlement"]["status"]) == ("member", "free")
    assert result["posts"] == result["partnerships"] == result["reports"] == []


def test_file_cannot_change_another_users_record(export, owner, account):
    forged_check_in = export["checkIns"][0] | {"userId": str(owner.id), "journal": "Forged"}

    import_export(account, export | {"checkIns": [forged_check_in]})

    assert export_account(owner)["checkIns"] == export["checkIns"]


def test_file_cannot_invent_a_citation(export, account):
    export["chatMessages"][-1]["citations"] = [
        {"sourceId": "invented-1", "kind": "hadith", "ref": "Invented"}
    ]

    import_export(account, export)

    assert export_account(account)["chatMessages"][-1]["citations"] == []


def test_failure_in_the_last_step_changes_nothing(export, account):
    expected = select_journey(export_account(account))

    with patch("awwab.privacy.import_journey.read_catalogue", side_effect=RuntimeError):
        assert upload_file(account, json.dumps(export).encode()).status_code == 500

    assert select_journey(export_account(account)) == expected


def test_long_history_is_pulled_in_pages(export, account):
    import_export(account, repeat_check_in(export, 2 * REVISIONS_PER_PAGE))

    assert len(pull_changes(account)["checkIns"]) <= REVISIONS_PER_PAGE


def test_query_count_does_not_depend_on_the_record_count(export, create_account, record_queries):
    query_counts = set()
    for day_count in (2, 200):
        account = create_account()
        with record_queries() as statements:
            import_export(account, repeat_check_in(export, day_count))
            export_account(account)
        query_counts.add(len(statements))

    assert len(query_counts) == 1
