"""Google's payloads, which omit every field that has its default value."""

from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field

from awwab.billing.store_http import StorePayload


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    offer_phase: dict[str, object] = Field(default_factory=dict)


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class OutOfAppPurchaseContext(StorePayload):
    expired_purchase_token: str | None = None


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()


class PurchaseEvent(StorePayload):
    purchase_token: str


class DeveloperNotification(StorePayload):
    subscription_notification: PurchaseEvent | None = None
    voided_purchase_notification: PurchaseEvent | None = None
