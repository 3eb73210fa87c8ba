"""The App Store's payloads. Pydantic parses their epoch milliseconds as UTC datetimes."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime

from awwab.billing.store_http import StorePayload

BILLING_GRACE_PERIOD_STATUS = 4


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


class Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    # App Review buys in Sandbox against the production server. Xcode and LocalTesting are rejected.
    environment: Literal["Production", "Sandbox"]
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False
    offer_discount_type: str | None = None
    app_account_token: UUID | Literal[""] | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(StorePayload):
    signed_transaction_info: str | None = None


class Notification(SignedPayload):
    notification_type: str
    data: NotificationData | None = None


class SubscriptionStatus(StorePayload):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StorePayload):
    last_transactions: list[SubscriptionStatus]


class StatusResponse(StorePayload):
    data: list[SubscriptionGroup]
