from enum import StrEnum
from uuid import UUID

from awwab.core.database import db
from awwab.core.dependency import Dependency
from awwab.core.logs import log_exception
from awwab.notifications.push_sender import PushSender

NOTIFICATION_TITLE = "Awwab"

current_push_sender = Dependency[PushSender]("push_sender")


class NotificationBody(StrEnum):
    """Anyone can read these on a lock screen, so even "partner" and "match" are avoided."""

    MATCH_FOUND = "There is an update on your request."
    ENCOURAGEMENT = "You received a kind word."
    SUPPORT_REQUEST = "Someone is asking for your dua."


def notify_user(user_id: UUID, body: NotificationBody) -> None:
    """Call it after the commit. A failure is only logged, because the change is already stored."""
    try:
        current_push_sender.get().send(user_id, NOTIFICATION_TITLE, body.value)
    except Exception as error:
        db.session.rollback()
        log_exception("PushSender.send failed", error)
