from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID


@dataclass(frozen=True)
class StreakInterval:
    id: UUID
    start_at: datetime
    end_at: datetime | None
    end_note: str | None
    is_first: bool


class Relapse(NamedTuple):
    occurred_at: datetime
    id: UUID
    note: str | None


def merge_streaks(
    stored: Sequence[StreakInterval], imported: Sequence[StreakInterval]
) -> list[StreakInterval]:
    """Joins two ordered histories: the earlier start and the relapses of both. `stored` wins a shared id."""
    first_streaks = {streak.id: streak for streak in (imported[0], *stored[:1])}
    first = min(first_streaks.values(), key=lambda streak: streak.start_at)
    relapses_by_id = _index_relapses(imported) | _index_relapses(stored)
    relapses_by_id.pop(first.id, None)
    relapses = sorted(relapses_by_id.values())

    merged: list[StreakInterval] = []
    streak_id = first.id
    start_at = min([first.start_at, *(relapse.occurred_at for relapse in relapses)])
    for relapse in relapses:
        merged.append(StreakInterval(streak_id, start_at, relapse.occurred_at, relapse.note, not merged))
        streak_id, start_at = relapse.id, relapse.occurred_at
    return [*merged, StreakInterval(streak_id, start_at, None, None, not merged)]


def _index_relapses(streaks: Sequence[StreakInterval]) -> dict[UUID, Relapse]:
    return {
        started.id: Relapse(started.start_at, started.id, ended.end_note)
        for ended, started in pairwise(streaks)
    }
