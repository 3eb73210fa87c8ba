from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.support.sync import CHECK_IN_DATE, CHECK_IN_PATH, build_check_in, pull_changes, put_check_in

MORNING = f"{CHECK_IN_DATE}T08:00:00Z"
EVENING = f"{CHECK_IN_DATE}T20:00:00Z"


def get_check_in(account):
    (check_in,) = pull_changes(account)["checkIns"]
    return check_in


def test_edit_made_before_midnight_is_accepted_whenever_it_arrives(account):
    response = put_check_in(account, tz="America/Detroit", updatedAt=f"{CHECK_IN_DATE}T23:50:00-04:00")

    assert response.status_code == 200


def test_edit_made_after_local_midnight_is_rejected(account):
    assert put_check_in(account, tz="Asia/Karachi", updatedAt=EVENING).json["code"] == "check_in_closed"


@pytest.mark.parametrize("local_date", ["2026-03-11", "9999-12-31"])
def test_check_in_for_a_future_date_is_rejected(account, local_date):
    response = account.client.put(f"/check-ins/{local_date}", json=build_check_in())

    assert response.json["code"] == "check_in_in_future"


def test_flying_west_reopens_the_date_without_a_duplicate(account):
    put_check_in(account, tz="Asia/Tokyo", mood=1, updatedAt=MORNING)

    put_check_in(account, tz="America/Los_Angeles", mood=5, updatedAt="2026-03-11T02:00:00Z")

    assert get_check_in(account)["mood"] == 5


@pytest.mark.parametrize("arrival_order", [list, reversed])
def test_later_edit_wins_and_both_journals_are_kept(account, arrival_order):
    edits = [
        {"mood": 1, "journal": "Phone", "updatedAt": MORNING},
        {"mood": 5, "journal": "Tablet", "updatedAt": EVENING},
    ]

    for edit in arrival_order(edits):
        put_check_in(account, **edit)

    assert get_check_in(account).items() >= {"mood": 5, "journal": "Phone\n\nTablet"}.items()


@pytest.mark.parametrize("journal", ["Rewritten", None])
def test_edit_of_the_stored_journal_replaces_it(account, journal):
    put_check_in(account, journal="Draft")

    put_check_in(account, journal=journal, previousJournal="Draft")

    assert get_check_in(account)["journal"] == journal


def test_edit_that_never_saw_the_journal_does_not_erase_it(account):
    put_check_in(account, journal="Phone", updatedAt=MORNING)

    put_check_in(account, updatedAt=EVENING)

    assert get_check_in(account)["journal"] == "Phone"


def test_uploading_a_merged_text_again_does_not_duplicate_it(account):
    for journal in ("Phone", "Tablet", "Phone", "Tablet"):
        put_check_in(account, journal=journal)

    assert get_check_in(account)["journal"] == "Phone\n\nTablet"


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 200), (2001, 422)])
def test_journal_limit_counts_code_points(account, length, expected_status):
    assert put_check_in(account, journal="🌙" * length).status_code == expected_status


def test_merged_journal_over_the_limit_can_be_edited(account):
    put_check_in(account, journal="a" * 2000)
    put_check_in(account, journal="b" * 2000)
    merged = get_check_in(account)["journal"]

    put_check_in(account, journal=f"{merged}!", previousJournal=merged)

    assert get_check_in(account)["journal"] == f"{merged}!"


def test_id_of_another_dates_check_in_is_rejected(account):
    check_in_id = str(uuid4())
    put_check_in(account, id=check_in_id)

    response = account.client.put(
        "/check-ins/2026-03-11", json=build_check_in(id=check_in_id, updatedAt="2026-03-11T12:00:00Z")
    )

    assert response.json["code"] == "check_in_id_in_use"


def test_no_devices_replay_restores_a_deleted_check_in(account):
    edits = [build_check_in(journal="Phone"), build_check_in(journal="Tablet")]
    for edit in edits:
        put_check_in(account, **edit)
    account.client.delete(CHECK_IN_PATH)

    status_codes = [put_check_in(account, **edit).status_code for edit in edits]

    assert (status_codes, pull_changes(account)["checkIns"]) == ([200, 200], [])


def test_text_written_after_a_deletion_elsewhere_is_refused_not_dropped(create_account):
    with time_machine.travel(MORNING) as clock:
        account = create_account()
        check_in_id = str(uuid4())
        put_check_in(account, id=check_in_id, updatedAt=MORNING)
        account.client.delete(CHECK_IN_PATH)
        clock.shift(timedelta(hours=13))

        response = put_check_in(account, id=check_in_id, journal="Written offline", updatedAt=EVENING)

    assert (response.status_code, response.json["code"]) == (409, "check_in_deleted")


def test_stale_deletion_keeps_a_check_in_created_again(account):
    deleted_id = str(uuid4())
    put_check_in(account, id=deleted_id)
    account.client.delete(CHECK_IN_PATH)
    put_check_in(account, journal="Second")

    account.client.delete(CHECK_IN_PATH, query_string={"id": deleted_id})

    assert get_check_in(account)["journal"] == "Second"
