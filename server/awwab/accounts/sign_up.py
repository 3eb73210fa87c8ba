from awwab.accounts.models import User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import UnprocessableError

MINIMUM_AGE = 18


def create_user(birth_year: int) -> User:
    """Accepts a `birth_year` exactly 18 years back: the app asks whether that birthday has passed."""
    if get_current_time().year - birth_year < MINIMUM_AGE:
        raise UnprocessableError("under_age", f"birthYear must be at least {MINIMUM_AGE} years ago")
    user = User(birth_year=birth_year)
    db.session.add(user)
    db.session.flush()
    return user
