from flask import Flask

from awwab.accounts.signals import account_deleted
from awwab.billing import routes
from awwab.billing.entitlements import ENTITLEMENT_EVENT
from awwab.billing.ownership import release_subscriptions
from awwab.billing.purchases import current_receipt_verifier
from awwab.billing.receipt_verifier import ReceiptVerifier
from awwab.billing.refresh import REFRESH_INTERVAL, refresh_due_subscriptions
from awwab.billing.schemas import Entitlement
from awwab.core.openapi import document_socket_event
from awwab.core.tasks import schedule_periodic_task


def register_billing(app: Flask, receipt_verifier: ReceiptVerifier) -> None:
    current_receipt_verifier.bind(app, receipt_verifier)
    app.register_blueprint(routes.blueprint)
    document_socket_event(app, ENTITLEMENT_EVENT, Entitlement)
    schedule_periodic_task(app, refresh_due_subscriptions, REFRESH_INTERVAL)
    account_deleted.connect(release_subscriptions)
