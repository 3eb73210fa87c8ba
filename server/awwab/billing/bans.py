"""A ban follows the subscription, so that restoring it to a new account does not lift the ban."""

from uuid import UUID

from blinker import Signal
from sqlalchemy import update

from awwab.accounts.models import User
from awwab.billing.models import Subscription
from awwab.core.database import db

# Sent with the new owner as sender, inside the transaction that moves the subscription.
banned_subscription_restored = Signal()


def set_subscription_ban(user_id: UUID, is_banned: bool) -> None:
    db.session.execute(update(Subscription).filter_by(user_id=user_id).values(is_banned=is_banned))


def propagate_ban(subscription: Subscription, owner: User) -> None:
    if owner.is_banned:
        subscription.is_banned = True
    elif subscription.is_banned:
        banned_subscription_restored.send(owner)
