from datetime import timedelta

import time_machine
from sqlalchemy import select

from awwab.accounts.models import EmailCode, SocketConnection
from awwab.accounts.socket_authentication import MAX_SOCKET_LIFETIME
from awwab.accounts.tasks import remove_expired_credentials
from awwab.core.database import db


def test_expired_email_code_is_deleted(request_code):
    request_code()

    with time_machine.travel(timedelta(minutes=16)):
        remove_expired_credentials()

    assert db.session.scalars(select(EmailCode)).all() == []


def test_listening_socket_is_closed_once_its_token_expires(account, connect_socket):
    socket = connect_socket(account.token)

    with time_machine.travel(timedelta(days=31)):
        remove_expired_credentials()

    assert not socket.is_connected()


def test_socket_with_a_valid_token_stays_open(account, connect_socket):
    socket = connect_socket(account.token)

    remove_expired_credentials()

    assert socket.is_connected()


def test_socket_row_is_deleted_after_the_maximum_lifetime(account, connect_socket):
    connect_socket(account.token)

    with time_machine.travel(MAX_SOCKET_LIFETIME):
        remove_expired_credentials()

    assert db.session.scalars(select(SocketConnection)).all() == []
