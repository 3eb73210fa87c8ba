from awwab.accounts.models import User
from awwab.core.errors import ForbiddenError


def require_onboarded(user: User) -> None:
    if not user.is_onboarded:
        raise ForbiddenError("onboarding_required", "Complete PUT /me/onboarding first")
