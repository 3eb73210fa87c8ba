from uuid import uuid4

import pytest

from awwab.core.sockets import socketio
from tests.support.concurrency import run_concurrently
from tests.support.sync import CHECK_IN_PATH, build_check_in, pull_changes, put_check_in

RECORD_ID = "00000000-0000-4000-8000-000000000001"
TIME = "2026-03-10T12:00:00Z"
KEY_HEADER = {"Idempotency-Key": "operation-1"}
PLAN = {"trigger": "Alone at night", "action": "Make wudu", "createdAt": TIME}
SOS_SESSION = {"startedAt": TIME, "stepsCompleted": 5, "outcome": "completed", "tz": "UTC", "urgeEased": True}
DELETABLE_RECORDS = [
    pytest.param(
        "checkIns",
        CHECK_IN_PATH,
        build_check_in(id=RECORD_ID, triggers=["tired", "وحدة"], prayersExcused=True),
        id="check-in",
    ),
    pytest.param("bookmarks", "/bookmarks/quran-39-53", {"sourceId": "quran-39-53"}, id="bookmark"),
    pytest.param("plans", f"/plans/{RECORD_ID}", PLAN, id="plan"),
]
RECORDS = [
    *DELETABLE_RECORDS,
    pytest.param("sosSessions", f"/sos-sessions/{RECORD_ID}", SOS_SESSION, id="sos"),
    pytest.param(
        "toolSessions",
        f"/tool-sessions/{RECORD_ID}",
        {"tool": "surf", "durationSec": 90, "at": TIME, "intensityBefore": 8},
        id="tool",
    ),
    pytest.param(
        "reminderSettings",
        "/reminder-settings/fajr",
        {"prayer": "fajr", "enabled": False, "offsetMin": -30},
        id="reminder",
    ),
    pytest.param(
        "lessonCompletions",
        "/lesson-completions/urges",
        {"lessonId": "urges", "completedAt": TIME},
        id="lesson",
    ),
]


@pytest.mark.parametrize(("collection", "path", "body"), RECORDS)
def test_record_written_twice_is_pulled_once(account, collection, path, body):
    for _ in range(2):
        account.client.put(path, json=body)

    (record,) = pull_changes(account)[collection]
    assert record.items() >= body.items()


@pytest.mark.parametrize(("collection", "path", "body"), RECORDS)
def test_another_user_cannot_change_a_record(account, create_account, collection, path, body):
    account.client.put(path, json=body)
    changes = pull_changes(account)
    other = create_account()

    other.client.put(path, json=body)
    other.client.delete(path)

    assert pull_changes(account)[collection] == changes[collection]


@pytest.mark.parametrize(("collection", "path", "body"), DELETABLE_RECORDS)
def test_deletion_is_pulled_as_a_deleted_id(account, collection, path, body):
    account.client.put(path, json=body)
    changes = pull_changes(account)

    account.client.delete(path)

    assert pull_changes(account, changes["revision"])["deletedIds"] == [changes[collection][0]["id"]]


@pytest.mark.parametrize(("collection", "path", "body"), DELETABLE_RECORDS)
def test_second_deletion_succeeds(account, collection, path, body):
    account.client.put(path, json=body)
    account.client.delete(path)

    assert account.client.delete(path).status_code == 200
    assert pull_changes(account)[collection] == []


def test_replayed_plan_does_not_return_after_deletion(account):
    for method in ("PUT", "DELETE", "PUT"):
        account.client.open(f"/plans/{RECORD_ID}", method=method, json=PLAN)

    assert pull_changes(account)["plans"] == []


def test_source_can_be_bookmarked_again(account):
    for method in ("PUT", "DELETE", "PUT"):
        account.client.open("/bookmarks/quran-39-53", method=method)

    changes = pull_changes(account)
    assert (len(changes["bookmarks"]), changes["deletedIds"]) == (1, [])


def test_replay_with_the_same_idempotency_key_changes_nothing(account):
    account.client.patch("/me", json={"whyText": "First"}, headers=KEY_HEADER)
    account.client.patch("/me", json={"whyText": "Second"})
    changes = pull_changes(account)

    response = account.client.patch("/me", json={"whyText": "First"}, headers=KEY_HEADER)

    assert (response.status_code, pull_changes(account)) == (200, changes)


def test_rejected_write_does_not_store_its_idempotency_key(account):
    account.client.put(CHECK_IN_PATH, json=build_check_in(journal="a" * 2001), headers=KEY_HEADER)

    account.client.put(CHECK_IN_PATH, json=build_check_in(), headers=KEY_HEADER)

    assert len(pull_changes(account)["checkIns"]) == 1


def test_idempotency_keys_are_scoped_to_their_user(account, create_account):
    create_account().client.put(CHECK_IN_PATH, json=build_check_in(), headers=KEY_HEADER)

    account.client.put(CHECK_IN_PATH, json=build_check_in(), headers=KEY_HEADER)

    assert len(pull_changes(account)["checkIns"]) == 1


def test_concurrent_check_ins_lose_no_journal(account):
    journals = {str(uuid4()) for _ in range(8)}

    run_concurrently(lambda journal: put_check_in(account, journal=journal), journals)

    (check_in,) = pull_changes(account)["checkIns"]
    assert set(check_in["journal"].split("\n\n")) == journals


def test_write_notifies_only_the_users_own_sockets(account, create_account, connect_socket):
    own_socket, other_socket = connect_socket(account.token), connect_socket(create_account().token)

    response = put_check_in(account)

    assert own_socket.get_payloads("sync:update") == [response.json]
    assert other_socket.get_payloads("sync:update") == []


def test_write_succeeds_when_the_event_cannot_be_emitted(account, monkeypatch):
    def raise_connection_error(*_arguments, **_options):
        raise ConnectionError

    monkeypatch.setattr(socketio.server, "emit", raise_connection_error)

    assert put_check_in(account).status_code == 200
