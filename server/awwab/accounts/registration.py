from datetime import timedelta

from flask import Flask
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from jwt import Key

from awwab.accounts import routes, session_routes
from awwab.accounts.authentication import authenticate_request
from awwab.accounts.mail_sender import MailSender, current_mail_sender
from awwab.accounts.socket_authentication import register_socket_authentication
from awwab.accounts.tasks import remove_expired_credentials
from awwab.core.request_bodies import release_connection_for_upload
from awwab.core.settings import Settings
from awwab.core.tasks import schedule_periodic_task


def register_accounts(app: Flask, settings: Settings, mail_sender: MailSender) -> None:
    app.config.update(
        JWT_SECRET_KEY=Key.from_secret(settings.jwt_secret_key, "HS256"),
        EMAIL_HASH_KEY=settings.email_hash_key,
        MAIL_SUPPRESS_SEND=False,
        PUBLIC_URL=settings.public_url,
    )
    JWTManager(app)
    Mail(app)
    current_mail_sender.bind(app, mail_sender)
    app.before_request(authenticate_request)
    app.before_request(release_connection_for_upload)
    register_socket_authentication()
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(session_routes.blueprint)
    schedule_periodic_task(app, remove_expired_credentials, timedelta(minutes=15))
