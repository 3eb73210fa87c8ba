from sqlalchemy import bindparam, select

from awwab.accounts.email_codes import consume_email_code
from awwab.accounts.hashing import hash_credential
from awwab.accounts.models import User
from awwab.accounts.sign_up import create_user, validate_age
from awwab.core.database import db
from awwab.core.errors import UnprocessableError

USER_BY_EMAIL = select(User).filter_by(email_hash=bindparam("email_hash"))


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(USER_BY_EMAIL, {"email_hash": hash_credential(email)})


def authenticate_email(email: str, code: str, birth_year: int | None) -> User:
    """Returns the user of `email`, creating one when the address has none. The caller commits."""
    if birth_year is not None:
        validate_age(birth_year)
    consume_email_code(email, code)
    if user := find_user_by_email(email):
        return user
    if birth_year is None:
        raise UnprocessableError("birth_year_required", "birthYear is required to create an account")
    return create_user(birth_year, hash_credential(email))
