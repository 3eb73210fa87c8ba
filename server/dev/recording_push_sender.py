from dataclasses import dataclass
from uuid import UUID

from awwab.notifications.push_sender import PushSender


@dataclass(frozen=True)
class PushCall:
    user_id: UUID
    title: str
    body: str


class RecordingPushSender:
    """Records each call in memory, then passes it to `delegate`."""

    def __init__(self, delegate: PushSender) -> None:
        self.calls: list[PushCall] = []
        self._delegate = delegate

    def send(self, user_id: UUID, title: str, body: str) -> None:
        self.calls.append(PushCall(user_id, title, body))
        self._delegate.send(user_id, title, body)
