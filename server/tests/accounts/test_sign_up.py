from datetime import UTC, datetime

import pytest

from tests.support.accounts import build_headers


def sign_up(client, age):
    return client.post("/auth/anonymous", json={"birthYear": datetime.now(UTC).year - age})


@pytest.mark.parametrize("age", [-1, 16, 17])
def test_sign_up_under_18_is_blocked(client, age):
    response = sign_up(client, age)

    assert (response.status_code, response.json["code"]) == (422, "under_age")


def test_birth_year_exactly_18_years_back_is_accepted(client):
    assert sign_up(client, 18).status_code == 201


def test_new_account_needs_onboarding(client):
    token = sign_up(client, 30).json["sessionToken"]

    assert client.get("/me", headers=build_headers(token)).json["isOnboarded"] is False


def test_sign_ups_from_one_address_are_rate_limited(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "LIMITS_BY_ADDRESS", True)

    status_codes = [sign_up(client, 30).status_code for _ in range(21)]

    assert status_codes == [201] * 20 + [429]
