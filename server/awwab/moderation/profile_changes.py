from awwab.accounts.models import User
from awwab.core.sockets import emit_after_commit
from awwab.records.revisions import SYNC_UPDATE_EVENT, set_profile_columns, start_revision
from awwab.records.schemas import SyncUpdateEvent


def change_profile(user: User, **columns: object) -> None:
    """Changes another user's profile and tells their devices to pull it. The caller commits."""
    # For a deleted `user`, `start_revision` would answer the moderator's request with `account_deleted`.
    if user.deleted_at is None:
        start_revision(user)
        emit_after_commit(SYNC_UPDATE_EVENT, SyncUpdateEvent(revision=user.revision), [user.id])
    set_profile_columns(user, **columns)
