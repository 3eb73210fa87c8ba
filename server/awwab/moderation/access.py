from flask import request

from awwab.accounts.authentication import get_current_user
from awwab.accounts.enums import Role
from awwab.core.errors import ForbiddenError


def require_moderator() -> None:
    # OPTIONS requests are not authenticated.
    if request.method == "OPTIONS":
        return
    user = get_current_user()
    if user.role != Role.MODERATOR or user.is_banned:
        raise ForbiddenError("moderator_required", "This route requires the moderator role")
