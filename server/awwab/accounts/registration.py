from flask import Flask
from flask_jwt_extended import JWTManager
from jwt import Key

from awwab.accounts import routes
from awwab.accounts.authentication import authenticate_request
from awwab.accounts.mail_sender import MailSender, current_mail_sender
from awwab.accounts.socket_authentication import register_socket_authentication
from awwab.core.settings import Settings


def register_accounts(app: Flask, settings: Settings, mail_sender: MailSender) -> None:
    app.config.update(
        JWT_SECRET_KEY=Key.from_secret(settings.jwt_secret_key, "HS256"),
        EMAIL_HASH_KEY=settings.email_hash_key,
        PUBLIC_URL=settings.public_url,
    )
    JWTManager(app)
    current_mail_sender.bind(app, mail_sender)
    app.before_request(authenticate_request)
    register_socket_authentication()
    app.register_blueprint(routes.blueprint)
