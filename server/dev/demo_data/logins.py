"""The accounts that the dev app signs in to with one tap."""

from dataclasses import dataclass, field
from datetime import timedelta
from random import Random
from uuid import NAMESPACE_OID, UUID, uuid5

from awwab.accounts.enums import CalcMethod, Madhhab, Role, Sex
from awwab.accounts.models import User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from dev.factories import create_check_in, create_onboarded_user
from dev.premium import grant_premium

JOURNALS = (
    "Left the phone in the kitchen and slept early.",
    "A hard evening. Went for a walk after Isha and it passed.",
    "Called my brother instead of scrolling.",
    None,
    None,
)
WHY_TEXT = "To be present with my family, and at peace when I stand to pray."


@dataclass(frozen=True)
class DemoLogin:
    key: str
    label: str
    streak_days: int
    is_premium: bool = False
    columns: dict[str, object] = field(default_factory=dict)

    @property
    def user_id(self) -> UUID:
        return uuid5(NAMESPACE_OID, f"login:{self.key}")


DEMO_LOGINS = (
    DemoLogin("free", "Free member, day 20", 20, columns={"why_text": WHY_TEXT}),
    DemoLogin(
        "premium",
        "Premium member, day 115",
        115,
        is_premium=True,
        columns={
            "alias": "Steady Olive",
            "sex": Sex.WOMAN,
            "madhhab": Madhhab.SHIA,
            "calc_method": CalcMethod.JAFARI,
            "why_text": WHY_TEXT,
        },
    ),
    DemoLogin("moderator", "Moderator", 20, columns={"alias": "Calm Harbour", "role": Role.MODERATOR}),
)


def load_demo_logins() -> None:
    for login in DEMO_LOGINS:
        if db.session.get(User, login.user_id) is None:
            user = create_onboarded_user(login.streak_days, id=login.user_id, **login.columns)
            _create_past_check_ins(user, login.streak_days)
            if login.is_premium:
                grant_premium(user.id)


def _create_past_check_ins(user: User, day_count: int) -> None:
    random = Random(day_count)
    for days_ago in random.sample(range(1, day_count + 1), k=day_count * 4 // 5):
        updated_at = get_current_time() - timedelta(days=days_ago)
        create_check_in(
            user,
            updated_at.date(),
            tz="UTC",
            updated_at=updated_at,
            mood=random.randint(2, 5),
            urge=random.randint(0, 8),
            prayers_kept=random.randint(3, 5),
            journal=random.choice(JOURNALS),
        )
