from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select

from awwab.accounts.models import User
from awwab.core.database import db
from awwab.records.storage import delete_record
from awwab.streaks.models import MilestoneAward, Streak

MILESTONE_DAYS = (1, 7, 30, 60, 90, 180, 365)

STREAK_AWARDS = select(MilestoneAward).where(
    MilestoneAward.user_id == bindparam("user_id"), MilestoneAward.streak_id.in_(bindparam("streak_ids"))
)


def compute_earned_at(streak: Streak, days: int) -> datetime:
    return streak.start_at + timedelta(days=days)


def mark_streak_changed(user: User, streak: Streak) -> None:
    """Includes `streak` in the next pull, which also evaluates its awards again."""
    streak.revision = user.revision
    streak.has_final_awards = False
    first_award_at = compute_earned_at(streak, MILESTONE_DAYS[0])
    user.next_award_at = min(user.next_award_at or first_award_at, first_award_at)


def may_have_due_award(user: User, now: datetime) -> bool:
    return user.next_award_at is not None and user.next_award_at <= now


def grant_due_awards(user: User, now: datetime) -> None:
    """Also sets `user.next_award_at`, before which a pull has nothing to grant."""
    streaks = db.session.scalars(
        select(Streak).where(Streak.user_id == user.id, ~Streak.has_final_awards)
    ).all()
    granted_keys = {(award.streak_id, award.days) for award in list_awards(user, *streaks)}
    upcoming_times = []
    for streak in streaks:
        streak.has_final_awards = streak.end_at is not None and streak.end_at <= now
        for days in MILESTONE_DAYS:
            earned_at = compute_earned_at(streak, days)
            if (streak.id, days) in granted_keys or (streak.end_at and streak.end_at < earned_at):
                continue
            if earned_at > now:
                upcoming_times.append(earned_at)
            else:
                db.session.add(
                    MilestoneAward(
                        user_id=user.id,
                        revision=user.revision,
                        streak_id=streak.id,
                        days=days,
                        earned_at=earned_at,
                    )
                )
    user.next_award_at = min(upcoming_times, default=None)


def list_awards(user: User, *streaks: Streak) -> Sequence[MilestoneAward]:
    parameters = {"user_id": user.id, "streak_ids": [streak.id for streak in streaks]}
    return db.session.scalars(STREAK_AWARDS, parameters).all()


def transfer_awards(user: User, source: Streak, target: Streak) -> None:
    """Gives the awards of `source` to `target`, keeping one award per milestone."""
    awards = list_awards(user, source, target)
    source_awards = [award for award in awards if award.streak_id == source.id]
    target_days = {award.days for award in awards if award.streak_id == target.id}
    for award in source_awards:
        if award.days in target_days:
            delete_record(user, MilestoneAward, award.id)
        else:
            _assign_award(user, award, target)


def update_award_dates(user: User, streak: Streak, now: datetime) -> None:
    """Dates the awards of `streak` from its corrected start, and deletes those that fall after `now`."""
    for award in list_awards(user, streak):
        if compute_earned_at(streak, award.days) > now:
            delete_record(user, MilestoneAward, award.id)
        else:
            _assign_award(user, award, streak)


def _assign_award(user: User, award: MilestoneAward, streak: Streak) -> None:
    award.streak_id = streak.id
    award.earned_at = compute_earned_at(streak, award.days)
    award.revision = user.revision
