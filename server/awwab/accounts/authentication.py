"""The session check that HTTP requests and socket events share."""

from datetime import timedelta
from uuid import UUID

from flask import current_app, g, request
from flask_limiter import RouteLimit
from sqlalchemy import and_, bindparam, select, update

from awwab.accounts.models import DeviceSession, User
from awwab.accounts.purged_credentials import is_purged_credential
from awwab.accounts.session_tokens import InvalidSessionError, SessionClaims, decode_session_token
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import ForbiddenError, UnauthorizedError
from awwab.core.public_routes import is_public_view
from awwab.core.rate_limits import limiter

ACTIVITY_RESOLUTION = timedelta(hours=1)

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
    if is_public_view(current_app.view_functions[request.endpoint]):
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidSessionError
    authenticate_token(authorization.token)


def authenticate_token(token: str) -> SessionClaims:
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
    if get_current_time() - last_used_at >= ACTIVITY_RESOLUTION:
        _record_activity(user, claims.session_id)
    g.user = user
    g.session_id = claims.session_id
    return claims


def _record_activity(user: User, session_id: UUID) -> None:
    user.last_active_at = get_current_time()
    db.session.flush()
    db.session.execute(
        update(DeviceSession).filter_by(id=session_id).values(last_used_at=user.last_active_at)
    )
    db.session.commit()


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
