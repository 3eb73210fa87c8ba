from apiflask import APIFlask

from awwab.accounts.registration import register_accounts
from awwab.billing.registration import register_billing
from awwab.community.registration import register_community
from awwab.companion.registration import register_companion
from awwab.core.registration import register_core
from awwab.core.settings import Settings
from awwab.library.registration import register_library
from awwab.moderation.registration import register_moderation
from awwab.notifications.registration import register_notifications
from awwab.partners.registration import register_partners
from awwab.privacy.registration import register_privacy
from awwab.services import Services
from awwab.sync.registration import register_sync


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask("awwab", title="Awwab API", version="1.0.0", spec_path=None, docs_path=None)
    register_core(app, settings)
    register_accounts(app, settings, services.mail_sender)
    register_sync(app)
    register_library(app)
    register_billing(app, services.receipt_verifier)
    register_notifications(app, services.push_sender)
    register_companion(app, services.companion_model)
    register_partners(app)
    register_community(app)
    register_moderation(app)
    register_privacy(app)
    return app
