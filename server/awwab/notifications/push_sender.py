from typing import Protocol
from uuid import UUID


class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str) -> None:
        """Notifies `user_id`. `title` and `body` can appear on a lock screen, so they must be neutral."""
