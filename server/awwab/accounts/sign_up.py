from awwab.accounts.models import User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import UnprocessableError

MINIMUM_AGE = 18


def validate_age(birth_year: int) -> None:
    """Accepts a `birth_year` exactly 18 years back: the app asks whether that birthday has passed."""
    if get_current_time().year - birth_year < MINIMUM_AGE:
        raise UnprocessableError("under_age", f"birthYear must be at least {MINIMUM_AGE} years ago")


def create_user(birth_year: int, email_hash: bytes | None = None) -> User:
    validate_age(birth_year)
    user = User(birth_year=birth_year, email_hash=email_hash)
    db.session.add(user)
    db.session.flush()
    return user
