from datetime import datetime

from sqlalchemy import bindparam, select

from awwab.accounts.models import User
from awwab.core.database import db
from awwab.core.errors import UnprocessableError
from awwab.records.signals import progress_changed
from awwab.records.storage import delete_record
from awwab.streaks.awards import list_awards, mark_streak_changed
from awwab.streaks.models import MilestoneAward, Streak

FIRST_STREAK = select(Streak).where(Streak.user_id == bindparam("user_id"), Streak.is_first)


def find_first_streak(user: User) -> Streak | None:
    return db.session.scalar(FIRST_STREAK, {"user_id": user.id})


def start_first_streak(user: User, start_at: datetime) -> Streak:
    streak = Streak(user_id=user.id, start_at=start_at, is_first=True)
    mark_streak_changed(user, streak)
    db.session.add(streak)
    return streak


def correct_first_start(user: User, start_at: datetime) -> None:
    """Deletes the first streak's awards; the next pull grants those that `start_at` has reached."""
    streak = find_first_streak(user) or start_first_streak(user, start_at)
    if streak.start_at == start_at:
        return
    if streak.end_at and start_at > streak.end_at:
        raise UnprocessableError("start_after_relapse", "startAt is after the first relapse")
    for award in list_awards(user, streak):
        delete_record(user, MilestoneAward, award.id)
    streak.start_at = start_at
    mark_streak_changed(user, streak)
    progress_changed.send(user)
