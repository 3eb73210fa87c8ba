from awwab.accounts.models import User
from awwab.records.revisions import emit_sync_update, set_profile_columns, start_revision


def change_profile(user: User, **columns: object) -> None:
    """Changes another user's profile and tells their devices to pull it. The caller commits."""
    # For a deleted `user`, `start_revision` would answer the moderator's request with `account_deleted`.
    if user.deleted_at is None:
        start_revision(user)
        emit_sync_update(user)
    set_profile_columns(user, **columns)
