from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from awwab.accounts.models import User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.privacy.export import STREAK_ORDER
from awwab.privacy.import_schemas import ImportedAward, ImportedStreak
from awwab.privacy.import_storage import insert_records
from awwab.privacy.streak_merge import StreakInterval, merge_streaks
from awwab.records.storage import add_tombstone, delete_record
from awwab.streaks.models import MilestoneAward, Streak


def import_streaks(user: User, streaks: Sequence[ImportedStreak], awards: Sequence[ImportedAward]) -> int:
    """Returns the number of streaks that were added or changed."""
    stored_rows = db.session.scalars(select(Streak).filter_by(user_id=user.id).order_by(*STREAK_ORDER)).all()
    stored, imported = _build_intervals(stored_rows), _build_intervals(streaks)
    merged = merge_streaks(stored, imported)
    merged_by_id = {streak.id: streak for streak in merged}

    # Replaced and not updated: no order of updates keeps exactly one first and one open streak.
    for row, streak in zip(stored_rows, stored, strict=True):
        if streak != merged_by_id.get(streak.id):
            db.session.delete(row)
            add_tombstone(user, Streak, streak.id)
    changed_streaks = sorted(set(merged) - set(stored), key=lambda streak: streak.start_at)
    insert_records(user, Streak, [asdict(streak) for streak in changed_streaks])

    # The later of the two first streaks has become part of another streak, which takes its awards.
    for first in (imported[0], *stored[:1]):
        index = bisect_right(merged, first.start_at, key=lambda streak: streak.start_at) - 1
        merged_by_id.setdefault(first.id, merged[index])
    _import_awards(user, awards, merged_by_id)
    # The next pull grants the awards that a longer streak has reached.
    user.next_award_at = get_current_time()
    return len(changed_streaks)


def _build_intervals(streaks: Sequence[Streak | ImportedStreak]) -> list[StreakInterval]:
    return [
        StreakInterval(streak.id, streak.start_at, streak.end_at, streak.end_note, is_first=index == 0)
        for index, streak in enumerate(streaks)
    ]


def _import_awards(
    user: User, imported_awards: Sequence[ImportedAward], streaks_by_id: dict[UUID, StreakInterval]
) -> None:
    candidates: dict[UUID, ImportedAward | MilestoneAward] = {award.id: award for award in imported_awards}
    granted_keys = set()
    for stored in db.session.scalars(select(MilestoneAward).filter_by(user_id=user.id)).all():
        if streaks_by_id[stored.streak_id].id == stored.streak_id:
            granted_keys.add((stored.streak_id, stored.days))
            candidates.pop(stored.id, None)
        else:
            candidates[stored.id] = stored
            delete_record(user, MilestoneAward, stored.id)

    rows = []
    for award in candidates.values():
        streak = streaks_by_id[award.streak_id]
        earned_at = streak.start_at + timedelta(days=award.days)
        if (streak.id, award.days) not in granted_keys and earned_at <= get_current_time():
            granted_keys.add((streak.id, award.days))
            rows.append({"id": award.id, "streak_id": streak.id, "days": award.days, "earned_at": earned_at})
    insert_records(user, MilestoneAward, rows)
