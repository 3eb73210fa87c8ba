from datetime import timedelta
from random import Random
from uuid import uuid4

from awwab.accounts.enums import Sex
from awwab.accounts.models import User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.partners.encouragements import create_encouragement
from awwab.partners.matching import request_match
from awwab.partners.models import EncouragementPreset
from awwab.partners.overview import SHARED_CHECK_IN_COUNT
from dev.demo_data.logins import DEMO_LOGINS
from dev.demo_data.users import create_demo_user, has_demo_user
from dev.factories import create_check_in

PARTNER_ALIAS = "GentleFig"


def load_partners_demo_data() -> None:
    """Gives the premium test login an active partner."""
    if has_demo_user(PARTNER_ALIAS):
        return
    partner = create_demo_user(PARTNER_ALIAS, Sex.WOMAN, streak_days=98)
    random = Random(0)
    for days_ago in range(SHARED_CHECK_IN_COUNT):
        create_check_in(
            partner,
            (get_current_time() - timedelta(days=days_ago)).date(),
            mood=random.randint(2, 5),
            urge=random.randint(0, 8),
            prayers_kept=random.randint(3, 5),
        )
    premium_login = next(login for login in DEMO_LOGINS if login.is_premium)
    request_match(db.session.get_one(User, premium_login.user_id))
    request_match(partner)
    create_encouragement(partner, uuid4(), EncouragementPreset.MADE_DUA)
