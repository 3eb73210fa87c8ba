from datetime import timedelta

import time_machine
from sqlalchemy import select

from awwab.core.database import db
from awwab.notifications.models import Notification
from awwab.notifications.stored_push_sender import StoredPushSender
from awwab.notifications.undelivered import delete_expired_notifications


def list_notifications(account):
    return account.client.get("/notifications").json["items"]


def send_notification(account, body="Body"):
    StoredPushSender().send(account.id, "Title", body)
    return list_notifications(account)[0]


def test_notification_is_stored_and_emitted(account, connect_socket):
    socket = connect_socket(account.token)

    notification = send_notification(account)

    assert socket.get_payloads("notification:new") == [notification]


def test_acknowledged_notification_is_not_listed_again(account):
    account.client.delete(f"/notifications/{send_notification(account)['id']}")

    assert list_notifications(account) == []


def test_other_user_can_neither_list_nor_acknowledge_it(account, create_account):
    notification, other = send_notification(account), create_account()

    assert list_notifications(other) == []
    assert other.client.delete(f"/notifications/{notification['id']}").status_code == 404


def test_cleanup_deletes_only_notifications_older_than_seven_days(account):
    send_notification(account, "Old")

    with time_machine.travel(timedelta(days=7, seconds=1)):
        send_notification(account, "New")
        delete_expired_notifications.run()

    assert db.session.scalars(select(Notification.body)).all() == ["New"]
