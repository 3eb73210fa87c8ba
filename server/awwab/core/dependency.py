from typing import Generic, TypeVar

from flask import Flask, current_app

T = TypeVar("T")


class Dependency(Generic[T]):
    """A typed entry of `app.extensions`, bound at registration and read in an application context."""

    def __init__(self, name: str) -> None:
        self._key = f"awwab.{name}"

    def bind(self, app: Flask, instance: T) -> None:
        app.extensions[self._key] = instance

    def get(self) -> T:
        instance: T = current_app.extensions[self._key]
        return instance
