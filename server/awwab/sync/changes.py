from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, inspect, select

from awwab.accounts.models import User
from awwab.bookmarks.models import Bookmark
from awwab.check_ins.models import CheckIn
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.exercises.models import SosSession, ToolSession
from awwab.programme.models import LessonCompletion, Plan
from awwab.records.models import SyncedRecord, Tombstone
from awwab.records.revisions import start_revision
from awwab.reminders.models import ReminderSetting
from awwab.streaks.awards import grant_due_awards, may_have_due_award
from awwab.streaks.models import MilestoneAward, Streak
from awwab.sync.schemas import SyncChangesResponse

# A revision changes a few records, so this bounds the size of a page.
REVISIONS_PER_PAGE = 200

MODELS_BY_COLLECTION: dict[str, type[SyncedRecord]] = {
    "streaks": Streak,
    "awards": MilestoneAward,
    "check_ins": CheckIn,
    "sos_sessions": SosSession,
    "tool_sessions": ToolSession,
    "reminder_settings": ReminderSetting,
    "bookmarks": Bookmark,
    "plans": Plan,
    "lesson_completions": LessonCompletion,
}


def pull_changes(user: User, since_revision: int) -> SyncChangesResponse:
    commit_due_awards(user)
    last_revision = min(user.revision, since_revision + REVISIONS_PER_PAGE)
    revisions = range(since_revision + 1, last_revision + 1)
    return SyncChangesResponse.model_validate(
        {
            "revision": last_revision,
            "has_more": last_revision < user.revision,
            "sync_epoch": user.sync_epoch,
            "profile": user if user.profile_revision in revisions else None,
            "deleted_ids": [tombstone["id"] for tombstone in _list_records(user, Tombstone, revisions)],
            **{name: _list_records(user, model, revisions) for name, model in MODELS_BY_COLLECTION.items()},
        }
    )


def commit_due_awards(user: User) -> None:
    now = get_current_time()
    if may_have_due_award(user, now):
        start_revision(user)
        grant_due_awards(user, now)
        # No `sync:update`: every device derives the same awards from its streaks.
        db.session.commit()


def _list_records(user: User, model: type[SyncedRecord], revisions: range) -> list[dict[str, Any]]:
    """Returns dictionaries, since loading and reading ORM objects would double the cost of a full page."""
    if not revisions:
        return []
    parameters = {"user_id": user.id, "first": revisions[0], "last": revisions[-1]}
    result = db.session.connection().execute(_build_range_select(model), parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


@cache
def _build_range_select(model: type[SyncedRecord]) -> Select[*tuple[Any, ...]]:
    names = [
        attribute.key for attribute in inspect(model).attrs if attribute.key not in ("user_id", "revision")
    ]
    is_in_range = model.revision.between(bindparam("first"), bindparam("last"))
    return (
        select(*(getattr(model, name).label(name) for name in names))
        .where(model.user_id == bindparam("user_id"), is_in_range)
        .order_by(model.revision)
    )
