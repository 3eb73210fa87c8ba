import pytest
from sqlalchemy.exc import OperationalError

from awwab.check_ins import routes as check_in_routes
from tests.support.sync import CHECK_IN_PATH, build_check_in, put_check_in

SENTINEL = "private-sentinel"


@pytest.fixture
def fail_check_ins(monkeypatch):
    def fail(error):
        def raise_error(*_arguments):
            raise error

        monkeypatch.setattr(check_in_routes, "save_check_in", raise_error)

    return fail


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("journal", "a\x00b"),
        ("journal", "\ud800"),
        ("mood", 10**30),
        ("mood", True),
        ("urge", float("nan")),
        ("tz", "Mars/Olympus"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
        ("updatedAt", "2026-03-10T12:00:00"),
    ],
)
def test_invalid_field_is_named_in_a_422(account, field, value):
    response = put_check_in(account, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize("local_date", ["2026-02-30", "today", "0001-01-01"])
def test_invalid_path_parameter_gets_422(account, local_date):
    assert account.client.put(f"/check-ins/{local_date}", json=build_check_in()).status_code == 422


@pytest.mark.parametrize(
    "body", [b"{", b"\xff", b"[" * 100_000, b"9" * 5000], ids=lambda body: repr(body[:3])
)
def test_malformed_json_gets_422(account, body):
    response = account.client.put(CHECK_IN_PATH, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_json")


def test_oversized_body_gets_413(account):
    response = put_check_in(account, journal="a" * 600_000)

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_unknown_route_gets_the_standard_error_body(client):
    assert client.get("/missing").json == {"code": "not_found", "message": "Not Found"}


def test_validation_error_does_not_quote_the_input(account):
    assert SENTINEL not in put_check_in(account, mood=SENTINEL, journal=f"{SENTINEL}\x00").text


def test_unhandled_error_is_logged_without_its_message(account, fail_check_ins, caplog):
    fail_check_ins(RuntimeError(SENTINEL))

    response = put_check_in(account)

    assert "RuntimeError" in caplog.text
    assert SENTINEL not in caplog.text + response.text


def test_database_outage_gets_503(account, fail_check_ins):
    fail_check_ins(OperationalError(None, None, ConnectionError()))

    assert put_check_in(account).status_code == 503


def test_responses_forbid_caching(account):
    assert account.client.get("/me").headers["Cache-Control"] == "no-store"
