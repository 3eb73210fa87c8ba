from dataclasses import dataclass
from uuid import UUID

from flask import current_app
from flask.testing import FlaskClient

from awwab.accounts.models import User
from awwab.accounts.sessions import start_session
from dev.factories import create_onboarded_user
from dev.premium import grant_premium

EMAIL = "amina@example.com"
PIN = "481516"
PIN_HASH = (
    "3f2b8c1e-7a45-4d09-9c6e-52d1b0a7e884:7fd47ca4f2328525cde7b0f59f1fb6e81398495a784de39610d8bb263f77e669"
)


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


def create_free_account(**options):
    return sign_in(current_app._get_current_object(), create_onboarded_user(**options))


def create_premium_account(**options):
    account = create_free_account(**options)
    grant_premium(account.id)
    return account
