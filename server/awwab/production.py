from dataclasses import replace

from apiflask import APIFlask

from awwab.accounts.smtp_mail_sender import MailSettings, SmtpMailSender
from awwab.app import create_app
from awwab.billing.settings import AppStoreSettings, GooglePlaySettings
from awwab.billing.store_verifier import create_receipt_verifier
from awwab.companion.openai_model import OpenAiCompatibleModel
from awwab.companion.settings import CompanionSettings, load_companion_settings
from awwab.core.environment import ConfigurationError, read_environment
from awwab.core.logs import configure_json_logs, logger
from awwab.core.settings import SocketAsyncMode
from awwab.notifications.stored_push_sender import StoredPushSender
from awwab.production_settings import ProductionEnvironment, load_production_settings
from awwab.services import Services

SETTINGS_CLASSES = (
    ProductionEnvironment,
    MailSettings,
    CompanionSettings,
    AppStoreSettings,
    GooglePlaySettings,
)


def validate_environment() -> None:
    """Names every invalid variable at once, so that an operator needs one attempt to correct them."""
    problems = []
    for settings_class in SETTINGS_CLASSES:
        try:
            read_environment(settings_class)
        except ConfigurationError as error:
            problems.append(str(error))
    if problems:
        message = f"The environment is invalid. {'; '.join(problems)}"
        # The log omits the message of an exception.
        logger.critical(message)
        raise ConfigurationError(message)


def create_production_app(
    socket_async_mode: SocketAsyncMode = "threading", database_timeout_seconds: int = 0
) -> APIFlask:
    configure_json_logs()
    validate_environment()
    settings = replace(
        load_production_settings(),
        socket_async_mode=socket_async_mode,
        database_timeout_seconds=database_timeout_seconds,
    )
    services = Services(
        mail_sender=SmtpMailSender(read_environment(MailSettings)),
        push_sender=StoredPushSender(),
        receipt_verifier=create_receipt_verifier(),
        companion_model=OpenAiCompatibleModel(load_companion_settings()),
    )
    return create_app(settings, services)
