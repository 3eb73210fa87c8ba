import secrets

from sqlalchemy import select

from awwab.accounts.fields import normalize_code
from awwab.accounts.hashing import hash_credential
from awwab.accounts.models import User
from awwab.core.database import db
from awwab.core.errors import UnauthorizedError

# Crockford's Base32 omits the letters that are misread in handwriting. 20 characters hold 100 bits.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 5
GROUP_LENGTH = 4


def generate_recovery_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_recovery_code(recovery_code: str) -> bytes:
    return hash_credential(normalize_code(recovery_code))


def authenticate_recovery_code(recovery_code: str) -> User:
    code_hash = hash_recovery_code(recovery_code)
    user = db.session.scalar(select(User).filter_by(recovery_code_hash=code_hash, deleted_at=None))
    if user is None:
        raise UnauthorizedError("invalid_recovery_code", "recoveryCode matches no account")
    return user
