import smtplib
import ssl
from typing import Literal

from flask import current_app
from flask_mail import Connection, Message
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from awwab.accounts.mail_sender import MailDeliveryError, MailMessage


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="MAIL_")

    server: str = Field(min_length=1)
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    default_sender: str = Field(min_length=1)
    timeout_seconds: float = Field(default=10, gt=0)


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout, verifies no certificate and can print its traffic."""

    def __init__(self, settings: MailSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(
                settings.server, settings.port, timeout=settings.timeout_seconds, context=context
            )
            if settings.security == "tls"
            else smtplib.SMTP(settings.server, settings.port, timeout=settings.timeout_seconds)
        )
        if settings.security == "starttls":
            host.starttls(context=context)
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host


class SmtpMailSender:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send(self, message: MailMessage) -> None:
        mail = Message(
            message.subject, [message.recipient], message.body, sender=self._settings.default_sender
        )
        try:
            with VerifiedConnection(self._settings) as connection:
                connection.send(mail)
        except OSError as error:
            raise MailDeliveryError from error
