from unittest.mock import patch

import pytest
from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import update

from awwab.accounts.models import User
from awwab.core.database import db
from awwab.core.encryption import column_cipher
from awwab.privacy import key_rotation
from dev.settings import create_dev_settings
from tests.privacy.journeys import export_account

OLD_KEY = Fernet(create_dev_settings("").encryption_keys[0])
NEW_KEY = Fernet(Fernet.generate_key())


@pytest.fixture
def set_keys(override_dependency):
    return lambda *keys: override_dependency(column_cipher, MultiFernet(keys))


@pytest.fixture
def rotate_key(app, monkeypatch):
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 1)
    return lambda: app.test_cli_runner().invoke(args=["encryption", "rotate"])


def test_new_key_alone_reads_everything_after_a_rotation(owner, set_keys, rotate_key):
    expected = export_account(owner)
    set_keys(NEW_KEY, OLD_KEY)

    assert rotate_key().exit_code == 0

    set_keys(NEW_KEY)
    assert export_account(owner) | {"exportedAt": expected["exportedAt"]} == expected


def test_write_that_commits_during_a_rotation_is_kept(create_account, set_keys, rotate_key):
    account = create_account(why_text="Before")
    set_keys(NEW_KEY, OLD_KEY)

    with db.engine.connect() as writer:
        writer.execute(update(User).values(why_text="During"))
        with patch.object(key_rotation.time, "sleep", side_effect=lambda _seconds: writer.commit()):
            assert rotate_key().exit_code == 0

    set_keys(NEW_KEY)
    assert account.client.get("/me").json["whyText"] == "During"


def test_rotation_without_the_old_key_stops_and_loses_nothing(create_account, set_keys, rotate_key):
    account = create_account(why_text="Before")
    set_keys(NEW_KEY)

    assert "No key in ENCRYPTION_KEYS decrypts a value in users" in rotate_key().output

    set_keys(OLD_KEY)
    assert account.client.get("/me").json["whyText"] == "Before"
