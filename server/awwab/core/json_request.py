from typing import Any

from flask import Request
from flask.json.provider import DefaultJSONProvider

from awwab.core.errors import UnprocessableError


class JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("JSON is nested too deeply") from None


class JsonRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> dict[str, object]:
        """A request without a body has no fields, which is valid when all of them are optional."""
        if self.get_data():
            raise UnprocessableError("invalid_json", "The request body is not valid JSON")
        return {}
