from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import TooManyRequestsError


def enforce_hourly_limit(
    limit: int, time_column: InstrumentedAttribute[datetime], *conditions: ColumnElement[bool]
) -> None:
    """Counts stored rows, so rejected and replayed requests use none of `limit`. Call `lock_user` first."""
    window_start = get_current_time() - timedelta(hours=1)
    row_count = db.session.scalars(select(func.count()).where(time_column > window_start, *conditions)).one()
    if row_count >= limit:
        raise TooManyRequestsError("rate_limited", f"The limit is {limit} per hour")
