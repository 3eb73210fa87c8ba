from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal, Protocol


@dataclass(frozen=True)
class PromptMessage:
    role: Literal["system", "user", "assistant"]
    content: str = field(repr=False)


class CompanionModelError(Exception):
    """The model produced no complete reply. The message is logged, so it holds no prompt or reply text."""


class CompanionModel(Protocol):
    timeout_seconds: float

    def generate_reply(self, messages: Sequence[PromptMessage]) -> str:
        """Returns the complete reply within `timeout_seconds`, or raises `CompanionModelError`."""
        ...
