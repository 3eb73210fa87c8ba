import json
from collections.abc import Sequence

from cryptography.fernet import Fernet, MultiFernet
from flask import Flask
from pydantic_core import from_json
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from awwab.core.dependency import Dependency

column_cipher = Dependency[MultiFernet]("column_cipher")


class Encrypted(TypeDecorator[object]):
    """Stores any JSON value as a Fernet token. The column cannot be searched or sorted."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        return column_cipher.get().encrypt(json.dumps(value, ensure_ascii=False).encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        if value is None:
            return None
        return from_json(column_cipher.get().decrypt(value), cache_strings=False)


def register_encryption(app: Flask, encryption_keys: Sequence[str]) -> None:
    column_cipher.bind(app, MultiFernet([Fernet(key) for key in encryption_keys]))
