"""The credentials of an account. Each changes the profile that devices pull."""

from awwab.accounts.email_codes import verify_email_code
from awwab.accounts.email_sign_in import find_user_by_email
from awwab.accounts.hashing import hash_credential
from awwab.accounts.models import User
from awwab.accounts.recovery_codes import generate_recovery_code, hash_recovery_code
from awwab.core.database import db
from awwab.core.errors import ConflictError
from awwab.records.revisions import commit_revision, set_profile_columns, start_revision


def save_email(user: User, email: str, code: str) -> None:
    """A conflict leaves `code` valid, so that the user can choose to sign in to the other account with it."""
    db.session.delete(verify_email_code(email, code))
    if find_user_by_email(email) not in (None, user):
        raise ConflictError("email_in_use", "email belongs to another account")
    start_revision(user)
    set_profile_columns(user, email_hash=hash_credential(email))
    commit_revision(user)


def replace_recovery_code(user: User) -> str:
    recovery_code = generate_recovery_code()
    start_revision(user)
    set_profile_columns(user, recovery_code_hash=hash_recovery_code(recovery_code))
    commit_revision(user)
    return recovery_code
