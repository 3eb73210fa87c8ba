from datetime import timedelta

from flask import Flask

from awwab.core.openapi import document_socket_event
from awwab.core.tasks import schedule_periodic_task
from awwab.notifications import routes
from awwab.notifications.delivery import current_push_sender
from awwab.notifications.push_sender import PushSender
from awwab.notifications.schemas import NotificationResponse
from awwab.notifications.stored_push_sender import NOTIFICATION_EVENT
from awwab.notifications.undelivered import delete_expired_notifications


def register_notifications(app: Flask, push_sender: PushSender) -> None:
    current_push_sender.bind(app, push_sender)
    app.register_blueprint(routes.blueprint)
    document_socket_event(app, NOTIFICATION_EVENT, NotificationResponse)
    schedule_periodic_task(app, delete_expired_notifications, timedelta(days=1))
