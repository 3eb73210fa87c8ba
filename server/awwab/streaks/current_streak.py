from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.streaks.models import Streak

OPEN_STREAK_START = select(Streak.start_at).filter_by(user_id=bindparam("user_id"), end_at=None)


def compute_streak_days(start_at: datetime, now: datetime) -> int:
    """Counts elapsed 24-hour periods; calendar days differ at daylight saving transitions."""
    return max(0, timedelta(seconds=now.timestamp() - start_at.timestamp()).days)


def find_streak_start(user_id: UUID) -> datetime | None:
    """Returns the start of the open streak, which every onboarded user has."""
    return db.session.scalar(OPEN_STREAK_START, {"user_id": user_id})


def read_streak_days(user_id: UUID) -> int:
    now = get_current_time()
    return compute_streak_days(find_streak_start(user_id) or now, now)
