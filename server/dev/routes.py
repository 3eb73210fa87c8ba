"""Routes for the dev app and end-to-end tests. A plain Blueprint is left out of the OpenAPI document."""

from flask import Blueprint, Response, jsonify, request

from awwab.accounts.mail_sender import current_mail_sender
from awwab.accounts.models import User
from awwab.accounts.sessions import start_session
from awwab.core.database import db
from awwab.core.errors import NotFoundError
from awwab.core.public_routes import allow_without_session
from dev.demo_data.logins import DEMO_LOGINS
from dev.fake_mail_sender import FakeMailSender

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.get("/test-logins")
@allow_without_session
def list_test_logins() -> Response:
    return jsonify(items=[{"key": login.key, "label": login.label} for login in DEMO_LOGINS])


@blueprint.post("/test-logins/<key>")
@allow_without_session
def create_test_session(key: str) -> Response:
    login = next((login for login in DEMO_LOGINS if login.key == key), None)
    if login is None:
        raise NotFoundError(f"No test login has key {key!r}")
    return jsonify(start_session(db.session.get_one(User, login.user_id), None).model_dump(mode="json"))


@blueprint.get("/mail")
@allow_without_session
def list_mail() -> Response:
    """Lists the messages sent to the address in `to`, newest first."""
    sender = current_mail_sender.get()
    assert isinstance(sender, FakeMailSender)
    recipient = request.args["to"].strip().lower()
    return jsonify(items=[message for message in reversed(sender.messages) if message.recipient == recipient])
