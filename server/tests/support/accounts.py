from dataclasses import dataclass
from uuid import UUID

from flask.testing import FlaskClient

from awwab.accounts.models import User
from awwab.accounts.sessions import start_session

EMAIL = "amina@example.com"


def build_headers(session_token):
    return {"Authorization": f"Bearer {session_token}"}


@dataclass
class Account:
    """A user who is signed in on one device. `client` sends the session token."""

    id: UUID
    user: User
    token: str
    device_token: str
    client: FlaskClient

    @property
    def headers(self):
        return build_headers(self.token)


def sign_in(app, user, device_name=None):
    session = start_session(user, device_name)
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session.session_token}"
    return Account(user.id, user, session.session_token, session.device_token, client)
