from awwab.accounts.authentication import get_onboarded_user
from awwab.accounts.models import User
from awwab.core.errors import ForbiddenError


def require_unbanned(user: User) -> None:
    if user.is_banned:
        raise ForbiddenError("banned", "The user is banned from the feed and from partnerships")


def get_unbanned_user() -> User:
    user = get_onboarded_user()
    require_unbanned(user)
    return user
