from sqlalchemy import bindparam, update

from awwab.accounts.authentication import AccountDeletedError
from awwab.accounts.models import User
from awwab.core.database import db, set_columns
from awwab.core.sockets import emit_after_commit
from awwab.records.schemas import SyncUpdateEvent

SYNC_UPDATE_EVENT = "sync:update"

REVISION_INCREMENT = (
    update(User)
    .where(User.id == bindparam("user_id"), User.deleted_at.is_(None))
    .values(revision=User.revision + 1)
    .returning(User)
    .execution_options(synchronize_session=False, populate_existing=True)
)


def start_revision(user: User) -> None:
    """Increments `user.revision` and reloads `user`. The row lock makes revisions commit in order."""
    if db.session.scalar(REVISION_INCREMENT, {"user_id": user.id}) is None:
        raise AccountDeletedError


def set_profile_columns(user: User, /, **columns: object) -> None:
    """Changes columns of `user` in the started revision, so that devices pull the profile again."""
    set_columns(user, columns)
    user.profile_revision = user.revision


def emit_sync_update(user: User) -> None:
    emit_after_commit(SYNC_UPDATE_EVENT, SyncUpdateEvent(revision=user.revision), [user.id])


def commit_revision(user: User) -> None:
    emit_sync_update(user)
    db.session.commit()
