"""Creates committed rows for demo data and tests."""

from datetime import date, timedelta

from awwab.accounts.enums import Sex
from awwab.accounts.models import User
from awwab.check_ins.models import CheckIn
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.streaks.models import Streak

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
    start_at = get_current_time() - timedelta(days=streak_days)
    user = User(**(DEFAULT_PROFILE | columns), next_award_at=start_at + timedelta(days=1))
    db.session.add(user)
    db.session.flush()
    db.session.add(Streak(user_id=user.id, start_at=start_at, revision=user.revision))
    # Reloading converts a plain string in `columns` to its enum member.
    db.session.refresh(user)
    db.session.commit()
    return user


def create_check_in(user: User, local_date: date, **columns: object) -> CheckIn:
    user.revision += 1
    defaults = DEFAULT_CHECK_IN | {"tz": user.tz, "updated_at": get_current_time()}
    check_in = CheckIn(**(defaults | columns), user_id=user.id, local_date=local_date, revision=user.revision)
    db.session.add(check_in)
    db.session.commit()
    return check_in
