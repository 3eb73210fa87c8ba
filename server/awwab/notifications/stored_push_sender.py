from uuid import UUID

from awwab.core.database import db
from awwab.core.sockets import emit_after_commit
from awwab.notifications.models import Notification
from awwab.notifications.schemas import NotificationResponse

NOTIFICATION_EVENT = "notification:new"


class StoredPushSender:
    """Emits the notification to open sockets, and stores it for devices that fetch it later."""

    def send(self, user_id: UUID, title: str, body: str) -> None:
        notification = Notification(user_id=user_id, title=title, body=body)
        db.session.add(notification)
        db.session.flush()
        emit_after_commit(NOTIFICATION_EVENT, NotificationResponse.model_validate(notification), [user_id])
        db.session.commit()
