"""The session check that HTTP requests and socket events share."""

from uuid import UUID

from flask import current_app, g, request
from flask_limiter import RouteLimit
from sqlalchemy import and_, bindparam, select

from awwab.accounts.activity import is_background_view, record_session_use, record_user_activity
from awwab.accounts.models import DeviceSession, User
from awwab.accounts.purged_credentials import is_purged_credential
from awwab.accounts.session_tokens import InvalidSessionError, SessionClaims, decode_session_token
from awwab.core.database import db
from awwab.core.errors import ForbiddenError, UnauthorizedError
from awwab.core.public_routes import is_public_view
from awwab.core.rate_limits import limiter

USER_WITH_SESSION = (
    select(User, DeviceSession.last_used_at)
    .outerjoin(
        DeviceSession,
        and_(
            DeviceSession.user_id == User.id,
            DeviceSession.id == bindparam("session_id"),
            DeviceSession.revoked_at.is_(None),
        ),
    )
    .where(User.id == bindparam("user_id"))
)


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "The account has been deleted")


def authenticate_request() -> None:
    """Runs before every request, so a route is private unless it has `@allow_without_session`."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    if is_public_view(view):
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidSessionError
    authenticate_token(authorization.token, is_background=is_background_view(view))


def authenticate_token(token: str, *, is_background: bool = False) -> SessionClaims:
    """Makes the user of `token` the current user, or raises UnauthorizedError."""
    claims = decode_session_token(token)
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
    row = db.session.execute(USER_WITH_SESSION, parameters).first()
    # A backup restore can also remove a user, and `account_deleted` would then erase their data's only copy.
    if row is None:
        raise AccountDeletedError if is_purged_credential(str(claims.user_id)) else InvalidSessionError
    user, last_used_at = row
    if user.deleted_at is not None:
        raise AccountDeletedError
    if last_used_at is None:
        raise InvalidSessionError
    record_session_use(claims.session_id, last_used_at)
    if not is_background:
        record_user_activity(user)
    g.user = user
    g.session_id = claims.session_id
    return claims


def get_current_user() -> User:
    user: User = g.user
    return user


def get_onboarded_user() -> User:
    user = get_current_user()
    if not user.is_onboarded:
        raise ForbiddenError("onboarding_required", "Complete PUT /me/onboarding first")
    return user


def get_current_session_id() -> UUID:
    session_id: UUID = g.session_id
    return session_id


def limit_by_user(limit: str) -> RouteLimit:
    """Returns a route decorator; `limit` is in Flask-Limiter's notation, such as "10/hour"."""
    return limiter.limit(limit, key_func=lambda: str(get_current_user().id))
