"""Streaks are the intervals between the first start and each relapse, whatever order relapses arrive in."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_, select

from awwab.accounts.models import User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import NotFoundError, UnprocessableError
from awwab.records.signals import progress_changed
from awwab.records.storage import add_tombstone, find_tombstone, require_tombstone
from awwab.streaks.awards import (
    grant_due_awards,
    mark_streak_changed,
    may_have_due_award,
    transfer_awards,
    update_award_dates,
)
from awwab.streaks.first_streak import find_first_streak, start_first_streak
from awwab.streaks.models import Streak
from awwab.streaks.schemas import RelapseRequest

STREAK_BY_ID = select(Streak).filter_by(user_id=bindparam("user_id"), id=bindparam("id"))
# Relapses at the same instant are ordered by id.
PREVIOUS_STREAK = (
    select(Streak)
    .where(Streak.user_id == bindparam("user_id"), Streak.start_at <= bindparam("occurred_at"))
    .where(
        or_(Streak.is_first, Streak.start_at < bindparam("occurred_at"), Streak.id < bindparam("relapse_id"))
    )
    .order_by(Streak.start_at.desc(), Streak.is_first, Streak.id.desc())
    .limit(1)
)


def save_relapse(user: User, relapse_id: UUID, relapse: RelapseRequest) -> None:
    """Logs the relapse, or corrects its time and note when `relapse_id` exists."""
    if find_tombstone(user, Streak, relapse_id):
        return
    if relapse.logged_at and may_have_due_award(user, relapse.logged_at):
        grant_due_awards(user, relapse.logged_at)
    if stored_streak := _find_streak_started_by(user, relapse_id):
        _merge_into_previous_streak(user, stored_streak)
    streak = _split_streak(user, relapse_id, relapse)
    if stored_streak:
        update_award_dates(user, streak, get_current_time())
    progress_changed.send(user)


def undo_relapse(user: User, relapse_id: UUID) -> None:
    streak = _find_streak_started_by(user, relapse_id)
    if streak is None:
        require_tombstone(user, Streak, relapse_id)
        return
    transfer_awards(user, streak, _merge_into_previous_streak(user, streak))
    add_tombstone(user, Streak, relapse_id)
    progress_changed.send(user)


def _find_streak_started_by(user: User, relapse_id: UUID) -> Streak | None:
    streak = db.session.scalar(STREAK_BY_ID, {"user_id": user.id, "id": relapse_id})
    if streak and streak.is_first:
        raise NotFoundError(f"{relapse_id} is the id of the first streak, not of a relapse")
    return streak


def _get_previous_streak(user: User, relapse_id: UUID, occurred_at: datetime) -> Streak:
    parameters = {"user_id": user.id, "relapse_id": relapse_id, "occurred_at": occurred_at}
    previous = db.session.scalar(PREVIOUS_STREAK, parameters)
    if previous is None and find_first_streak(user):
        raise UnprocessableError("relapse_before_start", "occurredAt is before the start of the first streak")
    return previous or start_first_streak(user, occurred_at)


def _split_streak(user: User, relapse_id: UUID, relapse: RelapseRequest) -> Streak:
    previous = _get_previous_streak(user, relapse_id, relapse.occurred_at)
    streak = Streak(
        user_id=user.id,
        id=relapse_id,
        start_at=relapse.occurred_at,
        end_at=previous.end_at,
        end_note=previous.end_note,
    )
    previous.end_at = relapse.occurred_at
    previous.end_note = relapse.note or None
    mark_streak_changed(user, previous)
    mark_streak_changed(user, streak)
    db.session.add(streak)
    return streak


def _merge_into_previous_streak(user: User, streak: Streak) -> Streak:
    previous = _get_previous_streak(user, streak.id, streak.start_at)
    # A flush runs updates before deletes, which would briefly leave two open streaks.
    db.session.delete(streak)
    db.session.flush()
    previous.end_at = streak.end_at
    previous.end_note = streak.end_note
    mark_streak_changed(user, previous)
    return previous
