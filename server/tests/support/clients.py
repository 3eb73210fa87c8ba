"""Test clients that give each request its own database session, as a running server does."""

from contextlib import contextmanager

from flask import has_app_context
from flask.testing import FlaskClient
from flask_socketio import SocketIOTestClient

from awwab.core.database import db


@contextmanager
def isolate_request(app):
    with app.app_context():
        yield
    if has_app_context():
        db.session.expire_all()


class HttpClient(FlaskClient):
    def open(self, *args, **kwargs):
        with isolate_request(self.application):
            return super().open(*args, **kwargs)


class SocketClient(SocketIOTestClient):
    def connect(self, *args, **kwargs):
        with isolate_request(self.app):
            return super().connect(*args, **kwargs)

    def emit(self, *args, **kwargs):
        with isolate_request(self.app):
            return super().emit(*args, **kwargs)

    def get_payloads(self, event):
        """Drains the received events and returns the payloads of those named `event`."""
        return [message["args"][0] for message in self.get_received() if message["name"] == event]
