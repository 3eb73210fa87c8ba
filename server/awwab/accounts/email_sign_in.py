from sqlalchemy import bindparam, select
from sqlalchemy.orm import undefer

from awwab.accounts.email_codes import commit_failed_attempt, verify_email_code
from awwab.accounts.hashing import hash_credential
from awwab.accounts.models import EmailCode, User
from awwab.accounts.pins import matches_pin_hash
from awwab.accounts.sign_up import create_user, validate_age
from awwab.core.database import db
from awwab.core.errors import UnprocessableError

USER_BY_EMAIL = select(User).filter_by(email_hash=bindparam("email_hash")).options(undefer(User.pin_hash))


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(USER_BY_EMAIL, {"email_hash": hash_credential(email)})


def authenticate_email(email: str, code: str, birth_year: int | None, pin: str | None) -> User:
    """Returns the user of `email`, creating one when the address has none. The caller commits."""
    if birth_year is not None:
        validate_age(birth_year)
    email_code = verify_email_code(email, code)
    if user := find_user_by_email(email):
        _verify_pin(user, pin, email_code)
    elif birth_year is None:
        raise UnprocessableError("birth_year_required", "birthYear is required to create an account")
    else:
        user = create_user(birth_year, hash_credential(email))
    db.session.delete(email_code)
    return user


def _verify_pin(user: User, pin: str | None, email_code: EmailCode) -> None:
    """A wrong `pin` uses up an attempt of `email_code`, so the limit on codes also limits PIN guesses."""
    if pin is None and user.pin_hash is None:
        return
    if pin is None:
        raise UnprocessableError("pin_required", "pin is required because the account has an app lock")
    # The app unlocks with an accepted `pin`, so an account without a PIN accepts none.
    if user.pin_hash is None or not matches_pin_hash(pin, user.pin_hash):
        commit_failed_attempt(email_code)
        raise UnprocessableError("invalid_pin", "pin is not the PIN of this account")
