from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from awwab.accounts.authentication import get_onboarded_user
from awwab.accounts.models import User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import ForbiddenError, TooManyRequestsError


def require_unbanned(user: User) -> None:
    if user.is_banned:
        raise ForbiddenError("banned", "The user is banned from the feed and from partnerships")


def get_unbanned_user() -> User:
    user = get_onboarded_user()
    require_unbanned(user)
    return user


def lock_user(user: User) -> None:
    """Reloads `user` and serialises this transaction with their other writes and with a ban."""
    db.session.refresh(user, with_for_update={"key_share": True})


def enforce_hourly_limit(
    limit: int, time_column: InstrumentedAttribute[datetime], *conditions: ColumnElement[bool]
) -> None:
    """Counts stored rows, so rejected and replayed requests use none of `limit`. Call `lock_user` first."""
    window_start = get_current_time() - timedelta(hours=1)
    row_count = db.session.scalars(select(func.count()).where(time_column > window_start, *conditions)).one()
    if row_count >= limit:
        raise TooManyRequestsError("rate_limited", f"The limit is {limit} per hour")
