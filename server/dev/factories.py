"""Creates committed rows for demo data and tests."""

from datetime import date, timedelta

from awwab.accounts.enums import Sex
from awwab.accounts.models import User
from awwab.check_ins.models import CheckIn
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.fields import truncate_to_milliseconds
from awwab.streaks.first_streak import start_first_streak

DEFAULT_PROFILE = {
    "birth_year": 1995,
    "alias": "Quiet Cedar",
    "sex": Sex.MAN,
    "lat": 51.5,
    "lng": -0.1,
    "city": "London",
    "country_code": "GB",
    "tz": "Europe/London",
}
DEFAULT_CHECK_IN = {"mood": 3, "urge": 4, "triggers": [], "prayers_kept": 5}


def create_onboarded_user(streak_days: float = 0, **columns: object) -> User:
    user = User(**(DEFAULT_PROFILE | columns))
    db.session.add(user)
    db.session.flush()
    # Reloading converts a plain string in `columns` to its enum member.
    db.session.refresh(user)
    start_first_streak(user, truncate_to_milliseconds(get_current_time() - timedelta(days=streak_days)))
    db.session.commit()
    return user


def create_check_in(user: User, local_date: date, **columns: object) -> CheckIn:
    user.revision += 1
    defaults = DEFAULT_CHECK_IN | {"tz": user.tz, "updated_at": get_current_time()}
    check_in = CheckIn(**(defaults | columns), user_id=user.id, local_date=local_date, revision=user.revision)
    db.session.add(check_in)
    db.session.commit()
    return check_in
