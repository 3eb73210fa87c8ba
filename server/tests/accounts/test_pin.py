import pytest

from awwab.accounts.email_codes import MAX_ATTEMPT_COUNT
from tests.privacy.journeys import dump_database
from tests.support.accounts import EMAIL, PIN, PIN_HASH

WRONG_PIN = "000000"


@pytest.fixture(autouse=True)
def lock_account(account, request_code):
    assert account.client.put("/me/email", json={"email": EMAIL, "code": request_code()}).status_code == 200
    assert account.client.put("/me/pin", json={"pinHash": PIN_HASH}).status_code == 200


@pytest.mark.parametrize(
    ("pin", "expected_code"),
    [(None, "pin_required"), (WRONG_PIN, "invalid_pin"), ("", "invalid_pin"), (PIN[:-1], "invalid_pin")],
)
def test_email_sign_in_is_refused_without_the_pin(request_code, submit_code, pin, expected_code):
    response = submit_code(request_code(), pin=pin)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


@pytest.mark.parametrize("typed_pin", [PIN, "٤٨١ ٥١٦"])
def test_code_that_lacked_the_pin_signs_in_with_it(account, request_code, submit_code, typed_pin):
    code = request_code()
    submit_code(code)

    assert submit_code(code, pin=typed_pin).json["userId"] == str(account.id)


def test_wrong_pins_use_up_the_code(request_code, submit_code):
    code = request_code()
    for _ in range(MAX_ATTEMPT_COUNT):
        submit_code(code, pin=WRONG_PIN)

    assert submit_code(code, pin=PIN).json["code"] == "invalid_code"


@pytest.mark.parametrize("pin", [None, PIN, WRONG_PIN])
def test_wrong_code_reveals_nothing_about_the_pin(request_code, submit_code, pin):
    request_code()

    assert submit_code("0000000", pin=pin).json["code"] == "invalid_code"


def test_recovery_code_signs_in_without_the_pin(account, client):
    credentials = account.client.post("/me/recovery-code").json

    assert client.post("/auth/recovery", json=credentials).status_code == 200


def test_email_alone_signs_in_after_the_pin_is_deleted(account, request_code, submit_code):
    account.client.delete("/me/pin")

    assert submit_code(request_code()).status_code == 200


def test_account_without_a_pin_accepts_no_pin(account, request_code, submit_code):
    account.client.delete("/me/pin")

    assert submit_code(request_code(), pin=PIN).json["code"] == "invalid_pin"


def test_other_devices_pull_the_deletion_of_the_pin(account):
    revision = account.client.get("/sync/changes?sinceRevision=0").json["revision"]

    account.client.delete("/me/pin")

    assert account.client.get(f"/sync/changes?sinceRevision={revision}").json["profile"]["hasPin"] is False


@pytest.mark.parametrize("pin_hash", ["", PIN, f"{PIN_HASH}:0", f"{PIN_HASH}\n", None])
def test_malformed_hash_is_rejected(account, pin_hash):
    assert list(account.client.put("/me/pin", json={"pinHash": pin_hash}).json["fields"]) == ["pinHash"]


@pytest.mark.parametrize("path", ["/me", "/me/export", "/sync/changes?sinceRevision=0"])
def test_response_omits_the_hash(account, path):
    assert PIN_HASH not in account.client.get(path).text


def test_database_dump_omits_the_hash():
    dump = dump_database()

    assert [form for form in (PIN_HASH, PIN_HASH.encode().hex()) if form in dump] == []
