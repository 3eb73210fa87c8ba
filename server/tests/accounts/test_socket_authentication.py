from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from awwab.accounts import socket_authentication
from awwab.accounts.models import SocketConnection
from awwab.accounts.sessions import revoke_sessions
from awwab.accounts.socket_authentication import register_socket_event
from awwab.core.database import db


@pytest.fixture
def handled_events(app):
    events = []
    register_socket_event("test:event", lambda user, payload: events.append((user.id, payload)))
    return events


def test_handler_receives_the_user_of_the_token(account, connect_socket, handled_events):
    connect_socket(account.token).emit("test:event", {"text": "salam"})

    assert handled_events == [(account.id, {"text": "salam"})]


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7, {"a": 1}, "\ud800"])
def test_connection_without_a_valid_token_is_refused(connect_socket, token):
    assert not connect_socket(token).is_connected()


def test_connection_with_a_revoked_token_is_refused(account, connect_socket):
    revoke_sessions(account.id)
    db.session.commit()

    assert not connect_socket(account.token).is_connected()


def test_connection_is_refused_when_the_session_check_fails(account, connect_socket, monkeypatch):
    def raise_error(_token):
        raise RuntimeError("database is unavailable")

    monkeypatch.setattr(socket_authentication, "authenticate_token", raise_error)

    assert not connect_socket(account.token).is_connected()


def test_revocation_closes_an_open_socket(account, connect_socket):
    socket = connect_socket(account.token)

    revoke_sessions(account.id)
    db.session.commit()

    assert not socket.is_connected()


def test_event_after_token_expiry_closes_the_socket_unhandled(account, connect_socket, handled_events):
    socket = connect_socket(account.token)

    with time_machine.travel(timedelta(days=31)):
        socket.emit("test:event", {})

    assert handled_events == []
    assert not socket.is_connected()


def test_disconnecting_deletes_the_connection_row(account, connect_socket):
    connect_socket(account.token).disconnect()

    assert db.session.scalars(select(SocketConnection)).all() == []
