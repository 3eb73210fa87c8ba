from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute

from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import TooManyRequestsError


def build_hourly_count(
    time_column: InstrumentedAttribute[datetime], *conditions: ColumnElement[bool]
) -> Select[int]:
    return select(func.count()).where(time_column > bindparam("window_start"), *conditions)


def enforce_hourly_limit(limit: int, hourly_count: Select[int], **parameters: object) -> None:
    """Counts stored rows, so rejected and replayed requests use none of `limit`. Call `lock_user` first."""
    window_start = get_current_time() - timedelta(hours=1)
    row_count = db.session.scalars(hourly_count, {**parameters, "window_start": window_start}).one()
    if row_count >= limit:
        raise TooManyRequestsError("rate_limited", f"The limit is {limit} per hour")
