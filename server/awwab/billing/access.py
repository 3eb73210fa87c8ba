from enum import StrEnum
from uuid import UUID

from awwab.billing.entitlements import read_entitlement
from awwab.billing.schemas import EntitlementStatus
from awwab.core.errors import PaymentRequiredError


class Feature(StrEnum):
    """The premium features that need the server. Urge tools and certificate export run on the device."""

    UNLIMITED_CHAT = "unlimited_chat"
    PARTNER_MATCHING = "partner_matching"
    COMMUNITY_POSTING = "community_posting"


FEATURES_BY_STATUS: dict[EntitlementStatus, frozenset[Feature]] = {
    EntitlementStatus.FREE: frozenset(),
    EntitlementStatus.TRIAL: frozenset(Feature),
    EntitlementStatus.ACTIVE: frozenset(Feature),
    EntitlementStatus.EXPIRED: frozenset(),
}


def has_feature_access(user_id: UUID, feature: Feature) -> bool:
    return feature in FEATURES_BY_STATUS[read_entitlement(user_id).status]


def require_feature_access(user_id: UUID, feature: Feature) -> None:
    if not has_feature_access(user_id, feature):
        raise PaymentRequiredError("premium_required", f"{feature} requires a trial or active entitlement")
