from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.dependency import Dependency
from awwab.core.errors import NotFoundError
from awwab.core.logs import log_exception
from awwab.core.pagination import PageQuery, limit_to_page, split_page
from awwab.notifications.models import Notification
from awwab.notifications.push_sender import PushSender
from awwab.notifications.schemas import NotificationPage, NotificationResponse

NOTIFICATION_TITLE = "Awwab"
NOTIFICATION_LIFETIME = timedelta(days=7)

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


def list_undelivered_notifications(user_id: UUID, page: PageQuery) -> NotificationPage:
    statement = select(Notification).where(
        Notification.user_id == user_id, Notification.created_at > get_current_time() - NOTIFICATION_LIFETIME
    )
    rows = db.session.scalars(limit_to_page(statement, page, Notification.created_at, Notification.id)).all()
    notifications, next_cursor = split_page(rows, page, lambda row: (row.created_at, row.id))
    items = [NotificationResponse.model_validate(notification) for notification in notifications]
    return NotificationPage(items=items, next_cursor=next_cursor)


def delete_notification(user_id: UUID, notification_id: UUID) -> None:
    statement = delete(Notification).filter_by(id=notification_id, user_id=user_id)
    if db.session.scalar(statement.returning(Notification.id)) is None:
        raise NotFoundError(f"Notification {notification_id} does not exist")
    db.session.commit()


@shared_task
def delete_expired_notifications() -> None:
    db.session.execute(
        delete(Notification).where(Notification.created_at <= get_current_time() - NOTIFICATION_LIFETIME)
    )
    db.session.commit()
