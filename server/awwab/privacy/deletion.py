from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from awwab.accounts.hashing import hash_credential
from awwab.accounts.models import DeviceSession, User
from awwab.accounts.purged_credentials import PurgedCredential
from awwab.accounts.sessions import revoke_sessions
from awwab.accounts.signals import account_deleted
from awwab.core.clock import get_current_time
from awwab.core.database import db, run_after_commit
from awwab.records.revisions import start_revision

DELETED_USER_IDS = select(User.id).where(User.deleted_at.is_not(None))


def close_account(user: User) -> None:
    """Ends all access to the account and removes it from other users' view, then queues the purge."""
    start_revision(user)
    account_deleted.send(user)
    user.deleted_at = get_current_time()
    user.alias = user.email_hash = user.recovery_code_hash = user.pin_hash = None
    revoke_sessions(user.id)
    user_id = str(user.id)
    # The sweep covers an unreachable broker, so the request does not wait for it.
    run_after_commit(lambda: purge_account.apply_async((user_id,), retry=False))
    db.session.commit()


@shared_task
def purge_account(user_id: str) -> None:
    """Deletes the user's row. Each foreign key to it then deletes or anonymises its own row."""
    locked_id = db.session.scalar(DELETED_USER_IDS.filter_by(id=UUID(user_id)).with_for_update())
    if locked_id is None:
        return
    token_hashes = db.session.scalars(select(DeviceSession.device_token_hash).filter_by(user_id=locked_id))
    for credential_hash in (hash_credential(user_id), *token_hashes):
        db.session.add(PurgedCredential(credential_hash=credential_hash))
    db.session.execute(delete(User).filter_by(id=locked_id))
    db.session.commit()


@shared_task
def sweep_deleted_accounts() -> None:
    """Queues one task for each account, so that a failing purge does not block the others."""
    for user_id in db.session.scalars(DELETED_USER_IDS).all():
        purge_account.delay(str(user_id))
