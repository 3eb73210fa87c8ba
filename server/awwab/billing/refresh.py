"""Polls the stores, which recovers from lost notifications and failed acknowledgements."""

from datetime import datetime, timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, and_, or_, select

from awwab.billing.models import Subscription
from awwab.billing.purchases import apply_state, current_receipt_verifier
from awwab.billing.receipt_verifier import InvalidReceiptError, StoreUnavailableError
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.logs import logger

REFRESH_INTERVAL = timedelta(minutes=15)
PAYMENT_RETRY_POLL_INTERVAL = timedelta(hours=6)
REFUND_POLL_INTERVAL = timedelta(days=7)
# Both stores stop retrying a payment by then, and a purchase token stops working.
MAX_TIME_SINCE_EXPIRY = timedelta(days=60)


@shared_task
def refresh_due_subscriptions() -> None:
    statement = select(Subscription.store, Subscription.store_key).where(
        _build_due_filter(get_current_time())
    )
    due_keys = db.session.execute(statement.order_by(Subscription.fetched_at)).all()
    db.session.commit()
    for store, store_key in due_keys:
        try:
            apply_state(current_receipt_verifier.get().fetch_state(store, store_key))
        except (InvalidReceiptError, StoreUnavailableError) as error:
            logger.warning("A subscription of store=%s was not refreshed: %s", store, error)


def _build_due_filter(now: datetime) -> ColumnElement[bool]:
    was_active = Subscription.fetched_at < Subscription.expires_at
    is_expiring = was_active & (Subscription.expires_at <= now + REFRESH_INTERVAL)
    may_be_refunded = was_active & (Subscription.fetched_at <= now - REFUND_POLL_INTERVAL)
    may_be_recovered = and_(
        ~was_active, Subscription.will_renew, Subscription.fetched_at <= now - PAYMENT_RETRY_POLL_INTERVAL
    )
    return and_(
        Subscription.user_id.is_not(None),
        ~Subscription.is_replaced,
        Subscription.expires_at > now - MAX_TIME_SINCE_EXPIRY,
        or_(is_expiring, may_be_refunded, may_be_recovered, Subscription.needs_acknowledgement),
    )
