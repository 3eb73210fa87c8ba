from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from awwab.billing.receipt_verifier import Store
from awwab.core.fields import TrimmedText
from awwab.core.schemas import RequestSchema, ResponseSchema

# An App Store notification, the largest payload, has three certificate chains and about 20,000 characters.
StoreData = Annotated[TrimmedText, Field(min_length=1, max_length=65_536)]


class EntitlementStatus(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class Entitlement(ResponseSchema):
    status: EntitlementStatus
    trial_ends_at: datetime | None = None
    period_end: datetime | None = None
    store: Store | None = None
    product_id: str | None = None
    will_renew: bool = False
    is_in_grace_period: bool = False


class ReceiptRequest(RequestSchema):
    store: Store
    receipt: StoreData
    is_restore: bool = Field(default=False, description="Moves the subscription from another account.")


class AppStoreNotificationRequest(RequestSchema):
    signed_payload: StoreData


class PubSubMessage(RequestSchema):
    data: StoreData


class GooglePlayNotificationRequest(RequestSchema):
    message: PubSubMessage


class GooglePlayNotificationQuery(RequestSchema):
    token: StoreData
