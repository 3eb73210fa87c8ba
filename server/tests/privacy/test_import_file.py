import json

import pytest

from awwab.core.request_bodies import MAX_REQUEST_BYTES
from awwab.privacy.import_file import MAX_IMPORT_BYTES
from tests.privacy.journeys import VERSION_1_PATH, export_account, import_export, select_journey, upload_file

EXPORT = json.loads(VERSION_1_PATH.read_bytes())
INDENTED_TEXT = json.dumps(EXPORT, ensure_ascii=False, indent=2)

RESAVED_FILES = {
    "byte order mark": INDENTED_TEXT.encode("utf-8-sig"),
    "UTF-16": INDENTED_TEXT.encode("utf-16"),
    "CRLF": INDENTED_TEXT.replace("\n", "\r\n").encode(),
    "sorted keys and escapes": json.dumps(EXPORT, sort_keys=True).encode(),
    "integers as decimals": json.dumps(json.loads(INDENTED_TEXT, parse_int=float)).encode(),
    "reversed streaks": json.dumps(EXPORT | {"streaks": EXPORT["streaks"][::-1]}).encode(),
    "above the limit of other routes": (INDENTED_TEXT + " " * MAX_REQUEST_BYTES).encode(),
}
MALFORMED_FILES = {
    "empty": (b"", "import_empty"),
    "truncated": (INDENTED_TEXT[:-100].encode(), "import_not_json"),
    "binary": (b"\x89PNG\r\n\x1a\n\xff", "import_not_json"),
    "deeply nested": (b"[" * 100_000, "import_not_json"),
    "array": (b"[]", "import_not_export"),
    "other JSON": (b'{"name": "awwab"}', "import_not_export"),
    "newer version": (b'{"formatVersion": 2}', "import_newer_version"),
}


def change_first_record(collection, **fields):
    return {collection: [EXPORT[collection][0] | fields, *EXPORT[collection][1:]]}


@pytest.mark.parametrize("variant", RESAVED_FILES)
def test_resaved_file_imports_the_same(create_account, time_machine, variant):
    time_machine.move_to(EXPORT["exportedAt"])
    account = create_account()

    upload_file(account, RESAVED_FILES[variant])

    assert select_journey(export_account(account)) == select_journey(EXPORT)


@pytest.mark.parametrize("variant", MALFORMED_FILES)
def test_malformed_file_gets_the_code_of_its_cause(account, variant):
    content, expected_code = MALFORMED_FILES[variant]

    response = upload_file(account, content)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    ("changes", "expected_path"),
    [
        (change_first_record("checkIns", mood=6), "checkIns.0.mood"),
        (change_first_record("checkIns", journal="\x00"), "checkIns.0.journal"),
        (change_first_record("checkIns", localDate="9999-12-31"), "checkIns.0.localDate"),
        (change_first_record("chatMessages", text="\ud800"), "chatMessages.0.text"),
        (change_first_record("streaks", endAt=None), "streaks"),
        (change_first_record("awards", days=2), "awards.0.days"),
        (change_first_record("awards", streakId=EXPORT["profile"]["id"]), "awards"),
        ({"plans": EXPORT["plans"] * 2}, "plans"),
        ({"streaks": []}, "streaks"),
        ({"profile": None}, "profile"),
    ],
)
def test_invalid_value_is_located_and_changes_nothing(account, changes, expected_path):
    expected = select_journey(export_account(account))

    response = upload_file(account, json.dumps(EXPORT | changes).encode())

    assert list(response.json["fields"]) == [expected_path]
    assert select_journey(export_account(account)) == expected


def test_award_that_is_not_yet_due_is_dropped(account):
    export = export_account(account)
    award = EXPORT["awards"][0] | {"streakId": export["streaks"][0]["id"], "days": 365}

    import_export(account, export | {"awards": [award]})

    assert export_account(account)["awards"] == []


def test_error_message_has_the_sanitised_file_name(account):
    assert upload_file(account, b"", "../my <b>file.json").json["message"] == "my_bfile.json is empty"


def test_request_without_a_file_names_the_field(account):
    assert list(account.client.post("/me/import").json["fields"]) == ["file"]


def test_oversized_file_is_refused_before_it_is_read(account):
    response = account.client.post(
        "/me/import",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(MAX_IMPORT_BYTES + 1)},
    )

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_size_limit_exceeds_ten_years_of_heavy_use():
    message, reply = EXPORT["chatMessages"]
    heavy_day = {
        "checkIns": [EXPORT["checkIns"][0] | {"journal": "ص" * 2000}],
        "chatMessages": [message | {"text": "a" * 300}, reply | {"text": "a" * 800}] * 15,
        "sosSessions": EXPORT["sosSessions"] * 3,
        "toolSessions": EXPORT["toolSessions"] * 3,
        "streaks": EXPORT["streaks"][:1],
    }

    assert len(json.dumps(heavy_day, ensure_ascii=False, indent=2).encode()) * 3653 < MAX_IMPORT_BYTES
