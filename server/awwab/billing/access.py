from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, select

from awwab.billing.models import Subscription
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import PaymentRequiredError


class Feature(StrEnum):
    """The premium features that need the server. Urge tools and certificate export run on the device."""

    UNLIMITED_CHAT = "unlimited_chat"
    PARTNER_MATCHING = "partner_matching"
    COMMUNITY_POSTING = "community_posting"


def build_premium_condition(user_id: SQLColumnExpression[UUID] | UUID) -> ColumnElement[bool]:
    return exists().where(
        Subscription.user_id == user_id,
        ~Subscription.is_replaced,
        Subscription.expires_at > bindparam("now", callable_=get_current_time),
    )


IS_PREMIUM = select(build_premium_condition(bindparam("user_id")))


def has_feature_access(user_id: UUID, feature: Feature) -> bool:
    """One premium tier includes every `feature`."""
    return bool(db.session.scalar(IS_PREMIUM, {"user_id": user_id}))


def require_feature_access(user_id: UUID, feature: Feature) -> None:
    if not has_feature_access(user_id, feature):
        raise PaymentRequiredError("premium_required", f"{feature} requires a trial or active entitlement")
