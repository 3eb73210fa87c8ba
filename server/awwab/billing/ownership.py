"""Decides which account a subscription entitles."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update

from awwab.accounts.models import User
from awwab.billing.models import Subscription
from awwab.billing.receipt_verifier import SubscriptionState
from awwab.core.clock import get_current_time
from awwab.core.database import db

EXISTING_USER = select(User).filter_by(id=bindparam("user_id"), deleted_at=None)


@dataclass(frozen=True)
class Claim:
    """The account that submitted a receipt."""

    user_id: UUID
    is_restore: bool = False


def resolve_owner_id(
    state: SubscriptionState, previous: Subscription | None, claim: Claim | None
) -> UUID | None:
    now = get_current_time()
    if claim and claim.is_restore and state.expires_at > now:
        return claim.user_id
    if previous is None:
        return state.purchaser_id or (claim.user_id if claim else None)

    # The App Store reuses the original transaction id when its account buys again after an expiry.
    has_new_purchaser = state.purchaser_id != previous.purchaser_id and find_existing_user(state.purchaser_id)
    return state.purchaser_id if has_new_purchaser and previous.expires_at <= now else previous.user_id


def find_existing_user(user_id: UUID | None) -> User | None:
    return db.session.scalar(EXISTING_USER, {"user_id": user_id}) if user_id else None


def release_subscriptions(user: User) -> None:
    """Removes every reference to a deleted account. Only a banned subscription's row remains."""
    db.session.execute(delete(Subscription).filter_by(user_id=user.id, is_banned=False))
    db.session.execute(update(Subscription).filter_by(user_id=user.id).values(user_id=None))
    db.session.execute(update(Subscription).filter_by(purchaser_id=user.id).values(purchaser_id=None))
