from collections.abc import Callable
from typing import Concatenate, ParamSpec

from sqlalchemy.dialects.postgresql import insert

from awwab.accounts.authentication import get_current_user
from awwab.accounts.models import User
from awwab.core.database import db
from awwab.records.models import IdempotencyKey
from awwab.records.revisions import commit_revision, start_revision
from awwab.records.schemas import WriteHeaders, WriteResponse

P = ParamSpec("P")

KEY_INSERT = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)


def commit_write(
    headers: WriteHeaders,
    apply_change: Callable[Concatenate[User, P], None],
    *args: P.args,
    **kwargs: P.kwargs,
) -> WriteResponse:
    """Runs `apply_change` as one revision of the current user, unless its idempotency key is stored."""
    user = get_current_user()
    start_revision(user)
    if headers.idempotency_key and not _store_new_key(user, headers.idempotency_key):
        db.session.rollback()
    else:
        apply_change(user, *args, **kwargs)
        commit_revision(user)
    return WriteResponse(revision=user.revision)


def _store_new_key(user: User, key: str) -> bool:
    return db.session.connection().scalar(KEY_INSERT, {"user_id": user.id, "key": key}) is not None
