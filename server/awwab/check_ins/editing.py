from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from awwab.accounts.models import User
from awwab.check_ins.journal import get_journal_limit, merge_journals, validate_journal_length
from awwab.check_ins.models import CheckIn
from awwab.check_ins.schemas import CheckInRequest
from awwab.core.database import db, set_columns
from awwab.core.errors import ConflictError, UnprocessableError
from awwab.records.signals import progress_changed
from awwab.records.storage import add_tombstone, find_tombstone

CLOCK_SKEW_TOLERANCE = timedelta(minutes=15)

CHECK_IN_INSERT = insert(CheckIn).on_conflict_do_nothing().returning(CheckIn.id)
CHECK_IN_BY_DATE = select(CheckIn).filter_by(user_id=bindparam("user_id"), local_date=bindparam("local_date"))


def find_check_in(user: User, local_date: date) -> CheckIn | None:
    return db.session.scalar(CHECK_IN_BY_DATE, {"user_id": user.id, "local_date": local_date})


def save_check_in(user: User, local_date: date, edit: CheckInRequest) -> None:
    _validate_edit_date(local_date, edit)
    stored = find_check_in(user, local_date)
    if (stored is None or stored.id != edit.id) and _is_deleted(user, edit):
        return
    stored_journal = stored.journal if stored else None
    validate_journal_length(
        edit.journal or "", get_journal_limit(stored_journal or "", edit.previous_journal or "")
    )
    if stored is None:
        _insert_check_in(user, local_date, edit)
    else:
        merge_edit(stored, edit)
        stored.revision = user.revision
    progress_changed.send(user)


def remove_check_in(user: User, local_date: date, check_in_id: UUID | None) -> None:
    stored = find_check_in(user, local_date)
    if stored is None or check_in_id not in (None, stored.id, *stored.merged_ids):
        return
    db.session.delete(stored)
    for deleted_id in (stored.id, *stored.merged_ids):
        add_tombstone(user, CheckIn, deleted_id)
    progress_changed.send(user)


def _validate_edit_date(local_date: date, edit: CheckInRequest) -> None:
    """Judges "until midnight" by when the edit was made, not by when it arrives."""
    edited_at = edit.updated_at.astimezone(ZoneInfo(edit.tz))
    if local_date < edited_at.date():
        raise UnprocessableError("check_in_closed", f"updatedAt is after the end of {local_date} in tz")
    if local_date > (edited_at + CLOCK_SKEW_TOLERANCE).date():
        raise UnprocessableError("check_in_in_future", f"updatedAt is before the start of {local_date} in tz")


def _is_deleted(user: User, edit: CheckInRequest) -> bool:
    tombstone = find_tombstone(user, CheckIn, edit.id)
    # Text written after the deletion is no replay. The refusal keeps it in the device's dead-letter queue.
    if tombstone and edit.journal and edit.updated_at > tombstone.deleted_at:
        raise ConflictError("check_in_deleted", f"Check-in {edit.id} was deleted before this edit")
    return tombstone is not None


def _get_answers(edit: CheckInRequest) -> dict[str, object]:
    return edit.model_dump(exclude={"id", "journal", "previous_journal"})


def _insert_check_in(user: User, local_date: date, edit: CheckInRequest) -> None:
    row = {"user_id": user.id, "id": edit.id, "revision": user.revision, "local_date": local_date}
    row |= {"journal": edit.journal or None, **_get_answers(edit)}
    if db.session.connection().scalar(CHECK_IN_INSERT, row) is None:
        raise ConflictError("check_in_id_in_use", f"id {edit.id} belongs to the check-in of another date")


def merge_edit(stored: CheckIn, edit: CheckInRequest) -> None:
    is_latest = edit.updated_at >= stored.updated_at
    stored_journal, journal = stored.journal or "", edit.journal or ""
    if (edit.previous_journal or "") != stored_journal:
        journal = (
            merge_journals(stored_journal, journal) if is_latest else merge_journals(journal, stored_journal)
        )
    stored.journal = journal or None
    if is_latest:
        set_columns(stored, _get_answers(edit))
    if edit.id not in (stored.id, *stored.merged_ids):
        stored.merged_ids = [*stored.merged_ids, edit.id]
