import re
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.accounts import EMAIL

WRONG_CODE = "0000000"


def attach_email(account, code):
    return account.client.put("/me/email", json={"email": EMAIL, "code": code})


def test_same_address_signs_in_to_the_same_account(request_code, submit_code):
    first_user_id = submit_code(request_code()).json["userId"]

    assert submit_code(request_code(), birthYear=None).json["userId"] == first_user_id


@pytest.mark.parametrize("typed_email", [f" {EMAIL.upper()}\n", f"\u200f{EMAIL}", f"\ufeff{EMAIL}\u00a0"])
def test_address_is_normalized(request_code, submit_code, typed_email):
    assert submit_code(request_code(typed_email)).status_code == 200


def test_code_can_be_typed_in_arabic_digits_with_spaces(request_code, submit_code):
    typed_code = " ".join(request_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")))

    assert submit_code(typed_code).status_code == 200


@pytest.mark.parametrize("email", ["", "amina", "a@b@example.com", f"{EMAIL}\r\nBcc: b@example.com"])
def test_invalid_address_is_rejected(client, email):
    assert list(client.post("/auth/email-codes", json={"email": email}).json["fields"]) == ["email"]


def test_code_works_once(request_code, submit_code):
    code = request_code()
    submit_code(code)

    assert submit_code(code).json["code"] == "invalid_code"


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 422)])
def test_code_is_valid_for_15_minutes(request_code, submit_code, minutes, expected_status):
    code = request_code()

    with time_machine.travel(timedelta(minutes=minutes)):
        assert submit_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(request_code, submit_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        submit_code(WRONG_CODE)

    assert submit_code(code).status_code == expected_status


def test_code_is_bound_to_its_address(request_code, submit_code):
    assert submit_code(request_code("other@example.com")).status_code == 422


def test_email_sign_up_under_18_is_blocked(request_code, submit_code):
    assert submit_code(request_code(), birthYear=datetime.now(UTC).year - 16).json["code"] == "under_age"


def test_missing_birth_year_does_not_consume_the_code(request_code, submit_code):
    code = request_code()

    assert submit_code(code, birthYear=None).json["code"] == "birth_year_required"
    assert submit_code(code).status_code == 200


def test_opening_the_link_does_not_consume_the_code(client, mail_sender, request_code, submit_code):
    code = request_code()

    page = client.get(re.search(r"http\S+", mail_sender.messages[-1].body)[0])

    assert (page.status_code, page.mimetype) == (200, "text/html")
    assert submit_code(code).status_code == 200


def test_known_and_unknown_addresses_get_the_same_response(client, request_code, submit_code):
    submit_code(request_code())

    known, unknown = (
        client.post("/auth/email-codes", json={"email": email}) for email in (EMAIL, "new@example.com")
    )

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_sixth_code_for_one_address_in_an_hour_is_refused(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/email-codes", json={"email": EMAIL.upper()})

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_attached_email_signs_in_to_the_anonymous_account(account, request_code, submit_code):
    assert attach_email(account, request_code()).json["hasEmail"] is True
    assert submit_code(request_code()).json["userId"] == str(account.id)


def test_conflict_is_not_revealed_without_the_code(account, request_code, submit_code):
    submit_code(request_code())
    request_code()

    assert attach_email(account, WRONG_CODE).json["code"] == "invalid_code"


def test_conflict_leaves_the_code_valid_for_the_other_account(account, request_code, submit_code):
    other_user_id = submit_code(request_code()).json["userId"]
    code = request_code()

    response = attach_email(account, code)

    assert (response.status_code, response.json["code"]) == (409, "email_in_use")
    assert submit_code(code).json["userId"] == other_user_id
