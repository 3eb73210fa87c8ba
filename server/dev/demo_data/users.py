from datetime import timedelta
from uuid import NAMESPACE_OID, uuid5

from awwab.accounts.enums import Sex
from awwab.accounts.models import User
from awwab.community.feed import compute_day_bucket
from awwab.community.models import Post
from awwab.core.clock import get_current_time
from awwab.core.database import db
from dev.factories import create_onboarded_user
from dev.premium import grant_premium


def has_demo_user(alias: str) -> bool:
    return db.session.get(User, uuid5(NAMESPACE_OID, alias)) is not None


def create_demo_user(alias: str, sex: Sex, streak_days: int) -> User:
    created_at = get_current_time() - timedelta(days=streak_days)
    user = create_onboarded_user(
        streak_days, id=uuid5(NAMESPACE_OID, alias), alias=alias, sex=sex, created_at=created_at
    )
    grant_premium(user.id)
    return user


def create_demo_post(author: User, text: str, age: timedelta) -> Post:
    post = Post(
        user_id=author.id,
        author_sex=author.sex,
        day_bucket=compute_day_bucket(author),
        text=text,
        created_at=get_current_time() - age,
    )
    db.session.add(post)
    db.session.commit()
    return post
