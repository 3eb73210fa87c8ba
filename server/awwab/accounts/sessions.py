import secrets
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from awwab.accounts.authentication import AccountDeletedError
from awwab.accounts.hashing import hash_credential
from awwab.accounts.models import DeviceSession, SocketConnection, User
from awwab.accounts.purged_credentials import is_purged_credential
from awwab.accounts.schemas import SignInResponse
from awwab.accounts.session_tokens import create_session_token
from awwab.accounts.socket_authentication import close_sockets_after_commit
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import UnauthorizedError

DEVICE_TOKEN_BYTES = 32


def start_session(user: User, device_name: str | None) -> SignInResponse:
    """Signs `user` in on a new device and commits."""
    device_token = secrets.token_urlsafe(DEVICE_TOKEN_BYTES)
    session = DeviceSession(
        user_id=user.id, device_token_hash=hash_credential(device_token), device_name=device_name
    )
    db.session.add(session)
    user.last_active_at = get_current_time()
    db.session.commit()
    return _build_sign_in_response(user, session, device_token)


def resume_session(device_token: str) -> SignInResponse:
    session = db.session.scalar(
        select(DeviceSession).filter_by(device_token_hash=hash_credential(device_token))
    )
    if session is not None:
        user = db.session.get_one(User, session.user_id)
        if user.deleted_at is not None:
            raise AccountDeletedError
        if session.revoked_at is None:
            return _build_sign_in_response(user, session, device_token)
    if is_purged_credential(device_token):
        raise AccountDeletedError
    raise UnauthorizedError("invalid_device_token", "deviceToken is unknown or revoked")


def revoke_sessions(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Revokes the user's sessions that match `conditions` and closes their sockets. The caller commits."""
    session_ids = db.session.scalars(
        update(DeviceSession)
        .where(DeviceSession.user_id == user_id, DeviceSession.revoked_at.is_(None), *conditions)
        .values(revoked_at=get_current_time(), device_name=None)
        .returning(DeviceSession.id)
    ).all()
    close_sockets_after_commit(SocketConnection.session_id.in_(session_ids))


def _build_sign_in_response(user: User, session: DeviceSession, device_token: str) -> SignInResponse:
    return SignInResponse(
        session_token=create_session_token(user.id, session.id),
        device_token=device_token,
        user_id=user.id,
        is_onboarded=user.is_onboarded,
    )
