from base64 import urlsafe_b64encode

import pytest
from cryptography.fernet import Fernet

from awwab.core.environment import ConfigurationError
from awwab.production import validate_environment
from awwab.production_settings import load_production_settings
from dev.loopback.processes import reserve_port
from dev.loopback.production_environment import create_production_environment
from dev.settings import create_dev_settings

SECRET_NAMES = ["JWT_SECRET_KEY", "EMAIL_HASH_KEY", "ENCRYPTION_KEYS", "GOOGLE_PLAY_NOTIFICATION_TOKEN"]
DEV_SETTINGS = create_dev_settings("")


@pytest.fixture(scope="module")
def valid_variables(tmp_path_factory):
    with reserve_port() as closed_port:
        yield create_production_environment(tmp_path_factory.mktemp("keys"), closed_port)


@pytest.fixture(autouse=True)
def environment(monkeypatch, valid_variables):
    for name, value in valid_variables.items():
        monkeypatch.setenv(name, value)


def get_error_message():
    with pytest.raises(ConfigurationError) as error:
        validate_environment()
    return str(error.value)


def test_encryption_keys_are_comma_separated(monkeypatch):
    keys = (Fernet.generate_key().decode(), Fernet.generate_key().decode())
    monkeypatch.setenv("ENCRYPTION_KEYS", ", ".join(keys))

    assert load_production_settings().encryption_keys == keys


def test_one_message_names_every_missing_variable(monkeypatch, valid_variables):
    for name in valid_variables:
        monkeypatch.delenv(name)

    message = get_error_message()

    assert [name for name in valid_variables if name not in message] == []


@pytest.mark.parametrize("name", SECRET_NAMES)
@pytest.mark.parametrize(
    "value",
    [
        "changeme",
        "a" * 40,
        "0123456789" * 4,
        DEV_SETTINGS.jwt_secret_key,
        urlsafe_b64encode(bytes(32)).decode(),
    ],
)
def test_weak_secret_is_named_without_being_quoted(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    message = get_error_message()

    assert name in message
    assert value not in message


def test_encryption_key_of_the_dev_server_is_rejected(monkeypatch):
    monkeypatch.setenv("ENCRYPTION_KEYS", DEV_SETTINGS.encryption_keys[0])

    assert "ENCRYPTION_KEYS" in get_error_message()


def test_secret_used_for_two_purposes_is_rejected(monkeypatch, valid_variables):
    monkeypatch.setenv("EMAIL_HASH_KEY", valid_variables["JWT_SECRET_KEY"])

    assert "EMAIL_HASH_KEY" in get_error_message()


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "PUBLIC_URL",
        "APP_STORE_PRIVATE_KEY_FILE",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE",
    ],
)
def test_value_of_the_wrong_format_is_named(monkeypatch, name):
    monkeypatch.setenv(name, __file__)

    assert name in get_error_message()
