"""The notifications that `StoredPushSender` keeps until a device acknowledges them."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import NotFoundError
from awwab.core.pagination import PageQuery, limit_to_page, split_page
from awwab.notifications.models import Notification
from awwab.notifications.schemas import NotificationPage, NotificationResponse

NOTIFICATION_LIFETIME = timedelta(days=7)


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
