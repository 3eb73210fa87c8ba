from flask import Flask

from awwab.accounts.signals import account_deleted
from awwab.community.preferences import prayer_sharing_changed
from awwab.core.openapi import document_socket_event
from awwab.partners import routes
from awwab.partners.partnerships import PARTNER_UPDATE_EVENT, close_open_partnership, emit_progress_update
from awwab.partners.schemas import PartnerUpdate
from awwab.records.signals import progress_changed


def register_partners(app: Flask) -> None:
    app.register_blueprint(routes.blueprint)
    document_socket_event(app, PARTNER_UPDATE_EVENT, PartnerUpdate)
    account_deleted.connect(close_open_partnership)
    progress_changed.connect(emit_progress_update)
    prayer_sharing_changed.connect(emit_progress_update)
