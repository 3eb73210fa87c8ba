from uuid import UUID

from sqlalchemy import bindparam, select

from awwab.accounts.authentication import AccountDeletedError
from awwab.accounts.models import User
from awwab.core.database import db

LOCKED_USER = (
    select(User)
    .filter_by(id=bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_user_row(user_id: UUID) -> User | None:
    """Reloads the user and serialises this transaction with their other writes, a ban and a deletion."""
    return db.session.scalar(LOCKED_USER, {"user_id": user_id})


def lock_user(user: User) -> None:
    """Locks the row of the user who is writing, unless another device has just deleted the account."""
    locked_user = lock_user_row(user.id)
    if locked_user is None or locked_user.deleted_at is not None:
        raise AccountDeletedError
