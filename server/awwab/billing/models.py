from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from awwab.billing.receipt_verifier import Store
from awwab.core.database import Base


class Subscription(Base):
    """The latest `SubscriptionState` of a store subscription, and the one account that it entitles."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    store_key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    # Differs from `user_id` after a restore.
    purchaser_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    product_id: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    fetched_at: Mapped[datetime]
    is_trial: Mapped[bool]
    is_in_grace_period: Mapped[bool]
    will_renew: Mapped[bool]
    needs_acknowledgement: Mapped[bool]
    is_replaced: Mapped[bool] = mapped_column(default=False)
    is_banned: Mapped[bool] = mapped_column(default=False)
