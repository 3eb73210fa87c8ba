import logging
from unittest.mock import patch

import pytest
from sqlalchemy import event

from awwab.core.database import Base, db
from awwab.privacy.key_rotation import list_encrypted_column_names
from tests.privacy.journeys import (
    SENTINEL_EMAIL,
    SENTINELS,
    dump_database,
    export_account,
    import_export,
    list_journey_writes,
    upload_file,
)

SENTINEL_PREFIX = "sentinel-"


@pytest.fixture(autouse=True)
def capture_every_log_level(caplog):
    caplog.set_level(logging.DEBUG)


def read_logs(caplog):
    return "\n".join(map(caplog.handler.format, caplog.get_records("setup") + caplog.records))


def test_database_dump_has_no_private_value(owner, account):
    import_export(account, export_account(owner))

    dump = dump_database()

    assert "One day at a time." in dump
    assert SENTINEL_PREFIX not in dump


def test_coordinates_are_encrypted():
    assert {"lat", "lng"} <= set(list_encrypted_column_names(Base.metadata.tables["users"]))


def test_logs_of_an_accounts_lifetime_have_no_private_value(owner, caplog):
    import_export(owner, export_account(owner))
    owner.client.delete("/me")

    assert SENTINEL_PREFIX not in read_logs(caplog)


def test_forced_errors_reveal_no_private_value(create_account, caplog):
    account = create_account(streak_days=40)

    def raise_error(_session):
        raise RuntimeError(SENTINEL_EMAIL, *SENTINELS.values())

    writes = [*list_journey_writes(), ("POST", "/auth/email-codes", {"email": SENTINEL_EMAIL})]
    event.listen(db.session, "before_commit", raise_error)
    try:
        responses = [account.client.open(path, method=method, json=body) for method, path, body in writes]
    finally:
        event.remove(db.session, "before_commit", raise_error)

    assert {response.status_code for response in responses} == {500}
    assert "RuntimeError" in read_logs(caplog)
    assert SENTINEL_PREFIX not in read_logs(caplog) + "".join(response.text for response in responses)


def test_mail_failure_reveals_no_address(client, mail_sender, caplog):
    with patch.object(mail_sender, "send", side_effect=OSError(SENTINEL_EMAIL)):
        response = client.post("/auth/email-codes", json={"email": SENTINEL_EMAIL})

    assert SENTINEL_PREFIX not in read_logs(caplog) + response.text


def test_validation_errors_quote_no_private_value(account, caplog):
    responses = [
        account.client.open(path, method=method, json=dict.fromkeys(body, SENTINELS["journal"] * 2000))
        for method, path, body in list_journey_writes()
        if body
    ]
    responses.append(upload_file(account, f'{{"journal": "{SENTINELS["journal"]}'.encode()))

    assert {response.status_code for response in responses} == {422}
    assert SENTINEL_PREFIX not in read_logs(caplog) + "".join(response.text for response in responses)
