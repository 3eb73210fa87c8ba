from apiflask import APIBlueprint

from awwab.accounts.authentication import get_current_user, limit_by_user
from awwab.billing.entitlements import read_entitlement
from awwab.billing.ownership import Claim
from awwab.billing.purchases import process_notification, redeem_receipt
from awwab.billing.receipt_verifier import Store, StoreNotification
from awwab.billing.schemas import (
    AppStoreNotificationRequest,
    Entitlement,
    GooglePlayNotificationQuery,
    GooglePlayNotificationRequest,
    ReceiptRequest,
)
from awwab.core.public_routes import allow_without_session

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/entitlement")
@blueprint.output(Entitlement)
def get_entitlement() -> Entitlement:
    return read_entitlement(get_current_user().id)


@blueprint.post("/billing/receipts")
@limit_by_user("60/hour")
@blueprint.input(ReceiptRequest, arg_name="body")
@blueprint.output(Entitlement)
def submit_receipt(body: ReceiptRequest) -> Entitlement:
    return redeem_receipt(body.store, body.receipt, Claim(get_current_user().id, body.is_restore))


@blueprint.post("/billing/notifications/app-store")
@allow_without_session
@blueprint.input(AppStoreNotificationRequest, arg_name="body")
@blueprint.output({}, 204)
def receive_app_store_notification(body: AppStoreNotificationRequest) -> str:
    process_notification(StoreNotification(Store.APP_STORE, body.signed_payload))
    return ""


@blueprint.post("/billing/notifications/google-play")
@allow_without_session
@blueprint.input(GooglePlayNotificationQuery, location="query", arg_name="query")
@blueprint.input(GooglePlayNotificationRequest, arg_name="body")
@blueprint.output({}, 204)
def receive_google_play_notification(
    query: GooglePlayNotificationQuery, body: GooglePlayNotificationRequest
) -> str:
    process_notification(StoreNotification(Store.GOOGLE_PLAY, body.message.data, query.token))
    return ""
