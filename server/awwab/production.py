from apiflask import APIFlask

from awwab.accounts.smtp_mail_sender import MailSettings, SmtpMailSender
from awwab.app import create_app
from awwab.billing.store_verifier import create_receipt_verifier
from awwab.companion.openai_model import OpenAiCompatibleModel
from awwab.companion.settings import load_companion_settings
from awwab.core.environment import read_environment
from awwab.core.settings import SocketAsyncMode
from awwab.notifications.stored_push_sender import StoredPushSender
from awwab.production_settings import load_production_settings
from awwab.services import Services


def create_production_app(socket_async_mode: SocketAsyncMode = "threading") -> APIFlask:
    settings = load_production_settings(socket_async_mode)
    services = Services(
        mail_sender=SmtpMailSender(read_environment(MailSettings)),
        push_sender=StoredPushSender(),
        receipt_verifier=create_receipt_verifier(),
        companion_model=OpenAiCompatibleModel(load_companion_settings()),
    )
    return create_app(settings, services)
