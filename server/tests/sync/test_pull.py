from datetime import date, timedelta
from uuid import uuid4

import pytest

from awwab.sync import changes as changes_module
from dev.factories import create_check_in
from tests.support.sync import (
    CHECK_IN_PATH,
    build_check_in,
    format_time_ago,
    pull_changes,
    put_check_in,
    put_relapse,
)


def create_history(account, day_count):
    for index in range(day_count):
        create_check_in(account.user, date(2025, 1, 1) + timedelta(days=index))
        put_relapse(account, uuid4(), format_time_ago(minutes=index + 1))


def test_pull_omits_what_the_device_already_has(account):
    put_check_in(account)
    first_pull = pull_changes(account)

    second_pull = pull_changes(account, first_pull["revision"])

    assert {name for name, value in second_pull.items() if value} == {"revision", "syncEpoch"}


def test_pages_deliver_each_record_once(account, monkeypatch):
    monkeypatch.setattr(changes_module, "REVISIONS_PER_PAGE", 4)
    expected_ids = [str(create_check_in(account.user, date(2025, 1, day)).id) for day in range(1, 11)]

    pages = [pull_changes(account)]
    while pages[-1]["hasMore"]:
        pages.append(pull_changes(account, pages[-1]["revision"]))

    assert len(pages) == 3
    assert [check_in["id"] for page in pages for check_in in page["checkIns"]] == expected_ids


def test_device_ahead_of_a_restored_backup_receives_the_new_epoch(app, account):
    original = pull_changes(account)

    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])

    assert pull_changes(account, original["revision"] + 10**30)["syncEpoch"] != original["syncEpoch"]


def test_pull_without_changes_runs_one_query(account, record_queries):
    revision = pull_changes(account)["revision"]

    with record_queries() as statements:
        pull_changes(account, revision)

    assert len(statements) == 1


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/sync/changes", None),
        ("GET", "/me", None),
        ("PATCH", "/me", {"whyText": "For my family"}),
        ("PUT", CHECK_IN_PATH, build_check_in()),
        ("DELETE", "/check-ins/2025-01-01", None),
        ("PUT", "/relapses/00000000-0000-4000-8000-000000000001", {"occurredAt": "9999-01-01T00:00:00Z"}),
    ],
)
def test_query_count_does_not_grow_with_history(create_account, record_queries, method, path, body):
    query_counts = []
    for day_count in (1, 10):
        account = create_account(streak_days=0.5)
        create_history(account, day_count)
        with record_queries() as statements:
            assert account.client.open(path, method=method, json=body).status_code == 200
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
