from datetime import timedelta

import jwt
import pytest
import time_machine
from flask_jwt_extended import create_refresh_token, decode_token

from awwab.core.database import db
from tests.support.accounts import build_headers, sign_in


def get_profile(client, token):
    return client.get("/me", headers=build_headers(token))


def resume_session(client, account):
    return client.post("/auth/device", json={"deviceToken": account.device_token})


@pytest.mark.parametrize("header", ["Bearer", "Bearer abc", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_gets_401(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "invalid_session")


def test_token_signed_with_another_key_gets_401(client, account):
    token = jwt.encode(decode_token(account.token), jwt.Key.from_secret("k" * 32, "HS256"), "HS256")

    assert get_profile(client, token).status_code == 401


def test_refresh_token_is_not_a_session_token(client, account):
    token = create_refresh_token(
        str(account.id), additional_claims={"sid": decode_token(account.token)["sid"]}
    )

    assert get_profile(client, token).status_code == 401


def test_token_expires_after_30_days(client, account):
    with time_machine.travel(timedelta(days=31)):
        assert get_profile(client, account.token).status_code == 401


def test_refreshed_token_outlives_the_original(client, account):
    with time_machine.travel(timedelta(days=20)) as clock:
        token = account.client.post("/auth/refresh").json["sessionToken"]
        clock.shift(timedelta(days=20))

        assert get_profile(client, token).status_code == 200


def test_device_token_restores_the_account_after_expiry(client, account):
    with time_machine.travel(timedelta(days=400)):
        token = resume_session(client, account).json["sessionToken"]

        assert get_profile(client, token).json["id"] == str(account.id)


def test_sign_out_revokes_both_tokens(client, account):
    account.client.delete("/auth/session")

    assert get_profile(client, account.token).status_code == 401
    assert resume_session(client, account).json["code"] == "invalid_device_token"


def test_sign_out_leaves_other_devices_signed_in(app, client, account):
    tablet = sign_in(app, account.user)

    account.client.delete("/auth/session")

    assert get_profile(client, tablet.token).status_code == 200


def test_device_list_starts_with_the_current_device(app, account):
    tablet = sign_in(app, account.user, "Tablet")
    sign_in(app, account.user, "Old phone").client.delete("/auth/session")

    devices = tablet.client.get("/me/devices").json["items"]

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [
        ("Tablet", True),
        (None, False),
    ]


def test_signing_out_other_devices_revokes_both_of_their_tokens(app, client, account):
    tablet = sign_in(app, account.user)

    account.client.delete("/me/devices")

    assert get_profile(client, tablet.token).status_code == 401
    assert resume_session(client, tablet).status_code == 401


def test_signing_out_other_devices_keeps_this_device_and_other_users(client, account, create_account):
    other = create_account()

    account.client.delete("/me/devices")

    assert [get_profile(client, token).status_code for token in (account.token, other.token)] == [200, 200]


def test_user_missing_from_a_restored_backup_is_not_reported_as_deleted(client, account):
    db.session.delete(account.user)
    db.session.commit()

    assert get_profile(client, account.token).json["code"] == "invalid_session"
