import secrets

import pytest
from cryptography.fernet import Fernet

from awwab.core.environment import ConfigurationError
from awwab.production_settings import load_production_settings

ENCRYPTION_KEYS = (Fernet.generate_key().decode(), Fernet.generate_key().decode())
ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///awwab",
    "REDIS_URL": "redis://localhost",
    "PUBLIC_URL": "https://api.example.com/",
    "JWT_SECRET_KEY": secrets.token_urlsafe(32),
    "EMAIL_HASH_KEY": secrets.token_urlsafe(32),
    "ENCRYPTION_KEYS": ", ".join(ENCRYPTION_KEYS),
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_encryption_keys_are_comma_separated():
    assert load_production_settings("gevent").encryption_keys == ENCRYPTION_KEYS


@pytest.mark.parametrize("name", list(ENVIRONMENT))
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ConfigurationError, match=name):
        load_production_settings("gevent")


@pytest.mark.parametrize("name", list(ENVIRONMENT))
@pytest.mark.parametrize("value", ["changeme", "a" * 40])
def test_weak_value_is_rejected_without_being_quoted(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name) as error:
        load_production_settings("gevent")

    assert value not in str(error.value)
